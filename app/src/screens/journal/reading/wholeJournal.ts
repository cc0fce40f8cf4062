import { monthOf } from '@scanner/core/journal';
import { createStore } from 'zustand/vanilla';
import type { Account, Change, PurchaseRow } from '../../../services/account';
import { giveWay } from '../../../services/slices';

export interface WholeJournal {
  /** Newest first. */
  entries: readonly PurchaseRow[];
  /** False while older months are still to come. */
  complete: boolean;
  error?: unknown;
}

type Months = Map<string, PurchaseRow[]>;

const UNREAD: WholeJournal = { entries: [], complete: false };

/** The months that this device's own changes take an entry from, or put one in. */
function touchedMonths(changes: readonly Change[], held: Months): Set<string> {
  const months = new Set<string>();
  const ids = new Set<string>();
  for (const change of changes) {
    if (change.type === 'addPurchase') months.add(monthOf(change.purchase.boughtOn));
    if (change.type === 'editPurchase' && change.edit.boughtOn) months.add(monthOf(change.edit.boughtOn));
    if (change.type === 'editPurchase' || change.type === 'removePurchase') ids.add(change.id);
  }
  for (const [month, rows] of held) {
    if (rows.some(({ purchase, unsent }) => unsent || ids.has(purchase.id))) months.add(month);
  }
  return months;
}

/**
 * Every entry in memory, for a search. Entries are encrypted, so no index on the device could find them: they are
 * decrypted a month at a time, newest first, and kept for the next search unless the journal changes before it.
 */
export function createWholeJournal({ journal, sync, subscribe }: Account) {
  const store = createStore<WholeJournal>(() => UNREAD);
  let held: Months = new Map();
  let wanted = false;
  let latestPass = 0;

  async function readThrough(pass: number): Promise<void> {
    const touched = touchedMonths(sync.unsentChanges(), held);
    const months = await journal.months();
    const fresh = new Map(held);

    function show(): void {
      held = new Map(months.flatMap((month) => (fresh.has(month) ? [[month, fresh.get(month) ?? []]] : [])));
      store.setState({ entries: [...held.values()].flat(), complete: held.size === months.length }, true);
    }

    // The user's own change shows at once, however old its entry is. Another device's shows when the pass ends.
    const own = months.filter((month) => touched.has(month) && held.has(month));
    for (const month of own) fresh.set(month, await journal.inMonth(month));
    if (pass !== latestPass) return;
    if (touched.size > 0) show();

    for (const month of months.filter((other) => !own.includes(other))) {
      const rows = await journal.inMonth(month);
      if (pass !== latestPass) return;
      fresh.set(month, rows);
      if (!held.has(month)) show();
      await giveWay();
    }
    if (pass === latestPass) show();
  }

  function read(): void {
    const pass = ++latestPass;
    readThrough(pass).catch((error: unknown) => pass === latestPass && store.setState({ error }));
  }

  function forget(): void {
    latestPass += 1;
    held = new Map();
    store.setState(UNREAD, true);
  }

  return {
    store,
    retry: read,

    want(isWanted: boolean): void {
      wanted = isWanted;
      if (wanted && !store.getState().complete) read();
    },

    /** Follows the store until the returned function is called. */
    follow(): () => void {
      const stop = subscribe((topics) => {
        if (!topics.has('journal') && !topics.has('products') && !topics.has('consent')) return;
        if (!wanted || topics.has('consent')) forget();
        if (wanted) read();
      });
      return () => {
        stop();
        forget();
      };
    },
  };
}
