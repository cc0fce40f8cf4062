import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { SAMPLE_BARCODES } from '../src/products/samples';
import { addProfile, addScan, analysisOf, labelOf, ok, PRODUCT_KEY, refusal, useServer } from './support';

const server = useServer();
const notesUrl = `/product-notes/${PRODUCT_KEY}`;

async function family() {
  const shopper = await server.signIn({ consent: true });
  const parent = await addProfile(shopper, { name: 'Lan' });
  const allergic = await addProfile(shopper, { allergies: ['peanut'] });
  return { shopper, parent, allergic, everyone: [parent.id, allergic.id] };
}

test('a scan is stored with a verdict for each chosen member, worst first', async () => {
  const { shopper, parent, allergic, everyone } = await family();
  await ok(shopper.patch(notesUrl, { label: labelOf('Rice, peanuts, water') }));

  const scan = await addScan(shopper, everyone);
  expect(scan).toMatchObject({
    overallLevel: 'conflict',
    verdicts: [
      { profileId: allergic.id, level: 'conflict', reasons: [{ ingredient: 'peanuts', level: 'conflict' }] },
      { profileId: parent.id, level: 'suitable', reasons: [] },
    ],
  });
  expect((await ok(shopper.get('/scans'))).items).toEqual([scan]);
  expect((await addScan(shopper, [parent.id])).overallLevel).toBe('suitable');
});

test("a page carries the catalogue's record once, and an unknown product has no level", async () => {
  const { shopper, everyone } = await family();
  const productKey = SAMPLE_BARCODES.peanutBar;
  expect((await addScan(shopper, everyone, { productKey })).overallLevel).toBe('conflict');
  await addScan(shopper, everyone, { productKey });
  expect(await addScan(shopper, everyone)).toMatchObject({ overallLevel: null, verdicts: [] });

  expect((await ok(shopper.get('/scans'))).products).toMatchObject([{ barcode: productKey }]);
});

test('scans page newest first, with none lost among equal times', async () => {
  const { shopper, everyone } = await family();
  const times = ['2026-03-02T08:00:00Z', '2026-03-02T10:00:00+07:00', ...Array(3).fill('2026-03-01T00:00:00Z')];
  for (const scannedAt of times.toReversed()) await addScan(shopper, everyone, { scannedAt });

  const seen = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await ok(shopper.get(`/scans?limit=2&cursor=${cursor}`));
    seen.push(...page.items);
    cursor = page.next;
  }
  expect(seen.map(({ scannedAt }) => scannedAt)).toEqual(times.map((time) => new Date(time).toISOString()));
  expect(new Set(seen.map(({ id }) => id)).size).toBe(5);
  expect(await refusal(shopper.get('/scans?cursor=nonsense'))).toBe('400 invalid_input');
});

test('sending a scan again changes nothing, and never undoes its deletion', async () => {
  const { shopper, parent, everyone } = await family();
  const scan = await addScan(shopper, everyone);
  expect(await addScan(shopper, [parent.id], { id: scan.id })).toEqual(scan);

  await ok(shopper.delete(`/scans/${scan.id}`));
  await ok(shopper.delete(`/scans/${scan.id}`));
  expect(await refusal(shopper.post('/scans', scan))).toBe('410 deleted');
});

test('a scan for a member who was deleted meanwhile is judged for the family that remains', async () => {
  const { shopper, parent, allergic } = await family();
  await ok(shopper.delete(`/profiles/${parent.id}`));

  const scan = await addScan(shopper, [parent.id], { productKey: SAMPLE_BARCODES.peanutBar });
  expect(scan).toMatchObject({ memberIds: [parent.id], verdicts: [{ profileId: allergic.id }] });
  expect(await refusal(shopper.post('/scans', { productKey: PRODUCT_KEY, memberIds: [randomUUID()] }))).toBe(
    '400 unknown_member',
  );
});

test('the later label and the later analysis win, in whatever order they arrive', async () => {
  const { shopper, everyone } = await family();
  const label = labelOf('Rice, salt', '2026-03-02T00:00:00.000Z');
  const analysis = analysisOf(everyone, 'salt', '2026-03-02T00:00:00.000Z');
  await ok(shopper.patch(notesUrl, { label, analysis: analysisOf(everyone, 'rice', '2026-03-01T00:00:00.000Z') }));
  const notes = await ok(shopper.patch(notesUrl, { label: labelOf('Rice', '2026-03-01T00:00:00.000Z'), analysis }));

  expect(notes).toMatchObject({ productKey: PRODUCT_KEY, label, analysis });
  expect((await ok(shopper.get('/product-notes'))).items).toEqual([notes]);
});

test('a data report needs a note of at most 500 characters and a scan, and is stored once', async () => {
  const { shopper, everyone } = await family();
  const report = { id: randomUUID(), scanId: (await addScan(shopper, everyone)).id, note: 'ớ'.repeat(500) };
  expect(await ok(shopper.post('/data-reports', report))).toEqual({ ...report, status: 'open' });
  expect((await ok(shopper.post('/data-reports', { ...report, note: 'Again' }))).note).toBe(report.note);

  const tooLong = await shopper.post('/data-reports', { ...report, note: 'x'.repeat(501) });
  expect(tooLong.body.fields).toMatchObject([{ problem: 'note_too_long' }]);
  expect(await refusal(shopper.post('/data-reports', { scanId: randomUUID(), note: 'No' }))).toBe('400 unknown_scan');
});
