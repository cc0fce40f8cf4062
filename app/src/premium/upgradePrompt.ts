import { create } from 'zustand';

/** `lapsed` when the server refused something that the app believed was paid for. */
export type UpgradeCause = 'feature' | 'lapsed';

export const useUpgradePrompt = create<{ cause?: UpgradeCause }>(() => ({}));

let waiting: ((bought: boolean) => void)[] = [];

/** Opens the upgrade sheet, unless it is open. Resolves when it closes: true if the user then has Premium. */
export function askToUpgrade(cause: UpgradeCause = 'feature'): Promise<boolean> {
  useUpgradePrompt.setState((open) => (open.cause === 'feature' ? open : { cause }));
  return new Promise((resolve) => waiting.push(resolve));
}

export function closeUpgradePrompt(bought: boolean): void {
  const answered = waiting;
  waiting = [];
  useUpgradePrompt.setState({ cause: undefined });
  for (const resolve of answered) resolve(bought);
}
