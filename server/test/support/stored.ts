import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Context } from '../../src/context';
import { anyTables, listOwnedTables } from '../../src/database/schemaWalk';

/** Every row of every table that the database lists, as it is stored. */
export async function storedRows({ db }: Context): Promise<Record<string, any[]>> {
  const rows: Record<string, any[]> = {};
  for (const { name } of await db.introspection.getTables()) {
    rows[name] = await db
      .selectFrom(name as any)
      .selectAll()
      .execute();
  }
  return rows;
}

/** The same with every sealed value opened: all that someone with the database and its key could read. */
export async function decryptedRows(context: Context) {
  const tables = await storedRows(context);
  for (const row of Object.values(tables).flat()) {
    for (const column of Object.keys(row).filter((name) => name.startsWith('sealed_'))) {
      row[column] = context.sealer.open(row, column as any);
    }
  }
  return tables;
}

/** The rows, and the bytes of the data folder, where SQLite also keeps its log and its free pages. */
export async function storedText(context: Context): Promise<string> {
  const { dataDir } = context.config;
  const files = readdirSync(dataDir).filter((name) => !name.endsWith('-shm'));
  return JSON.stringify(await storedRows(context)) + files.map((name) => readFileSync(join(dataDir, name))).join('');
}

/** Backs one account up. The function that it gives puts the account's rows back as they were, as a restore does. */
export async function backUpAccount({ db }: Context, userId: string): Promise<() => Promise<void>> {
  const backup = new Map<string, object[]>();
  backup.set('users', await db.selectFrom('users').selectAll().where('id', '=', userId).execute());
  for (const { name } of await listOwnedTables(db)) {
    backup.set(name, await anyTables(db).selectFrom(name).selectAll().where('user_id', '=', userId).execute());
  }
  return async () => {
    await db.deleteFrom('users').where('id', '=', userId).execute();
    for (const [name, rows] of backup) if (rows.length > 0) await anyTables(db).insertInto(name).values(rows).execute();
  };
}
