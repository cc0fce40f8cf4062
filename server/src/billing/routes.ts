import { receiptSchema } from '@scanner/core/api';
import { userSchema } from '@scanner/core/model';
import { readUser, toUser } from '../account/users';
import { ApiError } from '../errors';
import type { Routes } from '../http/types';
import { writeAccount } from '../sync/changes';
import { sandboxStore, sandboxStoreRoutes } from './sandboxStore';
import { redeemSubscription } from './subscriptions';

export const billingRoutes: Routes = async (app, context) => {
  // No real store is connected, so production grants nothing.
  const store = context.config.mode === 'production' ? undefined : sandboxStore(context.db);
  if (store) await sandboxStoreRoutes(app, context);

  app.post(
    '/billing/receipts',
    { schema: { body: receiptSchema, response: { 200: userSchema } } },
    async ({ user, body }) => {
      if (!store) throw new ApiError('store_unavailable');
      const subscription = await store.checkReceipt(body.receipt);
      if (!subscription) throw new ApiError('receipt_invalid');
      await writeAccount(context, user.id, (write) => redeemSubscription(write, subscription));
      return toUser(await readUser(context.db, user.id));
    },
  );
};
