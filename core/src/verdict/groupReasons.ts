import { ADDITIVE_FAMILIES } from '../vocabulary';
import type { Group } from './needs';
import { reasonOf } from './reason';
import { ALCOHOL_RULES } from './rules/alcoholRules';
import { LIMIT_LIST } from './rules/limitList';
import { NUTRIENT_LIMITS } from './rules/nutrientLimits';
import { SUBSTANCE_RULES } from './rules/substanceRules';
import type { Finding, Findings, Reason } from './types';

/** A reason that holds for any member of one of the groups, or for everyone if there are none. */
interface Candidate {
  reason: Reason;
  groups?: readonly Group[];
}

/** Beyond allergens, "may contain" lists what some batches or shades are made with. */
const isListed = (finding?: Finding) => finding?.presence === 'contains' || finding?.presence === 'traces';

function* substanceCandidates({ subjects, category }: Findings): Generator<Candidate> {
  for (const table of SUBSTANCE_RULES) {
    if (table.category !== category) continue;
    const { rule, source, groups } = table;
    for (const subject of table.subjects) {
      const finding = subjects.get(subject);
      if (isListed(finding)) yield { groups, reason: reasonOf(rule, subject, source, finding) };
    }
  }
}

function* additiveCandidates({ subjects, category }: Findings): Generator<Candidate> {
  if (category !== 'food') return;
  const isIn = (subject: string) => isListed(subjects.get(subject));
  for (const { family, limitedFor, source } of LIMIT_LIST) {
    // Sulphites are an allergen too, and a trace of them is no additive to limit.
    if (!isIn(family) || (family === 'sulphites' && subjects.get(family)?.presence === 'traces')) continue;
    const codes: readonly string[] = ADDITIVE_FAMILIES[family].codes;
    const numbered = codes.filter(isIn);
    for (const subject of numbered.length > 0 ? numbered : [family]) {
      const reason = reasonOf('limited_additive', subject, source, subjects.get(subject));
      yield limitedFor === 'children' ? { reason, groups: ['child'] } : { reason };
    }
  }
}

function* alcoholCandidates({ alcohol }: Findings): Generator<Candidate> {
  if (!alcohol) return;
  for (const { group, rule, source } of ALCOHOL_RULES)
    yield { groups: [group], reason: reasonOf(rule, 'alcohol', source, alcohol) };
}

// The candidates are the same for every member, so a family of eight pays for them once.
const candidatesByFindings = new WeakMap<Findings, Candidate[]>();

function candidatesOf(findings: Findings): Candidate[] {
  const candidates = candidatesByFindings.get(findings) ?? [
    ...substanceCandidates(findings),
    ...additiveCandidates(findings),
    ...alcoholCandidates(findings),
  ];
  candidatesByFindings.set(findings, candidates);
  return candidates;
}

/** The reasons that come from a member's age, conditions, pregnancy or breastfeeding, and those for everyone. */
export function groupReasons(findings: Findings, memberGroups: readonly Group[]): Reason[] {
  const isAmong = (groups: readonly Group[]) => groups.some((group) => memberGroups.includes(group));
  const reasons: Reason[] = [];

  for (const { reason, groups } of candidatesOf(findings)) if (!groups || isAmong(groups)) reasons.push(reason);

  for (const { nutrient, rule, general, stricter, stricterFor } of NUTRIENT_LIMITS) {
    const amount = findings[nutrient];
    const limit = isAmong(stricterFor) ? stricter : general;
    if (amount === undefined || amount <= limit) continue;
    // Above the public limit, that is the one to cite, whoever the member is.
    const isPublic = amount > general;
    const source = isPublic ? 'uk_front_of_pack' : 'app_stricter_limit';
    reasons.push({ ...reasonOf(rule, nutrient, source), amount, limit: isPublic ? general : stricter });
  }
  return reasons;
}
