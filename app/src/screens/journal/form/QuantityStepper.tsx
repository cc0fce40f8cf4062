import { LIMITS } from '@scanner/core/model';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton, Inline, Text } from '../../../components';

interface Props {
  value: number;
  onChange: (quantity: number) => unknown;
  /** 0 where stepping down from one takes the item away; the button then shows a bin. */
  least?: 0 | 1;
  /** Leaves out the number, where a field beside it shows it. */
  buttonsOnly?: boolean;
}

export function QuantityStepper({ value, onChange, least = 1, buttonsOnly }: Props) {
  const { t } = useTranslation('journal');
  const removes = least === 0 && value === 1;
  const stepTo = (quantity: number) => onChange(Math.max(least, Math.min(LIMITS.quantity, quantity)));
  return (
    <Inline gap={buttonsOnly ? undefined : 0}>
      <IconButton
        bare={!buttonsOnly}
        icon={removes ? 'trash-outline' : 'remove'}
        label={t(removes ? 'form.remove' : 'form.fewer')}
        disabled={value <= least}
        onPress={() => stepTo(value - 1)}
      />
      {!buttonsOnly && (
        <Text variant="heading" centered aria-live="polite" style={styles.number}>
          {value}
        </Text>
      )}
      <IconButton
        bare={!buttonsOnly}
        icon="add"
        label={t('form.more')}
        disabled={value >= LIMITS.quantity}
        onPress={() => stepTo(value + 1)}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({ number: { minWidth: 20 } });
