import Papa from 'papaparse';
import { categoryOf, isPhotoKey, type Category, type KnownProduct, type Level } from '../model';
import { chosenMembers, type Family } from '../verdict';
import { levelOfEntry, type Entry } from './entry';

const COLUMNS = [
  'date',
  'product',
  'brand',
  'barcode',
  'category',
  'quantity',
  'members',
  'level',
  'shop',
  'note',
] as const;
type Column = (typeof COLUMNS)[number];

/** The file's words, in the user's language. */
export interface CsvWording {
  column: (column: Column) => string;
  level: (level: Level) => string;
  category: (category: Category) => string;
  product: (product: KnownProduct) => string;
}

/** Without it, Excel reads the file in the system's old encoding and garbles every accent. */
const BYTE_ORDER_MARK = '\ufeff';
/** Papa's own pattern misses a formula that has a line break in it, or a space before it. */
const FORMULA = /^\s*[=+\-@]|^[\t\r]/;

const lineOf = (cells: (string | number)[]) => `${Papa.unparse([cells], { escapeFormulae: FORMULA })}\r\n`;

export const csvHeading = (wording: CsvWording): string => BYTE_ORDER_MARK + lineOf(COLUMNS.map(wording.column));

/** A line at a time, so that a long journal can be written without holding the screen up. */
export function csvLine(entry: Entry, family: Family, wording: CsvWording): string {
  const { purchase, product } = entry;
  const level = levelOfEntry(entry, family);
  const category = categoryOf(product);
  const cells: Record<Column, string | number> = {
    date: purchase.boughtOn,
    product: wording.product(product),
    brand: product.record?.brand ?? '',
    // Excel would show bare digits as 3.01762E+12, and drop their leading zeros.
    barcode: isPhotoKey(product.productKey) ? '' : `GTIN ${product.productKey}`,
    category: category ? wording.category(category) : '',
    quantity: purchase.quantity,
    members: chosenMembers(family, purchase.memberIds)
      .map(({ name }) => name)
      .join(', '),
    level: level ? wording.level(level) : '',
    shop: purchase.shop,
    note: purchase.note,
  };
  return lineOf(COLUMNS.map((column) => cells[column]));
}
