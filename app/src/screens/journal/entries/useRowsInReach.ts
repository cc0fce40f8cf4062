import { startTransition, useCallback, useEffect, useState } from 'react';

/** About a screenful, which is all that a keystroke of a search has to draw. */
export const FIRST_ROWS = 7;
const ROWS_AT_A_TIME = 10;
const SETTLING_MS = 250;

/**
 * The first of `rows`, and more each time `readOn` is called, starting again when `view` changes. In a browser a
 * list loses track of its rows when one is added or removed, and then draws all that it is given.
 */
export function useRowsInReach<Row>(rows: readonly Row[], view: string | undefined) {
  const [reach, setReach] = useState({ view, count: FIRST_ROWS });
  if (reach.view !== view) setReach({ view, count: FIRST_ROWS });
  const shown = rows.slice(0, reach.count);

  const reachPast = useCallback((count: number) => {
    startTransition(() => setReach((held) => ({ ...held, count: Math.max(held.count, count + ROWS_AT_A_TIME) })));
  }, []);
  // A list reports its end once for each height, and two searches can be equally high.
  useEffect(() => {
    const timer = setTimeout(() => reachPast(FIRST_ROWS), SETTLING_MS);
    return () => clearTimeout(timer);
  }, [view, reachPast]);

  return { shown, readOn: () => reachPast(shown.length) };
}
