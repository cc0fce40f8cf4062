import { randomUUID } from 'node:crypto';
import { afterEach, expect, test, vi } from 'vitest';
import { addProfile, addPurchase, addScan, ok, refusal, useServer, type Shopper } from './support';

const server = useServer();
afterEach(() => vi.useRealTimers());

const buy = (shopper: Shopper, offerId = 'premium-monthly') =>
  ok(shopper.post('/sandbox-store/purchases', { offerId }));
const redeem = (shopper: Shopper, receipt: object) => shopper.post('/billing/receipts', receipt);

test('only a checked receipt opens the paid routes', async () => {
  const shopper = await server.signIn();
  const { offers } = await ok(shopper.get('/sandbox-store/offers'));
  const receipt = await buy(shopper, offers[0].id);
  await ok(shopper.patch('/me', { locale: 'vi', tier: 'premium', tierExpiresAt: '2999-01-01T00:00:00.000Z' }));
  for (const made of [randomUUID(), 'premium\u0000']) {
    expect(await refusal(redeem(shopper, { receipt: made }))).toBe('400 receipt_invalid');
  }
  expect(await refusal(shopper.get('/journal'))).toBe('403 premium_required');

  expect(await ok(redeem(shopper, receipt))).toMatchObject({ tier: 'premium', locale: 'vi' });
  await ok(shopper.get('/journal'));
});

test('a receipt serves one account, even when two show it at once', async () => {
  const shoppers = [await server.signIn(), await server.signIn()];
  const receipt = await buy(shoppers[0]);
  const replies = await Promise.all(shoppers.map((shopper) => redeem(shopper, receipt)));
  expect(replies.map(({ body }) => body.tier ?? body.code).sort()).toEqual(['premium', 'receipt_taken']);
});

test('restoring neither lengthens nor shortens a subscription', async () => {
  const shopper = await server.signIn();
  await buy(shopper);
  const yearly = await ok(redeem(shopper, await buy(shopper, 'premium-yearly')));

  const { receipts } = await ok(shopper.get('/sandbox-store/purchases'));
  expect(receipts).toHaveLength(2);
  for (const receipt of receipts) expect(await ok(redeem(shopper, { receipt }))).toEqual(yearly);
});

test.each([
  ['runs out', async () => void vi.setSystemTime(Date.now() + 32 * 86_400_000)],
  ['is ended', (shopper: Shopper) => ok(shopper.delete('/sandbox-store/purchases'))],
])('when a subscription %s the journal closes, and nothing is lost', async (_how, lapse) => {
  const shopper = await server.signIn();
  const receipt = await buy(shopper);
  await ok(redeem(shopper, receipt));
  const scan = await addScan(shopper, [(await addProfile(shopper)).id]);
  const entry = await addPurchase(shopper, scan.id, { note: 'Kept' });

  await lapse(shopper);
  expect((await ok(redeem(shopper, receipt))).tier).toBe('free');
  expect((await ok(shopper.get('/sandbox-store/purchases'))).receipts).toEqual([]);
  expect(await refusal(shopper.delete(`/journal/${entry.id}`))).toBe('403 premium_required');
  expect((await ok(shopper.get('/me/export'))).journalEntries).toMatchObject([{ details: { note: 'Kept' } }]);

  await ok(redeem(shopper, await buy(shopper)));
  expect((await ok(shopper.get('/journal'))).items).toEqual([entry]);
});
