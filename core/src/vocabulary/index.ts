import { ADDITIVE_FAMILIES } from './additiveFamilies';
import { ADDITIVE_NAMES } from './additiveNames';
import { ALLERGEN_SUBJECTS } from './allergens';
import { FOOD_GROUPS } from './foodGroups';
import { FOOD_SUBSTANCES } from './foodSubstances';
import { OTHER_FOODS } from './otherFoods';
import { RESTRICTED_SUBSTANCES } from './restrictedSubstances';
import type { Subject } from './types';

export * from './additiveFamilies';
export { ADDITIVE_ROLE_WORDS } from './additiveNames';
export * from './cues';
export * from './dishes';
export * from './everyday';
export * from './foodGroups';
export * from './typedWords';
export * from './types';

const NAMED_SUBJECTS = {
  ...ALLERGEN_SUBJECTS,
  ...ADDITIVE_FAMILIES,
  ...FOOD_SUBSTANCES,
  ...RESTRICTED_SUBSTANCES,
  ...OTHER_FOODS,
  ...FOOD_GROUPS,
};

export type SubjectId = keyof typeof NAMED_SUBJECTS;

/** Everything that the reader can find, by its id or its additive number. */
export const SUBJECTS: Record<string, Subject> = { ...NAMED_SUBJECTS, ...ADDITIVE_NAMES };
