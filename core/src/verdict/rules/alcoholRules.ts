import type { Group } from '../needs';
import type { RuleId } from '../ruleList';
import type { SourceId } from '../sources';

export const ALCOHOL_RULES: readonly { group: Group; rule: RuleId; source: SourceId }[] = [
  { group: 'pregnant', rule: 'alcohol_pregnancy', source: 'uk_alcohol_pregnancy' },
  { group: 'minor', rule: 'alcohol_under_age', source: 'uk_alcohol_children' },
  { group: 'breastfeeding', rule: 'alcohol_breastfeeding', source: 'nhs_alcohol_breastfeeding' },
];
