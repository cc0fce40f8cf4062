import type { Product } from '@scanner/core/model';
import type { Db } from '../database/tables';
import { countriesOf } from './alternatives/countries';
import { kindsOf } from './alternatives/kinds';
import { positionOf } from './alternatives/positions';
import { readRecords } from './catalogue';
import { bulkQuery } from './bulkQuery';
import type { CatalogueRecord } from './mapping/mapRecord';
import type { ProductTables } from './tables';

type ShelfRow = ProductTables['catalogue_shelves'];

export interface ShelvedRecord extends CatalogueRecord {
  /** Its place on its shelves, kept so that they can be cleared when the record changes. */
  position?: number;
}

export interface SaveCounts {
  added: number;
  updated: number;
  /** The catalogue holds a newer version. */
  older: number;
}

/** The slow part of saving, so it is done before the catalogue is locked. */
export const shelve = (record: CatalogueRecord): ShelvedRecord => ({
  ...record,
  position: kindsOf(record.product).length > 0 ? positionOf(record) : undefined,
});

function shelfRowsOf(record: ShelvedRecord | undefined): ShelfRow[] {
  if (record?.position === undefined) return [];
  const { product, position } = record;
  const { barcode } = product;
  const countries = countriesOf(product);
  return kindsOf(product).flatMap((kind) => countries.map((country) => ({ kind, country, position, barcode })));
}

/** An export or a search can lag behind what the catalogue holds, so its record must show that it is no older. */
function isNoOlder(offered: Product, held: Product): boolean {
  if (held.lastModifiedAt && offered.lastModifiedAt !== held.lastModifiedAt) {
    return offered.lastModifiedAt !== undefined && offered.lastModifiedAt > held.lastModifiedAt;
  }
  return offered.fetchedAt >= held.fetchedAt;
}

const putProducts = bulkQuery(
  (db, rows: ProductTables['catalogue_products'][]) =>
    db
      .insertInto('catalogue_products')
      .values(rows)
      .onConflict((conflict) =>
        conflict.column('barcode').doUpdateSet((row) => ({ record: row.ref('excluded.record') })),
      ),
  ({ barcode, record }) => [barcode, record],
);

const putOnShelves = bulkQuery(
  (db, rows: ShelfRow[]) =>
    db
      .insertInto('catalogue_shelves')
      .values(rows)
      .onConflict((conflict) => conflict.doNothing()),
  ({ kind, country, position, barcode }) => [kind, country, position, barcode],
);

const isSameRow = (a: ShelfRow, b: ShelfRow) =>
  a.kind === b.kind && a.country === b.country && a.position === b.position;
const without = (rows: ShelfRow[], others: ShelfRow[]) =>
  rows.filter((row) => !others.some((other) => isSameRow(row, other)));

const compare = (a: string, b: string) => (a === b ? 0 : a < b ? -1 : 1);
/** Rows that arrive in the index's order go into pages that are already at hand. */
const inKeyOrder = (a: ShelfRow, b: ShelfRow) =>
  compare(a.kind, b.kind) || compare(a.country, b.country) || a.position - b.position || compare(a.barcode, b.barcode);

async function write(db: Db, accepted: Map<string, ShelvedRecord>, held: Map<string, ShelvedRecord>): Promise<void> {
  const newRows: ShelfRow[] = [];
  for (const [barcode, record] of accepted) {
    const before = shelfRowsOf(held.get(barcode));
    const after = shelfRowsOf(record);
    newRows.push(...without(after, before));
    for (const row of without(before, after))
      await db
        .deleteFrom('catalogue_shelves')
        .where((is) => is.and(row))
        .execute();
  }
  await putOnShelves(db, newRows.sort(inKeyOrder));
  await putProducts(
    db,
    [...accepted].map(([barcode, record]) => ({ barcode, record: JSON.stringify(record) })),
  );
}

/** Saves records in one transaction. `replaces` says whether one takes the place of the version that is held. */
export function saveRecords(db: Db, records: readonly ShelvedRecord[], replaces = isNoOlder): Promise<SaveCounts> {
  return db.transaction().execute(async (transaction) => {
    await transaction.updateTable('catalogue_lock').set({ taken_at: new Date().toISOString() }).execute();
    const held = await readRecords<ShelvedRecord>(
      transaction,
      records.map(({ product }) => product.barcode),
    );

    const counts = { added: 0, updated: 0, older: 0 };
    const accepted = new Map<string, ShelvedRecord>();
    for (const record of records) {
      const { barcode } = record.product;
      const current = accepted.get(barcode) ?? held.get(barcode);
      const outcome = !current ? 'added' : replaces(record.product, current.product) ? 'updated' : 'older';
      counts[outcome] += 1;
      if (outcome !== 'older') accepted.set(barcode, record);
    }

    await write(transaction, accepted, held);
    return counts;
  });
}
