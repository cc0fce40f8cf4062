import type { Habit } from '@scanner/core/journal';
import { useTranslation } from 'react-i18next';
import { useDayName } from './useDayName';

export function useHabitWording() {
  const { t } = useTranslation('journal');
  const dayName = useDayName();
  return ({ times, items, lastDay, everyDays }: Habit) => ({
    title: t('habit.times', { count: times }),
    detail: [
      t('habit.last', { day: dayName.short(lastDay) }),
      items > times && t('items', { count: items }),
      everyDays !== undefined && t('habit.every', { count: everyDays }),
    ]
      .filter(Boolean)
      .join(' · '),
  });
}
