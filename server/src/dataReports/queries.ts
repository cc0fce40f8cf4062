import type { DataReport } from '@scanner/core/model';
import type { Storage } from '../context';
import type { DataReportRow, Db } from '../database/tables';
import { ApiError } from '../errors';
import { resolveScan } from '../scans/queries';
import type { AccountWrite } from '../sync/changes';

const toReport = ({ sealer }: Storage, row: DataReportRow) => ({
  id: row.id,
  scanId: row.scan_id,
  note: sealer.open(row, 'sealed_note') as string,
  status: row.status,
});

export async function readDataReport(storage: Storage, userId: string, id: string) {
  const row = await storage.db
    .selectFrom('data_reports')
    .selectAll()
    .where('user_id', '=', userId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));
  return toReport(storage, row);
}

/** A report names its product itself, so it outlives its scan. */
export async function addDataReport(write: AccountWrite, report: DataReport): Promise<void> {
  const { id, scanId, note } = report;
  const { db, sealer, userId } = write;
  const held = await db.selectFrom('data_reports').select('user_id').where('id', '=', id).executeTakeFirst();
  if (held?.user_id === userId) return;
  if (held) throw new ApiError('not_found');
  const productKey = (await resolveScan(write, scanId))?.productKey ?? report.productKey;
  if (!productKey) throw new ApiError('invalid_input', { message: 'That scan has been deleted, so give productKey.' });

  const row = { id, user_id: userId };
  await db
    .insertInto('data_reports')
    .values({
      ...row,
      scan_id: scanId,
      product_key: productKey,
      status: 'open',
      created_at: new Date().toISOString(),
      sealed_note: sealer.seal(row, 'sealed_note', note),
    })
    .execute();
}

/** For the operator: every account's reports, oldest first, without who made them. */
export async function listDataReports(storage: Storage, { includeReviewed }: { includeReviewed: boolean }) {
  const rows = await storage.db
    .selectFrom('data_reports')
    .selectAll()
    .$if(!includeReviewed, (query) => query.where('status', '=', 'open'))
    .orderBy('created_at')
    .execute();
  return rows.map((row) => {
    const { id, status, note } = toReport(storage, row);
    return { id, status, createdAt: row.created_at, productKey: row.product_key, note };
  });
}

/** Gives false if there is no such report. */
export async function markReviewed(db: Db, id: string): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('data_reports')
    .set({ status: 'reviewed' })
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}
