import { QueryClient } from '@tanstack/react-query';
import { describe, expect, it, onTestFinished } from 'vitest';
import { ok } from '../../../server/test/support';
import { findAppStore } from '../../src/premium/appStore';
import { createBilling } from '../../src/premium/billing';
import { watchLapses } from '../../src/premium/lapses';
import { closeUpgradePrompt, useUpgradePrompt } from '../../src/premium/upgradePrompt';
import { buy, Device, household, lapse, losingReplyTo, subscribe, useServer } from '../support';

const server = useServer();

describe('a purchase', () => {
  it.each(['POST /sandbox-store/purchases', 'POST /billing/receipts'])(
    'is paid once when the answer to %s is lost',
    async (line) => {
      const shopper = await server.signIn();
      const phone = await new Device(server).signIn(shopper.email);
      let unfinished = false;
      const store = (await findAppStore(phone.account.api))!;
      const billing = createBilling(phone.account, store, (mark) => (unfinished = mark));
      const [offer] = await billing.getOffers();

      phone.network = losingReplyTo(line);
      await expect(billing.purchase(offer!.id)).rejects.toThrow();
      expect([unfinished, phone.snapshot.user.tier]).toEqual([true, 'free']);

      expect(await billing.purchase(offer!.id)).toMatchObject({ tier: 'premium' });
      expect([unfinished, phone.snapshot.user.tier]).toEqual([false, 'premium']);
      expect((await ok(shopper.get('/sandbox-store/purchases'))).receipts).toHaveLength(1);
    },
  );
});

describe('the upgrade sheet', () => {
  it('opens once for each lapse, and closes when another device renews', async () => {
    const { phone, shopper } = await household(server);
    onTestFinished(watchLapses(phone.account, new QueryClient()));
    const isOpen = () => useUpgradePrompt.getState().cause !== undefined;
    async function buyAndSync() {
      await buy(phone);
      await phone.sync();
    }

    await lapse(shopper);
    await buyAndSync();
    expect(isOpen()).toBe(true);
    closeUpgradePrompt(false);
    await buyAndSync();
    expect(isOpen()).toBe(false);

    await subscribe(shopper);
    await phone.sync();
    expect(phone.status.unsent).toBe(0);
    await lapse(shopper);
    await buyAndSync();
    expect(isOpen()).toBe(true);
    await subscribe(shopper);
    await phone.sync();
    expect(isOpen()).toBe(false);
  });
});
