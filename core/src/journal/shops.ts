import type { Purchase } from '../model';
import { foldText } from '../text';

/** Each shop once, in the order given and as it was spelt there first. */
export function recentShops(entries: readonly { purchase: Pick<Purchase, 'shop'> }[]): string[] {
  const shops = new Map<string, string>();
  for (const { purchase } of entries) {
    const key = foldText(purchase.shop);
    if (key && !shops.has(key)) shops.set(key, purchase.shop);
  }
  return [...shops.values()];
}
