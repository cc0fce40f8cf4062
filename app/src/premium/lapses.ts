import { isPremium } from '@scanner/core/model';
import type { QueryClient } from '@tanstack/react-query';
import type { Account } from '../services/account';
import { ApiError, refusalCode } from '../services/api';
import { askToUpgrade, closeUpgradePrompt } from './upgradePrompt';

const needsPremium = (error: unknown) => error instanceof ApiError && refusalCode(error.failure) === 'premium_required';

/**
 * Opens the upgrade sheet when the server refuses a call or a queued change for want of Premium, once for each lapse,
 * and repeats the refused queries when Premium is back. Returns a function that stops that.
 */
export function watchLapses(account: Account, queries: QueryClient): () => void {
  // Changes that were held before this start have had their sheet; the sync banner goes on saying so.
  let offered = account.snapshot.getState().sync.held > 0;

  function onRefused(): void {
    if (offered) return;
    offered = true;
    // The device may still hold the expiry from before the lapse.
    account.sync.wake();
    void askToUpgrade('lapsed');
  }

  function onRenewed(): void {
    offered = false;
    closeUpgradePrompt(true);
    void queries.refetchQueries({ type: 'active', predicate: ({ state }) => needsPremium(state.error) });
  }

  function onCall(event: { type: string; action?: { type: string; error?: unknown } }): void {
    if (event.action?.type === 'error' && needsPremium(event.action.error)) onRefused();
  }

  const stops = [
    queries.getQueryCache().subscribe(onCall),
    queries.getMutationCache().subscribe(onCall),
    account.snapshot.subscribe(({ user, sync }, before) => {
      if (user.tierExpiresAt !== before.user.tierExpiresAt && isPremium(user)) onRenewed();
      else if (sync.held > 0 && before.sync.held === 0) onRefused();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
