import { NO_HEALTH_FIELDS, profileFieldsSchema, type ProfileFields } from '@scanner/core/model';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

export type TermList = 'allergies' | 'conditions' | 'avoidTerms';

export interface ProfileForm extends Omit<ProfileFields, 'birthYear'> {
  birthYear: string;
  /** What is typed under each list but not added to it yet. */
  typed: Record<TermList, string>;
}

export type ProfileControl = Control<ProfileForm, unknown, ProfileFields>;

/** "Celery, kiwi" is two terms. */
export const withTyped = (terms: readonly string[], typed: string): string[] => [
  ...new Set([
    ...terms,
    ...typed
      .split(/[,;\n]/)
      .map((term) => term.trim())
      .filter(Boolean),
  ]),
];

/** An allergy that was typed counts on saving, whether or not "add" was pressed. */
export const profileFormSchema = z
  .transform(({ typed, birthYear, ...form }: ProfileForm) => ({
    ...form,
    birthYear: /^\s*\d{4}\s*$/.test(birthYear) ? Number(birthYear) : NaN,
    allergies: withTyped(form.allergies, typed.allergies),
    conditions: withTyped(form.conditions, typed.conditions),
    avoidTerms: withTyped(form.avoidTerms, typed.avoidTerms),
  }))
  .pipe(profileFieldsSchema);

export const NO_HEALTH_VALUES = { ...NO_HEALTH_FIELDS, typed: { allergies: '', conditions: '', avoidTerms: '' } };

export const formValuesOf = (profile: Partial<ProfileFields>): ProfileForm => ({
  name: '',
  isSelf: false,
  ...NO_HEALTH_VALUES,
  ...profile,
  birthYear: String(profile.birthYear ?? ''),
});
