import { entryMatcher, searchWords, type EntryFilter } from '@scanner/core/journal';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useAccount, useFamily, useStoreQuery } from '../../../hooks/data';
import type { PurchaseRow } from '../../../services/account';
import { useSlicedMap } from './useSlicedMap';
import { createWholeJournal } from './wholeJournal';

const NONE: readonly PurchaseRow[] = [];

function useWholeJournal(wanted: boolean) {
  const account = useAccount();
  const whole = useMemo(() => createWholeJournal(account), [account]);
  useEffect(() => whole.follow(), [whole]);
  useEffect(() => whole.want(wanted), [whole, wanted]);
  return { ...useStore(whole.store), retry: whole.retry };
}

/** One month's entries or, while there is something to search for, those of every month; and which of them match. */
export function useListedEntries(month: string, typed: string, filter: EntryFilter) {
  const family = useFamily();
  const searching = searchWords(typed).length > 0;
  const whole = useWholeJournal(searching);
  const ofMonth = useStoreQuery(['journalMonth', month], ['journal', 'products'], ({ journal }) =>
    journal.inMonth(month),
  );

  const source = searching ? whole.entries : (ofMonth.data ?? NONE);
  const matches = useMemo(() => entryMatcher(typed, filter, family), [typed, filter, family]);
  const { results, done } = useSlicedMap(source, matches);
  const entries = useMemo(() => source.filter((_, index) => results[index]), [source, results]);

  return {
    searching,
    entries,
    /** Undefined until it has been read. */
    wholeMonth: ofMonth.data,
    complete: done && (searching ? whole.complete : ofMonth.data !== undefined),
    error: searching ? whole.error : (ofMonth.error ?? undefined),
    retry: searching ? whole.retry : ofMonth.refetch,
  };
}
