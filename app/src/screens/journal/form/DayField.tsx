import { calendarDay, readTypedDay, shiftDay, typedDay } from '@scanner/core/journal';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { CalendarButton, Chip, ChipGroup, Column, FormField } from '../../../components';
import { useFormats } from '../../../i18n/useFormats';
import { useTypedField, type TypedFieldProps } from './useTypedField';

// A plain number pad has no separators.
const KEYPAD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** Its text starts as `typedDay(day)`. The day is spelt out under it, so a swapped day and month is seen at once. */
export function DayField<Values extends FieldValues, Output>(field: TypedFieldProps<Values, Output>) {
  const { t } = useTranslation('journal');
  const formats = useFormats();
  const [typed, setTyped] = useTypedField(field);
  const read = readTypedDay(typed);
  const day = read !== undefined && isValid(parseISO(read)) ? read : undefined;
  const today = calendarDay();
  const shortcuts = [
    { label: t('today'), day: today },
    { label: t('yesterday'), day: shiftDay(today, -1) },
  ];

  return (
    <Column gap={2}>
      <FormField
        {...field}
        label={t('form.day')}
        placeholder={t('form.dayOrder')}
        hint={day && formats.weekday(day)}
        keyboardType={KEYPAD}
        trailing={
          <CalendarButton
            label={t('form.pickDay')}
            value={parseISO(day ?? today)}
            onChange={(picked) => setTyped(typedDay(calendarDay(picked)))}
          />
        }
      />
      <ChipGroup role="radiogroup" label={t('form.recentDays')}>
        {shortcuts.map((shortcut) => (
          <Chip
            key={shortcut.day}
            role="radio"
            label={shortcut.label}
            selected={shortcut.day === day}
            onPress={() => setTyped(typedDay(shortcut.day))}
          />
        ))}
      </ChipGroup>
    </Column>
  );
}
