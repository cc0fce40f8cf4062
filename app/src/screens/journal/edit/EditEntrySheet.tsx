import type { Purchase } from '@scanner/core/model';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormField, ProductSummary } from '../../../components';
import { useKnownProduct } from '../../../hooks/data';
import { DayField, QuantityField, ShopField } from '../form';
import { EditSheet } from './EditSheet';
import { MembersField } from './MembersField';
import { useEntryForm } from './useEntryForm';

export function EditEntrySheet({ purchase }: { purchase: Purchase }) {
  const { t } = useTranslation('journal');
  const product = useKnownProduct(purchase.productKey);
  const { control, ...sheet } = useEntryForm(purchase);
  return (
    <EditSheet title={t('edit.title')} {...sheet}>
      {product && <ProductSummary product={product} />}
      <QuantityField control={control} name="quantity" />
      <MembersField control={control} product={product} />
      <DayField control={control} name="boughtOn" />
      <ShopField control={control} name="shop" />
      <FormField multiline control={control} name="note" label={t('form.note')} style={styles.note} />
    </EditSheet>
  );
}

const styles = StyleSheet.create({ note: { minHeight: 72 } });
