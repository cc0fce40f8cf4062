import { findWords } from '../label';
import { findingOf, strongerOf } from './findings';
import type { HealthNeeds } from './needs';
import { isKnown, type OwnTerm } from './ownTerms';
import { reasonOf } from './reason';
import { ALLERGEN_RULES } from './rules/allergenRules';
import type { Finding, Findings, Reason } from './types';

function allergenReason({ subjects, category }: Findings, allergen: string): Reason | undefined {
  const finding = subjects.get(allergen);
  if (!finding) return undefined;
  const { rule, source } = ALLERGEN_RULES[finding.presence];
  return reasonOf(
    rule,
    allergen,
    rule === 'allergen' && category !== 'food' ? 'anaphylaxis_uk_cosmetics' : source,
    finding,
  );
}

const strongest = (findings: (Finding | undefined)[]) =>
  findings.reduce((held, offered) => (offered ? strongerOf(held, offered) : held), undefined);

const findAny = ({ subjects }: Findings, wanted: string[]) => strongest(wanted.map((subject) => subjects.get(subject)));

function findAsWritten({ readings }: Findings, { text, keys }: OwnTerm): Finding | undefined {
  if (keys.length === 0) return undefined;
  return strongest(
    readings.flatMap(({ origin, reading }) =>
      findWords(reading, text, keys).map((mention) => findingOf(mention, origin)),
    ),
  );
}

/** A term that the vocabulary lacks can only be searched for by its spelling, so only in its own language. */
function isLostInTranslation({ ingredientsRead, readings }: Findings, term: OwnTerm): boolean {
  if (!ingredientsRead || isKnown(term)) return false;
  return !readings.some(({ origin, reading: { readability, languages } }) => {
    const isList = (origin === 'record' || origin === 'label') && readability === 'read';
    const inLanguage = languages.has(term.language) || (term.language === 'en' && languages.has('inci'));
    return isList && (inLanguage || languages.size === 0);
  });
}

function termReason(findings: Findings, term: OwnTerm, rule: 'own_allergy' | 'avoid_term'): Reason | undefined {
  // An allergy to "mustard seed" is one to mustard, but whoever avoids "corn syrup" may well eat corn.
  const isAllergy = rule === 'own_allergy';
  const subjects = isAllergy ? term.subjects.concat(term.mentioned) : term.subjects;
  const finding = strongest([findAny(findings, subjects), findAsWritten(findings, term)]);
  if (finding?.presence === 'contains') return reasonOf(rule, term.text, 'profile', finding);
  if (finding?.presence === 'traces') return reasonOf(`${rule}_traces`, term.text, 'profile', finding);

  // "Cashew" may be among a label's "fruits à coque".
  const near = finding ?? (term.subjects.length === 0 ? findAny(findings, term.groups) : undefined);
  if (near) return reasonOf('term_possible', term.text, 'profile', near);
  return isLostInTranslation(findings, term) ? reasonOf('term_unchecked', term.text, 'app_checked') : undefined;
}

/** The reasons that come from what a member is allergic to or avoids. */
export function personalReasons(findings: Findings, needs: HealthNeeds): Reason[] {
  const reasons: Reason[] = [];
  const add = (reason?: Reason) => reason && reasons.push(reason);
  const isSaid = (term: OwnTerm) =>
    reasons.some(({ subject, level }) => level === 'conflict' && term.groups.includes(subject));

  for (const allergen of needs.allergens) add(allergenReason(findings, allergen));
  for (const term of needs.ownAllergies) if (!isSaid(term)) add(termReason(findings, term, 'own_allergy'));
  for (const term of needs.avoidTerms) add(termReason(findings, term, 'avoid_term'));
  return reasons;
}
