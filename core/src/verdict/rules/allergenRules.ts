import type { RuleId } from '../ruleList';
import type { SourceId } from '../sources';
import type { Finding } from '../types';

/** The rule for a member's allergen, by how surely the product has it. */
export const ALLERGEN_RULES: Record<Finding['presence'], { rule: RuleId; source: SourceId }> = {
  contains: { rule: 'allergen', source: 'eu_allergens' },
  traces: { rule: 'allergen_traces', source: 'fsa_precautionary' },
  gluten_free_oats: { rule: 'gluten_free_oats', source: 'coeliac_uk_oats' },
  exempt: { rule: 'allergen_exempt', source: 'eu_allergen_exemptions' },
  unspecified: { rule: 'allergen_unspecified', source: 'app_checked' },
};
