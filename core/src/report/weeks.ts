import { daysInWeek } from 'date-fns/constants';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import type { Week } from '../api';
import { tallyLevels, type Level } from '../model';

interface DatedLine {
  boughtOn: string;
  level: Level | undefined;
  quantity: number;
}

const dayOf = ({ boughtOn }: DatedLine) => Number(boughtOn.slice(-2));

/** Every week of the month, with or without purchases. */
export function tallyWeeks(month: string, lines: readonly DatedLine[]): Week[] {
  const start = parseISO(month);
  const days = getDaysInMonth(start);
  const weeks: Week[] = [];
  // The first Monday may lie in the month before, which makes it day 0 or less.
  for (let monday = 2 - getISODay(start); monday <= days; monday += daysInWeek) {
    const firstDay = Math.max(monday, 1);
    const lastDay = Math.min(monday + daysInWeek - 1, days);
    const inWeek = lines.filter((line) => dayOf(line) >= firstDay && dayOf(line) <= lastDay);
    weeks.push({ firstDay, lastDay, levelCounts: tallyLevels(inWeek) });
  }
  return weeks;
}
