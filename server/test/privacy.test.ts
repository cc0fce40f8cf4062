import { describe, expect, test } from 'vitest';
import {
  addProfile,
  addPurchase,
  addReport,
  analysisOf,
  clientOf,
  createAuthenticator,
  decryptedRows,
  fillAccount,
  ok,
  PRODUCT_KEY,
  refusal,
  serverForTest,
  startMailServer,
  storedRows,
  storedText,
} from './support';

/** The words by which `fillAccount`'s health data would show. Its label names none of them. */
const HEALTH_DATA = /peanut|diabetes|durian|arachis|"conflict"|"pregnant":true/i;
const WITHDRAWAL = { healthDataGranted: false, at: '2026-03-15T10:00:00.000Z' };
const knowing = (withdrawnAt: string) => ({ 'x-consent-withdrawn-at': withdrawnAt });

async function fullAccount(env = {}) {
  const server = await serverForTest(env);
  const shopper = await server.signIn({ premium: true, consent: true });
  return { server, shopper, ...(await fillAccount(shopper)) };
}

describe('at rest', () => {
  test('health data, names, labels, shops and notes are not in the clear', async () => {
    const { server } = await fullAccount();
    const secrets = [HEALTH_DATA, /Bảo Ngọc/, /groundnuts/, /Bến Thành/, /picnic/, /pack says/];
    const [stored, decrypted] = [await storedText(server.context), JSON.stringify(await decryptedRows(server.context))];
    for (const secret of secrets) {
      expect(decrypted).toMatch(secret);
      expect(secret.test(stored), String(secret)).toBe(false);
    }
  });

  test('the length of a sealed profile does not show whether it has allergies', async () => {
    const { server, shopper } = await fullAccount();
    await addProfile(shopper);
    const [ill, well] = (await storedRows(server.context)).profiles;
    expect(ill.sealed_health.length).toBe(well.sealed_health.length);
  });
});

describe('withdrawing consent', () => {
  test('leaves no trace in the export, the decrypted database or its files', async () => {
    const { server, shopper, profile, scan } = await fullAccount();
    await addReport(shopper, scan.id);
    const before = await storedRows(server.context);
    expect(JSON.stringify(await ok(shopper.get('/me/export')))).toMatch(HEALTH_DATA);

    expect(await ok(shopper.put('/consent', WITHDRAWAL))).toMatchObject({ withdrawnAt: WITHDRAWAL.at });

    expect(JSON.stringify(await ok(shopper.get('/me/export')))).not.toMatch(HEALTH_DATA);
    expect(JSON.stringify(await decryptedRows(server.context))).not.toMatch(HEALTH_DATA);
    const stored = await storedText(server.context);
    for (const sealed of [before.profiles[0].sealed_health, before.verdicts[0].sealed_verdict]) {
      expect(stored.includes(sealed.slice(0, 60))).toBe(false);
    }
    expect((await ok(shopper.get('/profiles'))).profiles).toMatchObject([
      { name: profile.name, allergies: [], conditions: [], avoidTerms: [], pregnant: false, version: 2 },
    ]);
    expect((await ok(shopper.get('/scans'))).items).toMatchObject([{ overallLevel: null, verdicts: [] }]);
  });

  test('reaches other devices, without pointing out which purchases were Conflicts', async () => {
    const { shopper, scan } = await fullAccount();
    await addPurchase(shopper, scan.id);
    const since = (await ok(shopper.get('/me'))).revision;
    await ok(shopper.put('/consent', WITHDRAWAL));

    const erased = { knownConflictIds: [], revision: since + 1 };
    expect((await ok(shopper.get(`/journal?since=${since}`))).items).toMatchObject([erased, erased]);
    const [notes] = (await ok(shopper.get(`/product-notes?since=${since}`))).items;
    expect(Object.keys(notes).sort()).toEqual(['label', 'productKey', 'revision']);
  });

  test('cannot be undone by a stale device, even after consent is given again', async () => {
    const { server, shopper, profile, purchase } = await fullAccount();
    await ok(shopper.put('/consent', WITHDRAWAL, knowing('2020-01-01T00:00:00.000Z')));
    const stale = knowing('never');
    expect(await refusal(shopper.put('/consent', { healthDataGranted: true }, stale))).toBe('409 consent_changed');
    await ok(shopper.put('/consent', { healthDataGranted: true }, knowing(WITHDRAWAL.at)));

    for (const write of [
      shopper.put('/profiles', { ...profile, id: undefined }, stale),
      shopper.patch(`/product-notes/${PRODUCT_KEY}`, { analysis: analysisOf([profile.id], 'arachis') }, stale),
      shopper.patch(`/journal/${purchase.id}`, { knownConflictIds: [profile.id] }, stale),
    ]) {
      expect(await refusal(write)).toBe('409 consent_changed');
    }
    expect(await refusal(shopper.put('/profiles', profile))).toBe('409 profile_changed');
    expect(JSON.stringify(await decryptedRows(server.context))).not.toMatch(HEALTH_DATA);
  });

  test('is not applied again by a late repeat', async () => {
    const { shopper } = await fullAccount();
    const change = { 'idempotency-key': 'withdrawal' };
    await ok(shopper.put('/consent', WITHDRAWAL, change));
    await ok(shopper.put('/consent', { healthDataGranted: true }));
    const added = await addProfile(shopper, { allergies: ['egg'] });

    expect((await ok(shopper.put('/consent', WITHDRAWAL, change))).healthDataGranted).toBe(true);
    expect((await ok(shopper.get('/profiles'))).profiles).toContainEqual(added);
  });
});

test('giving consent erases the analyses that were made without it', async () => {
  const shopper = await (await serverForTest()).signIn();
  const analysis = analysisOf([(await addProfile(shopper)).id], 'sugar');
  expect(await ok(shopper.patch(`/product-notes/${PRODUCT_KEY}`, { analysis }))).toMatchObject({ analysis });
  await ok(shopper.put('/consent', { healthDataGranted: true }));
  expect((await ok(shopper.get('/product-notes'))).items[0].analysis).toBeUndefined();
});

test("deleting a member erases what the rules and the AI said of them, and keeps the others'", async () => {
  const { server, shopper, profile } = await fullAccount();
  const other = await addProfile(shopper);
  const analysis = analysisOf([profile.id], 'arachis', '2026-04-01T00:00:00.000Z');
  analysis.members.push({ profileId: other.id, flagsFingerprint: 'flags', findings: [] });
  const saveAnalysis = () => ok(shopper.patch(`/product-notes/${PRODUCT_KEY}`, { analysis }));
  await saveAnalysis();

  await ok(shopper.delete(`/profiles/${profile.id}`));
  expect(JSON.stringify(await decryptedRows(server.context))).not.toMatch(HEALTH_DATA);
  expect((await saveAnalysis()).analysis.members).toMatchObject([{ profileId: other.id }]);
});

describe('the whole schema', () => {
  /** Tables that hold nothing about any account. A new table must be listed here or be filled by `everyTable`. */
  const SHARED_TABLES = /^(encryption_keys|catalogue_\w+|provider_\w+)$/;
  const SITE = 'https://scanner.example.com';

  /** An account with a row in every table that can hold one. */
  async function everyTable() {
    const mail = await startMailServer();
    const account = await fullAccount({ APP_MODE: 'local', PUBLIC_URL: SITE, ...mail.env });
    const { server, shopper, scan } = account;
    const challenge = () => ok(shopper.post('/auth/passkey/register/options'));
    await ok(shopper.post('/auth/passkey/register', createAuthenticator().register(await challenge(), SITE)));
    await challenge();
    await ok(server.anonymous.post('/auth/email-code', { email: shopper.email }));
    await addReport(shopper, scan.id);

    const rowsOfAccount = async () =>
      Object.entries(await storedRows(server.context))
        .filter(([table]) => !SHARED_TABLES.test(table))
        .map(([table, rows]) => ({
          table,
          rows: rows.filter((row) =>
            Object.values(row).some((value) => [shopper.userId, shopper.email].includes(value as string)),
          ),
        }));
    expect((await rowsOfAccount()).filter(({ rows }) => rows.length === 0)).toEqual([]);
    return { ...account, rowsOfAccount };
  }

  test("the export has every row of the account, readable, and none of another's", async () => {
    const { server, shopper, profile, rowsOfAccount } = await everyTable();
    const other = await fillAccount(await server.signIn({ premium: true, consent: true }));
    const exported = await ok(shopper.get('/me/export'));

    for (const { table, rows } of await rowsOfAccount()) {
      const name = table.replace(/_(.)/g, (_match, letter) => letter.toUpperCase());
      expect(table === 'users' ? [exported.user] : exported[name], table).toHaveLength(rows.length);
    }
    expect(exported.profiles).toMatchObject([{ member: { name: profile.name }, health: { allergies: ['peanut'] } }]);
    expect(exported.scans).toMatchObject([{ memberIds: [profile.id] }]);
    expect(JSON.stringify(exported)).not.toMatch(new RegExp(`${other.profile.id}|${server.context.sealer.keyId}|Hash`));
  });

  test("deleting the account removes every row of it, and none of another's", async () => {
    const { server, shopper, profile, rowsOfAccount } = await everyTable();
    const other = await server.signIn({ premium: true, consent: true });
    await fillAccount(other);
    const { exportedAt, ...kept } = await ok(other.get('/me/export'));

    await ok(shopper.delete('/me'));

    expect((await rowsOfAccount()).flatMap(({ rows }) => rows)).toEqual([]);
    expect(new RegExp(`${shopper.userId}|${shopper.email}|${profile.id}`).test(await storedText(server.context))).toBe(
      false,
    );
    expect(await refusal(shopper.get('/me'))).toBe('401 unauthenticated');
    expect(await ok(other.get('/me/export'))).toMatchObject(kept);
  });
});

test('a second device cannot refill the account that is made after a deletion', async () => {
  const { server, shopper, profile } = await fullAccount();
  await ok(shopper.delete('/me'));
  const reborn = await server.signIn({ email: shopper.email, consent: true });

  const secondDevice = clientOf(server.app, {
    authorization: `Bearer ${reborn.token}`,
    'x-account-id': shopper.userId,
  });
  expect(await refusal(secondDevice.put('/profiles', profile))).toBe('401 unauthenticated');
  expect(await refusal(secondDevice.get('/profiles'))).toBe('401 unauthenticated');
  expect((await ok(reborn.get('/profiles', { 'x-account-id': reborn.userId }))).profiles).toEqual([]);
});
