import { calendarDay, readTypedDay } from '@scanner/core/journal';
import { purchaseFieldsSchema } from '@scanner/core/model';
import { z } from 'zod';

/** A purchase's fields as they are typed, with a date up to the day that `lastDay` gives. */
export function purchaseFormSchemaUpTo(lastDay: () => string) {
  const fields = purchaseFieldsSchema(lastDay);
  return fields.extend({
    quantity: z
      .string()
      .transform((typed) => (/^\s*\d+\s*$/.test(typed) ? Number(typed) : NaN))
      .pipe(fields.shape.quantity),
    boughtOn: z
      .string()
      .transform((typed) => readTypedDay(typed) ?? '')
      .pipe(fields.shape.boughtOn),
  });
}

/** A form that has only some of the fields picks those. */
export const purchaseFormSchema = purchaseFormSchemaUpTo(calendarDay);

export type PurchaseForm = z.input<typeof purchaseFormSchema>;
