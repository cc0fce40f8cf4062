import { calendarDay, shiftDay } from '@scanner/core/journal';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../i18n/useFormats';

/** Names a day as a person would: "Today", "Yesterday", or its date. */
export function useDayName() {
  const { t } = useTranslation('journal');
  const formats = useFormats();

  function nearName(day: string): string | undefined {
    const today = calendarDay();
    if (day === today) return t('today');
    return day === shiftDay(today, -1) ? t('yesterday') : undefined;
  }

  const yearUnlessThis = (day: string) => (calendarDay().startsWith(day.slice(0, 4)) ? '' : ` ${day.slice(0, 4)}`);

  return {
    short: (day: string) => nearName(day) ?? formats.day(day),
    long: (day: string) => nearName(day) ?? formats.weekday(day) + yearUnlessThis(day),
  };
}
