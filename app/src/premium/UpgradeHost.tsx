import { useEffect } from 'react';
import { queryClient, useAccount } from '../hooks/data';
import { watchLapses } from './lapses';
import { closeUpgradePrompt, useUpgradePrompt } from './upgradePrompt';
import { UpgradeSheet } from './UpgradeSheet';
import { useReceiptRedelivery } from './useBilling';

/** Mounted once behind sign-in. It shows the upgrade sheet for whoever asks, and follows the subscription. */
export function UpgradeHost() {
  const account = useAccount();
  const cause = useUpgradePrompt((prompt) => prompt.cause);
  useReceiptRedelivery();
  useEffect(() => watchLapses(account, queryClient), [account]);
  useEffect(() => () => closeUpgradePrompt(false), [account]);

  return cause ? <UpgradeSheet cause={cause} onClose={() => closeUpgradePrompt(false)} /> : null;
}
