import { startTransition, useEffect, useMemo, useState } from 'react';
import { giveWay, mapSlice } from '../../../services/slices';

/** Each showing is a render, so not every slice gets one. */
const SHOW_EVERY_MS = 150;

/**
 * Maps the items, and gives the results so far. Quick work is done within the render, so nothing flickers; slow work
 * goes on behind it. `work` must keep its identity until its answers change.
 */
export function useSlicedMap<Item, Result>(items: readonly Item[], work: (item: Item) => Result) {
  const first = useMemo(() => mapSlice(items, 0, work), [items, work]);
  const [later, setLater] = useState<{ first: Result[]; results: Result[] }>();

  useEffect(() => {
    let wanted = true;
    async function goOn() {
      let results = first;
      let shownAt = performance.now();
      while (results.length < items.length) {
        await giveWay();
        if (!wanted) return;
        results = results.concat(mapSlice(items, results.length, work));
        if (results.length < items.length && performance.now() - shownAt < SHOW_EVERY_MS) continue;
        shownAt = performance.now();
        const progress = { first, results };
        startTransition(() => setLater(progress));
      }
    }
    void goOn();
    return () => {
      wanted = false;
    };
  }, [first, items, work]);

  const results = later?.first === first ? later.results : first;
  return { results, done: results.length === items.length };
}
