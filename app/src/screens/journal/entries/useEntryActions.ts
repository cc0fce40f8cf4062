import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../hooks/data';
import type { PurchaseRow } from '../../../services/account';
import { orToast } from '../../../stores/orToast';
import { toast } from '../../../stores/toast';
import { editPurchases } from '../edit/editing';
import { useAddToJournal } from '../useAddToJournal';

type Entries = readonly PurchaseRow[];

/** What can be done to entries, whether from a swipe, a row's menu or a selection. */
export function useEntryActions() {
  const { t } = useTranslation(['journal', 'common']);
  const navigation = useNavigation();
  const { journal } = useAccount();
  const addToJournal = useAddToJournal();

  async function remove(entries: Entries) {
    await journal.removeMany(entries.map(({ purchase }) => purchase.id));
    const restore = () => Promise.all(entries.map(({ purchase }) => journal.restore(purchase)));
    toast(t('deleted', { count: entries.length }), { label: t('common:undo'), onPress: () => orToast(restore()) });
  }

  const again = ({ product, purchase: { memberIds, scanId, quantity } }: PurchaseRow) => ({
    product,
    memberIds,
    scanId,
    quantity,
  });

  return {
    remove: (entries: Entries) => orToast(remove(entries)),
    buyAgain: (entries: Entries) => orToast(addToJournal(entries.map(again))),
    edit: (entries: Entries) => editPurchases(entries.map(({ purchase }) => purchase)),
    openResult: ({ purchase: { productKey, memberIds, scanId } }: PurchaseRow) =>
      navigation.navigate('Result', { productKey, memberIds, scanId }),
    openPurchases: ({ purchase: { productKey } }: PurchaseRow) => navigation.navigate('Purchases', { productKey }),
  };
}
