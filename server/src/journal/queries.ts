import type { Page, PageQuery, PurchaseWrite, StoredPurchase } from '@scanner/core/api';
import { LIMITS, type Product, type Purchase, type PurchaseEdit } from '@scanner/core/model';
import { subDays } from 'date-fns/subDays';
import type { Storage } from '../context';
import type { JournalEntryRow } from '../database/tables';
import { ApiError } from '../errors';
import { findProducts } from '../products/catalogue';
import { checkMembers } from '../profiles/queries';
import { resolveScan } from '../scans/queries';
import type { AccountWrite } from '../sync/changes';
import { readPage } from '../sync/pages';
import { absence, isNewRecord } from '../sync/records';

type Details = Pick<Purchase, 'shop' | 'note'>;

const toPurchase = ({ sealer }: Storage, row: JournalEntryRow): StoredPurchase => ({
  id: row.id,
  scanId: row.scan_id,
  productKey: row.product_key,
  quantity: row.quantity,
  boughtOn: row.bought_on,
  createdAt: row.created_at,
  memberIds: JSON.parse(row.member_ids_json) as string[],
  ...(sealer.open(row, 'sealed_details') as Details),
  knownConflictIds: (sealer.open(row, 'sealed_known_conflict_ids') as string[] | undefined) ?? [],
  revision: row.revision,
});

function toRow({ sealer, userId, revision }: AccountWrite, purchase: Purchase): JournalEntryRow {
  const row = { id: purchase.id, user_id: userId };
  const details: Details = { shop: purchase.shop, note: purchase.note };
  return {
    ...row,
    revision,
    scan_id: purchase.scanId,
    product_key: purchase.productKey,
    quantity: purchase.quantity,
    bought_on: purchase.boughtOn,
    created_at: purchase.createdAt,
    member_ids_json: JSON.stringify(purchase.memberIds),
    sealed_details: sealer.seal(row, 'sealed_details', details),
    // Sealed even when empty, or the column would show which purchases are Conflicts.
    sealed_known_conflict_ids: sealer.seal(row, 'sealed_known_conflict_ids', purchase.knownConflictIds),
  };
}

const entriesOf = ({ db }: Storage, userId: string) => db.selectFrom('journal_entries').where('user_id', '=', userId);

const daysOf = (month: string): [string, string] => [`${month}-01`, `${month}-31`];

export async function readPurchase(storage: Storage, userId: string, id: string): Promise<StoredPurchase> {
  const row = await entriesOf(storage, userId).selectAll().where('id', '=', id).executeTakeFirst();
  if (!row) throw await absence(storage.db, userId, 'journal_entries', id);
  return toPurchase(storage, row);
}

/** One month's purchases, oldest first. */
export async function listPurchases(storage: Storage, userId: string, month: string): Promise<StoredPurchase[]> {
  const rows = await entriesOf(storage, userId)
    .selectAll()
    .where((where) => where.between('bought_on', ...daysOf(month)))
    .orderBy('bought_on')
    .orderBy('created_at')
    .orderBy('id')
    .execute();
  return rows.map((row) => toPurchase(storage, row));
}

export async function pagePurchases(
  storage: Storage,
  userId: string,
  { month, ...query }: PageQuery & { month?: string },
): Promise<Page<StoredPurchase>> {
  if (month && query.since !== undefined) {
    throw new ApiError('invalid_input', { message: 'month: Changes are listed for the whole journal, not a month.' });
  }
  const { rows, ...page } = await readPage(
    storage.db,
    userId,
    { table: 'journal_entries', ageColumns: ['bought_on', 'created_at'], range: month ? daysOf(month) : undefined },
    query,
  );
  const keys = [...new Set(rows.map((row) => row.product_key))];
  return {
    ...page,
    items: rows.map((row) => toPurchase(storage, row)),
    products: await findProducts(storage.db, keys),
  };
}

export async function findCupboardProducts(storage: Storage, userId: string): Promise<Product[]> {
  // One day more, because the shopper's calendar may be a day behind UTC.
  const firstDay = subDays(new Date(), LIMITS.cupboardDays + 1)
    .toISOString()
    .slice(0, 10);
  const rows = await entriesOf(storage, userId)
    .select('product_key')
    .distinct()
    .where('bought_on', '>=', firstDay)
    .execute();
  const keys = rows.map((row) => row.product_key);
  return findProducts(storage.db, keys);
}

export async function addPurchase(write: AccountWrite, offered: PurchaseWrite & { id: string }): Promise<void> {
  if (!(await isNewRecord(write, 'journal_entries', offered.id))) return;
  const scan = await resolveScan(write, offered.scanId);
  const { productKey = scan?.productKey, memberIds = scan?.memberIds } = offered;
  if (!productKey || !memberIds) {
    throw new ApiError('invalid_input', { message: 'That scan has been deleted, so give productKey and memberIds.' });
  }

  const { shop = '', note = '', knownConflictIds = [], createdAt = new Date().toISOString() } = offered;
  await checkMembers(write, [...memberIds, ...knownConflictIds]);
  const purchase = { ...offered, productKey, memberIds, shop, note, knownConflictIds, createdAt };
  await write.db.insertInto('journal_entries').values(toRow(write, purchase)).execute();
}

export async function editPurchase(write: AccountWrite, id: string, edit: PurchaseEdit): Promise<void> {
  const edited = { ...(await readPurchase(write, write.userId, id)), ...edit };
  await checkMembers(write, [...edited.memberIds, ...edited.knownConflictIds]);
  await write.db.updateTable('journal_entries').set(toRow(write, edited)).where('id', '=', id).execute();
}
