import type { Language } from '@scanner/core/model';
import type { Locale } from 'date-fns';
import { format } from 'date-fns/format';
import { formatDistanceToNow } from 'date-fns/formatDistanceToNow';
import { enGB } from 'date-fns/locale/en-GB';
import { vi } from 'date-fns/locale/vi';
import { parseISO } from 'date-fns/parseISO';
import { useLanguage } from '.';

function formatsFor(language: Language, locale: Locale) {
  const numbers = new Intl.NumberFormat(language, { maximumFractionDigits: 2 });
  const percents = new Intl.NumberFormat(language, { style: 'percent' });
  // parseISO reads a bare day as local midnight; `new Date` would read it as UTC and shift it in the Americas.
  const dateAs = (pattern: string) => (iso: string) => format(parseISO(iso), pattern, { locale });
  return {
    day: dateAs('PP'),
    weekday: dateAs('EEEE, d MMMM'),
    shortDay: dateAs('d MMM'),
    month: dateAs('LLLL yyyy'),
    dayAndTime: dateAs('PP, p'),
    ago: (iso: string) => formatDistanceToNow(parseISO(iso), { locale, addSuffix: true }),
    number: (value: number) => numbers.format(value),
    percent: (share: number) => percents.format(share),
    money: (amount: number, currency: string) => amount.toLocaleString(language, { style: 'currency', currency }),
  };
}

const FORMATS = { en: formatsFor('en', enGB), vi: formatsFor('vi', vi) };

/** Dates (given as ISO text) and numbers, as the user's language writes them. */
export const useFormats = () => FORMATS[useLanguage()];
