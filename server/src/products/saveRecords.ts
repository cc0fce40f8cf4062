import type { Product } from '@scanner/core/model';
import type { Db } from '../database/tables';
import { countriesOf } from './alternatives/countries';
import { kindsOf } from './alternatives/kinds';
import { positionOf } from './alternatives/positions';
import { readRecords } from './catalogue';
import { inChunks } from './chunks';
import type { CatalogueRecord } from './mapping/mapRecord';
import type { ProductTables } from './tables';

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

function shelfRowsOf({ product, position }: ShelvedRecord): ProductTables['catalogue_shelves'][] {
  if (position === undefined) return [];
  const { barcode } = product;
  return kindsOf(product).flatMap((kind) =>
    countriesOf(product).map((country) => ({ kind, country, position, barcode })),
  );
}

/** An export or a search can lag behind what the catalogue holds, so its record must show that it is no older. */
export function isNoOlder(offered: Product, held: Product): boolean {
  if (held.lastModifiedAt && offered.lastModifiedAt !== held.lastModifiedAt) {
    return offered.lastModifiedAt !== undefined && offered.lastModifiedAt > held.lastModifiedAt;
  }
  return offered.fetchedAt >= held.fetchedAt;
}

async function moveOnShelves(db: Db, before: ShelvedRecord[], after: ShelvedRecord[]): Promise<void> {
  const rowsOf = (records: ShelvedRecord[]) =>
    new Map(records.flatMap(shelfRowsOf).map((row) => [Object.values(row).join('\n'), row]));
  const [oldRows, newRows] = [rowsOf(before), rowsOf(after)];
  for (const [id, row] of oldRows) {
    if (!newRows.delete(id))
      await db
        .deleteFrom('catalogue_shelves')
        .where((is) => is.and(row))
        .execute();
  }
  for (const rows of inChunks([...newRows.values()])) {
    await db
      .insertInto('catalogue_shelves')
      .values(rows)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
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

    for (const rows of inChunks([...accepted])) {
      await transaction
        .insertInto('catalogue_products')
        .values(rows.map(([barcode, record]) => ({ barcode, record: JSON.stringify(record) })))
        .onConflict((conflict) =>
          conflict.column('barcode').doUpdateSet((row) => ({ record: row.ref('excluded.record') })),
        )
        .execute();
    }
    const replaced = [...accepted.keys()].flatMap((barcode) => held.get(barcode) ?? []);
    await moveOnShelves(transaction, replaced, [...accepted.values()]);
    return counts;
  });
}
