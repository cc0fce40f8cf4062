import { keepPreviousData, useInfiniteQuery, useQuery, type QueryKey } from '@tanstack/react-query';
import type { Account, RowPage, Topic } from '../../services/account';
import { useAccount } from './useAccount';

interface Options {
  enabled?: boolean;
  /** Shows the last key's data while a new key's is read. */
  keepPrevious?: boolean;
}

const settings = (account: Account, key: QueryKey, topics: Topic[], enabled = true) => ({
  queryKey: ['store', account.id, ...key],
  meta: { topics },
  enabled,
  staleTime: Infinity,
  // Sharing would copy products, and core caches its findings by their identity.
  structuralSharing: false,
});

/**
 * Reads the device's store, and reads again whenever one of `topics` changes. Rows carry their products, so a list
 * names `products` too. `read` must not give undefined.
 */
export function useStoreQuery<Data>(
  key: QueryKey,
  topics: Topic[],
  read: (account: Account) => Promise<Data>,
  { enabled, keepPrevious }: Options = {},
) {
  const account = useAccount();
  return useQuery<Data>({
    ...settings(account, key, topics, enabled),
    queryFn: () => read(account),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}

/** The same for a list that is read a page at a time; `fetchNextPage` reads on. */
export function useStorePages<Row>(
  key: QueryKey,
  topics: Topic[],
  read: (account: Account, cursor: string | undefined) => Promise<RowPage<Row>>,
  { enabled }: Pick<Options, 'enabled'> = {},
) {
  const account = useAccount();
  return useInfiniteQuery({
    ...settings(account, key, topics, enabled),
    queryFn: ({ pageParam }) => read(account, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
  });
}
