import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { SqliteAdapter, SqliteDialect } from 'kysely';

export const sqliteFile = (dataDir: string): string => join(dataDir, 'scanner.sqlite');

const CACHED_STATEMENTS = 500;

/** SQLite can roll back a schema change, though Kysely assumes not. This makes a migration all or nothing. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

class Dialect extends SqliteDialect {
  override createAdapter() {
    return new TransactionalAdapter();
  }
}

export function sqliteDialect(dataDir: string): SqliteDialect {
  const database = new Sqlite(sqliteFile(dataDir));
  database.pragma('journal_mode = WAL');
  // A write that was acknowledged survives a power cut.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  database.pragma('secure_delete = ON');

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

  return new Dialect({ database: { prepare, close: () => database.close() } });
}
