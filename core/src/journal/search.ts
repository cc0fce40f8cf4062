import { categoryOf, nameOf, type Category, type KnownProduct, type Level, type Purchase } from '../model';
import { foldText } from '../text';
import { chosenMembers, type Family } from '../verdict';
import { levelOfEntry, type Entry } from './entry';

/** What is left out lets every entry through. */
export interface EntryFilter {
  level?: Level;
  memberId?: string;
  category?: Category;
}

const PUNCTUATION = /\p{P}/gu;

/** Without punctuation, so that "coop" finds "Co.op" and a curly apostrophe finds a straight one. */
const searchable = (text: string) => foldText(text).replace(PUNCTUATION, '');

export const searchWords = (typed: string): string[] => searchable(typed).split(/\s+/).filter(Boolean);

/** Folding is the costly part of a search, so it is done once for each object and not for each keystroke. */
function foldedOnce<Source extends object>(textOf: (source: Source) => string) {
  const folded = new WeakMap<Source, string>();
  return (source: Source): string => {
    let text = folded.get(source);
    if (text === undefined) folded.set(source, (text = searchable(textOf(source))));
    return text;
  };
}

/** What a search knows of a product: its name, or else the barcode that a list shows in its place, and its brand. */
export const productText = foldedOnce((product: KnownProduct) =>
  [nameOf(product) || (product.label ? '' : product.productKey), product.record?.brand].join(' '),
);

const purchaseText = foldedOnce(({ shop, note }: Purchase) => `${shop} ${note}`);

/** Every word must be somewhere in the product's name or brand, the shop or the note. */
export function entryMatcher(typed: string, { level, memberId, category }: EntryFilter, family: Family) {
  const words = searchWords(typed);
  // The level comes last, since it may have to read the product's label.
  return (entry: Entry): boolean =>
    words.every((word) => productText(entry.product).includes(word) || purchaseText(entry.purchase).includes(word)) &&
    (!category || categoryOf(entry.product) === category) &&
    (!memberId || chosenMembers(family, entry.purchase.memberIds).some(({ id }) => id === memberId)) &&
    (!level || levelOfEntry(entry, family) === level);
}
