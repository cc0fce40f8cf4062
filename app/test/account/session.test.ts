import { describe, expect, it, vi } from 'vitest';
import { z } from 'zod';
import { buy, Device, household, OFFLINE, ok, ONLINE, serverJournal, useServer } from '../support';

const server = useServer();

describe('signing in', () => {
  it('names the cause of a wrong code', async () => {
    const device = await new Device(server).start();
    expect(await device.session.requestCode('lan@example.com', 'en')).toEqual({ ok: true, value: undefined });
    const result = await device.session.signInWithCode({ email: 'lan@example.com', code: '111111', locale: 'en' });
    expect(result).toMatchObject({ failure: { kind: 'refused', code: 'code_wrong' } });
    expect(device.state.status).toBe('signedOut');
  });

  it('is ready only once the consent and the profiles are here, and does not wait for the rest', async () => {
    const { shopper } = await household(server);
    const device = new Device(server);
    device.network = (call) => (call.line === 'GET /profiles' ? OFFLINE(call) : ONLINE(call));
    await device.signIn(shopper.email);
    expect(device.state).toMatchObject({ status: 'failed', failure: { kind: 'offline' } });

    device.network = (call) => (call.line === 'GET /scans' ? new Promise(() => {}) : ONLINE(call));
    await device.session.start();
    expect(device.state.status).toBe('ready');
    expect(device.snapshot).toMatchObject({
      family: { healthDataGranted: true, profiles: [{ allergies: ['peanut'] }] },
      sync: { catchingUp: true, withdrawnElsewhere: false },
    });
  });

  it('opens after a restart with no answer from the network, and remembers the server', async () => {
    const { phone } = await household(server);
    phone.network = () => new Promise(() => {});
    await phone.start();
    expect(phone.state).toMatchObject({ status: 'ready', serverInfo: { mode: 'demo' } });
    expect(phone.profiles).toHaveLength(1);
  });
});

describe('the end of a session', () => {
  it('by a 401 returns to sign-in and keeps the queue for the same user', async () => {
    const { phone, shopper } = await household(server);
    const purchase = await buy(phone);
    await ok(shopper.delete('/auth/session'));
    await phone.account.sync.now();
    await vi.waitFor(() => expect(phone.state).toMatchObject({ status: 'signedOut', expired: true }));

    await phone.signIn(shopper.email);
    await phone.sync();
    expect(await serverJournal(shopper)).toEqual([purchase]);
    expect(phone.state.expired).toBe(false);
  });

  it('by sign-out keeps the queue and the basket, and never sends them as another user', async () => {
    const { phone, shopper } = await household(server);
    const other = await server.signIn({ premium: true });
    phone.network = OFFLINE;
    const purchase = await buy(phone);
    await phone.account.basket.update(z.unknown(), () => ['milk']);
    await phone.session.signOut();
    await phone.start();
    expect(phone.state).toMatchObject({ status: 'signedOut', expired: false });

    phone.network = ONLINE;
    await phone.signIn(other.email);
    await phone.sync();
    expect([await serverJournal(other), await phone.purchases(), phone.profiles]).toEqual([[], [], []]);

    await phone.session.signOut();
    await phone.signIn(shopper.email);
    await phone.sync();
    expect(await serverJournal(shopper)).toEqual([purchase]);
    expect(await phone.account.basket.get(z.array(z.string()))).toEqual(['milk']);
  });

  it('leaves nothing on the device when the server has everything, and ends the token', async () => {
    const { phone, shopper } = await household(server);
    const closed = phone.account;
    await phone.session.signOut();
    expect(phone.disk.names).toEqual([]);
    expect([...phone.disk.secrets.keys()]).toEqual(['server-info']);
    await expect(closed.scans.page()).rejects.toThrow('closed');
    await vi.waitFor(async () => expect((await shopper.get('/me')).status).toBe(401));
  });
});
