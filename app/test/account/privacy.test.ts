import { describe, expect, it } from 'vitest';
import {
  analysis,
  buy,
  cipherOf,
  decryptedRows,
  Device,
  diskOfFiles,
  during,
  editMember,
  household,
  losingReplyTo,
  OFFLINE,
  ok,
  ONLINE,
  SAMPLE_KEYS,
  syncInTurn,
  useServer,
} from '../support';

const server = useServer();
const HEALTH = {
  allergies: ['peanut', 'kiwifruit'],
  conditions: ['diabetes'],
  avoidTerms: ['quinoline'],
  pregnant: true,
};
const TELLTALE = /kiwifruit|diabetes|quinoline|lupine|"pregnant":true|"knownConflictIds":\["|"analysis"/;

/** Health data in every place that can hold it: confirmed rows, a refused change, and the queue. */
async function homeWithHealthData() {
  const home = await household(server, diskOfFiles());
  const { phone, tablet, minhId } = home;
  const analyse = (key: string) =>
    phone.account.products.saveAnalysis(key, analysis(minhId, 'kiwifruit'), phone.snapshot.consent);
  await editMember(phone, HEALTH);
  const { id } = await buy(phone, { knownConflictIds: [minhId], shop: 'Corner Grocer' });
  await analyse(SAMPLE_KEYS[0]);
  await syncInTurn(phone, tablet);
  await editMember(tablet, { conditions: ['diabetes', 'hypertension'] });
  await editMember(phone, { allergies: [...HEALTH.allergies, 'lupine'] });
  await syncInTurn(tablet, phone);
  await buy(phone, { knownConflictIds: [minhId] });
  await phone.account.journal.edit(id, { knownConflictIds: [], quantity: 2 });
  await analyse(SAMPLE_KEYS[1]);
  expect(phone.status).toMatchObject({ unsent: 5, problems: [{ kind: 'profileConflict' }] });
  expect(storeText(phone)).toMatch(TELLTALE);
  return home;
}

const storeText = (device: Device) => JSON.stringify(decryptedRows(device.disk));

describe("the device's store", () => {
  it('holds no health data, name, shop or barcode in the clear', async () => {
    const { phone, shopper } = await homeWithHealthData();
    const bytes = phone.disk.bytes.toString('latin1');
    for (const secret of [
      'peanut',
      'kiwifruit',
      'diabetes',
      'lupine',
      'Minh',
      'Corner Grocer',
      shopper.email,
      ...SAMPLE_KEYS,
    ]) {
      expect(bytes).not.toContain(secret);
    }
  });
});

describe('withdrawing consent', () => {
  it('erases health data from the device at once, offline, old ciphertext included', async () => {
    const { phone } = await homeWithHealthData();
    const cipher = cipherOf(phone.disk);
    const rows = phone.disk.tamper((database) => database.prepare('SELECT * FROM rows').all() as any[]);
    const revealing = rows.filter(({ kind, id, body }) =>
      TELLTALE.test(JSON.stringify(cipher.open(body, `${kind}/${id}`))),
    );
    const onDisk = () => revealing.filter(({ body }) => phone.disk.bytes.includes(body.subarray(0, 40)));
    expect(onDisk().length).toBeGreaterThan(4);

    phone.network = OFFLINE;
    await phone.account.family.setConsent(false);

    expect(storeText(phone)).not.toMatch(TELLTALE);
    expect(onDisk()).toEqual([]);
    expect(JSON.stringify([phone.snapshot, await phone.account.products.getMany(SAMPLE_KEYS)])).not.toMatch(TELLTALE);
    expect(phone.snapshot.family).toMatchObject({
      healthDataGranted: false,
      profiles: [{ name: 'Minh', allergies: [] }],
    });
  });

  it('goes first, reaches the server and the other device, and loses nothing else', async () => {
    const { phone, tablet, shopper } = await homeWithHealthData();
    await phone.account.family.setConsent(false);
    phone.calls = [];
    await syncInTurn(phone, tablet);

    expect(phone.calls[0]).toBe('PUT /consent');
    expect(JSON.stringify(await ok(shopper.get('/me/export')))).not.toMatch(/kiwifruit|diabetes|quinoline|lupine/);
    for (const device of [phone, tablet]) {
      expect(storeText(device)).not.toMatch(TELLTALE);
      expect(await device.purchases()).toMatchObject([{ quantity: 1 }, { quantity: 2 }]);
      expect(device.status).toMatchObject({ unsent: 0, withdrawnElsewhere: device === tablet });
    }
  });

  it('on another device erases what is queued here, even after a new grant, and says so', async () => {
    const { phone, tablet, shopper } = await homeWithHealthData();
    await tablet.account.family.setConsent(false);
    await tablet.account.family.setConsent(true);
    await editMember(tablet, { allergies: ['soy'] });
    await syncInTurn(tablet, phone);

    expect(storeText(phone)).not.toMatch(TELLTALE);
    expect(JSON.stringify(await ok(shopper.get('/me/export')))).not.toMatch(/kiwifruit|lupine/);
    expect(phone.snapshot.family).toMatchObject({ healthDataGranted: true, profiles: [{ allergies: ['soy'] }] });
    expect(await phone.purchases()).toHaveLength(2);
    expect(phone.status).toMatchObject({ withdrawnElsewhere: true, unsent: 0 });
    await phone.account.sync.dismiss('withdrawnElsewhere');
    expect(phone.status.withdrawnElsewhere).toBe(false);
  });

  it('is not undone by a reply that was on its way', async () => {
    for (const line of ['GET /profiles', 'GET /product-notes', 'GET /journal']) {
      const { tablet, phone } = await homeWithHealthData();
      await phone.sync();
      tablet.network = during(line, () => tablet.account.family.setConsent(false));
      await tablet.sync();
      expect(tablet.status.unsent).toBe(1);
      expect(storeText(tablet)).not.toMatch(TELLTALE);
    }
  });

  it('is not undone by a late AI answer, an open form or an undo', async () => {
    const { phone, minhId } = await homeWithHealthData();
    const { consent } = phone.snapshot;
    const opened = phone.profiles[0]!;
    const deleted = (await phone.purchases())[0]!;
    await phone.account.journal.remove(deleted.id);
    await phone.account.family.setConsent(false);
    await phone.account.journal.restore(deleted);
    await phone.account.family.setConsent(true);
    await phone.account.products.saveAnalysis(SAMPLE_KEYS[0], analysis(minhId, 'kiwifruit'), consent);
    await editMember(phone, { name: 'Minh Anh' }, opened);
    expect(storeText(phone)).not.toMatch(TELLTALE);
  });

  it('keeps what was entered after a new grant, though the reply to the withdrawal was lost', async () => {
    const { phone, tablet } = await household(server);
    await phone.account.family.setConsent(false);
    await phone.account.family.setConsent(true);
    await editMember(phone, { allergies: ['soy'] });
    phone.network = losingReplyTo('PUT /consent');
    await phone.account.sync.now();
    await syncInTurn(phone, tablet);
    expect(tablet.snapshot.family).toMatchObject({ healthDataGranted: true, profiles: [{ allergies: ['soy'] }] });
    expect(phone.status).toMatchObject({ withdrawnElsewhere: false, unsent: 0 });
  });

  it("stands against a stale device's own withdrawal and grant", async () => {
    const { phone, tablet } = await household(server);
    await phone.account.family.setConsent(false);
    await phone.account.family.setConsent(true);
    await editMember(phone, { allergies: ['soy'] });
    await tablet.account.family.setConsent(false);
    await syncInTurn(tablet, phone, tablet);
    expect(tablet.snapshot.family).toMatchObject({ healthDataGranted: false, profiles: [{ allergies: [] }] });
  });
});

it('a grant made elsewhere counts only once its allergies have arrived', async () => {
  const { phone, tablet } = await household(server);
  await tablet.account.family.setConsent(false);
  await syncInTurn(tablet, phone);
  await tablet.account.family.setConsent(true);
  await editMember(tablet, { allergies: ['soy'] });
  await tablet.sync();
  phone.network = (call) => (call.line === 'GET /profiles' ? OFFLINE(call) : ONLINE(call));
  await phone.account.sync.now();
  expect(phone.snapshot.family.healthDataGranted).toBe(false);
  phone.network = ONLINE;
  await phone.sync();
  expect(phone.snapshot.family).toMatchObject({ healthDataGranted: true, profiles: [{ allergies: ['soy'] }] });
});

describe('deleting the account', () => {
  it('erases the store and its key, but only once the server has done its part', async () => {
    const { phone, shopper } = await homeWithHealthData();
    phone.network = OFFLINE;
    expect((await phone.session.deleteAccount()).ok).toBe(false);
    expect(phone.state.status).toBe('ready');
    expect(await phone.purchases()).toHaveLength(2);

    phone.network = ONLINE;
    expect((await phone.session.deleteAccount()).ok).toBe(true);
    expect(phone.state).toMatchObject({ status: 'signedOut', expired: false });
    expect(phone.disk.bytes).toHaveLength(0);
    expect([...phone.disk.secrets.keys()]).toEqual(['server-info']);

    await phone.signIn(shopper.email);
    await phone.sync();
    expect([phone.profiles, await phone.scans()]).toEqual([[], []]);
  });

  it('leaves a second device unable to refill the new account', async () => {
    const { phone, tablet, shopper } = await homeWithHealthData();
    const [oldStore] = phone.disk.names;
    await tablet.session.deleteAccount();
    await tablet.signIn(shopper.email);

    await phone.account.sync.now();
    await phone.signIn(shopper.email);
    await syncInTurn(phone, tablet);
    expect([tablet.profiles, await tablet.scans(), await phone.scans()]).toEqual([[], [], []]);
    expect(phone.status).toMatchObject({ unsent: 0, storeRebuilt: false });
    expect(phone.disk.names).not.toContain(oldStore);
  });
});
