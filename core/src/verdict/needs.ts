import { once } from '../label';
import {
  ageBand,
  isAllergen,
  isCondition,
  youngestAge,
  type Condition,
  type HealthFields,
  type Profile,
} from '../model';
import { TYPED_CONDITIONS, TYPED_DIETS } from '../vocabulary';
import { isKnown, keysOf, ownTermsOf, phrasesOf, splitEntry, type OwnTerm } from './ownTerms';

/** The kinds of member that the rules speak of. */
export type Group = Condition | 'pregnant' | 'breastfeeding' | 'infant' | 'child' | 'minor';

/** A profile's health fields, with everything typed turned into what the rules understand. */
export interface HealthNeeds {
  groups: Group[];
  /** Vocabulary subjects: the chips, and typed allergies that name or belong to one of them. */
  allergens: Set<string>;
  ownAllergies: OwnTerm[];
  avoidTerms: OwnTerm[];
  conditionsWithoutRule: string[];
}

export const noHealthNeeds = (): HealthNeeds => ({
  groups: [],
  allergens: new Set(),
  ownAllergies: [],
  avoidTerms: [],
  conditionsWithoutRule: [],
});

type TypedCondition = keyof typeof TYPED_CONDITIONS;

const typedConditions = once(() =>
  Object.entries(TYPED_CONDITIONS).map(([id, terms]) => ({ id: id as TypedCondition, phrases: phrasesOf(terms) })),
);

const diets = once(() => new Set(phrasesOf(TYPED_DIETS)));
const isDiet = ({ keys }: OwnTerm) => diets().has(keys.join(' '));

function addAllergy(needs: HealthNeeds, entry: string): void {
  if (isAllergen(entry)) {
    needs.allergens.add(entry);
    return;
  }
  for (const term of ownTermsOf(entry)) {
    // A label may say only "nuts" or "crustaceans", so an allergy to one of a group is checked as the whole group.
    const allergens = [...term.subjects, ...term.groups].filter(isAllergen);
    for (const allergen of allergens) needs.allergens.add(allergen);
    const isCovered = term.subjects.some(isAllergen) || (allergens.length > 0 && term.keys.length <= 1);
    if (!isCovered) needs.ownAllergies.push(term);
  }
}

function addTypedCondition(needs: HealthNeeds, typed: string): void {
  const words = ` ${keysOf(typed).join(' ')} `;
  const meant = typedConditions().filter(({ phrases }) => phrases.some((phrase) => words.includes(` ${phrase} `)));
  if (meant.length === 0) needs.conditionsWithoutRule.push(typed.trim());
  for (const { id } of meant) {
    if (id === 'coeliac') needs.allergens.add('gluten');
    else if (id !== 'allergy') needs.groups.push(id);
    else {
      addAllergy(needs, typed);
      // "Pollen allergy" is searched for, but nothing says that a label would name it.
      if (!ownTermsOf(typed).some(isKnown)) needs.conditionsWithoutRule.push(typed.trim());
    }
  }
}

function understand(fields: HealthFields): HealthNeeds {
  const needs = noHealthNeeds();
  if (fields.pregnant) needs.groups.push('pregnant');
  if (fields.breastfeeding) needs.groups.push('breastfeeding');
  for (const entry of fields.allergies) addAllergy(needs, entry);
  for (const entry of fields.conditions) {
    if (isCondition(entry)) needs.groups.push(entry);
    else for (const typed of splitEntry(entry)) addTypedCondition(needs, typed);
  }
  for (const term of fields.avoidTerms.flatMap(ownTermsOf)) {
    if (isDiet(term)) needs.conditionsWithoutRule.push(term.text);
    else needs.avoidTerms.push(term);
  }
  return needs;
}

const understood = new WeakMap<Profile, HealthNeeds>();

export function healthNeedsOf(member: Profile): HealthNeeds {
  const needs = understood.get(member) ?? understand(member);
  understood.set(member, needs);
  return needs;
}

export function ageGroupsOf({ birthYear }: Profile, today: Date): Group[] {
  if (youngestAge(birthYear, today) === 0) return ['infant', 'child', 'minor'];
  return { child: ['child', 'minor'] as Group[], teen: ['minor'] as Group[], adult: [] }[ageBand(birthYear, today)];
}
