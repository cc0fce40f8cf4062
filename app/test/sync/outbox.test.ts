import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import {
  buy,
  during,
  household,
  lapse,
  losingReplyTo,
  OFFLINE,
  ok,
  ONLINE,
  serverJournal,
  subscribe,
  syncInTurn,
  useServer,
  type Network,
} from '../support';

const server = useServer();
const writes = (calls: string[]) =>
  calls.filter((call) => !call.startsWith('GET')).map((call) => call.replace(/\/[\da-f-]{36}/, ''));

describe('the outbox', () => {
  it('shows offline changes at once, keeps them over a restart and sends them in order', async () => {
    const { phone, shopper } = await household(server);
    phone.network = OFFLINE;
    const purchase = await buy(phone);
    await phone.account.journal.edit(purchase.id, { quantity: 3 });
    await phone.account.scans.remove(purchase.scanId);
    await phone.start();

    expect(await phone.account.journal.get(purchase.id)).toMatchObject({ purchase: { quantity: 3 }, unsent: true });
    expect(await phone.account.sync.now()).toEqual({ ok: false, failure: { kind: 'offline' } });
    expect(phone.status).toMatchObject({ online: false, unsent: 4 });

    phone.network = ONLINE;
    phone.calls = [];
    await phone.sync();
    expect(writes(phone.calls)).toEqual(['POST /scans', 'POST /journal', 'PATCH /journal', 'DELETE /scans']);
    expect(await serverJournal(shopper)).toEqual([{ ...purchase, quantity: 3 }]);
    expect(await phone.account.journal.get(purchase.id)).toMatchObject({ unsent: false, product: { record: {} } });
    expect(phone.status).toMatchObject({ online: true, unsent: 0 });
  });

  it('does not apply an edit again over a later one when its reply was lost', async () => {
    const { phone, tablet, shopper } = await household(server);
    const { id } = await buy(phone);
    await syncInTurn(phone, tablet);
    await phone.account.journal.edit(id, { quantity: 2 });
    phone.network = losingReplyTo('PATCH');
    await phone.account.sync.now();
    await tablet.account.journal.edit(id, { quantity: 5 });
    await syncInTurn(tablet, phone);

    expect(await phone.purchases()).toMatchObject([{ quantity: 5 }]);
    expect(await serverJournal(shopper)).toMatchObject([{ quantity: 5 }]);
  });

  it('keeps edits to different fields from two devices, and lets a delete beat an edit', async () => {
    const { phone, tablet } = await household(server);
    const [kept, deleted] = [await buy(phone), await buy(phone)];
    await syncInTurn(phone, tablet);
    await phone.account.journal.edit(kept.id, { quantity: 4 });
    await tablet.account.journal.edit(kept.id, { quantity: 1, note: 'On offer' });
    await phone.account.journal.remove(deleted.id);
    await tablet.account.journal.edit(deleted.id, { shop: 'Market' });
    await syncInTurn(phone, tablet, phone);

    for (const device of [phone, tablet]) {
      expect(await device.purchases()).toEqual([{ ...kept, quantity: 4, note: 'On offer' }]);
      expect(device.status).toMatchObject({ unsent: 0, problems: [] });
    }
  });

  it('keeps an edit that was made while a pull was on its way', async () => {
    const { phone, tablet } = await household(server);
    const { id } = await buy(phone);
    await syncInTurn(phone, tablet);
    await tablet.account.journal.edit(id, { note: 'From the tablet' });
    await tablet.sync();
    phone.network = during('GET /journal', () => phone.account.journal.edit(id, { quantity: 7 }));
    await phone.sync();
    expect(await phone.purchases()).toMatchObject([{ note: 'From the tablet', quantity: 7 }]);
  });

  it('undoes a delete that the server already has, under a new id and in the same place', async () => {
    const { phone, shopper } = await household(server);
    const [first, second] = [await buy(phone), await buy(phone)];
    await phone.account.journal.remove(first.id);
    await phone.sync();
    const restored = await phone.account.journal.restore(first);
    await phone.sync();
    expect(await serverJournal(shopper)).toEqual([second, { ...first, id: restored.id }]);
  });

  it('asks only for /me while nothing has changed', async () => {
    const { phone } = await household(server);
    phone.calls = [];
    await phone.sync();
    expect(phone.calls).toEqual(['GET /me']);
  });

  it('sends by itself after a change, and again with a pause when that fails', async () => {
    const { phone } = await household(server);
    phone.network = OFFLINE;
    await buy(phone);
    phone.clock.advance(300);
    await vi.waitFor(() => expect(phone.status.online).toBe(false));
    phone.network = ONLINE;
    await vi.waitFor(() => {
      phone.clock.advance(1000);
      expect(phone.status).toMatchObject({ online: true, unsent: 0 });
    });
  });
});

describe('a refused change', () => {
  it('is shown with its data and does not block the rest', async () => {
    const { phone, shopper } = await household(server);
    const stranger = await buy(phone, { scanId: randomUUID(), note: 'Keep me' });
    const fine = await buy(phone);
    await phone.sync();
    await phone.start();

    expect(await serverJournal(shopper)).toEqual([fine]);
    expect(await phone.purchases()).toEqual([fine, stranger]);
    expect(phone.status.problems).toMatchObject([
      { kind: 'refused', code: 'unknown_scan', change: { purchase: stranger } },
    ]);

    await phone.account.sync.discard(phone.status.problems[0]!.id);
    expect(await phone.purchases()).toEqual([fine]);
    expect(phone.status.unsent).toBe(0);
  });

  it.each(['before', 'after'])('is cured by an edit made %s the refusal', async (when) => {
    const { phone, shopper, minhId } = await household(server);
    const { scanId } = await buy(phone);
    const purchase = await buy(phone, { scanId, memberIds: [randomUUID()] });
    if (when === 'after') await phone.sync();
    await phone.account.journal.edit(purchase.id, { memberIds: [minhId] });
    await phone.sync();
    expect(await serverJournal(shopper)).toContainEqual({ ...purchase, memberIds: [minhId] });
    expect(phone.status.unsent).toBe(0);
  });

  it('includes one that keeps making the server fail, and can be retried', async () => {
    const { phone, shopper } = await household(server);
    const poisoned = await buy(phone, { note: 'poison' });
    const fine = await buy(phone);
    const failing: Network = async (call) =>
      call.body?.note === 'poison'
        ? { status: 500, headers: {}, body: { code: 'internal', message: '' } }
        : call.deliver();
    phone.network = failing;
    for (let run = 0; run < 4; run += 1) expect((await phone.account.sync.now()).ok).toBe(false);
    await phone.sync();
    expect(await serverJournal(shopper)).toEqual([fine]);

    phone.network = ONLINE;
    await phone.account.sync.retry(phone.status.problems[0]!.id);
    await phone.sync();
    expect(await serverJournal(shopper)).toEqual([fine, poisoned]);
  });

  it.each([200, 403, 404, 410, 502])("is never a sign-in page's or a proxy's %i", async (status) => {
    const { phone } = await household(server);
    const { id } = await buy(phone);
    await phone.sync();
    await phone.account.journal.remove(id);
    phone.network = async () => ({ status, headers: {}, body: '<h1>Shop Wi-Fi</h1>' });
    expect(await phone.account.sync.now()).toEqual({ ok: false, failure: { kind: 'badReply', status } });
    expect(phone.status).toMatchObject({ unsent: 1, held: 0, problems: [] });
  });
});

describe('when Premium has lapsed', () => {
  it('holds journal changes, lets the rest go, and sends them once it is back', async () => {
    const { phone, shopper } = await household(server);
    const paidFor = await buy(phone);
    await phone.sync();
    await lapse(shopper);
    const held = await buy(phone);
    await phone.account.journal.edit(held.id, { quantity: 2 });
    await phone.account.setLocale('vi');
    await phone.sync();

    expect(phone.status).toMatchObject({ unsent: 2, held: 2, problems: [] });
    expect((await ok(shopper.get('/me'))).user.locale).toBe('vi');
    expect(await phone.purchases()).toHaveLength(2);
    expect(phone.account.sync.unsentChanges()).toMatchObject([{ purchase: held }, { edit: { quantity: 2 } }]);

    phone.calls = [];
    await phone.sync();
    expect(phone.calls).toEqual(['GET /me']);

    await subscribe(shopper);
    await phone.sync();
    expect(await serverJournal(shopper)).toEqual([{ ...held, quantity: 2 }, paidFor]);
    expect(phone.status).toMatchObject({ unsent: 0, held: 0 });
  });

  it('is not put back to free by an answer from before the purchase', async () => {
    const { phone, shopper } = await household(server);
    await lapse(shopper);
    await phone.sync();
    phone.network = during('GET /me', async () => phone.account.takeUser(await subscribe(shopper)));
    await phone.sync();
    expect(phone.snapshot.user.tier).toBe('premium');
  });
});
