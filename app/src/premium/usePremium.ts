import { isPremium } from '@scanner/core/model';
import { useCallback, useSyncExternalStore } from 'react';
import { useAccount, useUser } from '../hooks/data';
import { watchExpiry } from './expiry';
import { askToUpgrade } from './upgradePrompt';

interface Premium {
  isPremium: boolean;
  /** True at once for a subscriber. Otherwise it opens the upgrade sheet, and is true if Premium is bought there. */
  requirePremium: () => Promise<boolean>;
}

export function usePremium(): Premium {
  const account = useAccount();
  const user = useUser();
  const subscribe = useCallback((changed: () => void) => watchExpiry(user.tierExpiresAt, changed), [user]);
  const requirePremium = useCallback(
    async () => isPremium(account.snapshot.getState().user) || askToUpgrade(),
    [account],
  );
  return { isPremium: useSyncExternalStore(subscribe, () => isPremium(user)), requirePremium };
}
