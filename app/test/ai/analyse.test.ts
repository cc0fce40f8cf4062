import { assess } from '@scanner/core/verdict';
import { describe, expect, it } from 'vitest';
import { SAMPLE_BARCODES } from '../../../server/src/products/samples';
import { serverWithModel } from '../../../server/test/analysis/support';
import { analyse } from '../../src/screens/result/ai/analyse';
import { findingsToShow, membersToAnalyse } from '../../src/screens/result/ai/memberAnalyses';
import { decryptedRows, during, editMember, household, member, syncInTurn, type Device } from '../support';

/** Peanuts, rice syrup, puffed rice, sugar…: a Conflict for Minh, and Suitable for Lan. */
const KEY = SAMPLE_BARCODES.peanutBar;

async function result(device: Device, memberIds: string[] = []) {
  const product = await device.account.products.get(KEY);
  const assessment = assess(product, device.snapshot.family, memberIds)!;
  const members = membersToAnalyse(product, assessment);
  const { consent } = device.snapshot;
  return {
    levels: Object.fromEntries(assessment.verdicts.map(({ member, level }) => [member.name, level])),
    shown: findingsToShow(assessment.verdicts),
    unasked: members.map(({ profileId }) => profileId),
    ask: () => analyse(device.account, { product, members, consent, language: 'en' }),
  };
}

const ask = async (device: Device, memberIds?: string[]) => (await result(device, memberIds)).ask();

async function setUp() {
  const { server, model, lastData } = await serverWithModel();
  const { phone, tablet, minhId } = await household(server);
  const { id: lanId } = await phone.account.family.save(member({ name: 'Lan', birthYear: 1990 }));
  await phone.account.products.lookUp(KEY);
  const say = (...findings: [member: number, ingredient: string, level: string][]) =>
    model.behave({
      answer: {
        findings: findings.map(([member, ingredient, level]) => ({ member, ingredient, level, explanation: 'Why.' })),
      },
    });
  return { phone, tablet, minhId, lanId, say, model, lastData };
}

describe('the AI', () => {
  it('raises a level on every device, and is not asked twice', async () => {
    const { phone, tablet, say } = await setUp();
    expect((await result(phone)).levels).toEqual({ Minh: 'conflict', Lan: 'suitable' });
    say([2, 'rice syrup', 'caution']);
    await ask(phone);
    await syncInTurn(phone, tablet);
    await tablet.account.products.lookUp(KEY);

    for (const device of [phone, tablet]) {
      expect(await result(device)).toMatchObject({
        levels: { Minh: 'conflict', Lan: 'caution' },
        shown: [{ ingredient: 'rice syrup', names: ['Lan'] }],
        unasked: [],
      });
    }
  });

  it.each(['suitable', 'caution'])('cannot lower or soften a Conflict by calling it %s', async (level) => {
    const { phone, minhId, say } = await setUp();
    say([1, 'peanuts', level]);
    await ask(phone, [minhId]);
    expect(await result(phone, [minhId])).toMatchObject({ levels: { Minh: 'conflict' }, shown: [], unasked: [] });
  });

  it('shows a finding that two members share once', async () => {
    const { phone, say } = await setUp();
    say([1, 'sugar', 'conflict'], [2, 'sugar', 'conflict']);
    await ask(phone);
    expect((await result(phone)).shown).toMatchObject([{ names: ['Minh', 'Lan'] }]);
  });

  it('keeps a raised level when a later call fails', async () => {
    const { phone, minhId, lanId, say, model } = await setUp();
    say([1, 'sugar', 'caution']);
    await ask(phone, [lanId]);
    await editMember(phone, { pregnant: true }, phone.profiles[1]);
    model.behave({ fault: 'loading' });
    await expect(ask(phone)).rejects.toThrow('ai_unavailable');
    expect(await result(phone)).toMatchObject({ levels: { Lan: 'caution' }, unasked: [minhId, lanId] });
  });
});

describe('who is asked about', () => {
  it('is only a member who is new or whose flags changed, and the others keep their findings', async () => {
    const { phone, minhId, lanId, say, lastData } = await setUp();
    say([1, 'sugar', 'caution']);
    await ask(phone, [lanId]);
    say();
    await ask(phone);
    expect(lastData().members).toMatchObject([{ allergies: ['peanut'] }]);

    await editMember(phone, { name: 'Bin' });
    expect(await result(phone)).toMatchObject({ levels: { Lan: 'caution' }, unasked: [] });
    await editMember(phone, { allergies: ['egg'] });
    expect((await result(phone)).unasked).toEqual([minhId]);
  });

  it('is sent with no name or id', async () => {
    const { phone, minhId } = await setUp();
    let sent = '';
    phone.network = (call) => ((sent = JSON.stringify(call.body)), call.deliver());
    await ask(phone);
    expect(sent).toContain('"allergies":["peanut"]');
    expect(sent).not.toMatch(new RegExp(`Minh|Lan|${minhId}`));
  });

  it('reaches the model with health flags straight after consent is given', async () => {
    const { phone, minhId, lastData } = await setUp();
    await phone.account.family.setConsent(false);
    await phone.sync();
    await phone.account.family.setConsent(true);
    await editMember(phone, { allergies: ['egg'] });
    await ask(phone, [minhId]);
    expect(lastData().members).toMatchObject([{ allergies: ['egg'] }]);
  });
});

describe('an answer on its way', () => {
  it('is dropped if consent is withdrawn, even if it is then given again', async () => {
    const { phone, say } = await setUp();
    say([1, 'peanuts', 'conflict']);
    phone.network = during('POST /analyse', async () => {
      await phone.account.family.setConsent(false);
      await phone.account.family.setConsent(true);
    });
    await ask(phone);
    expect(phone.calls).toContain('POST /analyse');
    expect(JSON.stringify(decryptedRows(phone.disk))).not.toContain('Why.');
  });

  it('does not replace the analysis of a newer text', async () => {
    const { phone, say } = await setUp();
    phone.network = during('POST /analyse', async () => {
      await phone.account.products.saveLabel(KEY, { text: 'Peanuts, liquorice', category: 'food', name: '' });
      say([2, 'liquorice', 'conflict']);
      await ask(phone);
    });
    await ask(phone);
    expect(await result(phone)).toMatchObject({ levels: { Lan: 'conflict' }, unasked: [] });
  });
});
