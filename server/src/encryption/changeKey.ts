import { sql } from 'kysely';
import { lockAccount } from '../account/users';
import type { Storage } from '../context';
import { anyTables, listOwnedTables, type AnyRow } from '../database/schemaWalk';
import type { SealedColumn } from './sealer';

/** Small enough that a running server's writes never wait long. */
const BATCH_SIZE = 500;

async function resealColumn({ db, sealer }: Storage, table: string, column: SealedColumn, userId: string) {
  const rows = (await anyTables(db)
    .selectFrom(table)
    .select(['id', 'user_id', column])
    .where('user_id', '=', userId)
    .where(sql.ref(column), 'not like', `${sealer.keyId}.%`)
    .execute()) as AnyRow[];

  for (let start = 0; start < rows.length; start += BATCH_SIZE) {
    await db.transaction().execute(async (transaction) => {
      await lockAccount(transaction, userId);
      for (const row of rows.slice(start, start + BATCH_SIZE)) {
        await anyTables(transaction)
          .updateTable(table)
          .set(column, sealer.seal(row, column, sealer.open(row, column)))
          .where('user_id', '=', userId)
          .where('id', '=', row.id)
          // A value that was rewritten or erased meanwhile is left as it is.
          .where(sql.ref(column), '=', row[column])
          .execute();
      }
    });
  }
  return rows.length;
}

/**
 * Seals every value with the current key, then stops asking for any other, and gives the number of values.
 * If it is interrupted both keys are still needed, and running it again finishes the work.
 */
export async function changeKey(storage: Storage): Promise<number> {
  const { db, sealer } = storage;
  const tables = await listOwnedTables(db);
  let resealed = 0;
  for (const user of await db.selectFrom('users').select('id').execute()) {
    for (const { name, sealedColumns } of tables) {
      for (const column of sealedColumns) resealed += await resealColumn(storage, name, column, user.id);
    }
  }
  await db.deleteFrom('encryption_keys').where('id', '!=', sealer.keyId).execute();
  return resealed;
}
