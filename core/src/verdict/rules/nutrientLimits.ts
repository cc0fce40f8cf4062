import type { Group } from '../needs';
import type { RuleId } from '../ruleList';

export interface NutrientLimit {
  nutrient: 'sugar' | 'salt';
  rule: RuleId;
  /** In grams per 100 g. Only an amount above a limit is flagged. */
  general: number;
  stricter: number;
  stricterFor: readonly Group[];
}

export const NUTRIENT_LIMITS: readonly NutrientLimit[] = [
  { nutrient: 'sugar', rule: 'high_sugar', general: 22.5, stricter: 10, stricterFor: ['child', 'diabetes'] },
  {
    nutrient: 'salt',
    rule: 'high_salt',
    general: 1.5,
    stricter: 0.75,
    stricterFor: ['child', 'hypertension', 'cardiovascular', 'kidney_disease'],
  },
];
