import { z } from 'zod';
import { idSchema, productSchema } from '../model';

export const idParamsSchema = z.object({ id: idSchema });

/** Every write to an account takes the account's next revision, so "what changed" is "what has a higher one". */
export const revisionSchema = z.int().nonnegative();

export const MAX_PAGE_SIZE = 500;

export const pageQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(100),
  /** `next` from the page before. */
  cursor: z.string().max(200).optional(),
  /** Lists what changed after this revision, oldest change first and with deletions, instead of newest first. */
  since: z.coerce.number().int().nonnegative().optional(),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export const pageSchema = <Item extends z.ZodType>(item: Item) =>
  z.object({
    items: z.array(item),
    /** With `since`: the ids that were deleted. */
    deletedIds: z.array(idSchema),
    /** The catalogue's records of the items' products. */
    products: z.array(productSchema),
    /** Pass as `cursor`, with the same query, for the next page. Null on the last. */
    next: z.string().nullable(),
    /** With `since`: the revision that this page reaches, to pass as `since` next time. */
    revision: revisionSchema,
  });
export type Page<Item> = Omit<z.infer<ReturnType<typeof pageSchema>>, 'items'> & { items: Item[] };
