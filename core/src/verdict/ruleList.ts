import type { Level } from '../model';

/** Every rule and the level that it gives. Reasons of one level are shown in this order. */
export const RULES = {
  allergen: 'conflict',
  allergen_traces: 'conflict',
  own_allergy: 'conflict',
  own_allergy_traces: 'conflict',
  avoid_term: 'conflict',
  avoid_term_traces: 'conflict',
  retinoid: 'conflict',
  restricted_for_children: 'conflict',
  alcohol_pregnancy: 'conflict',
  alcohol_under_age: 'conflict',
  honey_infant: 'conflict',
  kidney_star_fruit: 'conflict',
  ingredients_unchecked: 'caution',
  term_unchecked: 'caution',
  allergen_exempt: 'caution',
  allergen_unspecified: 'caution',
  gluten_free_oats: 'caution',
  term_possible: 'caution',
  alcohol_breastfeeding: 'caution',
  pregnancy_food: 'caution',
  caffeine: 'caution',
  kidney_additive: 'caution',
  high_sugar: 'caution',
  high_salt: 'caution',
  limited_additive: 'caution',
} as const satisfies Record<string, Level>;

export type RuleId = keyof typeof RULES;

const OWN_TERM_RULES: readonly RuleId[] = [
  'own_allergy',
  'own_allergy_traces',
  'term_unchecked',
  'avoid_term',
  'avoid_term_traces',
  'term_possible',
];

/** Whether a rule's subject is text that the member typed, to be shown as it is. */
export const isOwnTermRule = (rule: RuleId): boolean => OWN_TERM_RULES.includes(rule);
