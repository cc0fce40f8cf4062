import { z } from 'zod';
import {
  categorySchema,
  idSchema,
  languageSchema,
  LIMITS,
  productKeySchema,
  productNotesSchema,
  productSchema,
} from '../model';
import { pageSchema, revisionSchema } from './paging';

/** `GET /products/{barcode}`, answered with a `Product`. The category is only a hint: any product is found. */
export const productQuerySchema = z.object({
  language: languageSchema.default('en'),
  category: categorySchema.optional(),
});

/** `GET /alternatives`. Members are named by id, so no health data is in the URL; none means the whole family. */
export const alternativesQuerySchema = z.object({
  productKey: productKeySchema,
  category: categorySchema.optional(),
  members: z
    .string()
    .transform((ids) => ids.split(','))
    .pipe(z.array(idSchema).max(LIMITS.profiles))
    .optional(),
  /** ISO 3166 two-letter code. */
  country: z
    .string()
    .regex(/^[A-Za-z]{2}$/)
    .toUpperCase()
    .optional(),
});
export const alternativesSchema = z.object({
  products: z.array(productSchema).max(LIMITS.alternatives),
  /** The catalogue had too few, and the provider could not be asked for more. */
  searchFailed: z.literal(true).optional(),
});
export type Alternatives = z.infer<typeof alternativesSchema>;

/** `PATCH /product-notes/{productKey}` merges as `mergeNotes` does, and answers with the result. */
export const productNotesParamsSchema = productNotesSchema.pick({ productKey: true });
export const productNotesWriteSchema = productNotesSchema.omit({ productKey: true });

export const storedProductNotesSchema = productNotesSchema.extend({ revision: revisionSchema });
export type StoredProductNotes = z.infer<typeof storedProductNotesSchema>;

/** `GET /product-notes` */
export const productNotesPageSchema = pageSchema(storedProductNotesSchema);
