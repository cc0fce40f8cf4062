// The catalogue's records on the device: storing them, waiting for them, and letting them go.
import { cupboardProductsSchema } from '@scanner/core/api';
import { isPhotoKey, LIMITS, type Product } from '@scanner/core/model';
import { DONE, refusalCode, type Api, type ApiResult } from '../api';
import type { Clock } from '../store/platform';
import type { Draft } from './draft';
import type { Replica } from './replica';

export const DAY_MS = 24 * 60 * 60 * 1000;

export function awaitLookups(draft: Draft, productKeys: string[]): void {
  const barcodes = productKeys.filter((key) => !isPhotoKey(key));
  draft.set({ awaitedKeys: [...new Set([...draft.state.awaitedKeys, ...barcodes])] });
}

export function stopAwaiting(draft: Draft, isAnswered: (productKey: string) => boolean): void {
  draft.set({ awaitedKeys: draft.state.awaitedKeys.filter((key) => !isAnswered(key)) });
}

export function storeRecords(draft: Draft, records: readonly Product[]): void {
  for (const record of records) draft.records.set(record.barcode, record);
  stopAwaiting(draft, (key) => draft.records.has(key));
}

/** Once a day: refreshes the records of what is in the cupboard, and drops old records that nothing refers to. */
export async function tidyRecords(replica: Replica, api: Api, clock: Clock): Promise<ApiResult> {
  const now = clock.now();
  const { tidiedAt, user } = replica.state;
  if (tidiedAt !== null && Math.abs(now.getTime() - Date.parse(tidiedAt)) < DAY_MS) return DONE;

  let records: Product[] = [];
  if (user.tier === 'premium') {
    const cupboard = await api.request({ path: '/journal/products', reply: cupboardProductsSchema });
    if (cupboard.ok) records = cupboard.value.products;
    else if (refusalCode(cupboard.failure) !== 'premium_required') return cupboard;
  }
  await replica.update(async (draft) => {
    const expiry = new Date(now.getTime() - LIMITS.productCacheDays * DAY_MS).toISOString();
    await replica.products.evictUnused(expiry);
    storeRecords(draft, records);
    draft.set({ tidiedAt: now.toISOString() });
  });
  return DONE;
}
