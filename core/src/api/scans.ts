import { z } from 'zod';
import { dataReportSchema, idSchema, levelSchema, scanSchema } from '../model';
import { pageSchema, revisionSchema } from './paging';

/** `POST /scans`. `DELETE /scans/{id}` removes one. */
export const scanWriteSchema = scanSchema.partial({ id: true, scannedAt: true });

export const verdictSchema = z.object({
  profileId: idSchema,
  level: levelSchema,
  reasons: z.array(z.object({ ingredient: z.string(), rule: z.string(), level: levelSchema, source: z.string() })),
});
export type Verdict = z.infer<typeof verdictSchema>;

/** A scan with the verdicts of its day. It has none if its product was unknown, or consent has been withdrawn since. */
export const storedScanSchema = scanSchema.extend({
  overallLevel: levelSchema.nullable(),
  verdicts: z.array(verdictSchema),
  revision: revisionSchema,
});
export type StoredScan = z.infer<typeof storedScanSchema>;

/** `GET /scans` */
export const scanPageSchema = pageSchema(storedScanSchema);

/** `POST /data-reports` */
export const dataReportWriteSchema = dataReportSchema.partial({ id: true });
export const storedDataReportSchema = dataReportSchema
  .omit({ productKey: true })
  .extend({ status: z.enum(['open', 'reviewed']) });
