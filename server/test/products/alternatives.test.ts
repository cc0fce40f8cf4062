import { randomUUID } from 'node:crypto';
import { ALLERGENS, isSample, photoKey } from '@scanner/core/model';
import { expect, it } from 'vitest';
import { countryTagOf } from '../../src/products/alternatives/countries';
import { addProfile, labelOf, ok, refusal } from '../support';
import { codeOf, recordOf, shopForTest } from './support';

const SPREADS = ['en:breakfasts', 'en:spreads'];
const COCOA_SPREADS = [...SPREADS, 'en:chocolate-spreads'];
const SWEET = { nutriments: { sugars_100g: 50, salt_100g: 0.1 } };
const NUTTY = { ingredients_text: 'Sugar, hazelnuts, cocoa.', allergens_tags: ['en:nuts'] };

const spread = (number: number, fields = {}) => recordOf(number, { categories_tags: COCOA_SPREADS, ...fields });
const spreads = (count: number, first: number, fields = {}) =>
  Array.from({ length: count }, (_, index) => spread(first + index, fields));

/** Product 0 is a hazelnut spread, and the family has a nut allergy. */
async function shopWith(records: object[], { member = { allergies: ['tree_nuts'] } as object, mode = 'local' } = {}) {
  const shop = await shopForTest({ APP_MODE: mode });
  await shop.stock([spread(0, { ...NUTTY, ...SWEET }), ...records]);
  const profile = await addProfile(shop.shopper, member);
  const ask = (query = '') => shop.shopper.get(`/alternatives?productKey=${codeOf(0)}${query}`);
  const offered = async (query?: string): Promise<number[]> =>
    (await ok(ask(query))).products.map(({ name }: any) => Number(name.replace('Product ', '')));
  return { ...shop, profile, ask, offered };
}

it('offers the closest kind first, the safest first within it, and nothing from another aisle', async () => {
  const { offered } = await shopWith([
    spread(1, { categories_tags: SPREADS }),
    spread(2, SWEET),
    spread(3),
    spread(4, { categories_tags: ['en:breakfasts', 'en:breakfast-cereals'] }),
  ]);
  expect(await offered()).toEqual([3, 2, 1]);
});

it('offers five at most, the best known first, without asking the provider', async () => {
  const { offered, provider } = await shopWith([...spreads(30, 1), spread(99, { unique_scans_n: 500 })]);
  expect(await offered()).toEqual([99, 1, 2, 3, 4]);
  expect(provider.calls.searches).toBe(0);
});

it.each([
  ['an allergen in its tags', NUTTY],
  ['an allergen that only its text names', { ingredients_text: 'Rice, milk, almonds.', allergens_tags: ['en:milk'] }],
  ['traces', { traces_tags: ['en:nuts'] }],
  ['no list', { ingredients_text: '' }],
  ['an unreadable list', { ingredients_text: 'Cukier, mleko w proszku, orzechy laskowe', allergens_tags: ['en:milk'] }],
  ['no sugar figure to compare', { nutriments: { salt_100g: 0.1 } }],
  ['been made for dogs', { categories_tags: ['en:dog-food', ...COCOA_SPREADS] }],
  ['no name', { product_name: '' }],
  ['left the shops', { obsolete: 'on' }],
  ['another category', { product_type: 'beauty' }],
])('never offers a product that has %s', async (_, fields) => {
  expect(await (await shopWith([spread(1, fields), spread(2)])).offered()).toEqual([2]);
});

it('offers a product once, however many pack sizes it has', async () => {
  expect(await (await shopWith(spreads(3, 1, { product_name: 'Product 1' }))).offered()).toEqual([1]);
});

it('offers a food with no nutrition only if there is nothing else', async () => {
  const { offered, stock } = await shopWith([spread(0, { ...NUTTY, nutriments: {} }), spread(1, { nutriments: {} })]);
  expect(await offered()).toEqual([1]);
  await stock([spread(2, { categories_tags: SPREADS })]);
  expect(await offered()).toEqual([2]);
});

it("heeds the shopper's own photograph of an alternative", async () => {
  const { offered, shopper } = await shopWith(spreads(2, 1));
  await ok(shopper.patch(`/product-notes/${codeOf(1)}`, { label: labelOf('Rice, cashews, salt') }));
  expect(await offered()).toEqual([2]);
});

it('judges for the chosen members, and offers only what is safer for them', async () => {
  const { offered, ask, shopper } = await shopWith([spread(1, NUTTY), spread(2, SWEET)]);
  const other = await addProfile(shopper, { name: 'Other' });
  expect(await offered()).toEqual([2]);
  expect(await offered(`&members=${other.id}`)).toEqual([1]);
  expect(await refusal(ask(`&members=${randomUUID()}`))).toBe('400 unknown_member');
});

it('has none for a product that is Suitable, unknown or only photographed', async () => {
  const { shopper } = await shopWith(spreads(3, 1));
  for (const key of [codeOf(1), codeOf(77), photoKey(randomUUID())]) {
    expect(await ok(shopper.get(`/alternatives?productKey=${key}`))).toEqual({ products: [] });
  }
});

it("keeps to the shopper's country if it is known", async () => {
  const soldIn = (number: number, ...countries_tags: string[]) => spread(number, { countries_tags });
  const { offered } = await shopWith([soldIn(1, 'en:france'), soldIn(2), soldIn(3, 'en:france', 'en:vietnam')]);
  expect(await offered('&country=vn')).toEqual([3, 2]);
  expect((await offered()).sort()).toEqual([1, 2, 3]);
});

it.each(Object.entries({ US: 'united-states', CI: 'cote-d-ivoire', TT: 'trinidad-and-tobago', CZ: 'czech-republic' }))(
  '%s is en:%s to the provider',
  (code, name) => expect(countryTagOf(code)).toBe(`en:${name}`),
);

it.each(['&country=FR', ''])('finds the one product among hundreds that conflict (%s)', async (query) => {
  const countries_tags = ['en:france'];
  const nutty = ['en:nuts', 'en:peanuts', 'en:milk'].flatMap((tag, at) =>
    spreads(200, 1000 * (at + 1), { allergens_tags: [tag], countries_tags }),
  );
  const untagged = spreads(200, 5000, { ingredients_text: 'Rice, egg, sesame.', countries_tags });
  const shop = await shopWith([...nutty, ...untagged, spread(9999, { ...SWEET, countries_tags })], {
    member: { allergies: ALLERGENS },
  });
  expect(await shop.offered(query)).toEqual([9999]);
});

it('follows a product when its record changes', async () => {
  const { offered, stock, db } = await shopWith([spread(1), spread(2, NUTTY)]);
  await stock([spread(1, { categories_tags: ['en:soups'] }), spread(2)]);
  expect(await offered()).toEqual([2]);
  expect(await db.selectFrom('catalogue_shelves').selectAll().where('barcode', '=', codeOf(1)).execute()).toHaveLength(
    1,
  );
});

it("tops a thin catalogue up from the provider's search, once, and tells it nothing of the family", async () => {
  const { offered, provider, scan } = await shopWith([]);
  provider.add(spread(1, { countries_tags: ['en:vietnam'] }));
  provider.add(spread(2, { countries_tags: ['en:vietnam'], categories_tags: SPREADS }));
  provider.add(spread(3, { countries_tags: ['en:france'] }));

  for (let time = 0; time < 2; time += 1) expect(await offered('&country=VN')).toEqual([1, 2]);
  await ok(scan(codeOf(1)));
  expect(provider.calls).toEqual({ reads: 0, searches: 2 });
  const sent = [...provider.lastRequest!.url.searchParams.keys()];
  expect(sent).toEqual(['categories_tags', 'countries_tags', 'sort_by', 'page_size', 'fields']);
});

it('offers what it has while searches fail, and reads still work', async () => {
  const { offered, provider, scan } = await shopWith([spread(1)]);
  provider.fail('overloaded');
  for (let time = 0; time < 4; time += 1) expect(await offered()).toEqual([1]);
  provider.fail();
  expect((await scan(codeOf(77))).status).toBe(404);
});

it('tells a search that failed from one that found nothing', async () => {
  const { ask, provider } = await shopWith([]);
  provider.fail('overloaded');
  expect(await ok(ask())).toEqual({ products: [], searchFailed: true });
  provider.fail();
  expect(await ok(ask())).toEqual({ products: [] });
});

it('searches within a budget of their own', async () => {
  const { provider, shopper, stock } = await shopForTest({ OFF_SEARCHES_PER_MINUTE: '3' });
  await addProfile(shopper);
  for (const number of [1, 2, 3, 4]) {
    await stock([recordOf(number, { ...SWEET, categories_tags: [`en:kind-${number}`] })]);
    await ok(shopper.get(`/alternatives?productKey=${codeOf(number)}`));
  }
  expect(provider.calls.searches).toBe(2);
});

it.each(['local', 'demo'])('offers samples for a real product only in the demo (%s)', async (mode) => {
  const { products } = await ok((await shopWith([], { mode })).ask());
  expect(products.some(isSample)).toBe(mode === 'demo');
});
