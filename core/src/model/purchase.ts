import { z } from 'zod';
import { idSchema, latestCalendarDay, memberIdsSchema, timestampSchema, typedText } from './fields';
import { LIMITS } from './limits';
import { problem } from './problems';
import { productKeySchema } from './product';

const calendarDaySchema = z.iso
  .date({ ...problem('date_impossible'), abort: true })
  .refine((day) => day >= '2000', problem('date_impossible'));

/** What the purchase form edits. The form passes the shopper's own today; the server allows any zone's. */
export const purchaseFieldsSchema = (today: () => string = latestCalendarDay) =>
  z.object({
    quantity: z
      .int(problem('quantity_range'))
      .min(1, problem('quantity_range'))
      .max(LIMITS.quantity, problem('quantity_range')),
    boughtOn: calendarDaySchema.refine((day) => day <= today(), problem('date_in_future')),
    memberIds: memberIdsSchema,
    shop: typedText(LIMITS.shopLength, 'shop_too_long'),
    note: typedText(LIMITS.noteLength, 'note_too_long'),
  });
export type PurchaseFields = z.infer<ReturnType<typeof purchaseFieldsSchema>>;

/** A journal entry. It names its product itself, so it outlives the scan that it came from. */
export const purchaseSchema = purchaseFieldsSchema().extend({
  id: idSchema,
  scanId: idSchema,
  productKey: productKeySchema,
  // A stored day stays valid on a device whose clock is behind.
  boughtOn: calendarDaySchema,
  createdAt: timestampSchema,
  /**
   * The members for whom the shopper already knows this to be a Conflict; the cupboard check reports any other.
   * It reveals health data, so it is encrypted, and erased when consent is withdrawn.
   */
  knownConflictIds: z.array(idSchema).max(LIMITS.profiles * 4),
});
export type Purchase = z.infer<typeof purchaseSchema>;

/** An edit carries only the fields that changed, so that edits to different fields on two devices both hold. */
export const purchaseEditSchema = purchaseFieldsSchema()
  .extend({ knownConflictIds: purchaseSchema.shape.knownConflictIds })
  .partial();
export type PurchaseEdit = z.infer<typeof purchaseEditSchema>;
