import { readLabel, splitTerms } from '@scanner/core/label';
import { expect, test } from 'vitest';
import { DISHES, SUBJECTS } from '../../src/vocabulary';
import { ALLERGEN_SUBJECTS } from '../../src/vocabulary/allergens';

const LISTS = {
  en: 'Ingredients: water, sugar, %s, salt, sunflower oil, spices.',
  fr: 'Ingrédients : eau, sucre, %s, sel, huile de tournesol, épices.',
  de: 'Zutaten: Wasser, Zucker, %s, Salz, Sonnenblumenöl, Gewürze.',
  es: 'Ingredientes: agua, azúcar, %s, sal, aceite de girasol, especias.',
  it: 'Ingredienti: acqua, zucchero, %s, sale, olio di girasole, spezie.',
  vi: 'Thành phần: nước, đường, %s, muối, dầu hướng dương, gia vị.',
  inci: 'Aqua, Glycerin, %s, Parfum, Dimethicone.',
  other: 'Składniki: woda, cukier, %s, sól.',
};

/** Each way of writing a term: "milk/whey powder" has two. */
const spellingsOf = (term) =>
  term
    .replace(/[*?!~]/g, '')
    .split(' ')
    .reduce((starts, word) => starts.flatMap((start) => word.split('/').map((choice) => `${start} ${choice}`)), ['']);

/** The terms that do not give this presence in a list of their own language. */
function unfound(subject, terms = {}, presence) {
  return Object.entries(terms).flatMap(([language, list]) =>
    splitTerms(list)
      .flatMap(spellingsOf)
      .filter((spelling) => {
        const list = LISTS[language].replace(' %s', spelling);
        const { mentions } = readLabel(list, language === 'inci' ? 'cosmetic' : 'food');
        const place = LISTS[language].indexOf('%s');
        return !mentions.some(
          (mention) =>
            mention.subject === subject &&
            presence.includes(mention.presence) &&
            mention.end > place &&
            mention.start < place + spelling.length,
        );
      })
      .map((spelling) => `${subject} (${language}):${spelling}`),
  );
}

test('no lookalike, cue or repair hides a name', () => {
  const hidden = Object.entries(SUBJECTS).flatMap(([subject, { names, foodNames }]) =>
    [names, foodNames].flatMap((terms) => unfound(subject, terms, ['contains'])),
  );
  expect(hidden).toEqual([]);
});

test('nor a Vietnamese name that was printed without its accents', () => {
  const withoutAccents = (list) => list.normalize('NFD').replace(/\p{M}/gu, '').replace(/đ/g, 'd');
  const hidden = Object.entries(ALLERGEN_SUBJECTS).flatMap(([subject, { names }]) =>
    splitTerms(names.vi)
      .flatMap(spellingsOf)
      .filter((spelling) => {
        const { mentions } = readLabel(withoutAccents(LISTS.vi.replace(' %s', spelling)));
        return !mentions.some((mention) => mention.subject === subject && mention.presence !== 'denied');
      }),
  );
  expect(hidden).toEqual([]);
});

test('nor a word that leaves the subject open', () => {
  const open = ['contains', 'exempt', 'unspecified'];
  const hidden = [
    ...Object.entries(SUBJECTS).flatMap(([subject, { exempt, unspecified, implied }]) =>
      [exempt, unspecified, implied].flatMap((terms) => unfound(subject, terms, open)),
    ),
    ...DISHES.flatMap(({ madeWith, names }) => madeWith.flatMap((subject) => unfound(subject, names, open))),
  ];
  expect(hidden).toEqual([]);
});
