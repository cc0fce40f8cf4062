import type { ProfileFields } from '@scanner/core/model';

const LISTS = ['allergies', 'conditions', 'avoidTerms'] as const;
const SINGLES = ['name', 'birthYear', 'pregnant', 'breastfeeding', 'isSelf'] as const;

const without = (terms: string[], others: string[]) => terms.filter((term) => !others.includes(term));
const joined = (terms: string[], others: string[]) => [...terms, ...without(others, terms)];

export const sameContent = (a: ProfileFields, b: ProfileFields): boolean =>
  SINGLES.every((field) => a[field] === b[field]) &&
  LISTS.every((list) => a[list].length === b[list].length && without(a[list], b[list]).length === 0);

/** The stricter reading of two versions of a member: every allergy of both, and the younger age. */
export const strictestOf = (mine: ProfileFields, theirs: ProfileFields): ProfileFields => ({
  name: mine.name,
  isSelf: mine.isSelf,
  birthYear: Math.max(mine.birthYear, theirs.birthYear),
  pregnant: mine.pregnant || theirs.pregnant,
  breastfeeding: mine.breastfeeding || theirs.breastfeeding,
  allergies: joined(mine.allergies, theirs.allergies),
  conditions: joined(mine.conditions, theirs.conditions),
  avoidTerms: joined(mine.avoidTerms, theirs.avoidTerms),
});

/** Applies to `current` only what the user changed in a form that was opened on `opened`. */
export function applyFormEdit(current: ProfileFields, opened: ProfileFields, saved: ProfileFields): ProfileFields {
  const single = <Field extends (typeof SINGLES)[number]>(field: Field) =>
    saved[field] === opened[field] ? current[field] : saved[field];
  const list = (field: (typeof LISTS)[number]) =>
    joined(without(current[field], without(opened[field], saved[field])), without(saved[field], opened[field]));
  return {
    name: single('name'),
    isSelf: single('isSelf'),
    birthYear: single('birthYear'),
    pregnant: single('pregnant'),
    breastfeeding: single('breastfeeding'),
    allergies: list('allergies'),
    conditions: list('conditions'),
    avoidTerms: list('avoidTerms'),
  };
}
