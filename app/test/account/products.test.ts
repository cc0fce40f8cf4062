import { photoKey } from '@scanner/core/model';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { startFoodDatabaseStandIn, type FoodDatabaseStandIn } from '../../../server/src/products/standIn';
import { createTestServer, type TestServer } from '../../../server/test/support';
import { buy, household, OFFLINE, ONLINE, SAMPLE_KEYS, syncInTurn, UNKNOWN_KEY, type Network } from '../support';

const DAY_MS = 24 * 60 * 60 * 1000;
const [SPREAD, CRACKERS, SOUP] = ['3017620422003', '5000159407236', '8076800195057'];
const LABEL = { text: 'Wheat flour, peanuts', category: 'food', name: 'Market biscuits' } as const;

let provider: FoodDatabaseStandIn;
let server: TestServer;

beforeAll(async () => {
  const records = [SPREAD, CRACKERS, SOUP].map((code) => ({ code, product_name: 'Snack', ingredients_text: 'Sugar' }));
  provider = await startFoodDatabaseStandIn({ records });
  server = await createTestServer({ OFF_BASE_URL: provider.url, OFF_READS_PER_MINUTE: '6000' });
  return async () => {
    await server.close();
    await provider.close();
  };
});

/** The catalogue's record of every product now lists milk. */
const withNewRecipe: Network = async (call) => {
  const reply = await call.deliver();
  return { ...reply, body: JSON.parse(JSON.stringify(reply.body).replaceAll('"Sugar"', '"Sugar, milk"')) };
};

describe('a lookup', () => {
  it('makes one call for simultaneous scans, then answers from the device with the same object', async () => {
    const { phone } = await household(server);
    phone.calls = [];
    const [first, second] = await Promise.all([1, 2].map(() => phone.account.products.lookUp(SPREAD)));
    expect(first).toMatchObject({ outcome: 'found', product: { record: { name: 'Snack' } } });
    expect(phone.calls).toEqual([`GET /products/${SPREAD}`]);

    await buy(phone, { productKey: SPREAD });
    await phone.sync();
    expect((await phone.account.journal.ofProduct(SPREAD))[0]!.product).toBe((second as any).product);

    phone.network = OFFLINE;
    await phone.start();
    expect(await phone.account.products.lookUp(SPREAD)).toEqual(first);
  });

  it('tells not found from offline and from busy', async () => {
    const { phone } = await household(server);
    const lookUp = () => phone.account.products.lookUp(UNKNOWN_KEY);
    phone.network = OFFLINE;
    expect(await lookUp()).toMatchObject({ outcome: 'failed', cause: 'offline' });
    phone.network = async () => ({ status: 404, headers: {}, body: '<h1>Not Found</h1>' });
    expect(await lookUp()).toMatchObject({ outcome: 'failed', cause: 'busy' });
    phone.network = ONLINE;
    provider.fail('overloaded');
    expect(await lookUp()).toMatchObject({ cause: 'busy', failure: { retryAfterSeconds: expect.any(Number) } });
    provider.fail();
    expect(await lookUp()).toEqual({ outcome: 'notFound' });
  });

  it('shows a stale record at once and refreshes it behind', async () => {
    const { phone } = await household(server);
    await phone.account.products.lookUp(SPREAD);
    phone.network = withNewRecipe;
    phone.clock.skip(29 * DAY_MS);
    phone.calls = [];
    await phone.account.products.lookUp(SPREAD);
    expect(phone.calls).toEqual([]);

    phone.clock.skip(2 * DAY_MS);
    expect(await phone.account.products.lookUp(SPREAD)).toMatchObject({
      product: { record: { ingredientsText: 'Sugar' } },
    });
    await vi.waitFor(() => expect(phone.account.products.peek(SPREAD)?.record?.ingredientsText).toBe('Sugar, milk'));
  });

  it('finds a photographed label offline, and on the other device after a sync', async () => {
    const { phone, tablet } = await household(server);
    const key = photoKey(phone.account.newId());
    phone.network = OFFLINE;
    await phone.account.products.saveLabel(key, LABEL);
    expect(await phone.account.products.lookUp(key)).toMatchObject({ outcome: 'found', product: { label: LABEL } });
    phone.network = ONLINE;
    await syncInTurn(phone, tablet);

    // A correction wins, though this device's clock is behind.
    tablet.clock.skip(-DAY_MS);
    await tablet.account.products.saveLabel(key, { ...LABEL, text: 'Wheat flour, peanuts, egg' });
    await syncInTurn(tablet, phone);
    expect((await phone.account.products.get(key)).label?.text).toBe('Wheat flour, peanuts, egg');
  });
});

it('codes scanned offline wait, over a restart, and are looked up when the connection returns', async () => {
  const { phone, tablet, minhId } = await household(server);
  const history = async (device = phone) =>
    (await device.account.scans.page()).rows.map(
      ({ product }) => product.record?.name ?? (product.awaitingLookup ? 'waiting' : 'not found'),
    );
  phone.network = OFFLINE;
  for (const productKey of ['4006381333948', CRACKERS])
    await phone.account.scans.add({ productKey, memberIds: [minhId] });
  await phone.start();
  expect(await history()).toEqual(['waiting', 'waiting']);

  phone.network = ONLINE;
  await syncInTurn(phone, tablet);
  for (const device of [phone, tablet]) {
    await vi.waitFor(async () => {
      device.clock.advance(300);
      expect(await history(device)).toEqual(['Snack', 'not found']);
    });
  }
});

it('once a day notices a new recipe in the cupboard, and drops old records that nothing refers to', async () => {
  const { phone } = await household(server);
  await Promise.all([SPREAD, SOUP].map((key) => phone.account.products.lookUp(key)));
  await buy(phone, { productKey: SPREAD, boughtOn: new Date().toISOString().slice(0, 10) });
  await buy(phone, { productKey: SAMPLE_KEYS[0] });
  await phone.sync();
  const texts = async () =>
    (await phone.account.products.getMany([SPREAD, SOUP])).map(({ record }) => record?.ingredientsText);

  phone.network = withNewRecipe;
  phone.clock.skip(1.1 * DAY_MS);
  await phone.start();
  await phone.sync();
  expect(await texts()).toEqual(['Sugar, milk', 'Sugar']);

  phone.clock.skip(30 * DAY_MS);
  await phone.start();
  await phone.sync();
  expect(await texts()).toEqual(['Sugar, milk', undefined]);
  expect((await phone.account.products.get(SAMPLE_KEYS[0])).record).toBeDefined();
});
