import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { foldText } from '../text';

/** The shopper's own calendar day, as YYYY-MM-DD. `toISOString` would give Greenwich's. */
export const calendarDay = (moment = new Date()): string => formatISO(moment, { representation: 'date' });

export const monthOf = (day: string): string => day.slice(0, 7);

export const thisMonth = (): string => monthOf(calendarDay());

export const shiftDay = (day: string, days: number): string => calendarDay(addDays(parseISO(day), days));

export const shiftMonth = (month: string, months: number): string =>
  monthOf(calendarDay(addMonths(parseISO(month), months)));

/** A day as it is typed: day first, as both of the app's languages write it. */
export const typedDay = (day: string): string => day.split('-').reverse().join('/');

const MONTH_NAMES = 'january february march april may june july august september october november december'.split(' ');
const FILLER_WORDS = /\b(ngay|thang|thg|nam|of)\b|(?<=\d)(st|nd|rd|th)\b/g;
const EIGHT_DIGITS = /^(\d\d)(\d\d)(20\d\d)$/;

const monthNamed = (word: string) => (word.length < 3 ? 0 : MONTH_NAMES.findIndex((name) => name.startsWith(word)) + 1);

function inYearMonthDayOrder(parts: string[], thisYear: string): (string | undefined)[] {
  const [first = '', second = '', third] = parts;
  if (/^\d{4}$/.test(first)) return parts;
  const year = third ?? thisYear;
  return monthNamed(first) ? [year, first, second] : [year, second, first];
}

/**
 * Reads "6/1/2027", "06.01.27", "2027-01-06", "6 Jan" or "ngày 6 tháng 1" as YYYY-MM-DD, or gives undefined.
 * Whether there is such a day is for the purchase's schema to say.
 */
export function readTypedDay(typed: string, today = calendarDay()): string | undefined {
  const text = foldText(typed).trim().replace(EIGHT_DIGITS, '$1 $2 $3').replace(FILLER_WORDS, ' ');
  const parts = text.split(/[\s/.,-]+/).filter(Boolean);
  if (parts.length < 2 || parts.length > 3) return undefined;
  const [year = '', month = '', day = ''] = inYearMonthDayOrder(parts, today.slice(0, 4));
  const padded = (part: string | number) => String(part).padStart(2, '0');
  const read = `${year.length === 2 ? `20${year}` : year}-${padded(monthNamed(month) || month)}-${padded(day)}`;
  return /^\d{4}-\d\d-\d\d$/.test(read) ? read : undefined;
}
