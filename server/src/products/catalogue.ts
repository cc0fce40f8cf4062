import { isPhotoKey, isStale, type Product } from '@scanner/core/model';
import type { Db } from '../database/tables';
import { catalogueKeys } from './barcodes';
import { bulkQuery } from './bulkQuery';
import type { CatalogueRecord } from './mapping/mapRecord';
import { findSample } from './samples';

const selectRecords = bulkQuery(
  (db, keys: string[]) => db.selectFrom('catalogue_products').selectAll().where('barcode', 'in', keys),
  (key) => [key],
);

/** The records that are filed under exactly these keys. */
export async function readRecords<Stored extends CatalogueRecord>(
  db: Db,
  keys: readonly string[],
): Promise<Map<string, Stored>> {
  const rows = await selectRecords(db, keys);
  return new Map(rows.map(({ barcode, record }) => [barcode, JSON.parse(record) as Stored]));
}

function recordFor(key: string, records: Map<string, CatalogueRecord>): CatalogueRecord | undefined {
  const sample = findSample(key);
  if (sample) return { product: sample };
  return catalogueKeys(key)
    .map((filedAs) => records.get(filedAs))
    .find(Boolean);
}

/** The sample or the record for a barcode's key. A UPC-E's record may be filed under another key than the one asked. */
export const findRecord = async (db: Db, key: string): Promise<CatalogueRecord | undefined> =>
  recordFor(key, await readRecords(db, catalogueKeys(key)));

/** Whether the provider has nothing to add. It serves food alone: cosmetics and toys are renewed by importing them. */
export const isCurrent = ({ product }: CatalogueRecord): boolean => product.category !== 'food' || !isStale(product);

/** What the catalogue and the samples hold under these keys, however old. It never asks the provider. */
export async function findProducts(db: Db, keys: readonly string[]): Promise<Product[]> {
  const barcodes = [...new Set(keys)].filter((key) => !isPhotoKey(key));
  const records = await readRecords(db, barcodes.flatMap(catalogueKeys));
  return barcodes.flatMap((barcode) => {
    const product = recordFor(barcode, records)?.product;
    if (!product) return [];
    return product.barcode === barcode ? product : { ...product, barcode };
  });
}
