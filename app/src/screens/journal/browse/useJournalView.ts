import { thisMonth, type EntryFilter } from '@scanner/core/journal';
import { useCallback, useState } from 'react';
import { useFamily } from '../../../hooks/data';

/** What the user has chosen to look at. */
export function useJournalView() {
  const { profiles } = useFamily();
  const [chosenMonth, setChosenMonth] = useState<string>();
  const [typed, setTyped] = useState('');
  const [filter, setFilter] = useState<EntryFilter>({});

  // A deleted member has no pill left to press, and would hide every entry.
  if (filter.memberId && !profiles.some(({ id }) => id === filter.memberId)) {
    setFilter({ ...filter, memberId: undefined });
  }

  // "This month" moves on with the calendar.
  const setMonth = useCallback((month: string) => setChosenMonth(month === thisMonth() ? undefined : month), []);
  const clear = useCallback(() => {
    setTyped('');
    setFilter({});
  }, []);

  return { month: chosenMonth ?? thisMonth(), setMonth, typed, setTyped, filter, setFilter, clear };
}
