import { ALLERGENS, CATEGORIES, CONDITIONS, severity, type Profile } from '@scanner/core/model';
import { plainText } from '@scanner/core/text';
import { markedText } from '@scanner/core/verdict';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { aged, product, verdictOn } from './fixtures';

const SETTINGS = { seed: 20_270_106, numRuns: 600 };

const PIECES =
  `sugar|rice|milk|cocoa butter|peanuts|nuts|gluten-free|oats|free from|no|may contain|contains|and|or|eggs|E 102|
colour (110)|lecithin|soybean oil|farine de blé|sans|œufs|Vollmilchpulver|cá|cà chua|mè|sữa|honey|retinol|caffeine|rnilk|mleko|
wine|kiwi|_whey_|(|)|12%`.split(/\|\s*/);

const labelParts = fc.array(fc.tuple(fc.constantFrom(...PIECES), fc.constantFrom(', ', ', ', ' ', '. ')), {
  maxLength: 14,
});
const label = labelParts.map((parts) => parts.flat().join(''));
const allergy = fc.constantFrom(...ALLERGENS, 'kiwi', 'cashew', 'goat milk', 'tôm', 'quince', 'E102');
const condition = fc.constantFrom(...CONDITIONS, 'coeliac', 'gout', 'peanut allergy');

const someone = fc.record({
  birthYear: fc.integer({ min: 0, max: 40 }).map((age) => aged(age).birthYear),
  allergies: fc.array(allergy, { maxLength: 3 }),
  conditions: fc.array(condition, { maxLength: 2 }),
  avoidTerms: fc.array(allergy, { maxLength: 1 }),
  pregnant: fc.boolean(),
});
const record = fc.record({
  ingredientsText: label,
  category: fc.constantFrom(...CATEGORIES),
  sugarPer100g: fc.option(fc.integer({ min: 0, max: 30 }), { nil: undefined }),
  saltPer100g: fc.option(fc.constantFrom(0, 1, 2), { nil: undefined }),
});

test('adding an allergy, a condition or an avoid term never lowers a level', () => {
  fc.assert(
    fc.property(record, someone, allergy, condition, (fields, who, term, illness) => {
      const level = (change: Partial<Profile>) => severity(verdictOn(product(fields), { ...who, ...change }).level);
      const before = level({});
      expect(level({ allergies: [term, ...who.allergies] })).toBeGreaterThanOrEqual(before);
      expect(level({ avoidTerms: [term, ...who.avoidTerms] })).toBeGreaterThanOrEqual(before);
      expect(level({ conditions: [illness, ...who.conditions] })).toBeGreaterThanOrEqual(before);
    }),
    SETTINGS,
  );
});

test('case, spacing and the encoding of accents never change a level', () => {
  fc.assert(
    fc.property(record, someone, fc.constantFrom('  ', '\t', '\u00a0'), (fields, who, space) => {
      const level = (ingredientsText: string) => verdictOn(product({ ...fields, ingredientsText }), who).level;
      const text = fields.ingredientsText;
      const variants = [
        text.toUpperCase(),
        text.toLowerCase(),
        text.normalize('NFD'),
        space + text.replaceAll(' ', space),
        text.replaceAll(', ', ','),
      ];
      for (const variant of variants) expect(level(variant)).toBe(level(text));
    }),
    SETTINGS,
  );
});

test('an allergen listed first is a Conflict, whatever follows it', () => {
  fc.assert(
    fc.property(label, (rest) => {
      expect(verdictOn(product({ ingredientsText: `Sesame, salt, ${rest}` }), { allergies: ['sesame'] }).level).toBe(
        'conflict',
      );
    }),
    SETTINGS,
  );
});

test('any string is read without a crash, as a label, a tag or a typed term, and is shown whole', () => {
  const markup = fc.constantFrom('<b>', '&amp;', '&#x1F95C;', '_', '-\n', 'constructor', '__proto__', ...PIECES);
  const anything = fc
    .array(fc.oneof(fc.string({ unit: 'binary' }), fc.string(), markup), { maxLength: 12 })
    .map((parts) => parts.join(''));
  fc.assert(
    fc.property(anything, anything, (text, typed) => {
      const who = { allergies: [...ALLERGENS, typed], conditions: [typed], avoidTerms: [typed] };
      const { reasons } = verdictOn(product({ ingredientsText: text, allergenTags: [typed] }), who);
      const marks = reasons.flatMap(({ spans, level }) => spans.map((span) => ({ ...span, level })));
      for (const { start, end } of marks) expect(start >= 0 && start < end && end <= text.length).toBe(true);
      expect(
        markedText(text, marks)
          .map((segment) => segment.text)
          .join(''),
      ).toBe(plainText(text).text);
    }),
    SETTINGS,
  );
});
