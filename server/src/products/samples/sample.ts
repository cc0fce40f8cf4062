import { withCheckDigit } from '@scanner/core/barcode';
import type { Category, Product } from '@scanner/core/model';

export interface SampleFacts {
  /** Its place in GS1's demonstration range. A number is never given to another sample: scans rest on it. */
  number: number;
  name: string;
  packSize: string;
  /** Category tags without their `en:`, from general to specific. The other tags are written the same way. */
  kinds: string[];
  ingredients: string;
  allergens?: string[];
  traces?: string[];
  additives?: string[];
  sugar?: number;
  salt?: number;
}

const WRITTEN_AT = '2027-01-06T00:00:00.000Z';

const tagged = (names: string[] = []): string[] => names.map((name) => `en:${name}`);

export const sampleBarcode = ({ number }: SampleFacts): string =>
  withCheckDigit(`952${String(number).padStart(9, '0')}`);

export const sampleProduct = (category: Category, facts: SampleFacts): Product => ({
  barcode: sampleBarcode(facts),
  category,
  name: facts.name,
  brand: { food: 'Sample Pantry', cosmetic: 'Sample Care', toy: 'Sample Toys' }[category],
  packSize: facts.packSize,
  ingredientsText: facts.ingredients,
  language: 'en',
  allergenTags: tagged(facts.allergens),
  traceTags: tagged(facts.traces),
  additiveTags: tagged(facts.additives),
  categoryTags: tagged(facts.kinds),
  countryTags: [],
  labelTags: [],
  sugarPer100g: facts.sugar,
  saltPer100g: facts.salt,
  source: category === 'food' ? 'food_db' : 'beauty_db',
  fetchedAt: WRITTEN_AT,
});
