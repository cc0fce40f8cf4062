import { isPremium } from '@scanner/core/model';
import { useIsMutating, useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../hooks/data';
import { wordError } from '../i18n/failureWording';
import type { Account } from '../services/account';
import { toast } from '../stores/toast';
import { findAppStore } from './appStore';
import { createBilling, isReceiptRefusal, UndeliveredReceiptError } from './billing';
import { markUnfinished, useUnfinishedPurchases } from './unfinishedPurchases';
import { closeUpgradePrompt } from './upgradePrompt';

const CHECKOUT_KEY = ['checkout'];
const REDELIVERY_MS = 5000;

async function connect(account: Account) {
  const store = await findAppStore(account.api);
  if (!store) return null;
  const billing = createBilling(account, store, (unfinished) => markUnfinished(account.id, unfinished));
  return { billing, isSandbox: store.isSandbox };
}

/** What is on sale. Its data is null if there is no store. */
export function useOffers() {
  const account = useAccount();
  return useQuery({
    queryKey: ['offers', account.id],
    async queryFn() {
      const store = await connect(account);
      return store && { isSandbox: store.isSandbox, offers: await store.billing.getOffers() };
    },
  });
}

/** Buying and restoring, with what to tell the user if that did not end in Premium. */
export function useCheckout() {
  const { t } = useTranslation(['premium', 'common']);
  const account = useAccount();
  const { mutate, isPending, variables, data, error } = useMutation({
    mutationKey: CHECKOUT_KEY,
    async mutationFn({ offerId }: { offerId?: string }) {
      const { billing } = (await connect(account)) ?? {};
      if (!billing) return t('common:failure.store_unavailable');
      if (!isPremium(await (offerId ? billing.purchase(offerId) : billing.restore()))) return t('nothingToRestore');
      toast(t(offerId ? 'welcome' : 'restored'));
      closeUpgradePrompt(true);
      return undefined;
    },
  });
  const failure = error instanceof UndeliveredReceiptError ? t('undelivered') : error && wordError(error);
  return {
    buy: (offerId: string) => mutate({ offerId }),
    restore: () => mutate({}),
    busy: isPending ? (variables.offerId ? 'buying' : 'restoring') : undefined,
    problem: failure ?? data,
  } as const;
}

/** Keeps offering the receipt of a purchase that was cut short, also after a restart, until the server has judged it. */
export function useReceiptRedelivery(): void {
  const account = useAccount();
  const unfinished = useUnfinishedPurchases(({ userIds }) => userIds.includes(account.id));
  const checkingOut = useIsMutating({ mutationKey: CHECKOUT_KEY }) > 0;
  useQuery({
    queryKey: ['redelivery', account.id],
    enabled: unfinished && !checkingOut,
    refetchInterval: REDELIVERY_MS,
    async queryFn() {
      try {
        await (await connect(account))?.billing.restore();
      } catch (error) {
        if (!isReceiptRefusal(error)) throw error;
      }
      markUnfinished(account.id, false);
      return null;
    },
  });
}
