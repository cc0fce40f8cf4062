import { Kysely, Migrator, sql } from 'kysely';
import type { Config } from '../config';
import { SetupError } from '../errors';
import { MIGRATIONS } from './migrations';
import { postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';
import type { Db, Tables } from './tables';

/** The app gives up on a call after 15 seconds, and must hear of an outage before that. */
const LONGEST_QUERY_MS = 10_000;

async function migrate(db: Db): Promise<void> {
  const { error } = await new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } }).migrateToLatest();
  await db.destroy();
  if (error) throw error as Error;
}

/** Opens PostgreSQL if it has an address and SQLite if not, and migrates it. Servers may do so at the same time. */
export async function openDatabase({ databaseUrl, dataDir }: Pick<Config, 'databaseUrl' | 'dataDir'>): Promise<Db> {
  const connect = (longestQueryMs: number) =>
    new Kysely<Tables>({
      dialect: databaseUrl ? postgresDialect(databaseUrl, longestQueryMs) : sqliteDialect(dataDir),
    });
  try {
    // A migration may take any time.
    await migrate(connect(0));
    return connect(LONGEST_QUERY_MS);
  } catch (cause) {
    const place = databaseUrl ? 'at DATABASE_URL' : `in ${dataDir}`;
    throw new SetupError(`The database ${place} could not be opened: ${String(cause)}`, { cause });
  }
}

/** SQLite's write-ahead log keeps old copies of erased rows until it is emptied. Call outside a transaction. */
export async function forgetErasedRows(db: Db, { databaseUrl }: Config): Promise<void> {
  if (!databaseUrl) await sql`pragma wal_checkpoint(truncate)`.execute(db);
}
