import { SAMPLE_BARCODES } from '../server/src/products/samples';
import {
  badge,
  button,
  CHILD,
  expect,
  field,
  goBack,
  heading,
  PARENT,
  scanBarcode,
  showBarcode,
  signIn,
  test,
  text,
  typeBarcode,
} from './support';

const yogurt = (code: string) => ({
  code,
  product_name: 'Village yogurt',
  ingredients_text: 'Whole _milk_, cultures.',
  nutriments: { sugars_100g: '4.5', sodium_100g: 0.04 },
});

test.beforeEach(async ({ page, account }) => {
  await account.addFamily(PARENT, { ...CHILD, allergies: ['milk', 'tree_nuts'] });
  await signIn(page, account.email);
});

test.afterEach(({ foodDatabase }) => foodDatabase.fail());

test('a result gives the reason, its source, the marked list, nutrition and the data’s origin', async ({
  page,
  foodDatabase,
}) => {
  foodDatabase.add(yogurt('5000000000111'));
  await typeBarcode(page, '5000-0000 00111');

  await expect(page.getByTestId('member-verdict')).toHaveText([
    /^Minh.*Contains milk – Conflict for Minh/,
    /^Lan.*Suitable/,
  ]);
  await expect(text(page, 'Source: EU Regulation 1169/2011')).toBeVisible();
  await expect(text(page, 'Whole milk, cultures.')).toBeVisible();
  await expect(page.getByTestId('flagged-word')).toHaveText(['milk']);
  await expect(text(page, /^0\.1 g$/)).toBeVisible();
  await expect(text(page, /Taken from Open Food Facts less than a minute ago/)).toBeVisible();
  await expect(text(page, 'Open Database License')).toBeVisible();
  await expect(text(page, 'Not medical advice')).toBeVisible();

  await button(page, 'Rescan').click();
  await expect(text(page, 'Point at a barcode')).toBeVisible();
});

test('a mistyped barcode names the cause and keeps what was typed', async ({ page }) => {
  await typeBarcode(page, '12345');
  await expect(text(page, 'A barcode has 8 to 14 digits.')).toBeVisible();
  await expect(field(page, 'Barcode')).toHaveValue('12345');

  await field(page, 'Barcode').fill('5000000000129');
  await button(page, 'Look up').click();
  await expect(heading(page, 'Product not found')).toBeVisible();
  await expect(text(page, 'check the number')).toBeVisible();
});

test('the product in a Digital Link QR is looked up, and any other QR is not', async ({ page }) => {
  await showBarcode(page, 'https://example.org/menu', 'QRCode');
  await expect(text(page, 'That code names no product')).toBeVisible();
  await showBarcode(page, `https://example.org/01/0${SAMPLE_BARCODES.water}/10/A1`, 'QRCode');
  await expect(heading(page, 'Still spring water')).toBeVisible();
});

test('the camera reads again after its decoder failed to load', async ({ page }) => {
  await page.route('**/zxing_reader*.wasm', (route) => route.abort());
  const failed = page.waitForEvent('requestfailed');
  await page.reload();
  await failed;
  await page.unrouteAll();
  await scanBarcode(page, SAMPLE_BARCODES.water);
  await expect(heading(page, 'Still spring water')).toBeVisible();
});

test('a product with no ingredient list is never Suitable, and offers the photograph', async ({ page }) => {
  await typeBarcode(page, SAMPLE_BARCODES.noIngredients);
  await expect(badge(page)).toHaveText('Caution');
  await expect(text(page, 'Ingredients could not be checked – Caution for Minh')).toBeVisible();
  await expect(text(page, 'Nutrition data unavailable')).toBeVisible();
  await expect(button(page, 'Photograph ingredients')).toBeInViewport();
});

test('an in-store code warns that the match may be another product', async ({ page, foodDatabase }) => {
  foodDatabase.add(yogurt('2100000000012'));
  await typeBarcode(page, '2100000000012');
  await expect(text(page, 'the match may be another product')).toBeInViewport();
});

test('a provider fault is a failed lookup, never "not found", and can be retried', async ({ page, foodDatabase }) => {
  foodDatabase.add(yogurt('5000000000135'));
  foodDatabase.fail('htmlNotFound');
  await typeBarcode(page, '5000000000135');
  await expect(heading(page, 'The lookup failed')).toBeVisible();

  foodDatabase.fail();
  await expect(async () => {
    if (await button(page, 'Try again').isVisible()) await button(page, 'Try again').click({ timeout: 1000 });
    await expect(badge(page)).toHaveText('Conflict', { timeout: 2000 });
  }).toPass();
});

test('an uncached code scanned offline is kept, and looked up when the connection returns', async ({
  page,
  context,
  account,
  foodDatabase,
}) => {
  foodDatabase.add(yogurt('5000000000142'));
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await typeBarcode(page, '5000000000142');
  await expect(heading(page, 'Kept for later')).toBeVisible();
  await expect(button(page, 'Photograph ingredients')).toBeVisible();

  await context.setOffline(false);
  await expect(badge(page)).toHaveText('Conflict');
  await expect.poll(() => account.call('GET', '/scans')).toMatchObject({ items: [{ productKey: '5000000000142' }] });
});

test('past 30 days a record that cannot be refreshed is shown with its age', async ({
  page,
  context,
  foodDatabase,
}) => {
  foodDatabase.add(yogurt('5000000000159'));
  await typeBarcode(page, '5000000000159');
  await expect(badge(page)).toBeVisible();
  await goBack(page);

  await context.setOffline(true);
  await page.clock.setSystemTime(Date.now() + 62 * 24 * 60 * 60 * 1000);
  await typeBarcode(page, '5000000000159');
  await expect(text(page, 'This data is from 2 months ago')).toBeInViewport();
  await expect(button(page, 'Photograph ingredients')).toBeInViewport();
});

test('a call that gets no answer shows progress and ends at 15 seconds', async ({ page }) => {
  await page.route('**/products/*', () => {});
  await typeBarcode(page, '5000000000166');
  await expect(text(page, 'Looking up 5000000000166')).toBeVisible();
  await expect(text(page, 'did not answer within 15 seconds')).toBeVisible({ timeout: 25_000 });
});

test('alternatives are safer products of the same kind, and each opens its result', async ({ page }) => {
  await scanBarcode(page, SAMPLE_BARCODES.hazelnutSpread);
  await button(page, 'Alternatives').click();

  const cards = page.getByTestId('alternative');
  await expect(cards).toHaveText(Array(4).fill(/spread.*Minh: (Suitable|Caution)/));
  await expect(cards.first()).toContainText('Lan: Suitable');
  await cards.first().click();
  await expect(badge(page)).toHaveText('Suitable');

  await button(page, 'Alternatives').click();
  await expect(heading(page, 'No safer alternative found')).toBeVisible();
});

test('a report of wrong data is checked for length and reaches the server', async ({ page, account }) => {
  await typeBarcode(page, SAMPLE_BARCODES.water);
  await button(page, 'Report wrong data').click();
  await field(page, 'What is wrong?').fill('x'.repeat(501));
  await button(page, 'Send report').click();
  await expect(text(page, 'A note has at most 500 characters.')).toBeVisible();

  await field(page, 'What is wrong?').fill('The bottle holds two litres.');
  await button(page, 'Send report').click();
  await expect.poll(async () => JSON.stringify(await account.call('GET', '/me/export'))).toContain('holds two litres');
});

test('an ingredient that the reader does not know is named beside the badge', async ({ page, foodDatabase }) => {
  const code = '4006381339995';
  foodDatabase.add({ ...yogurt(code), ingredients_text: 'Rice, water, sugar, kaya (20%), salt.' });
  await scanBarcode(page, code);
  await expect(badge(page)).toContainText('Suitable');
  await expect(text(page, 'Not recognised, so check these yourself: kaya')).toBeInViewport();
});
