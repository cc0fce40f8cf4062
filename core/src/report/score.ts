import { LEVELS, type Level, type LevelCounts } from '../model';

export const LEVEL_POINTS: Record<Level, number> = { suitable: 100, caution: 50, conflict: 0 };

export const itemsIn = (counts: LevelCounts): number => LEVELS.reduce((items, level) => items + counts[level], 0);

/** The mean of the items' points, or undefined with no items. */
export function scoreOf(counts: LevelCounts): number | undefined {
  const items = itemsIn(counts);
  const points = LEVELS.reduce((sum, level) => sum + counts[level] * LEVEL_POINTS[level], 0);
  return items === 0 ? undefined : Math.round(points / items);
}
