import { parseBarcode } from '@scanner/core/barcode';
import { isSample } from '@scanner/core/model';
import { expect, it } from 'vitest';
import { findingsOf } from '../../src/products/findings';
import { SAMPLE_BARCODES, SAMPLES } from '../../src/products/samples';
import { addProfile, addScan, ok, useServer } from '../support';

const server = useServer({ APP_MODE: 'local' });
const CHILD = { birthYear: new Date().getFullYear() - 6 };

it('every sample has a demonstration barcode of its own, and is found with no provider', async () => {
  const shopper = await server.signIn();
  expect(new Set(SAMPLES.map(({ barcode }) => barcode)).size).toBe(SAMPLES.length);
  for (const sample of SAMPLES) {
    expect(isSample(sample)).toBe(true);
    expect(parseBarcode(sample.barcode)).toMatchObject({ key: sample.barcode, checkDigitValid: true });
    expect(await ok(shopper.get(`/products/${sample.barcode}`))).toEqual(sample);
  }
});

it('only the sample with no list is unreadable', () => {
  const unread = SAMPLES.filter((sample) => !findingsOf(sample).ingredientsRead);
  expect(unread.map(({ barcode }) => barcode)).toEqual([SAMPLE_BARCODES.noIngredients]);
});

it.each([
  ['hazelnutSpread', { allergies: ['tree_nuts'] }, 'conflict'],
  ['peanutBar', { allergies: ['peanut'] }, 'conflict'],
  ['sweetCereal', CHILD, 'caution'],
  ['sweetCereal', {}, 'suitable'],
  ['water', CHILD, 'suitable'],
  ['noIngredients', {}, 'caution'],
  ['retinolCream', { pregnant: true }, 'conflict'],
  ['boraxSlime', CHILD, 'conflict'],
] as const)('%s for %j is %s', async (name, member, overallLevel) => {
  const shopper = await server.signIn({ consent: true });
  const { id } = await addProfile(shopper, member);
  const productKey = SAMPLE_BARCODES[name];
  expect(await addScan(shopper, [id], { productKey })).toMatchObject({ overallLevel });

  const { products } = await ok(shopper.get(`/alternatives?productKey=${productKey}`));
  expect(products.length > 0).toBe(overallLevel !== 'suitable' && name !== 'noIngredients');
});
