import {
  acknowledge,
  changesTo,
  checkCupboard,
  csvHeading,
  csvLine,
  entryMatcher,
  habitOf,
  levelOfEntry,
  levelPercents,
  readTypedDay,
  recentShops,
  shiftDay,
  typedDay,
  type CsvWording,
  type Entry,
  type EntryFilter,
} from '@scanner/core/journal';
import { LEVELS, nameOf, NO_HEALTH_FIELDS, type Profile, type Purchase } from '@scanner/core/model';
import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';

const TODAY = '2026-06-30';
const SEEDED = { seed: 5 };

const member = (id: string, allergies: string[] = []) =>
  ({ ...NO_HEALTH_FIELDS, id, name: id, birthYear: 1990, allergies }) as Profile;
const familyOf = (...profiles: Profile[]) => ({ profiles, healthDataGranted: true });
const FAMILY = familyOf(member('lan'), member('minh', ['milk']));

function entry(name: string, text: string, fields: Partial<Purchase> = {}): Entry {
  const purchase = {
    id: name,
    productKey: name,
    quantity: 1,
    boughtOn: TODAY,
    memberIds: ['lan', 'minh'],
    shop: '',
    note: '',
    knownConflictIds: [],
    ...fields,
  };
  return {
    purchase: purchase as Purchase,
    product: { productKey: name, label: { name, text, category: 'food', takenAt: '' } },
  };
}
const milk = (fields: Partial<Purchase> = {}) => entry('Sữa đặc', 'Milk, sugar.', fields);

describe("an entry's level", () => {
  it('is the worst among the members it is for', () => {
    expect(levelOfEntry(milk({ memberIds: ['lan'] }), FAMILY)).toBe('suitable');
    expect(levelOfEntry(milk(), FAMILY)).toBe('conflict');
    expect(levelOfEntry(milk({ memberIds: ['deleted'] }), FAMILY)).toBe('conflict');
  });

  it('follows a change of profile or members, though it is remembered', () => {
    const bought = milk({ memberIds: ['lan'] });
    expect(levelOfEntry(bought, FAMILY)).toBe('suitable');
    expect(levelOfEntry(bought, familyOf(member('lan', ['milk'])))).toBe('conflict');
    expect(levelOfEntry({ ...bought, purchase: milk().purchase }, FAMILY)).toBe('conflict');
  });
});

describe('the cupboard check', () => {
  const check = (entries: Entry[], family = FAMILY) => checkCupboard(entries, family, TODAY);

  it('reaches back 90 days, with one alert for a product', () => {
    const entries = [0, 90, 91].map((days) => milk({ id: `${days}`, boughtOn: shiftDay(TODAY, -days) }));
    expect(check(entries)).toMatchObject([
      { conflicts: [{ member: { id: 'minh' } }], purchases: [{ purchase: { id: '0' } }, { purchase: { id: '90' } }] },
    ]);
  });

  it('is silent about a known Conflict, and about a member that it was not for', () => {
    expect(check([milk({ knownConflictIds: ['minh'] }), milk({ memberIds: ['lan'] })])).toEqual([]);
  });

  it('speaks again, after being acknowledged, only for another member', () => {
    const seen = milk(acknowledge(check([milk()]))[0]!.edit);
    expect(check([seen])).toEqual([]);
    const both = familyOf(member('lan', ['milk']), member('minh', ['milk']));
    expect(acknowledge(check([seen], both))).toEqual([{ id: 'Sữa đặc', edit: { knownConflictIds: ['minh', 'lan'] } }]);
  });
});

describe('an edit', () => {
  it("holds only what the user changed, so another device's edit stays", () => {
    const opened = milk().purchase;
    const saved = { ...opened, quantity: 2, memberIds: ['minh', 'lan'] };
    expect(changesTo(milk({ shop: 'Market' }), opened, saved, FAMILY)).toEqual({ quantity: 2 });
  });

  it('counts the Conflict of a member who joins as known', () => {
    const current = milk({ memberIds: ['lan'] });
    expect(changesTo(current, current.purchase, milk().purchase, FAMILY)).toEqual({
      memberIds: ['lan', 'minh'],
      knownConflictIds: ['minh'],
    });
  });
});

describe('a search', () => {
  const bought = milk({ shop: 'Co.op Mart', note: 'Mum’s coffee', memberIds: ['lan'] });
  const finds = (typed: string, filter: EntryFilter = {}) => entryMatcher(typed, filter, FAMILY)(bought);

  it.each(['sua dac', 'ĐẶC', 'Sữa'.normalize('NFD'), 'coop', "mum's", ' mart  sua ', ''])(
    'finds it by "%s"',
    (typed) => {
      expect(finds(typed)).toBe(true);
    },
  );

  it('needs every word and every filter', () => {
    expect(finds('sua', { level: 'suitable', memberId: 'lan', category: 'food' })).toBe(true);
    expect(finds('sua tea')).toBe(false);
    for (const filter of [{ level: 'conflict' }, { memberId: 'minh' }, { category: 'toy' }] as const) {
      expect(finds('sua', filter)).toBe(false);
    }
  });
});

describe('a typed day', () => {
  it.each([
    '6/1/2026',
    '06.01.26',
    '2026-01-06',
    '6-1',
    '06012026',
    '6 Jan 2026',
    'January 6th, 2026',
    'ngày 6 tháng 1 năm 2026',
  ])('reads "%s"', (typed) => expect(readTypedDay(typed, TODAY)).toBe('2026-01-06'));

  it.each(['', '6', 'soon', '6/1/202', '1/2/3/4'])('refuses "%s"', (typed) =>
    expect(readTypedDay(typed, TODAY)).toBeUndefined(),
  );

  it('reads back whatever the form shows', () => {
    const days = fc.integer({ min: -9000, max: 0 }).map((offset) => shiftDay(TODAY, offset));
    fc.assert(
      fc.property(days, (day) => readTypedDay(typedDay(day)) === day),
      SEEDED,
    );
  });
});

describe('sums', () => {
  it('gives shares that add up to 100, and never hides a level', () => {
    const counts = fc.record({
      suitable: fc.nat(5000),
      caution: fc.nat(20),
      conflict: fc.integer({ min: 1, max: 50 }),
    });
    fc.assert(
      fc.property(counts, (count) => {
        const percents = levelPercents(count);
        expect(percents.suitable + percents.caution + percents.conflict).toBe(100);
        for (const level of LEVELS) expect(percents[level] > 0).toBe(count[level] > 0);
      }),
      SEEDED,
    );
  });

  it('finds the usual gap between purchases, past a holiday', () => {
    const entries = [0, 7, 7, 14, 60].map((days) => milk({ boughtOn: shiftDay(TODAY, -days), quantity: 2 }));
    expect(habitOf(entries)).toEqual({ times: 5, items: 10, lastDay: TODAY, everyDays: 7 });
    expect(habitOf(entries.slice(0, 3))?.everyDays).toBeUndefined();
  });

  it('offers each shop once', () => {
    expect(recentShops(['Chợ Lớn', '', 'cho lon', 'Market'].map((shop) => milk({ shop })))).toEqual([
      'Chợ Lớn',
      'Market',
    ]);
  });
});

describe('the CSV', () => {
  const wording: CsvWording = { column: String, level: String, category: String, product: nameOf };
  const readBack = (bought: Entry) =>
    Papa.parse<Record<string, string>>(csvHeading(wording) + csvLine(bought, FAMILY, wording), {
      header: true,
      delimiter: ',',
      newline: '\r\n',
    }).data[0]!;

  it.each(['=1+1', '+84 tea', '-5%', '@home', '=1+\n1', ' =1+1'])('keeps %j as text', (name) => {
    expect(readBack(entry(name, 'Rice.')).product).toBe(`'${name}`);
  });

  it('carries any other note unchanged', () => {
    const notes = fc.string({ unit: fc.constantFrom(...'aữ ,;"\n=') }).map((rest) => `a${rest}`);
    fc.assert(
      fc.property(notes, (note) => readBack(milk({ note })).note === note),
      SEEDED,
    );
  });
});
