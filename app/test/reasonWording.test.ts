import { ALLERGENS, CONDITIONS } from '@scanner/core/model';
import {
  isOwnTermRule,
  LIMIT_LIST,
  RULES,
  SOURCES,
  SUBSTANCE_RULES,
  type Reason,
  type RuleId,
} from '@scanner/core/verdict';
import { ADDITIVE_FAMILIES } from '@scanner/core/vocabulary';
import { createInstance } from 'i18next';
import { describe, expect, test } from 'vitest';
import en from '../src/i18n/locales/en/rules.json';
import vi from '../src/i18n/locales/vi/rules.json';
import { wordReason } from '../src/i18n/reasonWording';

const i18n = createInstance();
await i18n.init({
  resources: { en: { rules: en }, vi: { rules: vi } },
  fallbackLng: false,
  interpolation: { escapeValue: false },
  parseMissingKeyHandler: (key) => `MISSING ${key}`,
});

const word = (language: string, fields: Partial<Reason>) =>
  wordReason(
    {
      rule: 'allergen',
      level: 'conflict',
      subject: 'milk',
      ingredient: 'whey',
      source: 'eu_allergens',
      spans: [],
      amount: 56.3,
      limit: 22.5,
      ...fields,
    },
    i18n.getFixedT(language, 'rules'),
  );

const SUBJECTS = [
  ...ALLERGENS,
  ...['sugar', 'salt', 'alcohol', 'ingredients'],
  ...SUBSTANCE_RULES.flatMap(({ subjects }) => subjects),
  ...LIMIT_LIST.flatMap(({ family }) => [family, ...ADDITIVE_FAMILIES[family].codes]),
];

describe.each(['en', 'vi'])('in %s', (language) => {
  test('every rule, subject and source has its wording', () => {
    const reasons = [
      ...Object.keys(RULES).map((rule) => ({ rule: rule as RuleId })),
      ...SUBJECTS.map((subject) => ({ subject })),
      ...SOURCES.map((source) => ({ rule: 'limited_additive' as const, source })),
    ];
    for (const reason of reasons)
      expect(Object.values(word(language, reason)).join(' ')).not.toMatch(/MISSING|\{\{|undefined/);
  });

  test('every chip has its label', () => {
    const keys = [...ALLERGENS.map((id) => `allergen.${id}`), ...CONDITIONS.map((id) => `condition.${id}`)];
    expect(keys.filter((key) => !i18n.exists(key, { lng: language, ns: 'rules' }))).toEqual([]);
  });
});

test.each<[string, Partial<Reason>, string]>([
  ['en', { subject: 'peanut' }, 'Contains peanut'],
  ['en', { rule: 'allergen_traces' }, 'May contain milk'],
  ['en', { rule: 'high_sugar', subject: 'sugar' }, 'High in sugar: 56.3 g per 100 g'],
  ['vi', { rule: 'high_sugar', subject: 'sugar' }, 'Nhiều đường: 56,3 g trong 100 g'],
  ['en', { rule: 'limited_additive', subject: 'e150d' }, 'Additive to limit: E150d (ammonia caramel)'],
])('%s headline of %j', (language, reason, headline) => expect(word(language, reason).headline).toBe(headline));

test("a member's own words and a label's stay text", () => {
  const typed = '$t(subject.milk) {{says}}';
  for (const rule of (Object.keys(RULES) as RuleId[]).filter(isOwnTermRule)) {
    expect(word('en', { rule, subject: typed }).headline).toContain(typed);
  }
  expect(word('en', { ingredient: typed }).explanation).toContain(typed);
});
