import { acknowledge, type CupboardAlert } from '@scanner/core/journal';
import { create } from 'zustand';
import { useAccount } from '../../../hooks/data';

interface Cupboard {
  /** Undefined until it has been checked for the profiles as they are now. */
  alerts?: CupboardAlert[];
  error?: unknown;
  /** The sheet that lists every alert is open. */
  reviewing?: boolean;
}

export const useCupboard = create<Cupboard>(() => ({}));

export const reviewCupboard = (reviewing = true): void => useCupboard.setState({ reviewing });

export function useAcknowledge() {
  const { journal } = useAccount();
  return async (seen: readonly CupboardAlert[]): Promise<void> => {
    await journal.editMany(acknowledge(seen));
    // The next check would say the same, but only after a moment.
    useCupboard.setState(({ alerts, reviewing }) => {
      const left = alerts?.filter((alert) => !seen.includes(alert));
      return { alerts: left, reviewing: reviewing && left?.length !== 0 };
    });
  };
}
