import { useQuery, type QueryKey } from '@tanstack/react-query';
import type { Account, Topic } from '../../services/account';
import { useAccount } from './useAccount';

/**
 * Reads the device's store, and reads again whenever one of `topics` changes. Rows carry their products, so a list
 * names `products` too. `read` must not give undefined.
 */
export function useStoreQuery<Data>(
  key: QueryKey,
  topics: Topic[],
  read: (account: Account) => Promise<Data>,
  { enabled = true } = {},
) {
  const account = useAccount();
  return useQuery<Data>({
    queryKey: ['store', account.id, ...key],
    meta: { topics },
    enabled,
    staleTime: Infinity,
    // Sharing would copy products, and core caches its findings by their identity.
    structuralSharing: false,
    queryFn: () => read(account),
  });
}
