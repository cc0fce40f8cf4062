import { ApiError } from '../errors';
import type { AccountWrite } from '../sync/changes';

/** What a store confirms about a receipt. */
export interface Subscription {
  /** The store's own id, the same for every receipt of one subscription. */
  id: string;
  expiresAt: string;
}

/** The server's side of an app store. Connecting a real one means writing this for it. */
export interface Store {
  /** Gives undefined for a receipt that the store did not issue. */
  checkReceipt: (receipt: string) => Promise<Subscription | undefined>;
}

/** Makes Premium last at least until then. An older receipt never cuts it short. */
export async function extendPremium({ db, userId }: AccountWrite, expiresAt: string): Promise<void> {
  await db
    .updateTable('users')
    .set({ tier_expires_at: expiresAt })
    .where('id', '=', userId)
    .where((where) => where('tier_expires_at', 'is', null).or('tier_expires_at', '<', expiresAt))
    .execute();
}

/** The first account to show a subscription's receipt keeps it. */
export async function redeemSubscription(write: AccountWrite, { id, expiresAt }: Subscription): Promise<void> {
  const owner = await write.db
    .insertInto('receipts')
    .values({ id, user_id: write.userId })
    // An update that changes nothing, so that the existing row is returned.
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ id }))
    .returning('user_id')
    .executeTakeFirstOrThrow();
  if (owner.user_id !== write.userId) throw new ApiError('receipt_taken');
  await extendPremium(write, expiresAt);
}
