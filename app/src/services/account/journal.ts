import { purchaseEditSchema, purchaseSchema, type Purchase, type PurchaseEdit } from '@scanner/core/model';
import type { Change } from '../sync/changes';
import { replayConsent, replayListed } from '../sync/replay';
import { isSameData } from '../sync/state';
import type { AccountContext } from './context';
import { createList, type ListRow } from './lists';

export type PurchaseRow = ListRow<'purchase'>;

type Optional = 'shop' | 'note' | 'knownConflictIds' | 'createdAt';
export type NewPurchase = Omit<Purchase, 'id' | Optional> & Partial<Pick<Purchase, Optional>>;

/** Sorts after every position that starts with `prefix`. */
const endOf = (prefix: string) => `${prefix}~`;

export function createJournal({ replica, clock, random }: AccountContext) {
  const { get, page, inRange } = createList(replica, 'purchase');

  /** All or none. With `clearBasket`, the basket is emptied in the same transaction, so no trip is saved twice. */
  const addMany = (entries: readonly NewPurchase[], { clearBasket = false } = {}): Promise<Purchase[]> =>
    replica.update((draft) => {
      const now = clock.now().getTime();
      const purchases = entries.map(({ shop = '', note = '', knownConflictIds = [], ...entry }, index) => {
        // A millisecond apart, so that they stay in the order given.
        const createdAt = entry.createdAt ?? new Date(now + index).toISOString();
        return purchaseSchema.parse({ ...entry, id: random.id(), shop, note, knownConflictIds, createdAt });
      });
      draft.queue(purchases.map((purchase) => ({ type: 'addPurchase', purchase })));
      if (clearBasket) draft.basket = null;
      return purchases;
    });

  const add = async (entry: NewPurchase): Promise<Purchase> => (await addMany([entry]))[0] as Purchase;

  /** Several edits in one transaction. Fields that already have the given value are not sent. */
  const editMany = (edits: readonly { id: string; edit: PurchaseEdit }[]): Promise<void> =>
    replica.update(async (draft) => {
      const ids = edits.map(({ id }) => id);
      const stored = await draft.rows.get<Purchase | null>(['purchase'], ids);
      const current = new Map(
        stored.map(({ id, body }) => [id, replayListed({ kind: 'purchase', id }, body, draft.outbox)]),
      );
      draft.queue(
        edits.flatMap(({ id, edit }): Change[] => {
          const purchase = current.get(id);
          const changed = Object.entries(purchaseEditSchema.parse(edit)).filter(
            ([field, value]) =>
              purchase && value !== undefined && !isSameData(purchase[field as keyof Purchase], value),
          );
          return changed.length > 0 ? [{ type: 'editPurchase', id, edit: Object.fromEntries(changed) }] : [];
        }),
      );
    });

  const removeMany = (ids: readonly string[]): Promise<void> =>
    replica.update((draft) => draft.queue(ids.map((id) => ({ type: 'removePurchase', id }))));

  return {
    get,
    page,
    add,
    addMany,
    editMany,
    removeMany,
    /** Pass only the fields that the user changed: then another device's edit of the others holds. */
    edit: (id: string, edit: PurchaseEdit): Promise<void> => editMany([{ id, edit }]),
    remove: (id: string): Promise<void> => removeMany([id]),
    /** Undoes a delete. A deleted id is final, so the entry returns to its place under a new one. */
    restore(purchase: Purchase): Promise<Purchase> {
      // Consent may have been withdrawn since the delete.
      const { healthDataGranted } = replayConsent(replica.state.consent, replica.outbox);
      return add(healthDataGranted ? purchase : { ...purchase, knownConflictIds: [] });
    },

    /** `month` is YYYY-MM. Every list is newest first: by day, then by when the entry was made. */
    inMonth: (month: string): Promise<PurchaseRow[]> => inRange({ from: month, before: endOf(month) }),
    ofProduct: (productKey: string): Promise<PurchaseRow[]> => inRange({ productKey }),
    /** The months that have entries, newest first. */
    months: (): Promise<string[]> => replica.read((rows) => rows.months('purchase')),
  };
}
