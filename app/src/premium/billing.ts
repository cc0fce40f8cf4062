import type { Offer } from '@scanner/core/api';
import { isPremium, userSchema, type User } from '@scanner/core/model';
import type { Account } from '../services/account';
import { ApiError, refusalCode, valueOrThrow } from '../services/api';
import type { AppStore } from './appStore';

export type Entitlement = Pick<User, 'tier' | 'tierExpiresAt'>;

/** Only the server grants Premium, from a receipt that it has checked. A call that fails rejects with `ApiError`. */
export interface Billing {
  getOffers(): Promise<Offer[]>;
  purchase(offerId: string): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
}

/** Notes on the device that a payment may have been taken of which the server has not heard. */
export type MarkUnfinished = (unfinished: boolean) => unknown;

/** The store took the payment, but its receipt has not reached the server. */
export class UndeliveredReceiptError extends Error {}

const NO_SUBSCRIPTION: Entitlement = { tier: 'free', tierExpiresAt: null };

export function createBilling(account: Account, store: AppStore, markUnfinished: MarkUnfinished): Billing {
  async function redeem(receipt: string): Promise<Entitlement> {
    const request = { method: 'POST', path: '/billing/receipts', body: { receipt }, reply: userSchema } as const;
    const user = valueOrThrow(await account.api.request(request));
    await account.takeUser(user);
    return { tier: user.tier, tierExpiresAt: user.tierExpiresAt };
  }

  async function restore(): Promise<Entitlement> {
    let entitlement = NO_SUBSCRIPTION;
    for (const receipt of await store.receipts()) entitlement = await redeem(receipt);
    await markUnfinished(false);
    return entitlement;
  }

  async function purchase(offerId: string): Promise<Entitlement> {
    // The store keeps its receipts, so trying again after a lost answer never pays twice.
    const running = await restore();
    if (isPremium(running)) return running;

    await markUnfinished(true);
    const receipt = await store.pay(offerId);
    const entitlement = await redeem(receipt).catch((cause: unknown) => {
      throw isReceiptRefusal(cause) ? cause : new UndeliveredReceiptError('The receipt was not delivered.', { cause });
    });
    await markUnfinished(false);
    return entitlement;
  }

  return { getOffers: () => store.offers(), purchase, restore };
}

/** The server has judged the receipt, so sending it again would not help. */
export const isReceiptRefusal = (error: unknown): boolean =>
  error instanceof ApiError && ['receipt_invalid', 'receipt_taken'].includes(refusalCode(error.failure) ?? '');
