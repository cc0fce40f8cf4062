import type { Product } from '@scanner/core/model';
import { useTranslation } from 'react-i18next';
import { Card, Column, Inline, Text } from '../../components';
import { useFormats } from '../../i18n/useFormats';

export function NutritionCard({ record }: { record: Product }) {
  const { t } = useTranslation('result');
  const { number } = useFormats();
  const amounts = [
    ['sugar', record.sugarPer100g],
    ['salt', record.saltPer100g],
  ] as const;
  return (
    <Card title={t('nutrition.title')}>
      {amounts.map(([nutrient, amount]) => (
        <Inline key={nutrient}>
          <Column grow>
            <Text color="muted">{t(`nutrition.${nutrient}`)}</Text>
          </Column>
          <Text variant="label">
            {amount === undefined ? t('nutrition.unknown') : t('nutrition.grams', { amount: number(amount) })}
          </Text>
        </Inline>
      ))}
    </Card>
  );
}
