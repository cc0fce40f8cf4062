import { setImmediate } from 'node:timers/promises';
import { consentSchema, productSchema, timestampSchema, userSchema } from '@scanner/core/model';
import { z } from 'zod';
import type { Storage } from '../context';
import { anyTables, isSealed, listOwnedTables, type AnyRow } from '../database/schemaWalk';
import { findProducts } from '../products/catalogue';
import { readUser, toConsent, toUser } from './users';

/** Beside these, a list of rows under the name of each table. */
export const accountExportSchema = z.looseObject({
  exportedAt: timestampSchema,
  user: userSchema,
  consent: consentSchema,
  /** The catalogue's names for the product keys in the rows. */
  products: z.array(productSchema.pick({ barcode: true, name: true, brand: true })),
});

const ROWS_AT_A_TIME = 500;

const exportedName = (name: string) =>
  name.replace(/^sealed_|_json$/g, '').replace(/_(.)/g, (_match, letter: string) => letter.toUpperCase());

function readableValue({ sealer }: Storage, row: AnyRow, column: string): unknown {
  if (isSealed(column)) return sealer.open(row, column) ?? null;
  return column.endsWith('_json') ? JSON.parse(String(row[column])) : row[column];
}

async function readableRows(storage: Storage, rows: AnyRow[]): Promise<Record<string, unknown>[]> {
  const columns = Object.keys(rows[0] ?? {})
    .filter((column) => column !== 'user_id' && !column.endsWith('_hash'))
    .map((column) => [column, exportedName(column)] as const);

  const readable = [];
  for (const row of rows) {
    readable.push(Object.fromEntries(columns.map(([column, name]) => [name, readableValue(storage, row, column)])));
    // Decrypting years of scans takes seconds, during which other shoppers must be served.
    if (readable.length % ROWS_AT_A_TIME === 0) await setImmediate();
  }
  return readable;
}

/** Every row that the server holds about an account, decrypted. */
export async function exportAccount(storage: Storage, userId: string): Promise<z.infer<typeof accountExportSchema>> {
  const db = anyTables(storage.db);
  const user = await readUser(storage.db, userId);

  const queries = new Map<string, { execute: () => Promise<object[]> }>();
  for (const { name } of await listOwnedTables(storage.db)) {
    queries.set(name, db.selectFrom(name).selectAll().where('user_id', '=', userId));
  }
  // Codes and their limits go by address, since they come before the account does.
  queries.set('sign_in_codes', db.selectFrom('sign_in_codes').selectAll().where('email', '=', user.email));
  queries.set(
    'limiter_uses',
    db
      .selectFrom('limiter_uses')
      .selectAll()
      .where((where) => where('user_id', '=', userId).or('subject', '=', user.email)),
  );

  const tables: Record<string, Record<string, unknown>[]> = {};
  for (const [name, query] of queries)
    tables[exportedName(name)] = await readableRows(storage, (await query.execute()) as AnyRow[]);

  const productKeys = Object.values(tables).flatMap((rows) => rows.map((row) => row.productKey));
  const records = await findProducts(
    storage.db,
    productKeys.filter((key) => typeof key === 'string'),
  );
  const products = records.map(({ barcode, name, brand }) => ({ barcode, name, brand }));
  return { exportedAt: new Date().toISOString(), user: toUser(user), consent: toConsent(user), ...tables, products };
}
