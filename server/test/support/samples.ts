import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import type { Client, Reply } from './server';

/** The body of a reply that has to be a success. */
export async function ok(sent: Promise<Reply>) {
  const { status, body } = await sent;
  expect(status, JSON.stringify(body)).toBeLessThan(300);
  return body;
}

/** A refusal as "409 profile_limit". */
export async function refusal(sent: Promise<Reply>) {
  const { status, body } = await sent;
  return `${status} ${body.code}`;
}

/** A key that no catalogue holds. */
export const PRODUCT_KEY = '4006381333931';

export const addProfile = (shopper: Client, fields = {}) =>
  ok(shopper.put('/profiles', { id: randomUUID(), name: 'Minh', birthYear: 1990, ...fields }));

export const addScan = (shopper: Client, memberIds: string[], fields = {}) =>
  ok(shopper.post('/scans', { id: randomUUID(), productKey: PRODUCT_KEY, memberIds, ...fields }));

export const addPurchase = (shopper: Client, scanId: string, fields = {}) =>
  ok(shopper.post('/journal', { id: randomUUID(), scanId, quantity: 1, boughtOn: '2026-03-14', ...fields }));

/** Buys enough for a monthly report, and has it stored. */
export async function addReport(shopper: Client, scanId: string) {
  for (let count = 0; count < 5; count += 1) await addPurchase(shopper, scanId);
  await ok(shopper.get('/reports/2026-03'));
}

export const labelOf = (text: string, takenAt = '2026-03-14T09:00:00.000Z') => ({
  text,
  category: 'food',
  name: 'Market biscuits',
  takenAt,
});

export const analysisOf = (profileIds: string[], ingredient: string, analysedAt = '2026-03-14T09:00:00.000Z') => ({
  textFingerprint: 'text',
  analysedAt,
  members: profileIds.map((profileId) => ({
    profileId,
    flagsFingerprint: 'flags',
    findings: [{ ingredient, level: 'conflict', explanation: `Avoid ${ingredient}.` }],
  })),
});

/** Gives a premium, consenting account one of everything, each touched by a peanut allergy and diabetes. */
export async function fillAccount(shopper: Client) {
  const profile = await addProfile(shopper, {
    name: 'Bảo Ngọc',
    birthYear: 1990,
    allergies: ['peanut'],
    conditions: ['diabetes'],
    avoidTerms: ['durian'],
    pregnant: true,
  });
  const notes = { label: labelOf('Rice, groundnuts, salt'), analysis: analysisOf([profile.id], 'arachis') };
  await ok(shopper.patch(`/product-notes/${PRODUCT_KEY}`, notes, { 'idempotency-key': randomUUID() }));
  const scan = await addScan(shopper, [profile.id]);
  const purchase = await addPurchase(shopper, scan.id, {
    shop: 'Chợ Bến Thành',
    note: 'For the picnic',
    knownConflictIds: [profile.id],
  });
  const report = await ok(shopper.post('/data-reports', { scanId: scan.id, note: 'The pack says otherwise' }));
  await ok(shopper.delete(`/scans/${(await addScan(shopper, [profile.id])).id}`));
  const { receipt } = await ok(shopper.post('/sandbox-store/purchases', { offerId: 'premium-yearly' }));
  await ok(shopper.post('/billing/receipts', { receipt }));
  return { profile, scan, purchase, report, receipt };
}
