import type { Consent, User } from '@scanner/core/model';
import type { Family } from '@scanner/core/verdict';
import { useStore } from 'zustand';
import type { Account, SyncStatus } from '../../services/account';
import { useSession } from '../../stores/session';

/** For screens behind sign-in. During a sign-out it still gives the account that is closing. */
export function useAccount(): Account {
  const account = useSession((session) => session.account);
  if (!account) throw new Error('No account has been opened yet.');
  return account;
}

export const useUser = (): User => useStore(useAccount().snapshot, ({ user }) => user);
export const useConsent = (): Consent => useStore(useAccount().snapshot, ({ consent }) => consent);
export const useFamily = (): Family => useStore(useAccount().snapshot, ({ family }) => family);
export const useSyncStatus = (): SyncStatus => useStore(useAccount().snapshot, ({ sync }) => sync);
export const useOnline = (): boolean => useStore(useAccount().snapshot, ({ sync }) => sync.online);
export const useCatchingUp = (): boolean => useStore(useAccount().snapshot, ({ sync }) => sync.catchingUp);
