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

// Socket errors; PostgreSQL's classes for connections, resources and shutdown; SQLite's for locks and the disk.
const OUTAGE_CODE =
  /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|ENOENT|EAI_AGAIN|E(HOST|NET)UNREACH|08|53|55000|57P|SQLITE_(BUSY|FULL|IOERR))/;
// The pg driver gives these no code.
const OUTAGE_MESSAGE = /^(Connection terminated|timeout exceeded when trying to connect)|is not queryable$/;

/** Whether a query failed because the database is away, so that trying again later may work. */
export const isOutage = (error: Error & { code?: unknown }): boolean =>
  OUTAGE_CODE.test(String(error.code)) || OUTAGE_MESSAGE.test(error.message);
