import { describe, expect, it } from 'vitest';
import { basketSchema } from '../../src/screens/trip/basket';
import { createBasketKeeper } from '../../src/screens/trip/basketKeeper';
import { conflictKeys, judge, undecidedAmong } from '../../src/screens/trip/items';
import { decryptedRows, diskOfFiles, editMember, household, member, SAMPLE_KEYS, useServer } from '../support';

const server = useServer();
const [HAZELNUT_SPREAD, SUNFLOWER_SPREAD] = SAMPLE_KEYS;

async function trip(disk?: Parameters<typeof household>[1]) {
  const { phone, minhId } = await household(server, disk);
  const basket = async () => (await phone.account.basket.get(basketSchema))!;
  return { phone, minhId, basket, keeper: createBasketKeeper(phone.account) };
}

describe('the basket', () => {
  it('counts reads that overlap, with one scan for each product, and survives a restart', async () => {
    const { phone, minhId, basket, keeper } = await trip(diskOfFiles());
    await Promise.all([HAZELNUT_SPREAD, SUNFLOWER_SPREAD, HAZELNUT_SPREAD].map((key) => keeper.add(key, [minhId])));
    await phone.start();

    expect((await basket()).lines).toMatchObject([
      { productKey: HAZELNUT_SPREAD, quantity: 2 },
      { productKey: SUNFLOWER_SPREAD, quantity: 1 },
    ]);
    expect(await phone.scans()).toHaveLength(2);
    const stored = decryptedRows(phone.disk).find(({ body }) => body?.lines)!.body;
    expect(Object.keys(stored.lines[0]).sort()).toEqual(['memberIds', 'productKey', 'quantity', 'scanId']);
  });

  it('stops at the largest quantity that a purchase can have', async () => {
    const { minhId, basket, keeper } = await trip();
    await keeper.add(HAZELNUT_SPREAD, [minhId]);
    await keeper.step(HAZELNUT_SPREAD, 500);
    expect(await keeper.add(HAZELNUT_SPREAD, [minhId])).toBe('full');
    expect((await basket()).lines[0]!.quantity).toBe(99);
  });

  it('keeps what was scanned between emptying and undoing', async () => {
    const { minhId, basket, keeper } = await trip();
    await keeper.add(HAZELNUT_SPREAD, [minhId]);
    const taken = await basket();
    await keeper.remove(HAZELNUT_SPREAD);
    expect(await basket()).toBeNull();
    for (const key of SAMPLE_KEYS) await keeper.add(key, [minhId]);
    await keeper.putBack(taken);
    expect((await basket()).lines.map(({ quantity }) => quantity)).toEqual([2, 1]);
  });
});

describe('a Conflict in the basket', () => {
  it('is asked once the product is known, and again for a new reason', async () => {
    const { phone, minhId, basket, keeper } = await trip();
    await editMember(phone, { allergies: ['milk'] });
    await keeper.add(HAZELNUT_SPREAD, [minhId]);
    const [line] = (await basket()).lines;
    const item = async () => ({
      ...line!,
      ...judge(await phone.account.products.get(HAZELNUT_SPREAD), phone.snapshot.family, line!.memberIds),
    });

    expect((await item()).assessment).toBeUndefined();
    await phone.account.sync.lookUpAwaited();
    expect(undecidedAmong([await item()], [])).toHaveLength(1);
    const accepted = conflictKeys(await item());
    expect(undecidedAmong([await item()], accepted)).toHaveLength(0);
    await editMember(phone, { allergies: ['milk', 'soy'] });
    expect(undecidedAmong([await item()], accepted)).toHaveLength(1);
  });

  it('stays in view for a member it is not for, and falls to them if the others are deleted', async () => {
    const { phone, minhId } = await trip();
    const { family, products } = phone.account;
    await editMember(phone, { allergies: ['milk'] });
    const lan = await family.save(member({ name: 'Lan', birthYear: 1990 }));
    await products.lookUp(HAZELNUT_SPREAD);
    const judged = () => judge(products.peek(HAZELNUT_SPREAD)!, phone.snapshot.family, [lan.id]);

    expect(judged()).toMatchObject({ assessment: { level: 'caution' }, notFor: [{ member: { id: minhId } }] });
    await family.remove(lan.id);
    expect(judged()).toMatchObject({ assessment: { level: 'conflict' }, memberIds: [minhId], notFor: [] });
  });
});
