import { z } from 'zod';
import { idSchema, memberIdsSchema, timestampSchema, typedText } from './fields';
import { LIMITS } from './limits';
import { problem } from './problems';
import { productKeySchema } from './product';

export const scanSchema = z.object({
  id: idSchema,
  productKey: productKeySchema,
  scannedAt: timestampSchema,
  memberIds: memberIdsSchema,
});
export type Scan = z.infer<typeof scanSchema>;

/** A shopper's word that a scanned product's data is wrong. */
export const dataReportSchema = z.object({
  id: idSchema,
  scanId: idSchema,
  /** Needed once the scan is deleted, as it may be when a purchase's Result is open. */
  productKey: productKeySchema.optional(),
  note: typedText(LIMITS.noteLength, 'note_too_long').min(1, problem('note_empty')),
});
export type DataReport = z.infer<typeof dataReportSchema>;
