import { z } from 'zod';
import { idSchema, latestCalendarDay, timestampSchema, typedText } from './fields';
import { LIMITS } from './limits';
import { problem } from './problems';

/** The allergies that have a chip. Any other entry in `allergies` is the user's own text. */
export const ALLERGENS = ['peanut', 'tree_nuts', 'seafood', 'fish', 'gluten', 'milk', 'egg', 'soy', 'sesame'] as const;
export type Allergen = (typeof ALLERGENS)[number];
export const isAllergen = (term: string): term is Allergen => (ALLERGENS as readonly string[]).includes(term);

/** The conditions that have a chip. Any other entry in `conditions` is the user's own text. */
export const CONDITIONS = ['cardiovascular', 'diabetes', 'hypertension', 'kidney_disease'] as const;
export type Condition = (typeof CONDITIONS)[number];
export const isCondition = (term: string): term is Condition => (CONDITIONS as readonly string[]).includes(term);

const termSchema = typedText(LIMITS.termLength, 'term_length').min(1, problem('term_length'));

const termsSchema = z
  .array(termSchema)
  .max(LIMITS.termsPerList, problem('too_many_terms'))
  .overwrite((terms) => [...new Set(terms)]);

export const healthFieldsSchema = z.object({
  allergies: termsSchema,
  conditions: termsSchema,
  pregnant: z.boolean(),
  breastfeeding: z.boolean(),
  avoidTerms: termsSchema,
});
export type HealthFields = z.infer<typeof healthFieldsSchema>;

export const NO_HEALTH_FIELDS: HealthFields = {
  allergies: [],
  conditions: [],
  pregnant: false,
  breastfeeding: false,
  avoidTerms: [],
};

export const hasHealthFields = (fields: HealthFields): boolean =>
  fields.pregnant ||
  fields.breastfeeding ||
  fields.allergies.length + fields.conditions.length + fields.avoidTerms.length > 0;

function isPossibleBirthYear(year: number): boolean {
  const thisYear = Number(latestCalendarDay().slice(0, 4));
  return year <= thisYear && year >= thisYear - LIMITS.oldestAge;
}

/** What the profile form edits. */
export const profileFieldsSchema = healthFieldsSchema.extend({
  name: typedText(LIMITS.nameLength, 'name_length').min(1, problem('name_length')),
  birthYear: z.int(problem('birth_year_impossible')).refine(isPossibleBirthYear, problem('birth_year_impossible')),
  isSelf: z.boolean(),
});
export type ProfileFields = z.infer<typeof profileFieldsSchema>;

export const profileSchema = profileFieldsSchema.extend({
  id: idSchema,
  // A stored year stays valid however old the member grows.
  birthYear: z.int(),
  /** Rises with every change on the server; 0 until the server has the profile. */
  version: z.int().nonnegative(),
  updatedAt: timestampSchema,
});
export type Profile = z.infer<typeof profileSchema>;

/** The younger of the two ages that a birth year allows, so the child rules hold until a member is certainly 13. */
export const youngestAge = (birthYear: number, today = new Date()): number =>
  Math.max(0, today.getFullYear() - birthYear - 1);

const OLDEST_CHILD_AGE = 12;
const ADULT_AGE = 18;

export type AgeBand = 'child' | 'teen' | 'adult';

export function ageBand(birthYear: number, today = new Date()): AgeBand {
  const age = youngestAge(birthYear, today);
  if (age <= OLDEST_CHILD_AGE) return 'child';
  return age < ADULT_AGE ? 'teen' : 'adult';
}
