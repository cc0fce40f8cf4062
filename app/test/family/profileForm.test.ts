import { describe, expect, it } from 'vitest';
import { formValuesOf, profileFormSchema } from '../../src/screens/family/profileForm';

const form = formValuesOf({ name: 'Minh', birthYear: 2020, allergies: ['peanut'] });
const problems = (values: object) =>
  profileFormSchema.safeParse({ ...form, ...values }).error?.issues.map(({ message }) => message);

describe('the profile form', () => {
  it('saves terms that were typed but never added', () => {
    const typed = { allergies: ' celery, kiwi;peanut ,', conditions: 'gout', avoidTerms: 'palm oil\nE102' };
    expect(profileFormSchema.parse({ ...form, typed })).toMatchObject({
      allergies: ['peanut', 'celery', 'kiwi'],
      conditions: ['gout'],
      avoidTerms: ['palm oil', 'E102'],
    });
  });

  it.each(['', '19', '1800', '2999', '1990.5', '2e3', 'abcd'])('refuses the birth year "%s"', (birthYear) => {
    expect(problems({ birthYear })).toEqual(['birth_year_impossible']);
  });

  it('counts a Vietnamese letter as one character, however it was typed', () => {
    expect(problems({ name: 'ệ'.normalize('NFD').repeat(30) })).toBeUndefined();
    expect(problems({ name: 'ệ'.repeat(31) })).toEqual(['name_length']);
    expect(problems({ name: '   ' })).toEqual(['name_length']);
  });
});
