import { shiftMonth, thisMonth } from '@scanner/core/journal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormats } from '../../i18n/useFormats';
import { SPACE } from '../../theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Inline } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { MenuSheet } from './MenuSheet';

interface Props {
  /** YYYY-MM. */
  value: string;
  onChange: (month: string) => void;
  /** The months that have entries, newest first. The arrows stop at the oldest of them and at this month. */
  months: readonly string[];
}

export function MonthPicker({ value, onChange, months }: Props) {
  const { t } = useTranslation('journal');
  const formats = useFormats();
  const [listing, setListing] = useState(false);
  // An entry made in another time zone can lie in a month that has not begun here.
  const offered = [...new Set([thisMonth(), value, ...months])].sort().reverse();

  return (
    <Inline>
      <IconButton
        icon="chevron-back"
        label={t('list.previousMonth')}
        disabled={value === offered.at(-1)}
        onPress={() => onChange(shiftMonth(value, -1))}
      />
      <Touchable accessibilityHint={t('list.chooseMonth')} onPress={() => setListing(true)} style={styles.month}>
        <Text variant="heading" centered style={styles.name}>
          {formats.month(value)}
        </Text>
        <Icon name="chevron-down" size={14} color="muted" />
      </Touchable>
      <IconButton
        icon="chevron-forward"
        label={t('list.nextMonth')}
        disabled={value === offered[0]}
        onPress={() => onChange(shiftMonth(value, 1))}
      />
      {listing && (
        <MenuSheet
          title={t('list.chooseMonth')}
          onClose={() => setListing(false)}
          items={offered.map((month) => ({
            title: formats.month(month),
            icon: month === value ? 'checkmark-circle' : 'calendar-outline',
            tone: month === value ? 'selected' : undefined,
            onPress: () => onChange(month),
          }))}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  month: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.tight },
  name: { flexShrink: 1 },
});
