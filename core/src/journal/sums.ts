import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { LEVELS, type Level, type LevelCounts, type Purchase } from '../model';

type Counted = { purchase: Pick<Purchase, 'quantity' | 'boughtOn' | 'productKey'> };

export const countItems = (entries: readonly Counted[]): number =>
  entries.reduce((items, { purchase }) => items + purchase.quantity, 0);

export const countProducts = (entries: readonly Counted[]): number =>
  new Set(entries.map(({ purchase }) => purchase.productKey)).size;

/** Whole percents that add up to 100, where a level that was bought at all never shows as 0. */
export function levelPercents(counts: LevelCounts): Record<Level, number> {
  const total = LEVELS.reduce((sum, level) => sum + counts[level], 0);
  const percents = { ...counts };
  if (total === 0) return percents;
  for (const level of LEVELS) percents[level] = counts[level] && Math.max(1, Math.round((100 * counts[level]) / total));
  const largest = LEVELS.reduce((most, level) => (counts[level] >= counts[most] ? level : most));
  percents[largest] += 100 - LEVELS.reduce((sum, level) => sum + percents[level], 0);
  return percents;
}

export interface Habit {
  times: number;
  items: number;
  lastDay: string;
  /** The usual gap between the days it was bought on. Two days make no habit, so it needs three. */
  everyDays?: number;
}

/** When and how often one product was bought. Undefined if it never was. */
export function habitOf(entries: readonly Counted[]): Habit | undefined {
  const days = [...new Set(entries.map(({ purchase }) => purchase.boughtOn))].sort();
  const lastDay = days.at(-1);
  if (!lastDay) return undefined;
  const gaps = days
    .slice(1)
    .map((day, index) => differenceInCalendarDays(parseISO(day), parseISO(days[index] ?? day)))
    .sort((a, b) => a - b);
  const everyDays = gaps.length < 2 ? undefined : gaps[Math.floor((gaps.length - 1) / 2)];
  return { times: entries.length, items: countItems(entries), lastDay, everyDays };
}
