import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/data';
import type { ScanRow } from '../../services/account';
import { orToast } from '../../stores/orToast';
import { toast } from '../../stores/toast';

/** Opening and deleting scans. A deleted row goes at once, since a long filtered list takes a while to read again. */
export function useScanActions() {
  const { t } = useTranslation(['history', 'common']);
  const navigation = useNavigation();
  const { scans } = useAccount();
  const [deletedIds, setDeletedIds] = useState<ReadonlySet<string>>(new Set());

  const actions = useMemo(() => {
    async function remove(rows: readonly ScanRow[]) {
      await Promise.all(rows.map(({ scan }) => scans.remove(scan.id)));
      setDeletedIds((before) => new Set([...before, ...rows.map(({ scan }) => scan.id)]));
      toast(t('deleted', { count: rows.length }), {
        label: t('common:undo'),
        onPress: () => orToast(Promise.all(rows.map(({ scan }) => scans.restore(scan)))),
      });
    }
    return {
      open: ({ scan: { id, productKey, memberIds } }: ScanRow) =>
        navigation.navigate('Result', { productKey, memberIds, scanId: id }),
      remove: (rows: readonly ScanRow[]) => orToast(remove(rows)),
    };
  }, [navigation, scans, t]);

  return { ...actions, deletedIds };
}
