import { describe, expect, it, vi } from 'vitest';
import { readUser } from '../../src/account/users';
import { SAMPLE_BARCODES } from '../../src/products/samples';
import { saveFigures } from '../../src/reports/queries';
import { gate, serverWithModel } from '../analysis/support';
import { addProfile, addPurchase, addScan, ok, refusal, serverForTest, type TestServer } from '../support';

const PATH = '/reports/2026-03';

/** Five purchases, ten items: six Suitable, three Caution and, for Minh's peanut allergy, one Conflict. */
async function shopperWithMonth(server: TestServer) {
  const shopper = await server.signIn({ premium: true, consent: true });
  const minh = await addProfile(shopper, { allergies: ['peanut'] });
  const buy = async (sample: keyof typeof SAMPLE_BARCODES, quantity: number, boughtOn: string) => {
    const scan = await addScan(shopper, [minh.id], { productKey: SAMPLE_BARCODES[sample] });
    return addPurchase(shopper, scan.id, { quantity, boughtOn, note: 'For the picnic' });
  };
  const water = await buy('water', 4, '2026-03-01');
  await buy('peanutBar', 1, '2026-03-02');
  await buy('butterBiscuits', 3, '2026-03-08');
  await buy('riceNoodles', 1, '2026-03-20');
  await buy('puffedRice', 1, '2026-03-31');
  await buy('peanutBar', 9, '2026-04-01');
  return { shopper, minh, water };
}

async function setUp() {
  const { server, ...rest } = await serverWithModel();
  const storedReports = () => server.context.db.selectFrom('monthly_reports').selectAll().execute();
  return { server, storedReports, ...rest, ...(await shopperWithMonth(server)) };
}

describe('the figures', () => {
  it("are those of the month's own purchases", async () => {
    const { shopper } = await setUp();
    expect(await ok(shopper.get(PATH))).toMatchObject({
      status: 'ready',
      purchases: 5,
      score: 75,
      levelCounts: { suitable: 6, caution: 3, conflict: 1 },
      concerns: [{ kind: 'high_sugar', items: 3 }],
    });
  });

  it('follow edits to the journal and the profiles', async () => {
    const { shopper, minh, water, storedReports } = await setUp();
    const score = async () => (await ok(shopper.get(PATH))).score;
    expect(await score()).toBe(75);
    await ok(shopper.put('/profiles', { ...minh, allergies: [] }));
    expect(await score()).toBe(85);
    await ok(shopper.patch(`/journal/${water.id}`, { quantity: 9 }));
    expect(await score()).toBe(90);

    await ok(shopper.delete(`/journal/${water.id}`));
    expect(await ok(shopper.get(PATH))).toEqual({ status: 'not_enough_purchases', month: '2026-03', purchases: 4 });
    expect(await storedReports()).toEqual([]);
  });

  it('are for their own account, and for Premium alone', async () => {
    const { server, shopper } = await setUp();
    expect((await ok((await server.signIn({ premium: true })).get(PATH))).purchases).toBe(0);
    expect(await refusal((await server.signIn()).get(PATH))).toBe('403 premium_required');
    expect(await refusal(shopper.get('/reports/2026-13'))).toBe('400 invalid_input');
  });
});

describe('the advice', () => {
  it('is asked for again only when the figures or the language change', async () => {
    const { shopper, model, water } = await setUp();
    const adviceAt = async (query = '') => (await ok(shopper.get(PATH + query))).advice;
    const first = await adviceAt();
    expect(first).toEqual({ source: 'ai', text: expect.stringContaining('6 of the 10') });
    await ok(shopper.patch(`/journal/${water.id}`, { shop: 'Market' }));
    expect([await adviceAt(), await adviceAt('?askModel=false'), model.calls]).toEqual([first, first, 1]);

    expect((await adviceAt('?language=vi')).text).toContain('6 trong 10');
    expect([await adviceAt('?language=en'), model.calls]).toEqual([first, 2]);

    await ok(shopper.patch(`/journal/${water.id}`, { quantity: 5 }));
    expect((await adviceAt()).text).toContain('7 of the 11');
  });

  it('is asked for with no member, health field, note or product that is a Conflict', async () => {
    const { shopper, minh, model, lastData } = await setUp();
    await ok(shopper.get(PATH));
    expect(lastData().concerns[0].mostBought).toMatch(/Butter biscuits/);
    expect(JSON.stringify(model.lastRequest)).not.toMatch(new RegExp(`peanut|Minh|picnic|${minh.id}`, 'i'));
  });

  it('comes from the figures when the model fails, and from the model once it is back', async () => {
    const { shopper, model } = await setUp();
    model.behave({ answer: { advice: ' ' } });
    expect(await ok(shopper.get(PATH))).toMatchObject({ score: 75, advice: { source: 'figures' } });
    model.behave();
    expect((await ok(shopper.get(PATH))).advice.source).toBe('ai');
  });

  it('comes from the figures when AI is off', async () => {
    const { shopper } = await shopperWithMonth(await serverForTest({ APP_MODE: 'local' }));
    const { advice } = await ok(shopper.get(PATH));
    expect(advice.tips.map(({ kind }: any) => kind)).toEqual(['conflict', 'high_sugar', 'suitable']);
  });

  it('holds up no figures while it is written, and is not kept for figures that changed meanwhile', async () => {
    const { shopper, model, water } = await setUp();
    const { delay, open } = gate();
    model.behave({ delay });
    const slow = shopper.get(PATH);
    await vi.waitUntil(() => model.calls === 1, 10_000);

    await ok(shopper.patch(`/journal/${water.id}`, { quantity: 14 }));
    const figuresAlone = { score: 88, advice: { source: 'figures' } };
    expect(await ok(shopper.get(`${PATH}?askModel=false`))).toMatchObject(figuresAlone);
    open();
    await ok(slow);
    expect(await ok(shopper.get(`${PATH}?askModel=false`))).toMatchObject(figuresAlone);
  });
});

describe('a stored report', () => {
  it('is sealed, and in the export', async () => {
    const { shopper, storedReports } = await setUp();
    await ok(shopper.get(PATH));
    expect(JSON.stringify(await storedReports())).not.toMatch(/score|conflict|biscuits/i);
    expect((await ok(shopper.get('/me/export'))).monthlyReports).toMatchObject([
      { id: '2026-03', report: { figures: { score: 75 }, advice: { en: expect.any(String) } } },
    ]);
  });

  it('is erased with consent, even while the model is writing', async () => {
    const { shopper, model, storedReports } = await setUp();
    const { delay, open } = gate();
    model.behave({ delay });
    const slow = shopper.get(PATH);
    await vi.waitUntil(() => model.calls === 1, 10_000);
    expect(await storedReports()).toHaveLength(1);

    await ok(shopper.put('/consent', { healthDataGranted: false }));
    open();
    await ok(slow);
    expect(await storedReports()).toEqual([]);
    expect(await ok(shopper.get(PATH))).toMatchObject({ score: 85, healthChecked: false });
  });

  it('is not written from figures that are older than a withdrawal', async () => {
    const { server, shopper, storedReports } = await setUp();
    const { advice, ...figures } = await ok(shopper.get(PATH));
    const before = await readUser(server.context.db, shopper.userId);
    await ok(shopper.put('/consent', { healthDataGranted: false }));
    await saveFigures(server.context, before, figures);
    expect(await storedReports()).toEqual([]);
  });

  it('is erased with a member', async () => {
    const { shopper, minh, storedReports } = await setUp();
    await ok(shopper.get(PATH));
    await ok(shopper.delete(`/profiles/${minh.id}`));
    expect(await storedReports()).toEqual([]);
    expect((await ok(shopper.get(PATH))).status).toBe('no_levels');
  });
});
