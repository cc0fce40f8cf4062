import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addProfile,
  addPurchase,
  addScan,
  backUpAccount,
  ok,
  PRODUCT_KEY,
  refusal,
  storedRows,
  useServer,
} from './support';

const server = useServer();
const newChange = () => ({ 'idempotency-key': randomUUID() });

async function subscriber() {
  const shopper = await server.signIn({ premium: true, consent: true });
  const member = await addProfile(shopper);
  return { shopper, member, scan: await addScan(shopper, [member.id]) };
}

test('a late repeat of an edit changes nothing, and gets the record as it now is', async () => {
  const { shopper, scan } = await subscriber();
  const url = `/journal/${(await addPurchase(shopper, scan.id)).id}`;
  const change = newChange();
  await ok(shopper.patch(url, { quantity: 2 }, change));
  const current = await ok(shopper.patch(url, { quantity: 5 }, newChange()));

  expect(await ok(shopper.patch(url, { quantity: 2 }, change))).toEqual(current);
  expect((await ok(shopper.get('/me'))).revision).toBe(current.revision);
});

test('parallel repeats of a change that has no id make one record', async () => {
  const { shopper, member } = await subscriber();
  const change = newChange();
  const body = { productKey: PRODUCT_KEY, memberIds: [member.id] };
  const scans = await Promise.all([1, 2, 3, 4].map(() => ok(shopper.post('/scans', body, change))));
  expect(new Set(scans.map(({ id }) => id)).size).toBe(1);
});

test("a refused change leaves its key free, and one account's keys mean nothing to another", async () => {
  const change = newChange();
  const profile = { name: 'Minh', birthYear: 1990, allergies: ['egg'] };
  for (const shopper of [await server.signIn(), await server.signIn()]) {
    expect(await refusal(shopper.put('/profiles', profile, change))).toBe('409 consent_required');
    await ok(shopper.put('/consent', { healthDataGranted: true }));
    expect(await ok(shopper.put('/profiles', profile, change))).toMatchObject(profile);
  }
});

test('a signed-in read writes nothing', async () => {
  const { shopper } = await subscriber();
  const before = await storedRows(server.context);
  for (const url of ['/me', '/profiles', '/scans?since=0', '/journal', '/product-notes']) await ok(shopper.get(url));
  expect(await storedRows(server.context)).toEqual(before);
});

test('a device that follows the changes ends with what the server has, however writes and pages interleave', async () => {
  const step = fc.record({
    action: fc.constantFrom('add', 'add', 'edit', 'delete', 'withdraw', 'fetch a page', 'fetch a page', 'restart'),
    pick: fc.nat(98),
  });

  const property = fc.asyncProperty(fc.array(step, { minLength: 25, maxLength: 40 }), async (steps) => {
    const { shopper, scan } = await subscriber();
    const ids: string[] = [];
    const device = new Map<string, unknown>();
    let since = 0;
    let cursor: string | null = null;

    async function fetchPage(limit: number) {
      const page = await ok(shopper.get(`/journal?since=${since}&limit=${limit}&cursor=${cursor ?? ''}`));
      expect(page.items.length + page.deletedIds.length).toBeLessThanOrEqual(limit);
      for (const item of page.items) device.set(item.id, item);
      for (const id of page.deletedIds) device.delete(id);
      since = page.revision;
      cursor = page.next;
    }

    for (const { action, pick } of steps) {
      const url = `/journal/${ids[pick % ids.length]}`;
      if (action === 'add') ids.push((await addPurchase(shopper, scan.id)).id);
      if (action === 'edit') await shopper.patch(url, { quantity: pick + 1 });
      if (action === 'delete') await shopper.delete(url);
      // This gives every entry the same revision.
      if (action === 'withdraw') await ok(shopper.put('/consent', { healthDataGranted: false }));
      if (action === 'fetch a page') await fetchPage((pick % 3) + 1);
      if (action === 'restart') cursor = null;
    }
    do await fetchPage(2);
    while (cursor);

    const { items, revision } = await ok(shopper.get('/journal'));
    expect(device).toEqual(new Map(items.map((item: any) => [item.id, item])));
    expect(since).toBe(revision);
  });
  await fc.assert(property, { seed: 5, numRuns: 30 });
});

test('a revision from beyond a restored backup is answered with the present one', async () => {
  const { shopper, scan } = await subscriber();
  const page = await ok(shopper.get(`/scans?since=${Number.MAX_SAFE_INTEGER}`));
  expect(page).toMatchObject({ items: [], revision: scan.revision });
});

test('a client that has seen a change which a restore lost is told so, and its writes wait', async () => {
  const { shopper, scan } = await subscriber();
  const lastChange = async () => ({ 'x-last-change-id': (await ok(shopper.get('/me'))).lastChangeId });
  const backedUp = await lastChange();
  const restore = await backUpAccount(server.context, shopper.userId);
  await addPurchase(shopper, scan.id);
  const lost = await lastChange();
  await restore();

  expect(await refusal(shopper.get('/me', lost))).toBe('409 server_restored');
  expect(await refusal(shopper.patch('/me', { locale: 'vi' }, lost))).toBe('409 server_restored');
  expect((await ok(shopper.get('/me', backedUp))).user.locale).toBe('en');
});

test('a lost session is told apart from a deleted account', async () => {
  const { shopper } = await subscriber();
  const headers = { 'x-account-id': shopper.userId, 'x-last-change-id': randomUUID() };
  expect(await refusal(server.anonymous.get('/me', headers))).toBe('401 session_lost');
  await ok(shopper.delete('/me'));
  expect(await refusal(server.anonymous.get('/me', headers))).toBe('401 unauthenticated');
});
