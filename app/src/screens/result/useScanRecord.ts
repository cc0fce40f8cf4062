import { useCallback, useEffect, useRef } from 'react';
import { useAccount } from '../../hooks/data';
import { wordError } from '../../i18n/failureWording';
import type { StackRoutes } from '../../navigation/types';
import { toast } from '../../stores/toast';

/**
 * Gives the id of the scan behind a result. A fresh scan goes into History once its lookup has ended. A product that
 * was only opened, such as an alternative, goes there when a purchase or a report first needs it to.
 */
export function useScanRecord(
  { productKey, memberIds, scanId, justScanned }: StackRoutes['Result'],
  lookupEnded: boolean,
) {
  const { scans } = useAccount();
  const recorded = useRef<Promise<string>>(undefined);

  const ensureScan = useCallback(async (): Promise<string> => {
    if (scanId) return scanId;
    recorded.current ??= scans.add({ productKey, memberIds }).then(({ id }) => id);
    try {
      return await recorded.current;
    } catch (error) {
      recorded.current = undefined;
      throw error;
    }
  }, [scans, scanId, productKey, memberIds]);

  // Leaving while the lookup is still running ends it too, as far as History goes.
  useEffect(() => {
    if (!justScanned) return;
    const record = () => void ensureScan().catch((error: unknown) => toast(wordError(error)));
    if (!lookupEnded) return record;
    record();
  }, [justScanned, lookupEnded, ensureScan]);

  return ensureScan;
}
