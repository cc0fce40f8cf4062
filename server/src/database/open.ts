import { Kysely, Migrator, sql } from 'kysely';
import type { Config } from '../config';
import { SetupError } from '../errors';
import { MIGRATIONS } from './migrations';
import { postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';
import type { Db, Tables } from './tables';

/** Opens PostgreSQL if it has an address and SQLite if not, and migrates it. Servers may do so at the same time. */
export async function openDatabase({ databaseUrl, dataDir }: Pick<Config, 'databaseUrl' | 'dataDir'>): Promise<Db> {
  let db: Db | undefined;
  try {
    db = new Kysely<Tables>({ dialect: databaseUrl ? postgresDialect(databaseUrl) : sqliteDialect(dataDir) });
    const { error } = await new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } }).migrateToLatest();
    if (error) throw error as Error;
    return db;
  } catch (cause) {
    await db?.destroy();
    const place = databaseUrl ? 'at DATABASE_URL' : `in ${dataDir}`;
    throw new SetupError(`The database ${place} could not be opened: ${String(cause)}`, { cause });
  }
}

/** SQLite's write-ahead log keeps old copies of erased rows until it is emptied. Call outside a transaction. */
export async function forgetErasedRows(db: Db, { databaseUrl }: Config): Promise<void> {
  if (!databaseUrl) await sql`pragma wal_checkpoint(truncate)`.execute(db);
}
