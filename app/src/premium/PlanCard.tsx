import type { Offer } from '@scanner/core/api';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Text, Touchable, useSurfaces } from '../components';
import { useFormats } from '../i18n/useFormats';
import { usePalette } from '../theme';

interface Props {
  offer: Offer;
  selected: boolean;
  onPress: () => void;
}

export function PlanCard({ offer: { period, price, currency }, selected, onPress }: Props) {
  const { t } = useTranslation('premium');
  const { money } = useFormats();
  const { tint, text } = usePalette().tones.selected;
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      style={[useSurfaces().card, styles.plan, selected && { backgroundColor: tint, borderColor: text }]}
    >
      <Icon name={selected ? 'radio-button-on' : 'radio-button-off'} color={selected ? 'selected' : 'muted'} />
      <Text variant="title" centered>
        {money(price, currency)}
      </Text>
      <Text variant="small" centered>
        {t(`per.${period}`)}
      </Text>
      {period === 'year' && (
        <Text variant="small" color="muted" centered>
          {t('monthlyShare', { price: money(price / 12, currency) })}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  plan: { flex: 1, alignItems: 'center', justifyContent: 'flex-start', gap: 2, padding: 10 },
});
