import { randomUUID } from 'node:crypto';
import { latestCalendarDay } from '@scanner/core/model';
import { expect, test } from 'vitest';
import { SAMPLE_BARCODES } from '../src/products/samples';
import { addProfile, addPurchase, addScan, ok, refusal, useServer } from './support';

const server = useServer();
const productKey = SAMPLE_BARCODES.water;
const daysAgo = (days: number) => new Date(Date.now() - days * 86_400_000).toISOString().slice(0, 10);

async function subscriber() {
  const shopper = await server.signIn({ premium: true, consent: true });
  const member = await addProfile(shopper);
  return { shopper, member, scan: await addScan(shopper, [member.id], { productKey }) };
}

test('an entry takes its product and members from the scan, and outlives it', async () => {
  const { shopper, member, scan } = await subscriber();
  const entry = await addPurchase(shopper, scan.id, { quantity: 3 });
  expect(entry).toMatchObject({ productKey, memberIds: [member.id], quantity: 3, shop: '', note: '' });

  await ok(shopper.delete(`/scans/${scan.id}`));
  expect(await ok(shopper.get('/journal'))).toMatchObject({ items: [entry], products: [{ barcode: productKey }] });
  expect((await ok(shopper.get('/me/export'))).products).toMatchObject([
    { barcode: productKey, name: expect.stringMatching(/water/i) },
  ]);
});

test('buying again works after the scan and the member are gone', async () => {
  const { shopper, member, scan } = await subscriber();
  await ok(shopper.delete(`/scans/${scan.id}`));
  await ok(shopper.delete(`/profiles/${member.id}`));

  await addPurchase(shopper, scan.id, { productKey, memberIds: [member.id] });
  const bare = await shopper.post('/journal', { scanId: scan.id, quantity: 1, boughtOn: '2026-03-14' });
  expect(bare).toMatchObject({ status: 400, body: { message: expect.stringContaining('deleted') } });
});

test('parallel edits to different fields all hold', async () => {
  const { shopper, scan } = await subscriber();
  const { id } = await addPurchase(shopper, scan.id, { shop: 'Market', note: 'Old' });
  const edits = [{ quantity: 4 }, { shop: 'Chợ Hàn' }, { note: '' }, { boughtOn: '2026-02-01' }];
  await Promise.all(edits.map((edit) => ok(shopper.patch(`/journal/${id}`, edit))));

  expect((await ok(shopper.get('/journal'))).items).toMatchObject([Object.assign({}, ...edits)]);
});

test('a delete beats an edit and a repeated add', async () => {
  const { shopper, scan } = await subscriber();
  const entry = await addPurchase(shopper, scan.id);
  await ok(shopper.delete(`/journal/${entry.id}`));

  expect(await refusal(shopper.patch(`/journal/${entry.id}`, { quantity: 2 }))).toBe('410 deleted');
  expect(await refusal(shopper.post('/journal', entry))).toBe('410 deleted');
  expect(await refusal(shopper.patch(`/journal/${randomUUID()}`, { quantity: 2 }))).toBe('404 not_found');
  expect((await ok(shopper.get('/journal'))).items).toEqual([]);
});

test("a month is the shopper's own calendar month, paged newest first", async () => {
  const { shopper, scan } = await subscriber();
  for (const boughtOn of ['2026-01-31', '2026-02-28', '2026-03-01']) await addPurchase(shopper, scan.id, { boughtOn });
  await addPurchase(shopper, scan.id, { boughtOn: '2026-02-01', createdAt: '2026-02-01T06:30:00+07:00' });

  const first = await ok(shopper.get('/journal?month=2026-02&limit=1'));
  const second = await ok(shopper.get(`/journal?month=2026-02&limit=1&cursor=${first.next}`));
  expect([...first.items, ...second.items].map(({ boughtOn }) => boughtOn)).toEqual(['2026-02-28', '2026-02-01']);
  expect(second.next).toBeNull();
  expect(await refusal(shopper.get('/journal?month=2026-02&since=0'))).toBe('400 invalid_input');
});

test('the cupboard holds the products of the last 90 days, each once', async () => {
  const { shopper, scan } = await subscriber();
  await addPurchase(shopper, scan.id, { boughtOn: daysAgo(90) });
  await addPurchase(shopper, scan.id, { boughtOn: daysAgo(89) });
  await addPurchase(shopper, scan.id, { boughtOn: daysAgo(95), productKey: SAMPLE_BARCODES.peanutBar });
  await addPurchase(shopper, scan.id, { boughtOn: latestCalendarDay(), productKey: `photo-${randomUUID()}` });

  expect((await ok(shopper.get('/journal/products'))).products).toMatchObject([{ barcode: productKey }]);
});

test.each([
  [{ quantity: 0 }, 'quantity_range'],
  [{ quantity: 100 }, 'quantity_range'],
  [{ quantity: 1.5 }, 'quantity_range'],
  [{ boughtOn: '2026-02-30' }, 'date_impossible'],
  [{ boughtOn: daysAgo(-2) }, 'date_in_future'],
  [{ memberIds: [] }, 'members_required'],
  [{ shop: 'x'.repeat(61) }, 'shop_too_long'],
  [{ note: 'x'.repeat(501) }, 'note_too_long'],
])('case %# is refused with its cause, on adding and on editing', async (fields, problem) => {
  const { shopper, scan } = await subscriber();
  const entry = await addPurchase(shopper, scan.id);

  for (const reply of [
    await shopper.post('/journal', { ...entry, id: randomUUID(), ...fields }),
    await shopper.patch(`/journal/${entry.id}`, fields),
  ]) {
    expect(reply).toMatchObject({ status: 400, body: { fields: [{ field: Object.keys(fields)[0], problem }] } });
  }
  expect((await ok(shopper.get('/journal'))).items).toEqual([entry]);
});

test('any text comes back as it was sent', async () => {
  const { shopper, scan } = await subscriber();
  const note = '=1+1 \u0000 "quoted" \'; -- 🥜 đậu phộng';
  expect((await addPurchase(shopper, scan.id, { note })).note).toBe(note);
});
