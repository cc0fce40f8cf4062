import { hexToBytes } from '@noble/ciphers/utils.js';
import type { Cipher } from './cipher';
import type { SqlDatabase, SqlValue } from './platform';

export type RowKind = 'value' | 'change' | 'scan' | 'purchase' | 'record' | 'notes';

export interface RowAddress {
  kind: RowKind;
  id: string;
}

export interface Row<Body = unknown> extends RowAddress {
  body: Body;
}

export interface RowWrite extends Row {
  /** Where the row sorts in its kind's list. It lies in the clear, so it is made of dates and ids. */
  position?: string;
  productKey?: string;
}

export interface ListRange {
  /** The lowest position, included. */
  from?: string;
  /** The highest position, left out. */
  before?: string;
  productKey?: string;
  limit?: number;
}

type SealedRow = RowAddress & { hex: string };
type Statement = [sql: string, params: SqlValue[]];

export class DamagedStoreError extends Error {}

// Large pages and a 16 MB cache cut the file calls of a first pull, which are slow in a browser.
// `secure_delete` overwrites what a withdrawal of consent erases, and a rollback journal keeps no old pages after.
const SET_UP = `
  PRAGMA page_size = 16384;
  PRAGMA cache_size = -16000;
  PRAGMA journal_mode = DELETE;
  PRAGMA synchronous = FULL;
  PRAGMA secure_delete = ON;
  CREATE TABLE IF NOT EXISTS rows (
    kind TEXT NOT NULL, id TEXT NOT NULL, position TEXT, product TEXT, body BLOB NOT NULL, PRIMARY KEY (kind, id)
  );
  CREATE INDEX IF NOT EXISTS rows_by_position ON rows (kind, position) WHERE position IS NOT NULL;
  CREATE INDEX IF NOT EXISTS rows_by_product ON rows (product, kind, position) WHERE product IS NOT NULL;`;

// On the web expo-sqlite hands back a blob as a view of memory that the next row overwrites, so it is read as text.
const SELECT_ROWS = 'SELECT kind, id, hex(body) AS hex FROM rows';

// Hops down the index a month at a time, where DISTINCT would read every row.
const MONTHS = `
  WITH RECURSIVE months (month) AS (
    SELECT '~'
    UNION ALL
    SELECT (SELECT substr(max(position), 1, 7) FROM rows WHERE kind = ? AND position < month)
    FROM months WHERE month IS NOT NULL
  )
  SELECT month FROM months WHERE month < '~'`;

const AFTER_EVERY_POSITION = '~';
const ROWS_PER_STATEMENT = 500;
const SQLITE_DAMAGE = /not a database|malformed|corrupt/i;

const marks = (items: readonly unknown[], mark = '?') => items.map(() => mark).join();

function batches<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / ROWS_PER_STATEMENT) }, (_, index) =>
    items.slice(index * ROWS_PER_STATEMENT, (index + 1) * ROWS_PER_STATEMENT),
  );
}

/** True for a store that will never read again, false for a passing fault such as a full disk. */
export const isDamage = (error: unknown): boolean =>
  error instanceof DamagedStoreError || (error instanceof Error && SQLITE_DAMAGE.test(error.message));

/** One account's encrypted rows. Each call is one statement where it can be: on the web each crosses to a worker. */
export class RowStore {
  constructor(
    private readonly database: SqlDatabase,
    private readonly cipher: Cipher,
  ) {}

  setUp(): Promise<void> {
    return this.database.exec(SET_UP);
  }

  close(): Promise<void> {
    return this.database.close();
  }

  /** The id of a row that is about one product. */
  productId(productKey: string): string {
    return this.cipher.digest(productKey);
  }

  async get<Body>(kinds: RowKind[], ids: readonly string[]): Promise<Row<Body>[]> {
    const rows: Row<Body>[] = [];
    for (const batch of batches(ids)) {
      const where = `WHERE kind IN (${marks(kinds)}) AND id IN (${marks(batch)})`;
      rows.push(...(await this.select<Body>(where, [...kinds, ...batch])));
    }
    return rows;
  }

  all<Body>(kind: RowKind): Promise<Row<Body>[]> {
    return this.select('WHERE kind = ?', [kind]);
  }

  /** Highest position first. A row without one is in no list. */
  list<Body>(kind: RowKind, range: ListRange): Promise<Row<Body>[]> {
    const { from = '', before = AFTER_EVERY_POSITION, productKey, limit = -1 } = range;
    const where = 'kind = ? AND position >= ? AND position < ? ORDER BY position DESC LIMIT ?';
    return productKey === undefined
      ? this.select(`WHERE ${where}`, [kind, from, before, limit])
      : this.select(`INDEXED BY rows_by_product WHERE product = ? AND ${where}`, [
          this.productId(productKey),
          kind,
          from,
          before,
          limit,
        ]);
  }

  /** The months that a kind's positions start with, newest first. */
  async months(kind: RowKind): Promise<string[]> {
    const rows = await this.database.all<{ month: string }>(MONTHS, [kind]);
    return rows.map(({ month }) => month);
  }

  /** The rows of a kind that can still be read, from a damaged store. */
  async salvage<Body>(kind: RowKind): Promise<Row<Body>[]> {
    const rows = await this.database.all<SealedRow>(`${SELECT_ROWS} WHERE kind = ?`, [kind]);
    return rows.flatMap((row) => {
      try {
        return [this.open<Body>(row)];
      } catch {
        return [];
      }
    });
  }

  /** All or nothing. */
  async write(puts: readonly RowWrite[], removals: readonly RowAddress[] = []): Promise<void> {
    const statements = [
      ...batches(removals).map((batch): Statement => [
        `DELETE FROM rows WHERE (kind, id) IN (SELECT column1, column2 FROM (VALUES ${marks(batch, '(?,?)')}))`,
        batch.flatMap(({ kind, id }) => [kind, id]),
      ]),
      ...batches(puts).map((batch): Statement => [
        `INSERT OR REPLACE INTO rows VALUES ${marks(batch, '(?,?,?,?,?)')}`,
        batch.flatMap((row) => this.columnsOf(row)),
      ]),
    ];
    if (statements.length <= 1) return statements[0] && this.database.run(...statements[0]);

    await this.database.exec('BEGIN');
    try {
      for (const statement of statements) await this.database.run(...statement);
      await this.database.exec('COMMIT');
    } catch (error) {
      // After some errors SQLite has already rolled back, and refuses to do it again.
      await this.database.exec('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  /** The product records positioned before a time that no scan or purchase refers to. */
  async unusedRecordIds(before: string): Promise<string[]> {
    const unused = 'NOT EXISTS (SELECT 1 FROM rows AS listed WHERE listed.product = rows.id)';
    const sql = `SELECT id FROM rows WHERE kind = 'record' AND position < ? AND ${unused}`;
    return (await this.database.all<{ id: string }>(sql, [before])).map(({ id }) => id);
  }

  private columnsOf({ kind, id, position, productKey, body }: RowWrite): SqlValue[] {
    const product = productKey === undefined ? null : this.productId(productKey);
    return [kind, id, position ?? null, product, this.cipher.seal(body, `${kind}/${id}`)];
  }

  private async select<Body>(clauses: string, params: SqlValue[]): Promise<Row<Body>[]> {
    const rows = await this.database.all<SealedRow>(`${SELECT_ROWS} ${clauses}`, params);
    return rows.map((row) => this.open<Body>(row));
  }

  private open<Body>({ kind, id, hex }: SealedRow): Row<Body> {
    try {
      return { kind, id, body: this.cipher.open(hexToBytes(hex), `${kind}/${id}`) as Body };
    } catch (cause) {
      throw new DamagedStoreError(`A stored ${kind} cannot be read.`, { cause });
    }
  }
}
