import { zodResolver } from '@hookform/resolvers/zod';
import { typedDay } from '@scanner/core/journal';
import type { Purchase } from '@scanner/core/model';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Text } from '../../../components';
import { useAccount } from '../../../hooks/data';
import { useAction } from '../../../hooks/useAction';
import { toast } from '../../../stores/toast';
import { DayField, purchaseFormSchema, ShopField } from '../form';
import { stopEditing } from './editing';
import { EditSheet } from './EditSheet';

const formSchema = purchaseFormSchema.pick({ shop: true }).extend({
  boughtOn: z
    .string()
    .transform((typed) => typed.trim() || undefined)
    .pipe(purchaseFormSchema.shape.boughtOn.optional()),
});

/** Empty where they differ. */
const shared = (values: string[]) => (new Set(values).size === 1 ? (values[0] ?? '') : '');

/** Sets the date or the shop of several entries, such as a trip that was saved with the wrong one. */
export function EditSeveralSheet({ purchases }: { purchases: readonly Purchase[] }) {
  const { t } = useTranslation('journal');
  const { journal } = useAccount();
  const opened = {
    boughtOn: shared(purchases.map(({ boughtOn }) => typedDay(boughtOn))),
    shop: shared(purchases.map(({ shop }) => shop)),
  };
  const { control, handleSubmit, formState } = useForm({ resolver: zodResolver(formSchema), defaultValues: opened });

  const { run, ...saving } = useAction(async ({ boughtOn, shop }: z.output<typeof formSchema>) => {
    const edit = {
      boughtOn: boughtOn && typedDay(boughtOn) !== opened.boughtOn ? boughtOn : undefined,
      shop: shop !== opened.shop ? shop : undefined,
    };
    await journal.editMany(purchases.map(({ id }) => ({ id, edit })));
    stopEditing();
    toast(t('edit.saved'));
  });

  return (
    <EditSheet
      title={t('edit.severalTitle', { total: purchases.length })}
      formState={formState}
      onSave={handleSubmit(run)}
      {...saving}
    >
      <Text color="muted">{t('edit.severalHint')}</Text>
      <DayField control={control} name="boughtOn" />
      <ShopField control={control} name="shop" />
    </EditSheet>
  );
}
