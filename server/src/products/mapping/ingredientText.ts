import { LIMITS, type Product } from '@scanner/core/model';
import type { Finding } from '@scanner/core/verdict';
import { findingsOf } from '../findings';
import { asRecord, asText, type ProviderRecord } from './values';

type IngredientText = Pick<Product, 'ingredientsText' | 'language'>;

/** The app's own languages come first. A shopper's own words, such as an avoid term, match best in them. */
const PREFERRED_LANGUAGES = ['en', 'vi'];

/** A translation much shorter than the list that it stands for is a stub. */
const LEAST_SHARE_OF_LENGTH = 0.6;

/** Each candidate costs a reading, and a few records have dozens. */
const MOST_TRANSLATIONS_TRIED = 6;

const LANGUAGE_FIELD = /^ingredients_text_([a-z]{2})$/;

function candidate(value: unknown, language: string | undefined): IngredientText[] {
  // One character past the limit is enough for the reader to see that the list is too long to check.
  const ingredientsText = asText(value)?.slice(0, LIMITS.labelLength + 1);
  return ingredientsText ? [{ ingredientsText, language }] : [];
}

/** Every distinct list in the record, the main one first. */
function listsIn(record: ProviderRecord): IngredientText[] {
  const byLanguage = new Map(Object.entries(asRecord(record.ingredients_text_languages)));
  for (const field in record) {
    const language = field.length === 19 ? LANGUAGE_FIELD.exec(field)?.[1] : undefined;
    if (language && record[field]) byLanguage.set(language, record[field]);
  }
  const mainLanguage = asText(record.lang);
  const translations = [...byLanguage]
    .flatMap(([language, text]) => candidate(text, language))
    .sort((a, b) => b.ingredientsText.length - a.ingredientsText.length);
  // A reply puts the language that was asked for in `ingredients_text`, if the record has it.
  const plain = candidate(record.ingredients_text, mainLanguage);
  const inMainLanguage = translations.filter(({ language }) => language === mainLanguage);
  const isTranslated = translations.some(({ ingredientsText }) => ingredientsText === plain[0]?.ingredientsText);
  const lists = isTranslated ? [...inMainLanguage, ...translations.filter(isSameAs(plain[0]))] : plain;
  return [...lists, ...inMainLanguage, ...translations].filter(
    (list, index, all) => all.findIndex(isSameAs(list)) === index,
  );
}

const isSameAs = (list?: IngredientText) => (other: IngredientText) => other.ingredientsText === list?.ingredientsText;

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
  const [main = { ...product, ingredientsText: '' }, ...others] = listsIn(record).map((list) => ({
    ...product,
    ...list,
  }));
  if (others.length === 0) return main;

  const preference = ({ language = '' }: IngredientText) => [...PREFERRED_LANGUAGES, language].indexOf(language);
  const isStub = (list: Product, beside: Product) =>
    list.ingredientsText.length < beside.ingredientsText.length * LEAST_SHARE_OF_LENGTH;
  // The main list can be the stub, beside a whole one in another language.
  const isImprovement = (list: Product) =>
    preference(list) < preference(main) || isStub(main, list) || !findingsOf(main).ingredientsRead;

  const better = others
    .filter((list) => !isStub(list, main) && isImprovement(list))
    .sort((a, b) => preference(a) - preference(b))
    .slice(0, MOST_TRANSLATIONS_TRIED)
    .find((list) => findingsOf(list).ingredientsRead && losesNothing(list, main));
  return better ?? main;
}
