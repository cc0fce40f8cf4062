import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseBarcode } from '@scanner/core/barcode';
import { describe, expect, it } from 'vitest';
import { importFile } from '../../src/products/import/importFile';
import { addProfile, addScan, ok } from '../support';
import { shopForTest } from './support';

const dataDir = process.env.TEST_DATA_DIR ?? '';
const replies = (prefix: RegExp) =>
  readdirSync(join(dataDir, 'provider-replies'))
    .filter((name) => prefix.test(name))
    .map((name) => join(dataDir, 'provider-replies', name));

const grams = (value: unknown) => (value === undefined || value === '' ? undefined : expect.closeTo(Number(value), 5));

describe.skipIf(!dataDir)("the provider's real data", () => {
  it('every recorded product reply maps', async () => {
    const files = replies(/^found-/);
    expect(files.length).toBeGreaterThan(40);
    for (const file of files) {
      const { provider, scan, stock } = await shopForTest();
      const { product: raw } = JSON.parse(readFileSync(file, 'utf8'));
      if (file.includes('-obf-')) await stock([raw], { category: 'cosmetic' });
      else await provider.load(file);

      const product = await ok(scan(raw.code));
      expect({ sugarPer100g: undefined, saltPer100g: undefined, ...product }, file).toMatchObject({
        barcode: (parseBarcode(raw.code) as any).key,
        name: (raw.product_name ?? '').trim().replace(/\s+/g, ' '),
        allergenTags: raw.allergens_tags ?? [],
        traceTags: raw.traces_tags ?? [],
        additiveTags: raw.additives_tags ?? [],
        sugarPer100g: grams(raw.nutriments?.sugars_100g),
        saltPer100g: grams(raw.nutriments?.salt_100g),
        lastModifiedAt: new Date(raw.last_modified_t * 1000).toISOString(),
      });
      const list = raw[`ingredients_text_${product.language}`] || raw.ingredients_text || '';
      expect(product.ingredientsText, file).toBe(list.trim());
    }
  }, 120_000);

  it('a hazelnut spread is a Conflict for a child with a nut allergy, and a Caution for an adult', async () => {
    const { provider, scan, shopper } = await shopForTest();
    await provider.load(replies(/^found-3017620422003/)[0]!);
    const { barcode: productKey } = await ok(scan('3017620422003'));
    const levelFor = async (member: object) =>
      (await addScan(shopper, [(await addProfile(shopper, member)).id], { productKey })).overallLevel;
    expect([await levelFor({ birthYear: 2020, allergies: ['tree_nuts'] }), await levelFor({})]).toEqual([
      'conflict',
      'caution',
    ]);
  });

  it.each([
    ['food', 26_009],
    ['cosmetic', 1_040],
  ] as const)(
    'the %s file imports, all but its junk codes',
    async (category, lines) => {
      const { db } = await shopForTest();
      const { added, updated, skipped } = await importFile(db, join(dataDir, `${category}-products.jsonl.gz`), {
        category,
      });
      const { bad_code, ...others } = skipped;
      expect(others).toEqual({});
      expect(added + updated + (bad_code?.lines ?? 0)).toBe(lines);
      expect(added).toBeGreaterThan(lines * 0.99);
    },
    120_000,
  );
});
