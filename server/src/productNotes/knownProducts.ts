import type { KnownProduct } from '@scanner/core/model';
import type { Storage } from '../context';
import { findProducts } from '../products/catalogue';
import { findNotes } from './queries';

/** The catalogue's record and the account's own notes, with an entry for every key. It never asks the provider. */
export async function loadKnownProducts(
  storage: Storage,
  userId: string,
  productKeys: Iterable<string>,
): Promise<Map<string, KnownProduct>> {
  const keys = [...new Set(productKeys)];
  const records = new Map((await findProducts(storage.db, keys)).map((record) => [record.barcode, record]));
  const notes = new Map((await findNotes(storage, userId, keys)).map((held) => [held.productKey, held]));

  return new Map(
    keys.map((productKey) => {
      const { label, analysis } = notes.get(productKey) ?? {};
      return [productKey, { productKey, record: records.get(productKey), label, analysis }];
    }),
  );
}
