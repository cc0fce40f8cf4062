import type { Page, PageQuery, StoredScan } from '@scanner/core/api';
import { worstLevel, type Scan } from '@scanner/core/model';
import type { Storage } from '../context';
import type { ScanRow } from '../database/tables';
import { ApiError } from '../errors';
import { findProducts } from '../products/catalogue';
import { checkMembers } from '../profiles/queries';
import type { AccountWrite } from '../sync/changes';
import { readPage } from '../sync/pages';
import { absence, deleteRecord, isNewRecord, wasDeleted } from '../sync/records';
import { deleteVerdicts, findVerdicts, recordVerdicts } from './verdicts';

const toScan = (row: ScanRow): Scan => ({
  id: row.id,
  productKey: row.product_key,
  scannedAt: row.scanned_at,
  memberIds: JSON.parse(row.member_ids_json) as string[],
});

const findRow = ({ db }: Storage, userId: string, id: string) =>
  db.selectFrom('scans').selectAll().where('user_id', '=', userId).where('id', '=', id).executeTakeFirst();

async function withVerdicts(storage: Storage, userId: string, rows: ScanRow[]): Promise<StoredScan[]> {
  const scanIds = rows.map(({ id }) => id);
  const verdictsByScan = await findVerdicts(storage, userId, scanIds);
  return rows.map((row) => {
    const verdicts = verdictsByScan.get(row.id) ?? [];
    const overallLevel = verdicts.length > 0 ? worstLevel(verdicts.map(({ level }) => level)) : null;
    return { ...toScan(row), overallLevel, verdicts, revision: row.revision };
  });
}

export async function readScan(storage: Storage, userId: string, id: string): Promise<StoredScan> {
  const row = await findRow(storage, userId, id);
  const [scan] = await withVerdicts(storage, userId, row ? [row] : []);
  if (!scan) throw await absence(storage.db, userId, 'scans', id);
  return scan;
}

export async function pageScans(storage: Storage, userId: string, query: PageQuery): Promise<Page<StoredScan>> {
  const { rows, ...page } = await readPage(storage.db, userId, { table: 'scans', ageColumns: ['scanned_at'] }, query);
  const keys = [...new Set(rows.map((row) => row.product_key))];
  return { ...page, items: await withVerdicts(storage, userId, rows), products: await findProducts(storage.db, keys) };
}

/** The scan that another record names: undefined if the account has deleted it, and a refusal if it never had it. */
export async function resolveScan(write: AccountWrite, id: string): Promise<Scan | undefined> {
  const row = await findRow(write, write.userId, id);
  if (row) return toScan(row);
  if (await wasDeleted(write.db, write.userId, 'scans', id)) return undefined;
  throw new ApiError('unknown_scan');
}

export async function addScan(write: AccountWrite, scan: Scan): Promise<void> {
  if (!(await isNewRecord(write, 'scans', scan.id))) return;
  await checkMembers(write, scan.memberIds);
  await write.db
    .insertInto('scans')
    .values({
      id: scan.id,
      user_id: write.userId,
      revision: write.revision,
      product_key: scan.productKey,
      scanned_at: scan.scannedAt,
      member_ids_json: JSON.stringify(scan.memberIds),
    })
    .execute();
  await recordVerdicts(write, scan);
}

export async function deleteScan(write: AccountWrite, id: string): Promise<void> {
  await deleteRecord(write, 'scans', id);
  await deleteVerdicts(write, id);
}
