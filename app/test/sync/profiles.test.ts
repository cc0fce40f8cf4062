import { NO_HEALTH_FIELDS } from '@scanner/core/model';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { applyFormEdit } from '../../src/services/sync/profileMerge';
import { during, editMember, household, member, ok, syncInTurn, useServer } from '../support';

const server = useServer();

async function conflict() {
  const home = await household(server);
  await editMember(home.tablet, { allergies: ['peanut', 'egg'], birthYear: 2020 });
  await editMember(home.phone, { allergies: ['peanut', 'sesame'] });
  await syncInTurn(home.tablet, home.phone);
  return home;
}

describe('a profile edited on two devices', () => {
  it('shows both versions, and counts every allergy until the user chooses', async () => {
    const { phone } = await conflict();
    await phone.start();
    expect(phone.status.problems).toMatchObject([
      { kind: 'profileConflict', mine: { allergies: ['peanut', 'sesame'] }, theirs: { allergies: ['peanut', 'egg'] } },
    ]);
    expect(phone.profiles).toMatchObject([{ allergies: ['peanut', 'sesame', 'egg'], birthYear: 2020 }]);
  });

  it.each([
    ['mine', ['peanut', 'sesame']],
    ['theirs', ['peanut', 'egg']],
    ['both', ['peanut', 'sesame', 'egg']],
  ] as const)('ends the same everywhere on choosing %s', async (choice, allergies) => {
    const { phone, tablet } = await conflict();
    await phone.account.family.resolve(phone.status.problems[0]!.id, choice);
    expect(phone.profiles).toMatchObject([{ allergies }]);
    await syncInTurn(phone, tablet);
    expect(tablet.profiles).toMatchObject([{ allergies }]);
    expect(phone.profiles).toEqual(tablet.profiles);
    expect(phone.status.unsent).toBe(0);
  });

  it('is settled by editing it with both versions in view', async () => {
    const { phone, tablet } = await conflict();
    await editMember(phone, { allergies: ['sesame', 'egg'] });
    await syncInTurn(phone, tablet);
    expect(tablet.profiles).toMatchObject([{ allergies: ['sesame', 'egg'] }]);
    expect(phone.status.unsent).toBe(0);
  });

  it('needs no choice when only the version moved', async () => {
    const { phone, tablet } = await household(server);
    await editMember(tablet, { name: 'Minh Anh' });
    await editMember(tablet, { name: 'Minh' });
    await editMember(phone, { allergies: ['soy'] });
    await editMember(phone, { allergies: ['soy', 'fish'] });
    await syncInTurn(tablet, phone, tablet);
    expect(phone.status.unsent).toBe(0);
    expect(tablet.profiles).toMatchObject([{ allergies: ['soy', 'fish'] }]);
  });

  it('keeps an allergy that arrived while the form was open', async () => {
    const { phone, tablet } = await household(server);
    const opened = phone.profiles[0]!;
    await editMember(tablet, { allergies: ['peanut', 'egg'] });
    await syncInTurn(tablet, phone);
    await editMember(phone, { name: 'Minh Anh' }, opened);
    await syncInTurn(phone, tablet);
    expect(tablet.profiles).toMatchObject([{ name: 'Minh Anh', allergies: ['peanut', 'egg'] }]);
  });

  it('keeps an allergy that was on its way when the edit was made', async () => {
    const { phone, tablet, shopper } = await household(server);
    await editMember(tablet, { allergies: ['peanut', 'egg'] });
    await tablet.sync();
    phone.network = during('GET /profiles', () => editMember(phone, { name: 'Minh Anh' }));
    await syncInTurn(phone, phone);
    expect(phone.profiles).toMatchObject([{ name: 'Minh Anh', allergies: ['peanut', 'egg'] }]);
    expect((await ok(shopper.get('/profiles'))).profiles).toMatchObject([{ allergies: ['peanut', 'egg'] }]);
  });

  it('is gone from both when one deleted it', async () => {
    const { phone, tablet, minhId } = await household(server);
    await tablet.account.family.remove(minhId);
    await editMember(phone, { name: 'Minh Anh' });
    await syncInTurn(tablet, phone);
    expect(phone.profiles).toEqual([]);
    expect(phone.status.unsent).toBe(0);
  });
});

it('keeps a ninth member on the device as a problem', async () => {
  const { phone, tablet } = await household(server);
  for (let count = 1; count < 8; count += 1) await tablet.account.family.save(member({ name: `Member ${count}` }));
  await phone.account.family.save(member({ name: 'Lan' }));
  await syncInTurn(tablet, phone);
  expect(phone.status.problems).toMatchObject([{ code: 'profile_limit', change: { profile: { name: 'Lan' } } }]);
});

it('a form removes only the terms that its user saw and removed', () => {
  const profile = fc.subarray(['a', 'b', 'c', 'd']).map((allergies) => member({ ...NO_HEALTH_FIELDS, allergies }));
  const property = fc.property(profile, profile, profile, (current, opened, saved) => {
    const { allergies } = applyFormEdit(current, opened, saved);
    for (const term of 'abcd') {
      const touched = opened.allergies.includes(term) !== saved.allergies.includes(term);
      expect(allergies.includes(term)).toBe((touched ? saved : current).allergies.includes(term));
    }
  });
  fc.assert(property, { seed: 1 });
});
