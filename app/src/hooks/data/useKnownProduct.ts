import { useSyncExternalStore } from 'react';
import type { CachedProduct } from '../../services/account';
import { useAccount } from './useAccount';
import { useStoreQuery } from './useStoreQuery';

/** What the device holds under a key: at once if it is in memory, else undefined while the store is read. */
export function useKnownProduct(productKey: string): CachedProduct | undefined {
  const account = useAccount();
  const inMemory = useSyncExternalStore(account.subscribe, () => account.products.peek(productKey));
  const { data } = useStoreQuery(['product', productKey], ['products'], ({ products }) => products.get(productKey), {
    enabled: !inMemory,
  });
  return inMemory ?? data;
}
