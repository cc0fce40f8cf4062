import { textFingerprint, type KnownProduct, type Level } from '@scanner/core/model';
import {
  assess,
  flaggedIngredients,
  isReadableText,
  markedText,
  readProduct,
  unrecognisedIngredients,
} from '@scanner/core/verdict';
import { expect, test } from 'vitest';
import { aged, member, product, TODAY, verdictOn } from './fixtures';

const spread = product({
  ingredientsText: 'Sugar, _hazelnuts_, skimmed <b>milk</b>',
  sugarPer100g: 56,
  saltPer100g: undefined,
});
const adult = member({ id: 'adult' });
const child = member({ id: 'child', ...aged(6), allergies: ['tree_nuts'] });
const family = { profiles: [adult, child], healthDataGranted: true };

const withLabel = (known: KnownProduct, text: string): KnownProduct => ({
  ...known,
  label: { text, category: 'food', name: '', takenAt: '' },
});

test('gives the worst level, with the worst member first', () => {
  expect(assess(spread, family, ['adult', 'child'], TODAY)).toMatchObject({
    level: 'conflict',
    verdicts: [
      { member: child, level: 'conflict' },
      { member: adult, level: 'caution' },
    ],
    healthChecked: true,
    ingredientsRead: true,
    missingNutrients: ['salt'],
  });
});

test('judges the chosen members, or the whole family if none is left', () => {
  expect(assess(spread, family, ['adult', 'deleted'], TODAY)?.verdicts).toHaveLength(1);
  expect(assess(spread, family, ['deleted'], TODAY)?.verdicts).toHaveLength(2);
});

test('gives no level without a profile or a product', () => {
  expect(assess(spread, { ...family, profiles: [] }, [], TODAY)).toBeUndefined();
  expect(assess({ productKey: '9520000000011' }, family, [], TODAY)).toBeUndefined();
});

test('applies only the age rules without consent', () => {
  const who = { ...aged(6), allergies: ['milk'], avoidTerms: ['sugar'], conditions: ['gout'] };
  const verdict = verdictOn(product({ ingredientsText: 'Milk, sugar', sugarPer100g: 15 }), who, false);
  expect(verdict).toMatchObject({ reasons: [{ rule: 'high_sugar' }], conditionsWithoutRule: [] });
});

test('a photographed label adds warnings and settles an unread list, but removes nothing', () => {
  const who = { allergies: ['milk', 'egg'] };
  const rules = (known: KnownProduct) => verdictOn(known, who).reasons.map(({ subject }) => subject);
  expect(rules(withLabel(spread, 'Sugar, egg. Dairy free.'))).toEqual(['milk', 'egg', 'sugar']);
  expect(rules(withLabel(product({ ingredientsText: '' }), 'Rice, salt'))).toEqual([]);
  expect(rules(withLabel(product({ ingredientsText: '' }), 'xq zzkr'))).toEqual(['ingredients']);
});

test('the AI can raise a level but not lower one, and only for the text that it read', () => {
  const analysed = (known: KnownProduct, level: Level, fingerprint = textFingerprint(known)): KnownProduct => ({
    ...known,
    analysis: {
      textFingerprint: fingerprint,
      analysedAt: '',
      members: [
        { profileId: 'member', flagsFingerprint: '', findings: [{ ingredient: 'rice', level, explanation: '' }] },
      ],
    },
  });
  expect(verdictOn(analysed(product(), 'conflict')).level).toBe('conflict');
  expect(verdictOn(analysed(spread, 'suitable')).level).toBe('caution');
  expect(verdictOn(analysed(product(), 'conflict', 'of another text')).level).toBe('suitable');
});

test('reads a record once', () => {
  expect(readProduct({ ...spread })).toBe(readProduct(spread));
});

test('merges reasons over members and marks their words in the cleaned text', () => {
  const flagged = flaggedIngredients(assess(spread, family, [], TODAY)!);
  expect(flagged.map(({ subject, members }) => [subject, members.map(({ id }) => id)])).toEqual([
    ['tree_nuts', ['child']],
    ['sugar', ['child', 'adult']],
  ]);

  const marks = flagged.flatMap(({ spans, level }) => spans.map((span) => ({ ...span, level })));
  expect(markedText(spread.record!.ingredientsText, [{ start: 8, end: 12, level: 'caution' }, ...marks])).toEqual([
    { text: 'Sugar, ' },
    { text: 'hazelnuts', level: 'conflict' },
    { text: ', skimmed milk' },
  ]);
});

test('tells a readable text from another', () => {
  expect(['Sucre, sel', 'Cukier, sól', ''].map((text) => isReadableText(text))).toEqual([true, false, false]);
});

test('names the ingredients that it does not know, while they could matter to an allergy', () => {
  const unknownIn = (ingredientsText: string, memberId = 'child') => {
    const known = product({ ingredientsText: `Rice, water, sugar, salt, sunflower oil, ${ingredientsText}` });
    return unrecognisedIngredients(known, assess(known, family, [memberId], TODAY)!);
  };
  expect(unknownIn('Kaya Lulada (20%), E330, lulo 5%')).toEqual(['Kaya Lulada', 'lulo']);
  expect(unknownIn('kaya (coconut, sugar), lulo juice')).toEqual([]);
  expect(unknownIn('lulo', 'adult')).toEqual([]);
  expect(unknownIn('lulo, almonds')).toEqual([]);
});
