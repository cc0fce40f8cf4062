import { UNKNOWN_DATE, type Category } from '@scanner/core/model';
import { catalogueKey } from '../barcodes';
import { mapRecord, type CatalogueRecord } from '../mapping/mapRecord';
import { asText, isRecord, isTicked } from '../mapping/values';
import { findSample } from '../samples';
import { LONGEST_LINE_BYTES } from './lines';

export const SKIP_CAUSES = {
  too_long: `longer than ${LONGEST_LINE_BYTES / 1024 / 1024} MB`,
  not_json: 'not a JSON object',
  no_code: 'no "code" field',
  bad_code: 'the code is not a barcode of up to 14 digits',
  no_product: 'a reply with no product',
  deleted: 'marked as deleted',
  other_type: 'another type of product',
  sample: "a bundled sample's barcode",
} as const;
export type SkipCause = keyof typeof SKIP_CAUSES;

export type ParsedLine = { kind: 'record'; record: CatalogueRecord } | { kind: 'skipped'; cause: SkipCause };

/** The provider files toys among its general products, which can be anything. */
const PRODUCT_TYPES: Record<Category, string> = { food: 'food', cosmetic: 'beauty', toy: 'product' };

function categoryOf(productType: string | undefined, chosen: Category | undefined): Category | undefined {
  const category = chosen ?? (productType === PRODUCT_TYPES.cosmetic ? 'cosmetic' : 'food');
  return !productType || productType === PRODUCT_TYPES[category] ? category : undefined;
}

function parseJson(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch {
    return undefined;
  }
}

const skipped = (cause: SkipCause): ParsedLine => ({ kind: 'skipped', cause });

export function parseLine(line: string | undefined, chosenCategory: Category | undefined): ParsedLine {
  if (line === undefined) return skipped('too_long');
  const parsed = parseJson(line);
  if (!isRecord(parsed)) return skipped('not_json');
  // A saved reply holds its record one level down.
  const record = isRecord(parsed.product) ? { code: parsed.code, ...parsed.product } : parsed;

  const code = asText(record.code);
  if (!code) return skipped('no_code');
  const barcode = catalogueKey(code);
  if (!barcode) return skipped('bad_code');
  if (findSample(barcode)) return skipped('sample');
  if (parsed.status === 0) return skipped('no_product');
  if (isTicked(record.deleted)) return skipped('deleted');
  const category = categoryOf(asText(record.product_type), chosenCategory);
  if (!category) return skipped('other_type');
  return { kind: 'record', record: mapRecord(record, { barcode, category, fetchedAt: UNKNOWN_DATE }) };
}
