import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { usePalette } from '../../theme';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Sheet } from '../Sheet';
import type { CalendarProps } from './props';

/** Opens the system's picker for a day up to today. */
export function CalendarButton({ label, value, onChange, yearsFirst }: CalendarProps) {
  const { t, i18n } = useTranslation();
  const { scheme } = usePalette();
  const [sheetOpen, setSheetOpen] = useState(false);
  const picker = { value, maximumDate: new Date(), onValueChange: (_event: unknown, day: Date) => onChange(day) };
  const close = () => setSheetOpen(false);

  // Android's picker is a dialog of its own; iOS gives a view to place.
  const open = () =>
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open({ ...picker, startOnYearSelection: yearsFirst })
      : setSheetOpen(true);

  return (
    <>
      <IconButton icon="calendar-outline" label={label} onPress={open} />
      {sheetOpen && (
        <Sheet title={label} onClose={close} footer={<Button label={t('continue')} onPress={close} />}>
          <DateTimePicker
            {...picker}
            display={yearsFirst ? 'spinner' : 'inline'}
            themeVariant={scheme}
            locale={i18n.language}
          />
        </Sheet>
      )}
    </>
  );
}
