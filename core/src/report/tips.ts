import type { MonthFigures, Tip } from '../api';

/** The advice when there is none from a model, most pressing first. It is never empty. */
export function tipsFor({ levelCounts, concerns }: Pick<MonthFigures, 'levelCounts' | 'concerns'>): Tip[] {
  const tips: Tip[] = [...concerns];
  // A concern is itself a reason for Caution, and a more useful one to name.
  if (levelCounts.caution > 0 && concerns.length === 0) tips.push({ kind: 'caution', items: levelCounts.caution });
  if (levelCounts.conflict > 0) tips.unshift({ kind: 'conflict', items: levelCounts.conflict });
  if (levelCounts.suitable > 0) tips.push({ kind: 'suitable', items: levelCounts.suitable });
  return tips;
}
