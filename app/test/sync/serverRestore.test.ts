import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  backUpAccount,
  buy,
  Device,
  editMember,
  household,
  lapse,
  losingReplyTo,
  member,
  ok,
  SAMPLE_KEYS,
  serverJournal,
  subscribe,
  syncInTurn,
  useServer,
  type Shopper,
} from '../support';

const server = useServer();

async function backedUpHousehold() {
  const home = await household(server);
  return { ...home, restore: await backUpAccount(server.context, home.shopper.userId) };
}

const serverFamily = async (shopper: Shopper) => (await ok(shopper.get('/profiles'))).profiles;

describe('after the server is restored from a backup', () => {
  it('an allergy and a member added since are kept and sent again, and the user is told', async () => {
    const { phone, tablet, shopper, restore } = await backedUpHousehold();
    await editMember(phone, { allergies: ['peanut', 'egg'] });
    await phone.account.family.save(member({ name: 'Lan', allergies: ['soy'] }));
    await phone.sync();
    await restore();

    await syncInTurn(phone, tablet);
    const family = [{ allergies: ['peanut', 'egg'] }, { name: 'Lan', allergies: ['soy'] }];
    expect(phone.profiles).toMatchObject(family);
    expect(tablet.profiles).toMatchObject(family);
    expect(await serverFamily(shopper)).toMatchObject(family);
    expect(phone.status).toMatchObject({ serverRestored: true, unsent: 0 });
  });

  it('a device notices even when another has since written more than was lost', async () => {
    const { phone, tablet, restore } = await backedUpHousehold();
    await editMember(phone, { allergies: ['peanut', 'egg'] });
    await phone.sync();
    await restore();
    const purchase = await buy(tablet);
    await editMember(tablet, { allergies: ['peanut', 'sesame'] });

    await syncInTurn(tablet, phone, tablet);
    expect(phone.profiles[0]!.allergies.toSorted()).toEqual(['egg', 'peanut', 'sesame']);
    expect(tablet.profiles).toEqual(phone.profiles);
    expect(await phone.scans()).toMatchObject([{ id: purchase.scanId }]);
  });

  it('an unsent edit does not overwrite a profile that has reached the same version number', async () => {
    const { phone, tablet, restore } = await backedUpHousehold();
    await editMember(phone, { name: 'Minh Anh' });
    await phone.sync();
    await editMember(phone, { allergies: ['peanut', 'egg'] });
    await restore();
    await editMember(tablet, { allergies: ['peanut', 'sesame'] });

    await syncInTurn(tablet, phone);
    expect(phone.profiles[0]!.allergies.toSorted()).toEqual(['egg', 'peanut', 'sesame']);
  });

  it('labels, scans, purchases and their edits go back, ahead of what was still unsent', async () => {
    const { phone, tablet, shopper } = await household(server);
    const old = await buy(phone);
    await phone.sync();
    const restore = await backUpAccount(server.context, shopper.userId);
    const recent = await buy(phone);
    await phone.account.journal.edit(old.id, { quantity: 3 });
    await phone.account.products.saveLabel(SAMPLE_KEYS[0], { text: 'Oats, peanuts', category: 'food', name: '' });
    await phone.sync();
    await phone.account.journal.edit(recent.id, { note: 'For the picnic' });
    await restore();

    await syncInTurn(phone, tablet);
    expect(await serverJournal(shopper)).toEqual([
      { ...recent, note: 'For the picnic' },
      { ...old, quantity: 3 },
    ]);
    expect(await tablet.scans()).toEqual(await phone.scans());
    expect((await tablet.account.products.get(SAMPLE_KEYS[0])).label?.text).toBe('Oats, peanuts');
  });

  it('a device that was long away does not undo later edits', async () => {
    const { phone, tablet, shopper } = await household(server);
    const { id } = await buy(phone);
    await syncInTurn(phone, tablet);
    const restore = await backUpAccount(server.context, shopper.userId);
    await editMember(phone, { name: 'Minh Anh' });
    await phone.sync();
    await restore();
    for (const quantity of [2, 3, 4]) await tablet.account.journal.edit(id, { quantity });

    await syncInTurn(tablet, phone);
    expect(await serverJournal(shopper)).toMatchObject([{ quantity: 4 }]);
    expect(await phone.purchases()).toMatchObject([{ quantity: 4 }]);
  });

  it('a purchase goes back though its scan and one of its members came and went since', async () => {
    const { phone, shopper, minhId, restore } = await backedUpHousehold();
    const guest = await phone.account.family.save(member({ name: 'Guest' }));
    const purchase = await buy(phone, { memberIds: [minhId, guest.id], knownConflictIds: [guest.id] });
    await phone.account.scans.remove(purchase.scanId);
    await phone.account.family.remove(guest.id);
    await phone.sync();
    await restore();

    await phone.sync();
    expect(await serverJournal(shopper)).toMatchObject([{ id: purchase.id, memberIds: [minhId] }]);
    expect((await ok(shopper.get('/scans'))).items).toEqual([]);
    expect(phone.status.unsent).toBe(0);
  });

  it('purchases wait on the device if the subscription was lost too', async () => {
    const { phone, shopper } = await household(server);
    await lapse(shopper);
    const restore = await backUpAccount(server.context, shopper.userId);
    await subscribe(shopper);
    const purchase = await buy(phone);
    await phone.sync();
    await restore();

    await phone.sync();
    expect(phone.status.held).toBe(1);
    await subscribe(shopper);
    await phone.sync();
    expect(await serverJournal(shopper)).toEqual([purchase]);
  });

  it('a withdrawal of consent is made again, and its health data does not return to the device', async () => {
    const { phone, shopper, restore } = await backedUpHousehold();
    await phone.account.family.setConsent(false);
    await phone.sync();
    await restore();

    const shown: string[] = [];
    phone.account.snapshot.subscribe(({ family }) => shown.push(...family.profiles[0]!.allergies));
    await phone.sync();
    expect(shown).toEqual([]);
    expect((await ok(shopper.get('/me'))).consent.healthDataGranted).toBe(false);
    expect(await serverFamily(shopper)).toMatchObject([{ allergies: [] }]);
  });

  it('a withdrawal that two devices both send again erases only once', async () => {
    const { phone, tablet, shopper, restore } = await backedUpHousehold();
    await phone.account.family.setConsent(false);
    await phone.account.family.setConsent(true);
    await syncInTurn(phone, tablet);
    await editMember(phone, { allergies: ['egg'] });
    await phone.sync();
    await restore();

    tablet.network = async (call) => (call.line === 'PUT /consent' && (await phone.sync()), call.deliver());
    await syncInTurn(tablet, phone);
    expect(await serverFamily(shopper)).toMatchObject([{ allergies: ['egg'] }]);
    expect(tablet.profiles).toMatchObject([{ allergies: ['egg'] }]);
  });

  it('health data is not sent back over a withdrawal made after the restore', async () => {
    const { phone, tablet, shopper, restore } = await backedUpHousehold();
    await editMember(phone, { allergies: ['peanut', 'egg'] });
    await phone.sync();
    await restore();
    await tablet.account.family.setConsent(false);
    await tablet.account.family.setConsent(true);

    await syncInTurn(tablet, phone);
    expect(await serverFamily(shopper)).toMatchObject([{ allergies: [] }]);
    expect(phone.status).toMatchObject({ withdrawnElsewhere: true, unsent: 0 });
  });

  it('a grant is not sent again behind a withdrawal that was still unsent', async () => {
    const shopper = await server.signIn();
    const phone = await new Device(server).signIn(shopper.email);
    const restore = await backUpAccount(server.context, shopper.userId);
    await phone.account.family.setConsent(true);
    await phone.sync();
    await phone.account.family.setConsent(false);
    await restore();

    await phone.sync();
    expect((await ok(shopper.get('/me'))).consent.healthDataGranted).toBe(false);
  });

  it('a device whose sign-in was lost keeps its store until the user signs in again', async () => {
    const { phone, shopper, restore } = await backedUpHousehold();
    await editMember(phone, { allergies: ['peanut', 'egg'] });
    await phone.sync();
    await restore();
    await server.context.db.deleteFrom('sessions').where('user_id', '=', shopper.userId).execute();

    await phone.account.sync.now();
    await expect.poll(() => phone.state).toMatchObject({ status: 'signedOut', expired: true });
    await (await phone.signIn(shopper.email)).sync();
    expect(await serverFamily(shopper)).toMatchObject([{ allergies: ['peanut', 'egg'] }]);
  });

  it.each(['GET /scans', 'PUT /profiles'])('a restart after a lost reply to %s loses nothing', async (line) => {
    const { phone, shopper, restore } = await backedUpHousehold();
    await editMember(phone, { allergies: ['peanut', 'egg'] });
    const purchase = await buy(phone);
    await phone.sync();
    await restore();

    phone.network = losingReplyTo(line);
    expect((await phone.account.sync.now()).ok).toBe(false);
    expect((await phone.start()).profiles).toMatchObject([{ allergies: ['peanut', 'egg'] }]);
    await phone.sync();
    expect(await serverFamily(shopper)).toMatchObject([{ allergies: ['peanut', 'egg'] }]);
    expect(await serverJournal(shopper)).toEqual([purchase]);
  });
});

it('two devices lose no allergy or purchase, wherever backups and restores fall', async () => {
  const step = fc.record({
    action: fc.constantFrom('allergy', 'member', 'purchase', 'sync', 'sync', 'sync', 'back up', 'restore'),
    on: fc.constantFrom('phone', 'tablet'),
  });
  const property = fc.asyncProperty(fc.array(step, { minLength: 15, maxLength: 25 }), async (steps) => {
    const home = await backedUpHousehold();
    const { phone, tablet, shopper, minhId } = home;
    const made = { allergies: ['peanut'], memberIds: [minhId], purchaseIds: [] as string[] };
    let { restore } = home;

    for (const [index, { action, on }] of steps.entries()) {
      const device = home[on];
      if (action === 'allergy') {
        made.allergies.push(`term ${index}`);
        await editMember(device, { allergies: [...device.profiles[0]!.allergies, `term ${index}`] });
      }
      if (action === 'member' && made.memberIds.length < 8) {
        made.memberIds.push((await device.account.family.save(member())).id);
      }
      if (action === 'purchase') {
        made.purchaseIds.push((await buy(device, { memberIds: [device.profiles.at(-1)!.id] })).id);
      }
      if (action === 'sync') await device.sync();
      if (action === 'back up') restore = await backUpAccount(server.context, shopper.userId);
      if (action === 'restore') await restore();
    }
    for (const device of [phone, tablet, phone]) {
      await device.sync();
      for (const { id } of device.status.problems) await device.account.family.resolve(id, 'both');
      await device.sync();
    }

    const [family, journal] = [await serverFamily(shopper), await serverJournal(shopper)];
    expect(family[0].allergies.toSorted()).toEqual(made.allergies.sort());
    expect(family.map(({ id }: { id: string }) => id).sort()).toEqual(made.memberIds.sort());
    expect(journal.map(({ id }) => id).sort()).toEqual(made.purchaseIds.sort());
    for (const device of [phone, tablet]) {
      expect(device.snapshot).toMatchObject({ family: { profiles: family }, sync: { unsent: 0 } });
      expect(await device.purchases()).toEqual(journal);
    }
  });
  await fc.assert(property, { seed: 7, numRuns: 40 });
});
