import type { Language, Product } from '@scanner/core/model';
import type { Db } from '../database/tables';
import { findRecord, isCurrent } from './catalogue';
import { waitForProvider, type Provider } from './provider';

export type Lookup =
  { kind: 'found'; product: Product } | { kind: 'not_found' } | { kind: 'unavailable'; retryAfterMs: number };

/** The app gives up on a call after 15 seconds, and must have our answer before then. */
const WAIT_FOR_UNKNOWN_MS = 12_000;
/** With an old record to fall back on, the shopper is not kept standing. */
const WAIT_FOR_REFRESH_MS = 1_500;

/** Answers from the catalogue, and asks the provider only for a product that is unknown or out of date. */
export async function lookUpProduct(
  { db, provider }: { db: Db; provider: Provider },
  key: string,
  { userId, language }: { userId: string; language: Language },
): Promise<Lookup> {
  let record = await findRecord(db, key);
  if (!record || !isCurrent(record)) {
    const fetching = provider.fetchProduct(key, { userId, language, purpose: record ? 'refresh' : 'read' });
    const failure = await waitForProvider(fetching, record ? WAIT_FOR_REFRESH_MS : WAIT_FOR_UNKNOWN_MS);
    record = await findRecord(db, key);
    if (!record) return failure ? { kind: 'unavailable', retryAfterMs: failure.retryAfterMs } : { kind: 'not_found' };
  }
  const { product, localNames } = record;
  return { kind: 'found', product: { ...product, barcode: key, name: localNames?.[language] ?? product.name } };
}
