import { findWords } from '../label';
import { findingOf, strongerOf } from './findings';
import type { HealthNeeds } from './needs';
import type { OwnTerm } from './ownTerms';
import { reasonOf } from './reason';
import type { RuleId } from './ruleList';
import type { SourceId } from './sources';
import type { Finding, Findings, Reason } from './types';

const ALLERGEN_RULES: Record<Finding['presence'], [RuleId, SourceId]> = {
  contains: ['allergen', 'eu_allergens'],
  traces: ['allergen_traces', 'fsa_precautionary'],
  exempt: ['allergen_exempt', 'eu_allergen_exemptions'],
  unspecified: ['allergen_unspecified', 'app_checked'],
  gluten_free_oats: ['gluten_free_oats', 'coeliac_uk_oats'],
};

function allergenReason({ subjects, category }: Findings, allergen: string): Reason | undefined {
  const finding = subjects.get(allergen);
  if (!finding) return undefined;
  const [rule, source] = ALLERGEN_RULES[finding.presence];
  return reasonOf(
    rule,
    allergen,
    rule === 'allergen' && category !== 'food' ? 'anaphylaxis_uk_cosmetics' : source,
    finding,
  );
}

const strongest = (findings: (Finding | undefined)[]) =>
  findings.reduce((held, offered) => (offered ? strongerOf(held, offered) : held), undefined);

function findTerm({ subjects, readings }: Findings, term: OwnTerm): Finding | undefined {
  const found = term.subjects.map((subject) => subjects.get(subject));
  if (term.keys.length > 0) {
    for (const { origin, reading } of readings) {
      for (const mention of findWords(reading, term.text, term.keys)) found.push(findingOf(mention, origin));
    }
  }
  return strongest(found);
}

function termReason(findings: Findings, term: OwnTerm, rule: 'own_allergy' | 'avoid_term'): Reason | undefined {
  const finding = findTerm(findings, term);
  if (finding?.presence === 'contains') return reasonOf(rule, term.text, 'profile', finding);
  if (finding?.presence === 'traces') return reasonOf(`${rule}_traces`, term.text, 'profile', finding);

  // "Cashew" may be among a label's "fruits à coque", and "celery juice" is made of its "celery".
  const widens = term.subjects.length === 0 && (rule === 'own_allergy' || term.keys.length === 1);
  const near =
    finding ?? (widens ? strongest(term.related.map((subject) => findings.subjects.get(subject))) : undefined);
  return near && reasonOf('term_possible', term.text, 'profile', near);
}

/** An allergy that the vocabulary lacks can only be searched for by its spelling, so only in its own language. */
function isLostInTranslation({ ingredientsRead, readings }: Findings, term: OwnTerm): boolean {
  if (!ingredientsRead || term.subjects.length + term.related.length > 0) return false;
  return !readings.some(({ origin, reading: { readability, languages } }) => {
    const isList = (origin === 'record' || origin === 'label') && readability === 'read';
    const inLanguage = languages.has(term.language) || (term.language === 'en' && languages.has('inci'));
    return isList && (inLanguage || languages.size === 0);
  });
}

function ownAllergyReason(findings: Findings, term: OwnTerm): Reason | undefined {
  const reason = termReason(findings, term, 'own_allergy');
  return (
    reason ??
    (isLostInTranslation(findings, term) ? reasonOf('own_allergy_unchecked', term.text, 'app_checked') : undefined)
  );
}

/** The reasons that come from what a member is allergic to or avoids. */
export function personalReasons(findings: Findings, needs: HealthNeeds): Reason[] {
  const allergens = [...needs.allergens].flatMap((allergen) => allergenReason(findings, allergen) ?? []);
  const ownAllergies = needs.ownAllergies
    .filter((term) => !allergens.some(({ subject, level }) => level === 'conflict' && term.related.includes(subject)))
    .flatMap((term) => ownAllergyReason(findings, term) ?? []);
  const avoided = needs.avoidTerms.flatMap((term) => termReason(findings, term, 'avoid_term') ?? []);
  return [...allergens, ...ownAllergies, ...avoided];
}
