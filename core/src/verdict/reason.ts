import { worstFirst } from '../model';
import { RULES, type RuleId } from './ruleList';
import type { SourceId } from './sources';
import type { Finding, Reason } from './types';

export function reasonOf(rule: RuleId, subject: string, source: SourceId, finding?: Finding): Reason {
  return {
    rule,
    level: RULES[rule],
    subject,
    source,
    ingredient: finding?.ingredient ?? '',
    spans: finding?.spans ?? [],
  };
}

const RULE_ORDER = Object.keys(RULES);

export const mostPressingFirst = (a: Reason, b: Reason): number =>
  worstFirst(a, b) || RULE_ORDER.indexOf(a.rule) - RULE_ORDER.indexOf(b.rule);
