import { NO_HEALTH_FIELDS, type KnownProduct, type Product, type Profile } from '@scanner/core/model';
import { itemsIn, scoreOf, summariseMonth, tipsFor } from '@scanner/core/report';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

const profile = (id: string, fields: Partial<Profile> = {}) =>
  ({ ...NO_HEALTH_FIELDS, id, name: id, birthYear: 1990, ...fields }) as Profile;

function food(name: string, ingredientsText: string, sugarPer100g = 0, saltPer100g = 0): KnownProduct {
  const tags = { allergenTags: [], traceTags: [], additiveTags: [], categoryTags: [], countryTags: [], labelTags: [] };
  const record = { ...tags, category: 'food', name, ingredientsText, sugarPer100g, saltPer100g };
  return { productKey: name, record: record as unknown as Product };
}

const PRODUCTS: KnownProduct[] = [
  food('rice', 'Rice.'),
  food('peanuts', 'Peanuts.'),
  food('cereal', 'Maize, sugar.', 15),
  food('jam', 'Sugar, strawberries.', 60),
  food('sweets', 'Sugar, tartrazine.', 90),
  food('stock', 'Salt, onion.', 0, 20),
  { productKey: 'typed', label: { name: "Minh's", text: 'Water, sugar, tartrazine.', category: 'food', takenAt: '' } },
  { productKey: 'unknown' },
];
const products = new Map(PRODUCTS.map((product) => [product.productKey, product]));

const FAMILY = {
  profiles: [profile('minh', { allergies: ['peanut'], conditions: ['diabetes'] }), profile('lan')],
  healthDataGranted: true,
};

const bought = (productKey: string, quantity = 1, day = '2026-03-10', memberIds = ['minh']) => ({
  productKey,
  quantity,
  boughtOn: day,
  memberIds,
});
type Bought = ReturnType<typeof bought>;

/** Makes a month up to five entries with a product that has no level. */
const summarise = (purchases: Bought[], family = FAMILY, month = '2026-03'): any =>
  summariseMonth({ month, purchases: [...purchases, ...Array(5).fill(bought('unknown'))], products }, family);

describe('the score', () => {
  it.each([
    [{ suitable: 3, caution: 0, conflict: 0 }, 100],
    [{ suitable: 0, caution: 2, conflict: 0 }, 50],
    [{ suitable: 0, caution: 0, conflict: 7 }, 0],
    [{ suitable: 2, caution: 0, conflict: 1 }, 67],
    [{ suitable: 0, caution: 0, conflict: 0 }, undefined],
  ])('of %j is %s', (counts, score) => expect(scoreOf(counts)).toBe(score));

  it('is weighted by quantity, and leaves out what has no level', () => {
    expect(summarise([bought('rice', 9), bought('peanuts')])).toMatchObject({ score: 90, unratedPurchases: 5 });
  });

  it('judges a purchase for those whom it was bought for', () => {
    expect(summarise([bought('peanuts', 1, '2026-03-10', ['lan'])]).score).toBe(100);
    expect(summarise([bought('peanuts', 1, '2026-03-10', ['deleted'])]).score).toBe(0);
  });

  it('needs five entries, however many items they hold', () => {
    const statusOf = (entries: number) =>
      summariseMonth({ month: '2026-03', purchases: Array(entries).fill(bought('rice', 99)), products }, FAMILY).status;
    expect([statusOf(4), statusOf(5)]).toEqual(['not_enough_purchases', 'ready']);
  });

  it('is not made up when nothing has a level', () => {
    expect(summarise([]).status).toBe('no_levels');
    expect(summarise([bought('rice')], { ...FAMILY, profiles: [] }).status).toBe('no_levels');
  });
});

describe('the weeks', () => {
  it.each([
    ['2026-03', '1-1 2-8 9-15 16-22 23-29 30-31'],
    ['2027-02', '1-7 8-14 15-21 22-28'],
    ['2024-02', '1-4 5-11 12-18 19-25 26-29'],
  ])('of %s run from Monday to Sunday', (month, days) => {
    const { weeks } = summarise([bought('rice', 1, `${month}-01`)], FAMILY, month);
    expect(weeks.map(({ firstDay, lastDay }: any) => `${firstDay}-${lastDay}`).join(' ')).toBe(days);
  });

  it('put any day in exactly its own week', () => {
    const day = fc.date({ min: new Date('2000-01-01'), max: new Date('2099-12-31'), noInvalidDate: true });
    const isInItsWeek = fc.property(day, (date) => {
      const boughtOn = date.toISOString().slice(0, 10);
      const { weeks } = summarise([bought('rice', 2, boughtOn)], FAMILY, boughtOn.slice(0, 7));
      const monday = Math.max(1, date.getUTCDate() - ((date.getUTCDay() + 6) % 7));
      expect(weeks.filter((week: any) => itemsIn(week.levelCounts) > 0)).toMatchObject([
        { firstDay: monday, levelCounts: { suitable: 2 } },
      ]);
    });
    fc.assert(isInItsWeek, { seed: 3, numRuns: 300 });
  });
});

describe('concerns and tips', () => {
  const purchases = [bought('sweets', 3), bought('jam', 2), bought('jam', 2), bought('stock'), bought('cereal', 9)];

  it('name the product that was bought most, over all its entries', () => {
    expect(summarise(purchases).concerns).toEqual([
      { kind: 'high_sugar', items: 7, mostBought: 'jam' },
      { kind: 'limited_additive', items: 3, mostBought: 'sweets' },
      { kind: 'high_salt', items: 1, mostBought: 'stock' },
    ]);
  });

  it("do not depend on the family's health", () => {
    const healthy = summarise(purchases, { ...FAMILY, profiles: [profile('minh')] });
    expect(healthy.score).not.toBe(summarise(purchases).score);
    expect(healthy.concerns).toEqual(summarise(purchases).concerns);
  });

  it('never repeat a name that the shopper typed', () => {
    expect(summarise([bought('typed')]).concerns).toStrictEqual([{ kind: 'limited_additive', items: 1 }]);
  });

  it.each([
    [['rice', 'jam', 'peanuts'], 'conflict high_sugar suitable'],
    [['cereal'], 'caution'],
    [['rice'], 'suitable'],
  ])('for %j are %s', (keys, kinds) => {
    const tips = tipsFor(summarise(keys.map((key) => bought(key))));
    expect(tips.map(({ kind }) => kind).join(' ')).toBe(kinds);
  });
});
