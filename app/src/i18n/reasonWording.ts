import { isOwnTermRule, limitedFamilyOf, type Reason } from '@scanner/core/verdict';
import type { TFunction } from 'i18next';
import type rules from './locales/en/rules.json';

export interface ReasonWording {
  /** A few words, such as "Contains peanut". */
  headline: string;
  /** Why that matters, in a sentence or two. */
  explanation: string;
  /** The name of the standard behind the rule. */
  source: string;
}

/** A test proves that every subject of every rule is one of these. */
type NamedSubject = keyof typeof rules.subject;

function subjectName({ rule, subject }: Reason, t: TFunction<'rules'>): string {
  if (isOwnTermRule(rule)) return subject;
  const family = limitedFamilyOf(subject);
  if (!family) return t(`subject.${subject as NamedSubject}`);
  return t('numberedAdditive', { code: subject.replace('e', 'E'), name: t(`subject.${family as NamedSubject}`) });
}

export function wordReason(reason: Reason, t: TFunction<'rules'>): ReasonWording {
  const { rule, source, ingredient, amount, limit } = reason;
  const values = { subject: subjectName(reason, t), says: t(`source.${source}.says`), ingredient, amount, limit };
  return {
    headline: t(`rule.${rule}.headline`, values),
    explanation: t(`rule.${rule}.explanation`, values),
    source: t(`source.${source}.name`),
  };
}
