import { z } from 'zod';
import { timestampSchema } from './fields';
import { LIMITS } from './limits';
import { problem } from './problems';

export const CATEGORIES = ['food', 'cosmetic', 'toy'] as const;
export const categorySchema = z.enum(CATEGORIES);
export type Category = (typeof CATEGORIES)[number];

const PHOTO_KEY_PREFIX = 'photo-';

/** A barcode's key (see `parseBarcode`), or `photo-` and a UUID for a label that has no barcode. */
export const productKeySchema = z.string().regex(/^(\d{8,14}|photo-[0-9a-f-]{36})$/, problem('barcode_format'));

export const photoKey = (id: string): string => PHOTO_KEY_PREFIX + id;
export const isPhotoKey = (productKey: string): boolean => productKey.startsWith(PHOTO_KEY_PREFIX);

/** A database's record of a barcoded product. An absent field is unknown, never zero. */
export const productSchema = z.object({
  /** The key that every printed form of the barcode shares. */
  barcode: z.string(),
  category: categorySchema,
  name: z.string(),
  brand: z.string().optional(),
  imageUrl: z.string().optional(),
  packSize: z.string().optional(),
  ingredientsText: z.string(),
  /** The language that the database gives for `ingredientsText`. */
  language: z.string().optional(),
  allergenTags: z.array(z.string()),
  traceTags: z.array(z.string()),
  additiveTags: z.array(z.string()),
  /** From general to specific. */
  categoryTags: z.array(z.string()),
  countryTags: z.array(z.string()),
  labelTags: z.array(z.string()),
  sugarPer100g: z.number().optional(),
  saltPer100g: z.number().optional(),
  alcoholPercent: z.number().optional(),
  /** No longer sold, says the database. */
  obsolete: z.boolean().optional(),
  source: z.enum(['food_db', 'beauty_db']),
  lastModifiedAt: timestampSchema.optional(),
  /** When the data left the provider: the fetch, or the date of the export. Every cache counts from here. */
  fetchedAt: timestampSchema,
});
export type Product = z.infer<typeof productSchema>;

/** GS1 keeps the prefix 952 for demonstrations, so a bundled sample can never shadow a real product. */
export const isSample = ({ barcode }: Pick<Product, 'barcode'>): boolean =>
  barcode.length === 13 && barcode.startsWith('952');

/** The `fetchedAt` of a record from an export that bears no date. It is stale, and older than any other. */
export const UNKNOWN_DATE = '1970-01-01T00:00:00.000Z';

const CACHE_MS = LIMITS.productCacheDays * 24 * 60 * 60 * 1000;

export const isStale = (product: Pick<Product, 'barcode' | 'fetchedAt'>, now = new Date()): boolean =>
  !isSample(product) && now.getTime() - Date.parse(product.fetchedAt) > CACHE_MS;
