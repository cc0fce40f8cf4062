import { calendarDay, readTypedDay } from '@scanner/core/journal';
import { purchaseFieldsSchema } from '@scanner/core/model';
import { z } from 'zod';

const fields = purchaseFieldsSchema(calendarDay);

/** A purchase's fields as they are typed. A form that has only some of them picks those. */
export const purchaseFormSchema = fields.extend({
  quantity: z
    .string()
    .transform((typed) => (/^\s*\d+\s*$/.test(typed) ? Number(typed) : NaN))
    .pipe(fields.shape.quantity),
  boughtOn: z
    .string()
    .transform((typed) => readTypedDay(typed) ?? '')
    .pipe(fields.shape.boughtOn),
});

export type PurchaseForm = z.input<typeof purchaseFormSchema>;
