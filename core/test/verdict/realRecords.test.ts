import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { aged, product, verdictOn } from './fixtures';

const dataDir = process.env.TEST_DATA_DIR;

const recordsIn = (file: string): any[] =>
  gunzipSync(readFileSync(join(dataDir!, file)))
    .toString()
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

test.skipIf(!dataDir)('a Polish, Portuguese or Dutch list that names milk is not Suitable for a milk allergy', () => {
  const MILK = /mlek[oau]|mleczn|serwatk|śmietan|masło|\bser\b|leite|queijo|manteiga|melk|kaas|\bboter|\broom\b/i;
  const NOT_MILK = /mlekow\S*|leite de coco|manteiga de cacau|masło kakaowe|melkzuur\S*|kokosmelk/gi;
  const texts = recordsIn('food-products.jsonl.gz')
    .filter(({ lang }) => ['pl', 'pt', 'nl'].includes(lang))
    .map(({ ingredients_text }) => ingredients_text ?? '')
    .filter((text) => MILK.test(text.replace(NOT_MILK, '')));
  const passed = texts.filter((ingredientsText) =>
    verdictOn(product({ ingredientsText }), { allergies: ['milk'] }).reasons.every(
      ({ subject }) => subject !== 'milk' && subject !== 'ingredients',
    ),
  );
  expect(texts.length).toBeGreaterThan(500);
  expect(passed.length / texts.length).toBeLessThanOrEqual(0.01);
});

test.skipIf(!dataDir)('every real cosmetic is judged, and most lists are read', () => {
  const texts = recordsIn('cosmetic-products.jsonl.gz').flatMap(({ ingredients_text }) => ingredients_text || []);
  const unread = texts.filter((ingredientsText) =>
    verdictOn(product({ category: 'cosmetic', ingredientsText }), aged(6)).reasons.some(
      ({ rule }) => rule === 'ingredients_unchecked',
    ),
  );
  expect(unread.length / texts.length).toBeLessThan(0.25);
});
