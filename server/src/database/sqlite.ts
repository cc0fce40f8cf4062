import { join } from 'node:path';
import { setImmediate, setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import {
  SqliteAdapter,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Dialect,
  type SqliteDatabase,
} from 'kysely';

export const sqliteFile = (dataDir: string): string => join(dataDir, 'scanner.sqlite');

const CACHED_STATEMENTS = 500;
const LOCK_TIMEOUT_MS = 5000;
const LOCK_POLL_MS = 2;

const isLocked = (error: unknown) => error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');

/** Waits for another process's write lock on a timer, and often enough to slip in between an import's batches. */
async function whenUnlocked<Result>(work: () => Result | Promise<Result>): Promise<Result> {
  for (let deadline; ; await sleep(LOCK_POLL_MS)) {
    try {
      return await work();
    } catch (error) {
      deadline ??= performance.now() + LOCK_TIMEOUT_MS;
      if (!isLocked(error) || performance.now() > deadline) throw error;
    }
  }
}

async function openFile(file: string): Promise<SqliteDatabase> {
  const database = new Sqlite(file);
  // When two processes switch a new file at once, SQLite refuses one of them without waiting.
  await whenUnlocked(() => database.pragma('journal_mode = WAL'));
  // A write that was acknowledged survives a power cut.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  database.pragma('secure_delete = ON');
  // SQLite's own wait for a lock would stop the whole process: see `whenUnlocked`.
  database.pragma('busy_timeout = 0');

  // Kysely prepares every query anew, which costs more than a read by key does.
  const statements = new Map<string, Sqlite.Statement>();
  function prepare(sql: string) {
    let statement = statements.get(sql);
    if (!statement) {
      if (statements.size === CACHED_STATEMENTS) statements.clear();
      // A plain BEGIN fails at its first write if another process, such as an import, has written since.
      statement = database.prepare(sql === 'begin' ? 'begin immediate' : sql);
      statements.set(sql, statement);
    }
    return statement;
  }
  return { prepare, close: () => database.close() };
}

const patient = (connection: DatabaseConnection): DatabaseConnection => ({
  streamQuery: (query) => connection.streamQuery(query),
  executeQuery: (query) => whenUnlocked(() => connection.executeQuery(query)),
});

class PatientDriver extends SqliteDriver {
  /** SQLite has one connection, which callers take in turns. */
  #connection?: DatabaseConnection;

  override async acquireConnection(): Promise<DatabaseConnection> {
    const connection = await super.acquireConnection();
    return (this.#connection ??= patient(connection));
  }

  /** Node accepts one new connection for each turn of its loop, so a crowd of writes in one turn would starve them. */
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await setImmediate();
    await super.beginTransaction(connection);
  }
}

/** SQLite can roll back a schema change, though Kysely assumes not. This makes a migration all or nothing. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

export const sqliteDialect = (dataDir: string): Dialect => ({
  createDriver: () => new PatientDriver({ database: () => openFile(sqliteFile(dataDir)) }),
  createAdapter: () => new TransactionalAdapter(),
  createQueryCompiler: () => new SqliteQueryCompiler(),
  createIntrospector: (db) => new SqliteIntrospector(db),
});
