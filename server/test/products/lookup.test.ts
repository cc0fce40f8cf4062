import { parseBarcode } from '@scanner/core/barcode';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { findProducts } from '../../src/products/catalogue';
import { FAULTS, type Fault } from '../../src/products/standIn/faults';
import { ok, refusal, serverForTest, type Reply } from '../support';
import { codeOf, daysAgo, isoOf, recordOf, shopForTest } from './support';

const count = (replies: Reply[], status: number) => replies.filter((reply) => reply.status === status).length;
const numbers = (length: number, first = 0) => Array.from({ length }, (_, index) => first + index);

function skipAhead(seconds: number) {
  vi.setSystemTime(Date.now() + seconds * 1000);
  onTestFinished(() => void vi.useRealTimers());
}

describe('a lookup', () => {
  it('asks the provider once, politely, and then answers from the catalogue', async () => {
    const { provider, scan } = await shopForTest({ OFF_CONTACT_EMAIL: 'shop@example.com' });
    provider.add(recordOf(1, { product_name_vi: 'Bánh gạo' }));

    expect(await ok(scan(`${codeOf(1)}?language=vi`))).toMatchObject({ barcode: codeOf(1), name: 'Bánh gạo' });
    expect(await ok(scan(`0${codeOf(1)}?category=toy`))).toMatchObject({ barcode: codeOf(1), name: 'Product 1' });
    expect(provider.calls.reads).toBe(1);
    expect(provider.lastRequest?.userAgent).toBe('IngredientScanner/1.0 (shop@example.com)');
    expect(provider.lastRequest?.url.search).toMatch(/^\?fields=code,.*&lc=vi$/);
  });

  it.each(['1234567', '123456789012345', 'abcdefgh', '..%2F..%2Fsearch'])('refuses %s without asking', async (code) => {
    const { provider, scan } = await shopForTest();
    expect(await scan(code)).toMatchObject({ status: 400, body: { message: 'A barcode has 8 to 14 digits.' } });
    expect(provider.calls.reads).toBe(0);
  });

  it('looks up a wrong check digit, and mentions it on a miss', async () => {
    const { provider, scan } = await shopForTest();
    provider.add(recordOf(1, { code: '4000000000010' }));
    expect((await scan('4000000000010')).status).toBe(200);
    expect((await scan('4000000000011')).body.message).toContain('check the number');
    expect((await scan(codeOf(1))).body.message).toBe('Product not found');
  });

  it.each(['04963406', '0049000006346', '01234565', '0012345000065'])(
    'finds a UPC-E that is held as %s, in every form',
    async (code) => {
      const [fetched, imported] = [await shopForTest(), await shopForTest()];
      fetched.provider.add(recordOf(1, { code }));
      await imported.stock([recordOf(1, { code })]);
      const { key } = parseBarcode(code) as any;

      for (const { scan, db } of [fetched, imported]) {
        for (const form of [key, code, key.slice(1)]) expect((await ok(scan(form))).barcode).toBe(key);
        expect(await findProducts(db, [key])).toMatchObject([{ barcode: key }]);
      }
      expect(imported.provider.calls.reads).toBe(0);
    },
  );

  it('keeps an EAN-8 apart from the UPC-E with the same digits', async () => {
    const { stock, scan } = await shopForTest();
    await stock([recordOf(1, { code: '0012345000065' }), recordOf(2, { code: '01234565' })]);
    const nameAs = async (symbology: string) => (await ok(scan((parseBarcode('01234565', symbology) as any).key))).name;
    expect([await nameAs('upc_e'), await nameAs('ean8')]).toEqual(['Product 1', 'Product 2']);
  });

  it('remembers a miss for a few minutes, unless an import brings the product', async () => {
    const { provider, scan, stock } = await shopForTest();
    for (const number of [1, 1, 2]) expect(await refusal(scan(codeOf(number)))).toBe('404 product_not_found');
    expect(provider.calls.reads).toBe(2);

    await stock([recordOf(2)]);
    expect((await scan(codeOf(2))).status).toBe(200);
    provider.add(recordOf(1));
    skipAhead(6 * 60);
    expect((await scan(codeOf(1))).status).toBe(200);
  });
});

describe('a failing provider', () => {
  it.each(Object.keys(FAULTS) as Fault[])('%s is a 503, and is not remembered', async (fault) => {
    const { provider, scan } = await shopForTest({ OFF_TIMEOUT_MS: '700' });
    provider.add(recordOf(1));
    provider.fail(fault);
    const reply = await scan(codeOf(1));
    expect(reply).toMatchObject({ status: 503, body: { code: 'provider_unavailable' } });
    expect(Number(reply.headers['retry-after'])).toBeGreaterThan(0);
    expect(provider.calls.reads).toBe(fault === 'rateLimited' ? 1 : 2);

    provider.fail();
    expect((await scan(codeOf(1))).status).toBe(200);
  });

  it('is tried a second time', async () => {
    const { provider, scan } = await shopForTest();
    provider.add(recordOf(1));
    provider.fail('overloaded', 1);
    expect((await scan(codeOf(1))).status).toBe(200);
  });

  it('is left alone after five failures, and tried again later', async () => {
    const { provider, scan } = await shopForTest();
    provider.add(recordOf(1));
    provider.fail('rateLimited');
    for (const number of numbers(8)) expect((await scan(codeOf(number))).status).toBe(503);
    expect(provider.calls.reads).toBe(5);

    provider.fail();
    skipAhead(16);
    expect((await scan(codeOf(1))).status).toBe(200);
  });

  it("gives no 404 when a UPC-E's second form could not be asked for", async () => {
    const { provider, scan } = await shopForTest({ OFF_READS_PER_MINUTE: '1' });
    provider.add(recordOf(1, { code: '04963406' }));
    expect((await scan('04963406')).status).toBe(503);
  });
});

describe('a record past 30 days', () => {
  const edited = daysAgo(31);
  async function shopWithOldRecord(settings = {}) {
    const shop = await shopForTest(settings);
    await shop.stock([recordOf(1, { last_modified_t: edited })]);
    return shop;
  }

  it('is refreshed', async () => {
    const { provider, scan } = await shopWithOldRecord();
    provider.add(recordOf(1, { allergens_tags: ['en:peanuts'] }));
    const product = await ok(scan(codeOf(1)));
    expect(product.allergenTags).toEqual(['en:peanuts']);
    expect(Date.now() - Date.parse(product.fetchedAt)).toBeLessThan(60_000);
  });

  it.each(['serverError', 'timeout', undefined] as const)(
    'is served with its age on %s, or if the provider lost it',
    async (fault) => {
      const { provider, scan } = await shopWithOldRecord({ OFF_TIMEOUT_MS: '1000' });
      provider.fail(fault);
      expect((await ok(scan(codeOf(1)))).fetchedAt).toBe(isoOf(edited));
    },
  );

  it('leaves most of the budget to products that are unknown', async () => {
    const { provider, scan, stock } = await shopForTest({ OFF_READS_PER_MINUTE: '15' });
    await stock(numbers(20).map((number) => recordOf(number, { last_modified_t: edited })));
    for (const number of numbers(20)) await ok(scan(codeOf(number)));
    expect(provider.calls.reads).toBe(3);
    expect((await scan(codeOf(99))).status).toBe(404);
  });

  it('is not asked for if it is a cosmetic', async () => {
    const { provider, scan, stock } = await shopForTest();
    await stock([recordOf(1, { last_modified_t: edited })], { category: 'cosmetic' });
    expect(await ok(scan(codeOf(1)))).toMatchObject({ category: 'cosmetic', source: 'beauty_db' });
    expect(provider.calls.reads).toBe(0);
  });
});

describe('many shoppers on two servers', () => {
  async function crowd(settings = {}) {
    const shop = await shopForTest(settings);
    const servers = [shop.server, await serverForTest(shop.server.env)];
    const shoppers = await Promise.all(numbers(10).map((number) => servers[number % 2]!.signIn()));
    shop.provider.latencyMs = 100;
    const scanAll = (codes: string[]) =>
      Promise.all(codes.map((code, at) => shoppers[at % 10]!.get(`/products/${code}`)));
    return { ...shop, scanAll };
  }

  it.each([200, 404])('make one call for fifty scans of one new barcode (%i)', async (status) => {
    const { provider, scanAll } = await crowd();
    if (status === 200) provider.add(recordOf(1));
    expect(count(await scanAll(Array(50).fill(codeOf(1))), status)).toBe(50);
    expect(provider.calls.reads).toBe(1);
  });

  it('stay inside one budget, with no false 404', async () => {
    const { provider, scanAll } = await crowd({ OFF_READS_PER_MINUTE: '15' });
    for (const number of numbers(60)) provider.add(recordOf(number));
    const replies = await scanAll(numbers(60).map(codeOf));
    expect([provider.calls.reads, count(replies, 200), count(replies, 503)]).toEqual([15, 15, 45]);
    expect(Number(replies.find(({ status }) => status === 503)?.headers['retry-after'])).toBeGreaterThan(30);

    skipAhead(63);
    expect(count(await scanAll(numbers(60).map(codeOf)), 200)).toBe(30);
  });
});

it('one account cannot take the whole budget, nor hold up another that wants the same product', async () => {
  const { provider, server, scan } = await shopForTest({ OFF_READS_PER_MINUTE: '15' });
  const other = await server.signIn();
  for (const number of numbers(20)) provider.add(recordOf(number));
  for (const number of numbers(15)) await scan(codeOf(number));
  expect(provider.calls.reads).toBe(10);

  const [, others] = await Promise.all([scan(codeOf(19)), other.get(`/products/${codeOf(19)}`)]);
  expect(others.status).toBe(200);
});
