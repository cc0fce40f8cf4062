import { assessEntry, checkCupboard, firstCupboardDay, type CupboardAlert } from '@scanner/core/journal';
import type { Family } from '@scanner/core/verdict';
import type { Account, PurchaseRow } from '../../../services/account';
import { mapInSlices } from '../../../services/slices';

/** The screen that caused a change is drawn first, and a burst of changes gets one check. */
const SETTLING_MS = 400;

/** Checks the cupboard now and after every change to a purchase or a product, until the returned function is called. */
export function watchCupboard(
  { journal, subscribe }: Account,
  family: Family,
  onChecked: (outcome: { alerts: CupboardAlert[] } | { error: unknown }) => void,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let latestCheck = 0;

  async function check(thisCheck: number): Promise<void> {
    const firstDay = firstCupboardDay();
    const entries: PurchaseRow[] = [];
    let cursor: string | undefined;
    do {
      const page = await journal.page({ cursor });
      const recent = page.rows.filter(({ purchase }) => purchase.boughtOn >= firstDay);
      // Reading the labels is the slow part, and its answers are kept.
      await mapInSlices(recent, (entry) => assessEntry(entry, family));
      if (thisCheck !== latestCheck) return;
      entries.push(...recent);
      cursor = recent.length === page.rows.length ? page.next : undefined;
    } while (cursor);
    onChecked({ alerts: checkCupboard(entries, family) });
  }

  function cancel(): void {
    latestCheck += 1;
    clearTimeout(timer);
  }

  function checkSoon(): void {
    cancel();
    const thisCheck = latestCheck;
    const fail = (error: unknown) => thisCheck === latestCheck && onChecked({ error });
    timer = setTimeout(() => void check(thisCheck).catch(fail), SETTLING_MS);
  }

  checkSoon();
  const unsubscribe = subscribe((topics) => (topics.has('journal') || topics.has('products')) && checkSoon());
  return () => {
    unsubscribe();
    cancel();
  };
}
