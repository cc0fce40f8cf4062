import { z } from 'zod';
import { monthSchema, productSchema, purchaseFieldsSchema, purchaseSchema } from '../model';
import { pageQuerySchema, pageSchema, revisionSchema } from './paging';

/**
 * `POST /journal`. What is left out comes from the scan, or is empty. `PATCH /journal/{id}` takes a `PurchaseEdit`,
 * and `DELETE /journal/{id}` is final: a later edit or repeat gets `deleted`.
 */
export const purchaseWriteSchema = purchaseSchema.extend(purchaseFieldsSchema().shape).partial({
  id: true,
  productKey: true,
  memberIds: true,
  shop: true,
  note: true,
  createdAt: true,
  knownConflictIds: true,
});
export type PurchaseWrite = z.infer<typeof purchaseWriteSchema>;

export const storedPurchaseSchema = purchaseSchema.extend({ revision: revisionSchema });
export type StoredPurchase = z.infer<typeof storedPurchaseSchema>;

/** `GET /journal` */
export const journalQuerySchema = pageQuerySchema.extend({ month: monthSchema.optional() });
export const journalPageSchema = pageSchema(storedPurchaseSchema);

/** `GET /journal/products`: the catalogue's records of what is in the cupboard, so a device notices a new recipe. */
export const cupboardProductsSchema = z.object({ products: z.array(productSchema) });
