import { worstLevel, type AiFinding, type Profile } from '../model';
import { groupReasons } from './groupReasons';
import { ageGroupsOf, healthNeedsOf, noHealthNeeds, type Group, type HealthNeeds } from './needs';
import { personalReasons } from './personalReasons';
import { mostPressingFirst, reasonOf } from './reason';
import type { Findings, MemberVerdict } from './types';

export interface Circumstances {
  /** Without it, only the age and category rules apply. */
  healthDataGranted: boolean;
  today?: Date;
  aiFindings?: AiFinding[];
}

export const GROUPS_THAT_NEED_THE_LIST: readonly Group[] = ['child', 'pregnant', 'breastfeeding', 'kidney_disease'];

/** Suitable means that we checked. */
function isUnchecked(findings: Findings, needs: HealthNeeds, groups: readonly Group[]): boolean {
  if (findings.ingredientsRead) return false;
  return (
    (findings.sugar === undefined && findings.salt === undefined) ||
    needs.allergens.size + needs.ownAllergies.length + needs.avoidTerms.length > 0 ||
    groups.some((group) => GROUPS_THAT_NEED_THE_LIST.includes(group))
  );
}

/** Step 2: one member's level and reasons. */
export function judgeMember(
  findings: Findings,
  member: Profile,
  { healthDataGranted, today = new Date(), aiFindings = [] }: Circumstances,
): MemberVerdict {
  const needs = healthDataGranted ? healthNeedsOf(member) : noHealthNeeds();
  const groups = ageGroupsOf(member, today).concat(needs.groups);

  const found = personalReasons(findings, needs).concat(groupReasons(findings, groups));
  if (isUnchecked(findings, needs, groups)) found.push(reasonOf('ingredients_unchecked', 'ingredients', 'app_checked'));
  const reasons = found
    .filter(
      (reason, index) =>
        index === found.findIndex(({ rule, subject }) => rule === reason.rule && subject === reason.subject),
    )
    .sort(mostPressingFirst);

  return {
    member,
    level: worstLevel([...reasons, ...aiFindings].map(({ level }) => level)),
    reasons,
    aiFindings,
    conditionsWithoutRule: needs.conditionsWithoutRule,
  };
}
