import { memberIdsOf, namesOf, type CupboardAlert } from '@scanner/core/journal';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useFamily } from '../../../hooks/data';
import { usePremium } from '../../../premium';
import { toast, useToastMessage } from '../../../stores/toast';
import { reviewCupboard, useCupboard } from './useCupboard';
import { watchCupboard } from './watchCupboard';

const newsIn = ({ product, conflicts }: CupboardAlert) =>
  memberIdsOf(conflicts).map((memberId) => `${product.productKey} ${memberId}`);

/** Keeps the cupboard checked, and tells the user of each new alert on whatever screen they are. */
export function useCupboardWatch(): void {
  const { t } = useTranslation('journal');
  const account = useAccount();
  const family = useFamily();
  const { isPremium } = usePremium();
  const alerts = useCupboard((cupboard) => cupboard.alerts);
  const toastShowing = useToastMessage((message) => message.toast !== undefined);
  const told = useRef(new Set<string>());

  useEffect(() => {
    if (!isPremium) return;
    const stop = watchCupboard(account, family, (outcome) => useCupboard.setState({ error: undefined, ...outcome }));
    return () => {
      stop();
      useCupboard.setState({}, true);
    };
  }, [account, family, isPremium]);

  useEffect(() => {
    // Another toast may be offering an undo, so this one waits its turn.
    if (!alerts || toastShowing) return;
    const untold = alerts.filter((alert) => newsIn(alert).some((news) => !told.current.has(news)));
    told.current = new Set(alerts.flatMap(newsIn));
    if (untold.length === 0) return;
    const names = namesOf(untold.flatMap(({ conflicts }) => conflicts));
    toast(t('cupboard.news', { count: untold.length, names }), {
      label: t('cupboard.review'),
      onPress: () => reviewCupboard(),
    });
  }, [alerts, toastShowing, t]);
}
