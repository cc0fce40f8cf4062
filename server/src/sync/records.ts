import type { Db, DeletableTable } from '../database/tables';
import { ApiError } from '../errors';
import type { AccountWrite } from './changes';

/** Those of `ids` that the account has deleted from the table. */
export async function findDeleted(db: Db, userId: string, table: DeletableTable, ids: string[]): Promise<string[]> {
  const rows = await db
    .selectFrom('deletions')
    .select('id')
    .where('user_id', '=', userId)
    .where('from_table', '=', table)
    .where('id', 'in', ids)
    .execute();
  return rows.map(({ id }) => id);
}

export const wasDeleted = async (db: Db, userId: string, table: DeletableTable, id: string): Promise<boolean> =>
  (await findDeleted(db, userId, table, [id])).length > 0;

/** The refusal for an id that the account does not hold. Another account's id looks like one that never existed. */
export const absence = async (db: Db, userId: string, table: DeletableTable, id: string): Promise<ApiError> =>
  new ApiError((await wasDeleted(db, userId, table, id)) ? 'deleted' : 'not_found');

/** Whether a record may be made under this id: false if the account has it already. Throws if it can never be. */
export async function isNewRecord({ db, userId }: AccountWrite, table: DeletableTable, id: string): Promise<boolean> {
  if (await wasDeleted(db, userId, table, id)) throw new ApiError('deleted');
  const held = await db.selectFrom(table).select('user_id').where('id', '=', id).executeTakeFirst();
  if (held && held.user_id !== userId) throw new ApiError('not_found');
  return !held;
}

/** Deletes a record and keeps its id, so that other devices learn of it and no late request brings it back. */
export async function deleteRecord(write: AccountWrite, table: DeletableTable, id: string): Promise<void> {
  const { db, userId, revision } = write;
  const { numDeletedRows } = await db
    .deleteFrom(table)
    .where('user_id', '=', userId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (numDeletedRows > 0n) {
    await db.insertInto('deletions').values({ user_id: userId, from_table: table, id, revision }).execute();
  } else if (!(await wasDeleted(db, userId, table, id))) {
    throw new ApiError('not_found');
  }
}
