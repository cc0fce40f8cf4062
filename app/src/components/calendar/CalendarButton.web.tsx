import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useRef } from 'react';
import { View } from 'react-native';
import { usePalette } from '../../theme';
import { IconButton } from '../IconButton';
import type { CalendarProps } from './props';

const asDay = (date: Date) => format(date, 'yyyy-MM-dd');

/** Opens the browser's own picker for a day up to today. */
export function CalendarButton({ label, value, onChange }: CalendarProps) {
  const input = useRef<HTMLInputElement>(null);
  return (
    <View>
      <IconButton icon="calendar-outline" label={label} onPress={() => input.current?.showPicker()} />
      <input
        ref={input}
        type="date"
        aria-hidden
        tabIndex={-1}
        value={asDay(value)}
        max={asDay(new Date())}
        onChange={({ target }) => target.value && onChange(parseISO(target.value))}
        style={{
          position: 'absolute',
          inset: 0,
          width: '100%',
          opacity: 0,
          pointerEvents: 'none',
          colorScheme: usePalette().scheme,
        }}
      />
    </View>
  );
}
