import { NO_HEALTH_FIELDS, type KnownProduct, type Product, type Profile } from '@scanner/core/model';
import { assess } from '@scanner/core/verdict';

export const TODAY = new Date(2030, 5, 15);

/** The birth year of someone who is certainly `age`, and may be a year older. */
export const aged = (age: number) => ({ birthYear: TODAY.getFullYear() - age - 1 });

export const member = (fields: Partial<Profile> = {}): Profile => ({
  ...NO_HEALTH_FIELDS,
  ...aged(35),
  id: 'member',
  name: 'Member',
  isSelf: false,
  version: 1,
  updatedAt: '',
  ...fields,
});

export const product = (fields: Partial<Product> = {}): KnownProduct => ({
  productKey: '9520000000011',
  record: {
    barcode: '9520000000011',
    category: 'food',
    name: 'Sample',
    ingredientsText: 'Rice, water.',
    allergenTags: [],
    traceTags: [],
    additiveTags: [],
    categoryTags: [],
    countryTags: [],
    labelTags: [],
    sugarPer100g: 1,
    saltPer100g: 0.1,
    source: 'food_db',
    fetchedAt: '',
    ...fields,
  },
});

export const verdictOn = (known: KnownProduct, who: Partial<Profile> = {}, healthDataGranted = true) =>
  assess(known, { profiles: [member(who)], healthDataGranted }, [], TODAY)!.verdicts[0];

/** A verdict in one line: "conflict allergen:milk". */
export function judged(fields: Partial<Product> | string, who: Partial<Profile> = {}): string {
  const { level, reasons } = verdictOn(product(typeof fields === 'string' ? { ingredientsText: fields } : fields), who);
  return [level, ...reasons.map(({ rule, subject }) => `${rule}:${subject}`)].join(' ');
}
