import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { buy, Device, household, losingReplyTo, SAMPLE_KEYS, useServer } from '../support';

const server = useServer();
const days = (rows: { purchase: { boughtOn: string } }[]) => rows.map(({ purchase }) => purchase.boughtOn);

describe('the journal', () => {
  it('lists by month, by days and by product, with unsent edits in their new place', async () => {
    const { phone } = await household(server);
    const { journal } = phone.account;
    const moved = await buy(phone, { boughtOn: '2025-12-31' });
    const deleted = await buy(phone, { boughtOn: '2025-06-01' });
    await buy(phone, { boughtOn: '2026-02-01', productKey: SAMPLE_KEYS[1] });
    await buy(phone, { boughtOn: '2026-01-31' });
    await phone.sync();
    await journal.edit(moved.id, { boughtOn: '2026-02-28' });
    await journal.remove(deleted.id);

    expect(await journal.months()).toEqual(['2026-02', '2026-01']);
    expect(days(await journal.inMonth('2026-02'))).toEqual(['2026-02-28', '2026-02-01']);
    expect(days(await journal.ofProduct(SAMPLE_KEYS[0]))).toEqual(['2026-02-28', '2026-01-31']);
    expect(await journal.get(deleted.id)).toBeNull();
  });

  it('saves a trip and empties the basket together, or does neither', async () => {
    const { phone, minhId } = await household(server);
    const { journal, basket, scans } = phone.account;
    const { id: scanId, productKey } = await scans.add({ productKey: SAMPLE_KEYS[0], memberIds: [minhId] });
    const line = { scanId, productKey, memberIds: [minhId], quantity: 1, boughtOn: '2026-03-14' };
    await Promise.all([1, 2, 3].map(() => basket.update(z.number(), (count) => (count ?? 0) + 1)));

    await expect(journal.addMany([line, { ...line, quantity: 100 }], { clearBasket: true })).rejects.toThrow(
      'quantity_range',
    );
    expect([await phone.purchases(), await basket.get(z.number())]).toEqual([[], 3]);

    await journal.addMany([line, { ...line, quantity: 2 }], { clearBasket: true });
    expect([await phone.purchases(), await basket.get(z.number())]).toMatchObject([
      [{ quantity: 2 }, { quantity: 1 }],
      null,
    ]);
  });

  it('fills a new device in pages, and carries on where a broken pull stopped', { timeout: 90_000 }, async () => {
    const { phone, shopper } = await household(server);
    const { id, createdAt, ...line } = await buy(phone);
    await phone.account.journal.addMany(Array.from({ length: 520 }, () => line));
    await phone.sync();

    const device = new Device(server);
    let pages = 0;
    const breaking = losingReplyTo('GET /journal');
    device.network = (call) => (call.line === 'GET /journal' && ++pages === 2 ? breaking(call) : call.deliver());
    await device.signIn(shopper.email);
    await device.sync();
    expect(pages).toBe(3);
    expect(await device.purchases()).toEqual(await phone.purchases());
    expect(device.status.catchingUp).toBe(false);
  });
});

it('History pages hold each scan once, also scans of the same moment and with a new one arriving', async () => {
  const { phone, minhId } = await household(server);
  const scan = (scannedAt?: string) =>
    phone.account.scans.add({ productKey: SAMPLE_KEYS[0], memberIds: [minhId], scannedAt });
  for (let count = 0; count < 6; count += 1) await scan('2026-03-14T09:00:00.000Z');
  const before = await phone.scans();

  const first = await phone.account.scans.page({ limit: 3 });
  await scan();
  const second = await phone.account.scans.page({ limit: 3, cursor: first.next });
  expect([...first.rows, ...second.rows].map((row) => row.scan)).toEqual(before);
  expect(second.next).toBeUndefined();
});

it('no read or write of a list walks or sorts the store', async () => {
  const { phone } = await household(server);
  const statements: [string, unknown[]][] = [];
  phone.disk.onStatement = (sql, params) => /^\s*(SELECT|DELETE|WITH)/.test(sql) && statements.push([sql, params]);
  await phone.start();
  await buy(phone);
  await phone.sync();
  const { journal, scans } = phone.account;
  await Promise.all([scans.page(), journal.inMonth('2026-03'), journal.months(), journal.ofProduct(SAMPLE_KEYS[0])]);

  const steps = phone.disk.tamper((database) =>
    statements.flatMap(([sql, params]) =>
      (database.prepare(`EXPLAIN QUERY PLAN ${sql}`).all(params) as any[]).map(({ detail }) => detail),
    ),
  );
  expect(steps.some((step) => step.includes('rows_by_product'))).toBe(true);
  // The outbox, and nothing else, is read by kind alone.
  expect(steps.filter((step) => /SCAN rows|TEMP B-TREE FOR ORDER|\(kind=\?\)/.test(step))).toHaveLength(1);
});
