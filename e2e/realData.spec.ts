// Real barcode photos and a recorded provider reply, which are not part of this repository.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseBarcode } from '@scanner/core/barcode';
import {
  button,
  CHILD,
  expect,
  goBack,
  heading,
  PARENT,
  scanBarcode,
  showNothing,
  showPicture,
  signIn,
  test,
  text,
} from './support';

const folder = process.env.TEST_DATA_DIR ?? '';
test.skip(!folder, 'TEST_DATA_DIR is not set');

test('a recorded reply gives a nut-allergic child and an adult their different levels', async ({
  page,
  account,
  foodDatabase,
}) => {
  await foodDatabase.load(join(folder, 'provider-replies/found-3017620422003-openfoodfacts4net.json'));
  await account.addFamily(PARENT, { ...CHILD, allergies: ['tree_nuts'] });
  await signIn(page, account.email);
  await scanBarcode(page, '3017620422003');

  await expect(heading(page, 'Nutella')).toBeVisible();
  await expect(text(page, 'Contains tree nuts – Conflict for Minh')).toBeInViewport();
  await expect(text(page, 'High in sugar: 56.3 g per 100 g – Caution for Lan')).toBeInViewport();
});

test('real barcode photos are read by the camera and looked up under their keys', async ({ page, account }) => {
  test.slow();
  const photos = readFileSync(join(folder, 'barcode-photos/truth.jsonl'), 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  await account.addFamily(PARENT);
  await signIn(page, account.email);

  const read = { rightly: [] as string[], wrongly: [] as string[], not: [] as string[] };
  for (const { file, digits, format } of photos) {
    const { key } = parseBarcode(digits, format === 'UPC-E' ? 'upc_e' : format === 'EAN-8' ? 'ean8' : undefined) as {
      key: string;
    };
    await showPicture(page, readFileSync(join(folder, 'barcode-photos', file)));
    const chip = await button(page, /^Copy barcode/)
      .getAttribute('aria-label', { timeout: 4000 })
      .catch(() => null);
    await showNothing(page);
    read[chip === null ? 'not' : chip.endsWith(` ${key}`) ? 'rightly' : 'wrongly'].push(file);
    if (chip === null) continue;
    await expect(heading(page, 'Product not found')).toBeVisible();
    await goBack(page);
  }
  expect(read.wrongly).toEqual([]);
  const formatsRead = photos.filter(({ file }) => read.rightly.includes(file)).map(({ format }) => format);
  expect(new Set(formatsRead)).toEqual(new Set(['EAN-13', 'EAN-8', 'UPC-A', 'UPC-E']));
});
