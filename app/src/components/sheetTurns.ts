import { createContext, use, useId, useLayoutEffect } from 'react';
import { create } from 'zustand';

/** True where a sheet may lie over the one that is open: inside that sheet, and in a browser's dialog. */
export const MayOverlayContext = createContext(false);

const useQueue = create<string[]>(() => []);

/**
 * iOS never shows a modal that opens beside another, so a late Conflict or a refused call would go unseen. Sheets
 * take turns instead: this is true once those that opened earlier have closed.
 */
export function useSheetTurn(): boolean {
  const id = useId();
  const mayOverlay = use(MayOverlayContext);

  useLayoutEffect(() => {
    if (mayOverlay) return;
    useQueue.setState((ids) => [...ids, id], true);
    return () => useQueue.setState((ids) => ids.filter((other) => other !== id), true);
  }, [id, mayOverlay]);

  return useQueue(([first]) => mayOverlay || first === id);
}
