import { zodResolver } from '@hookform/resolvers/zod';
import { calendarDay, changesTo, typedDay } from '@scanner/core/journal';
import type { Purchase, PurchaseFields } from '@scanner/core/model';
import { chosenMembers } from '@scanner/core/verdict';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAccount, useFamily } from '../../../hooks/data';
import { useAction } from '../../../hooks/useAction';
import { toast } from '../../../stores/toast';
import { purchaseFormSchemaUpTo, type PurchaseForm } from '../form';
import { stopEditing } from './editing';

export function useEntryForm(purchase: Purchase) {
  const { t } = useTranslation(['journal', 'common']);
  const { journal } = useAccount();
  const family = useFamily();
  const [gone, setGone] = useState(false);
  const [opened] = useState(() => {
    const memberIds = chosenMembers(family, purchase.memberIds).map(({ id }) => id);
    return { ...purchase, memberIds: memberIds.length > 0 ? memberIds : purchase.memberIds };
  });
  // An entry made further east can be of a day that has not begun here, and must stay editable.
  const lastDay = () => (opened.boughtOn > calendarDay() ? opened.boughtOn : calendarDay());

  const { quantity, boughtOn, memberIds, shop, note } = opened;
  const { control, handleSubmit, formState } = useForm<PurchaseForm, unknown, PurchaseFields>({
    resolver: zodResolver(purchaseFormSchemaUpTo(lastDay)),
    defaultValues: { quantity: String(quantity), boughtOn: typedDay(boughtOn), memberIds, shop, note },
  });

  const { run, busy, error } = useAction(async (fields: PurchaseFields) => {
    const current = await journal.get(purchase.id);
    if (!current) return setGone(true);
    await journal.edit(purchase.id, changesTo(current, opened, fields, family));
    stopEditing();
    toast(t('edit.saved'));
  });

  return { control, formState, busy, error: gone ? t('common:failure.deleted') : error, onSave: handleSubmit(run) };
}
