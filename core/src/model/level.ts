import { z } from 'zod';

/** From best to worst. */
export const LEVELS = ['suitable', 'caution', 'conflict'] as const;
export const levelSchema = z.enum(LEVELS);
export type Level = (typeof LEVELS)[number];
export type LevelCounts = Record<Level, number>;

export const severity = (level: Level): number => LEVELS.indexOf(level);

export const worstFirst = (a: { level: Level }, b: { level: Level }): number => severity(b.level) - severity(a.level);

export const worstLevel = (levels: readonly Level[]): Level =>
  levels.reduce((worst, level) => (severity(level) > severity(worst) ? level : worst), 'suitable');

/** Items at each level. A line with no level (an unknown product, or no profiles) is left out. */
export function tallyLevels(lines: Iterable<{ level: Level | undefined; quantity: number }>): LevelCounts {
  const counts = { suitable: 0, caution: 0, conflict: 0 };
  for (const { level, quantity } of lines) if (level) counts[level] += quantity;
  return counts;
}
