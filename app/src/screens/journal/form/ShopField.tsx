import { recentShops } from '@scanner/core/journal';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup, Column, FormField } from '../../../components';
import { useStoreQuery } from '../../../hooks/data';
import { useTypedField, type TypedFieldProps } from './useTypedField';

const ENTRIES_CONSULTED = 200;
const SHOPS_OFFERED = 6;

export function ShopField<Values extends FieldValues, Output>(field: TypedFieldProps<Values, Output>) {
  const { t } = useTranslation('journal');
  const [typed, setTyped] = useTypedField(field);
  const { data: shops = [] } = useStoreQuery(['recentShops'], ['journal'], async ({ journal }) => {
    const { rows } = await journal.page({ limit: ENTRIES_CONSULTED });
    return recentShops(rows).slice(0, SHOPS_OFFERED);
  });

  return (
    <Column gap={2}>
      <FormField {...field} label={t('form.shop')} autoCapitalize="words" />
      {shops.length > 0 && (
        <ChipGroup scrolls label={t('form.recentShops')}>
          {shops.map((shop) => (
            <Chip
              key={shop}
              icon="storefront-outline"
              label={shop}
              selected={shop === typed}
              onPress={() => setTyped(shop === typed ? '' : shop)}
            />
          ))}
        </ChipGroup>
      )}
    </Column>
  );
}
