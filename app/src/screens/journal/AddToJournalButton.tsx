import type { KnownProduct } from '@scanner/core/model';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '../../components';
import { useStoreQuery } from '../../hooks/data';
import { useAction } from '../../hooks/useAction';
import { orToast } from '../../stores/orToast';
import { editPurchases } from './edit/editing';
import { useAddToJournal } from './useAddToJournal';

interface Props {
  product: KnownProduct;
  memberIds: string[];
  ensureScan: () => Promise<string>;
  style?: StyleProp<ViewStyle>;
}

/** Adds in one tap. After that it opens the entry, so a second tap never makes a second purchase. */
export function AddToJournalButton({ product, memberIds, ensureScan, style }: Props) {
  const { t } = useTranslation('journal');
  const addToJournal = useAddToJournal();
  const [addedId, setAddedId] = useState('');
  const { data: entry } = useStoreQuery(['purchase', addedId], ['journal'], ({ journal }) => journal.get(addedId), {
    enabled: addedId !== '',
  });
  const { run: add } = useAction(() =>
    orToast(
      addToJournal([{ product, memberIds, scanId: ensureScan }], { onAdded: ([added]) => setAddedId(added?.id ?? '') }),
    ),
  );

  // Null once it has been undone or deleted.
  const isAdded = addedId !== '' && entry !== null && (!entry || entry.purchase.productKey === product.productKey);
  return isAdded ? (
    <Button
      kind="outline"
      icon="checkmark"
      label={t('inJournal')}
      style={style}
      onPress={() => entry && editPurchases([entry.purchase])}
    />
  ) : (
    <Button kind="outline" icon="add" label={t('add')} style={style} onPress={add} />
  );
}
