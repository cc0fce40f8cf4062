import type { Kysely } from 'kysely';
import type { SealedColumn } from '../encryption/sealer';
import type { Db, OwnedRow } from './tables';

export type AnyRow = OwnedRow & Record<string, string | number | null> & Record<SealedColumn, string | null>;

/** The database as code sees it that finds its tables at run time. */
export const anyTables = (db: Db) => db as unknown as Kysely<Record<string, AnyRow>>;

export const isSealed = (column: string): column is SealedColumn => column.startsWith('sealed_');

/** The tables that hold accounts' rows, as the database itself lists them, so that none can be forgotten. */
export async function listOwnedTables(db: Db): Promise<{ name: string; sealedColumns: SealedColumn[] }[]> {
  const tables = await db.introspection.getTables();
  return tables
    .map(({ name, columns }) => ({ name, columns: columns.map((column) => column.name) }))
    .filter(({ columns }) => columns.includes('user_id'))
    .map(({ name, columns }) => ({ name, sealedColumns: columns.filter(isSealed) }));
}
