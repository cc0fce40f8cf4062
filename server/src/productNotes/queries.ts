import type { Page, PageQuery, StoredProductNotes } from '@scanner/core/api';
import { mergeNotes, type Analysis, type PhotographedLabel, type ProductNotes } from '@scanner/core/model';
import type { Storage } from '../context';
import type { ProductNotesRow } from '../database/tables';
import { findProducts } from '../products/catalogue';
import { checkMembers, listMemberIds } from '../profiles/queries';
import type { AccountWrite } from '../sync/changes';
import { readPage } from '../sync/pages';

const toNotes = ({ sealer }: Storage, row: ProductNotesRow): StoredProductNotes => ({
  productKey: row.id,
  label: sealer.open(row, 'sealed_label') as PhotographedLabel | undefined,
  analysis: sealer.open(row, 'sealed_analysis') as Analysis | undefined,
  revision: row.revision,
});

export async function findNotes(storage: Storage, userId: string, keys: string[]): Promise<StoredProductNotes[]> {
  if (keys.length === 0) return [];
  const rows = await storage.db
    .selectFrom('product_notes')
    .selectAll()
    .where('user_id', '=', userId)
    .where('id', 'in', keys)
    .execute();
  return rows.map((row) => toNotes(storage, row));
}

export async function pageNotes(storage: Storage, userId: string, query: PageQuery): Promise<Page<StoredProductNotes>> {
  const { rows, ...page } = await readPage(storage.db, userId, { table: 'product_notes', ageColumns: [] }, query);
  const keys = rows.map(({ id }) => id);
  return { ...page, items: rows.map((row) => toNotes(storage, row)), products: await findProducts(storage.db, keys) };
}

/** An analysis that arrives after a member was deleted must not bring their health data back. */
async function ofLivingMembers(write: AccountWrite, analysis: Analysis): Promise<Analysis> {
  const namedIds = analysis.members.map(({ profileId }) => profileId);
  await checkMembers(write, namedIds);
  const livingIds = await listMemberIds(write);
  return { ...analysis, members: analysis.members.filter(({ profileId }) => livingIds.includes(profileId)) };
}

export async function saveNotes(write: AccountWrite, offered: ProductNotes): Promise<void> {
  const { db, sealer, userId, revision } = write;
  const [held] = await findNotes(write, userId, [offered.productKey]);
  const { label, analysis } = mergeNotes(held, {
    ...offered,
    analysis: offered.analysis && (await ofLivingMembers(write, offered.analysis)),
  });

  const row = { id: offered.productKey, user_id: userId };
  const content = {
    revision,
    sealed_label: label ? sealer.seal(row, 'sealed_label', label) : null,
    sealed_analysis: analysis ? sealer.seal(row, 'sealed_analysis', analysis) : null,
  };
  await db
    .insertInto('product_notes')
    .values({ ...row, ...content })
    .onConflict((conflict) => conflict.columns(['user_id', 'id']).doUpdateSet(content))
    .execute();
}
