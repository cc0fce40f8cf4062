import { useTranslation } from 'react-i18next';
import { MenuSheet } from '../../../components/list';
import { useProductName } from '../../../i18n/useProductName';
import type { PurchaseRow } from '../../../services/account';
import { useEntryActions } from './useEntryActions';

interface Props {
  entry: PurchaseRow;
  /** The list is already that of one product. */
  ofOneProduct?: boolean;
  onSelect: () => void;
  onClose: () => void;
}

export function EntryMenu({ entry, ofOneProduct, onSelect, onClose }: Props) {
  const { t } = useTranslation(['journal', 'common']);
  const productName = useProductName();
  const { edit, buyAgain, openPurchases, remove } = useEntryActions();
  return (
    <MenuSheet
      title={productName(entry.product)}
      onClose={onClose}
      items={[
        { icon: 'create-outline', title: t('common:edit'), onPress: () => edit([entry]) },
        { icon: 'repeat', title: t('buyAgain'), onPress: () => buyAgain([entry]) },
        !ofOneProduct && { icon: 'albums-outline', title: t('allPurchases'), onPress: () => openPurchases(entry) },
        { icon: 'checkbox-outline', title: t('selection.start'), onPress: onSelect },
        { icon: 'trash-outline', tone: 'conflict', title: t('common:delete'), onPress: () => remove([entry]) },
      ]}
    />
  );
}
