import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Tool } from '../../components/scanner/Toolbar';
import { useStoreQuery } from '../../hooks/data';
import { usePremium } from '../../premium';
import { basketSchema, itemCount } from './basket';

/** The Scan toolbar's way into a trip. It shows how much waits in the basket. */
export function useTripTool(): Tool {
  const { t } = useTranslation(['trip', 'scan']);
  const navigation = useNavigation();
  const { requirePremium } = usePremium();
  const { data: count = 0 } = useStoreQuery(['basketCount'], ['basket'], async ({ basket }) =>
    itemCount((await basket.get(basketSchema))?.lines ?? []),
  );

  async function open() {
    // A basket begun under Premium stays open after a lapse; only saving it asks.
    if (count > 0 || (await requirePremium())) navigation.navigate('Trip');
  }

  const onPress = () => void open();
  return count > 0
    ? { icon: 'basket', label: t('tool', { count }), onPress }
    : { icon: 'basket-outline', label: t('scan:trip'), onPress };
}
