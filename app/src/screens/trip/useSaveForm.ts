import { zodResolver } from '@hookform/resolvers/zod';
import { typedDay } from '@scanner/core/journal';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useAction } from '../../hooks/useAction';
import { purchaseFormSchema } from '../journal/form';
import { useAddToJournal } from '../journal/useAddToJournal';
import type { Basket } from './basket';
import type { Trip } from './useTrip';

const resolver = zodResolver(purchaseFormSchema.pick({ boughtOn: true, shop: true }));

/** The date and shop, and the one step that turns the basket into purchases. */
export function useSaveForm(basket: Basket, { items, keeper }: Trip, onSaved: () => void) {
  const addToJournal = useAddToJournal();
  const [scanDay] = useState(typedDay(basket.scannedOn));
  const { control, handleSubmit, getValues } = useForm({
    resolver,
    // The basket can reopen before what was typed in it has been stored, so the form follows it.
    values: { boughtOn: basket.typed?.boughtOn ?? scanDay, shop: basket.typed?.shop ?? '' },
    resetOptions: { keepDirtyValues: true },
  });

  // Going back for one more product must not lose what was typed.
  useEffect(
    () => () => {
      const { boughtOn, shop } = getValues();
      // At a sign-out the store has closed already.
      keeper.keepTyped({ shop, boughtOn: boughtOn === scanDay ? undefined : boughtOn }).catch(() => undefined);
    },
    [keeper, getValues, scanDay],
  );

  const saving = useAction(
    handleSubmit(async (fields) => {
      const taken = { ...basket, typed: getValues() };
      const inScanOrder = [...items].reverse();
      if (await addToJournal(inScanOrder, { ...fields, clearBasket: true, onUndo: () => keeper.putBack(taken) })) {
        onSaved();
      }
    }),
  );

  return { control, saving };
}
