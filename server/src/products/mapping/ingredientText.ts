import { LIMITS, type Product } from '@scanner/core/model';
import type { Finding } from '@scanner/core/verdict';
import { READ_LANGUAGES } from '@scanner/core/vocabulary';
import { findingsOf } from '../findings';
import { asRecord, asText, type ProviderRecord } from './values';

type IngredientText = Pick<Product, 'ingredientsText' | 'language'>;

/** The app's own languages come first. A shopper's own words, such as an avoid term, match best in them. */
const PREFERRED_LANGUAGES = ['en', 'vi'];

/** A translation much shorter than the list that it stands for is a stub. */
const LEAST_SHARE_OF_LENGTH = 0.6;

const fieldOf = (language: string) => `ingredients_text_${language}`;
const READ_FIELDS = new Map<string, string>(READ_LANGUAGES.map((language) => [language, fieldOf(language)]));

const languagesInFieldNames = (record: ProviderRecord): string[] =>
  Object.keys(record).flatMap((field) => /^ingredients_text_([a-z]{2})$/.exec(field)?.[1] ?? []);

/** The record's main list, then those that might be better. Each text comes once. */
function listsIn(record: ProviderRecord): IngredientText[] {
  const gathered = asRecord(record.ingredients_text_languages);
  const lists: IngredientText[] = [];
  const add = (value: unknown, language: string | undefined) => {
    // One character past the limit is enough for the reader to see that the list is too long to check.
    const ingredientsText = asText(value)?.slice(0, LIMITS.labelLength + 1);
    if (ingredientsText && lists.every((list) => list.ingredientsText !== ingredientsText)) {
      lists.push({ ingredientsText, language });
    }
  };
  const textIn = (language: string) =>
    asText(record[READ_FIELDS.get(language) ?? fieldOf(language)]) ?? asText(gathered[language]);

  const mainLanguage = asText(record.lang);
  const plain = asText(record.ingredients_text);
  // In a reply, `ingredients_text` can be in the language that was asked for instead of the main one.
  if (!PREFERRED_LANGUAGES.some((language) => plain === textIn(language))) add(plain, mainLanguage);
  for (const language of [mainLanguage ?? '', ...READ_LANGUAGES]) add(textIn(language), language);
  // A list that we cannot read is still worth showing, and can still name an allergen.
  if (lists.length === 0) {
    for (const language of [...Object.keys(gathered), ...languagesInFieldNames(record)])
      add(textIn(language), language);
  }
  return lists;
}

const isCertain = ({ presence }: Finding) => presence === 'contains' || presence === 'traces';

/** Whether `offered` shows everything that `main` does: each allergen, additive and substance, and no less surely. */
function losesNothing(offered: Product, main: Product): boolean {
  const kept = findingsOf(offered);
  const shown = findingsOf(main);
  if (shown.alcohol && !kept.alcohol) return false;
  return [...shown.subjects].every(([subject, finding]) => {
    const counterpart = kept.subjects.get(subject);
    return counterpart && (isCertain(counterpart) || !isCertain(finding));
  });
}

/**
 * Gives a product the best of its record's lists. Everyone gets the same one, so a level never depends on the app's
 * language. A translation replaces the main list only if it is readable, whole and hides nothing that the main one shows.
 */
export function withIngredientText(product: Omit<Product, keyof IngredientText>, record: ProviderRecord): Product {
  const [first = { ingredientsText: '' }, ...rest] = listsIn(record);
  if (rest.length === 0) return Object.assign(product, first);

  // Judged without the tags, which would make up for what a translation leaves out.
  const asUntagged = (list: IngredientText) => ({
    ...product,
    allergenTags: [],
    traceTags: [],
    additiveTags: [],
    ...list,
  });
  const main = asUntagged(first);
  const others = rest.map(asUntagged);

  const preference = ({ language = '' }: IngredientText) => [...PREFERRED_LANGUAGES, language].indexOf(language);
  const isStub = (list: Product, beside: Product) =>
    list.ingredientsText.length < beside.ingredientsText.length * LEAST_SHARE_OF_LENGTH;
  // The main list can be the stub, beside a whole one in another language.
  const isImprovement = (list: Product) =>
    preference(list) < preference(main) || isStub(main, list) || !findingsOf(main).ingredientsRead;

  const better = others
    .filter((list) => !isStub(list, main) && isImprovement(list))
    .sort((a, b) => preference(a) - preference(b))
    .find((list) => findingsOf(list).ingredientsRead && losesNothing(list, main));
  const { ingredientsText, language }: IngredientText = better ?? main;
  return Object.assign(product, { ingredientsText, language });
}
