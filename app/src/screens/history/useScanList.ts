import { useIsFocused } from '@react-navigation/native';
import { fingerprint } from '@scanner/core/model';
import { keepPreviousData, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useAccount, useFamily } from '../../hooks/data';
import { createScanFinder, type ScanFilter } from './scanFinder';

const ROWS_AHEAD = 30;
const LIST_KEY = ['history'];

/** The scans that pass a filter, newest first, read as far as the list has scrolled. It rests while the tab is hidden. */
export function useScanList(filter: ScanFilter) {
  const account = useAccount();
  const family = useFamily();
  const queries = useQueryClient();
  const focused = useIsFocused();
  const finder = useMemo(() => createScanFinder(account), [account]);
  const [scrolled, setScrolled] = useState<{ filter: ScanFilter; rows: number }>();

  useEffect(() => account.subscribe((topics) => topics.has('scans') && finder.forget()), [account, finder]);
  useEffect(() => {
    if (focused) return;
    void queries.cancelQueries({ queryKey: LIST_KEY });
    finder.forget();
  }, [focused, queries, finder]);

  const { data, error, refetch, isFetching, hasNextPage, fetchNextPage, isPlaceholderData } = useInfiniteQuery({
    queryKey: [...LIST_KEY, account.id, filter, filter.level && fingerprint(JSON.stringify(family))],
    queryFn: ({ pageParam, signal }) => finder.find(filter, family, pageParam, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
    meta: { topics: ['scans', 'products'] },
    enabled: focused,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
  });

  const rows = useMemo(() => data?.pages.flatMap((page) => page.rows), [data]);
  const wanted = (scrolled?.filter === filter ? scrolled.rows : 0) + ROWS_AHEAD;
  const readsOn = focused && hasNextPage && !isFetching && !error && (rows?.length ?? 0) < wanted;
  useEffect(() => {
    if (readsOn) void fetchNextPage({ cancelRefetch: false });
  }, [readsOn, data, fetchNextPage]);

  return {
    rows,
    /** No older scan is left to look at. */
    complete: data !== undefined && !hasNextPage && !isPlaceholderData,
    error,
    retry: refetch,
    readOn: () => setScrolled({ filter, rows: rows?.length ?? 0 }),
  };
}
