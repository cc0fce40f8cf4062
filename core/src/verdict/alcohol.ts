import { itemAround, type Mention, type Reading } from '../label';
import type { Product } from '../model';
import { findingOf } from './findings';
import type { Finding, Span } from './types';

/** Up to this share by volume, a drink is sold as alcohol-free. */
const ALCOHOL_FREE_PERCENT = 0.5;

const ALCOHOLIC_CATEGORY =
  /^en:(alcoholic-beverages|beers|wines|ciders|spirits|liqueurs|distilled-beverages|hard-liquors)$/;
const ALCOHOL_FREE_TAG = /^en:(non-alcoholic-|alcohol-free|no-alcohol|dealcoholi[sz]ed)/;
const PRINTED_STRENGTH =
  /(\d{1,2}(?:[.,]\d{1,2})?) ?% ?(?:vol|alc|abv)\b|(?:\balc|\babv|độ cồn|do con)[ .:]{0,3}(\d{1,2}(?:[.,]\d{1,2})?) ?%/i;

const shownBy = (ingredient: string): Finding => ({ presence: 'contains', ingredient, spans: [] });

/** The database's word comes first; `inText` is asked only where it is silent. */
export function alcoholInRecord(
  { alcoholPercent, categoryTags, labelTags }: Product,
  inText: () => Finding | undefined,
): Finding | undefined {
  const strength = alcoholPercent !== undefined && alcoholPercent <= 100 ? alcoholPercent : 0;
  if (strength > ALCOHOL_FREE_PERCENT && mayBeDrink(categoryTags)) return shownBy(`${strength}% vol`);
  if ([...categoryTags, ...labelTags].some((tag) => ALCOHOL_FREE_TAG.test(tag))) return undefined;
  const category = categoryTags.find((tag) => ALCOHOLIC_CATEGORY.test(tag));
  if (category) return shownBy(category.slice('en:'.length).replaceAll('-', ' '));
  return alcoholPercent === undefined && mayBeDrink(categoryTags) ? inText() : undefined;
}

/** False if the database files the product as something else, such as a sauce made with wine. */
export const mayBeDrink = (categoryTags: readonly string[]): boolean =>
  !categoryTags.some((tag) => tag.startsWith('en:')) ||
  categoryTags.some(
    (tag) => /^en:(?!plant-based-foods-and).*(beverages|drinks)$/.test(tag) || ALCOHOLIC_CATEGORY.test(tag),
  );

/** "Red wine" opens a wine's list. "Rum raisins" and "Bierhefe" are other things. */
function isMainIngredient(drink: Mention, reading: Reading): boolean {
  const item = itemAround(reading, drink);
  const named = reading.tokens[drink.at];
  if (item[0] !== reading.tokens[0] || named?.repair) return false;
  const bracket = item.findIndex(({ key }) => key === '(');
  const words = bracket < 0 ? item : item.slice(0, bracket);
  return words.some((token) => token === named) && words.every((token) => token === named || !token.word?.isIngredient);
}

/** A printed strength, a list that opens with a wine or a spirit, or a brewer's list. Rum in a cake is none of them. */
export function alcoholInText(reading: Reading, origin: Span['text']): Finding | undefined {
  const { plain, mentions, tokens } = reading;
  const printed = PRINTED_STRENGTH.exec(plain.text);
  if (printed) {
    const strength = Number((printed[1] ?? printed[2] ?? '').replace(',', '.'));
    return strength > ALCOHOL_FREE_PERCENT ? shownBy(printed[0]) : undefined;
  }

  const drinks = mentions.filter(({ subject }) => subject === 'alcohol');
  if (drinks.some(({ presence }) => presence === 'denied')) return undefined;
  const isBrewed = mentions.some(({ subject }) => subject === 'gluten') && tokens.length < 40;
  const hops = isBrewed ? mentions.find(({ subject, at }) => subject === 'hops' && !tokens[at]?.repair) : undefined;

  const clue = hops ?? drinks.find((drink) => isMainIngredient(drink, reading));
  return clue && findingOf(clue, origin);
}
