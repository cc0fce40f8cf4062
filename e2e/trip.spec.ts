import type { Page } from '@playwright/test';
import type { Purchase } from '@scanner/core/model';
import { FOODS } from '../server/src/products/samples/foods';
import { sampleBarcode, type SampleFacts } from '../server/src/products/samples/sample';
import {
  badge,
  button,
  CHILD,
  expect,
  field,
  goBack,
  heading,
  PARENT,
  showBarcode,
  showNothing,
  signIn,
  test,
  text,
  typeBarcode,
} from './support';
import { buyPremium, endSubscription } from './support/premium';

const ALLERGIC_CHILD = { ...CHILD, allergies: ['peanut'] };
const UNKNOWN_CODE = '4006381333931';
/** Longer than the gap after which the scanner takes a code for a new one. */
const OUT_OF_VIEW_MS = 2500;

const lastScan = (page: Page) => page.getByTestId('last-scan');
const conflict = (page: Page) => page.getByRole('dialog', { name: 'Conflict for Minh' });
const line = (page: Page, name: string) => page.getByTestId('basket-line').filter({ hasText: name });
const type = (page: Page, food: SampleFacts) => typeBarcode(page, sampleBarcode(food));

async function holdUp(page: Page, food: SampleFacts, itemsAfter: string) {
  await showBarcode(page, sampleBarcode(food));
  await expect(heading(page, itemsAfter)).toBeVisible();
  await showNothing(page);
}

test.describe('a shopping trip', { tag: '@journal' }, () => {
  test('logs five products by the camera, partly offline, across a reload', async ({ page, context, account }) => {
    const [lan, minh] = await account.addFamily(PARENT, ALLERGIC_CHILD);
    await signIn(page, account.email);
    await button(page, 'Trip').click();
    await buyPremium(page);

    await test.step('a code that is held in view adds one, and shown again adds another', async () => {
      await showBarcode(page, sampleBarcode(FOODS.water));
      await expect(badge(page)).toHaveText('Suitable');
      await page.waitForTimeout(2 * OUT_OF_VIEW_MS);
      await expect(heading(page, '1 item')).toBeVisible();
      await showNothing(page);
      await page.waitForTimeout(OUT_OF_VIEW_MS);
      await holdUp(page, FOODS.water, '2 items');
    });

    await test.step('a Caution says why, and a Conflict stops the flow', async () => {
      await holdUp(page, FOODS.sweetCereal, '3 items');
      await expect(badge(page)).toHaveText('Caution');
      await expect(lastScan(page)).toContainText(/sugar.*Minh/i);
      await showBarcode(page, sampleBarcode(FOODS.peanutBar));
      await expect(conflict(page)).toContainText('Contains peanut');
      await showNothing(page);
      await button(page, 'Keep it for Lan only').click();
      await expect(lastScan(page)).toContainText('Not for Minh: Contains peanut');
    });

    await page.reload();
    await button(page, 'Basket (4)').click();
    await holdUp(page, FOODS.water, '5 items');

    await test.step('offline, products are kept unchecked, and a Conflict among them stops the flow later', async () => {
      await context.setOffline(true);
      await holdUp(page, FOODS.oatBar, '6 items');
      await expect(lastScan(page)).toContainText('looked up as soon as it can be');
      await expect(badge(page)).toBeHidden();
      await holdUp(page, FOODS.puffedRice, '7 items');
      await expect(text(page, '2 not checked')).toBeVisible();
      await context.setOffline(false);
      await expect(conflict(page)).toContainText('May contain peanut');
      await button(page, 'Keep it for everyone').click();
      await expect(text(page, /not checked/i)).toBeHidden();
    });

    await button(page, 'Done').click();
    await context.setOffline(true);
    await field(page, 'Shop (optional)').fill('Chợ Bến Thành');
    await button(page, 'Save 7 items').click();
    await expect(text(page, /5 products added to the journal/)).toBeVisible();
    await context.setOffline(false);

    const saved = async () => (await account.call<{ items: Purchase[] }>('GET', '/journal')).items;
    await expect.poll(async () => (await saved()).length).toBe(5);
    const purchases = new Map((await saved()).map((purchase) => [purchase.productKey, purchase]));
    const bought = (food: SampleFacts) => purchases.get(sampleBarcode(food));
    expect(bought(FOODS.water)).toMatchObject({ quantity: 3, shop: 'Chợ Bến Thành' });
    expect(bought(FOODS.peanutBar)).toMatchObject({ memberIds: [lan!.id], knownConflictIds: [] });
    expect(bought(FOODS.oatBar)).toMatchObject({ knownConflictIds: [minh!.id] });
    expect((await account.call<{ items: unknown[] }>('GET', '/scans')).items).toHaveLength(5);
  });

  test('a Conflict that comes to light under an open sheet is shown once that closes', async ({ page, account }) => {
    await account.addFamily(ALLERGIC_CHILD);
    await account.subscribe();
    await signIn(page, account.email);
    await button(page, 'Trip').click();
    let answer = () => {};
    const answered = new Promise<void>((resolve) => (answer = resolve));
    await page.route('**/products/*', (route) => answered.then(() => route.continue()));
    await type(page, FOODS.peanutBar);
    await button(page, 'Type a code').click();

    answer();
    await expect(badge(page)).toHaveText('Conflict');
    await expect(page.locator('[aria-modal]')).toHaveCount(1);
    await button(page, 'Close').click();
    await expect(conflict(page)).toBeVisible();
  });

  test('cannot be saved past an unanswered Conflict, and can be corrected', async ({ page, account }) => {
    await account.addFamily(PARENT, ALLERGIC_CHILD);
    await account.subscribe();
    await signIn(page, account.email);
    await button(page, 'Trip').click();
    await type(page, FOODS.water);
    await type(page, FOODS.peanutBar);
    await conflict(page).getByRole('button', { name: 'Close' }).click();

    await expect(button(page, /^Save/)).toBeHidden();
    await line(page, 'Peanut')
      .getByRole('button', { name: /Peanut crunch bar/ })
      .click();
    await expect(badge(page)).toHaveText('Conflict');
    await goBack(page);
    await button(page, 'Decide on 1 Conflict').click();
    await button(page, 'Leave it out').click();
    await expect(line(page, 'Peanut')).toBeHidden();
    await button(page, 'Undo').click();
    await button(page, 'Keep it for Lan only').click();

    await line(page, 'Peanut').getByRole('button', { name: 'For Lan' }).click();
    await line(page, 'Peanut').getByRole('checkbox', { name: 'Minh' }).click();
    await button(page, 'Leave it out').click();
    await line(page, 'water').getByRole('button', { name: 'One more' }).dblclick();

    await field(page, 'Shop (optional)').fill('Corner shop');
    await field(page, 'Date bought').fill('31/02/2026');
    await button(page, 'Save 3 items').click();
    await expect(text(page, /Enter a real date/)).toBeVisible();
    await goBack(page);
    await button(page, 'Done').click();
    await expect(field(page, 'Shop (optional)')).toHaveValue('Corner shop');
    await field(page, 'Date bought').fill('28/02/2026');

    await button(page, 'Save 3 items').click();
    await expect(text(page, /Added to the journal/)).toBeVisible();
    await button(page, 'Undo').click();
    await page.getByRole('tab', { name: 'Scan' }).click();
    await expect(button(page, 'Basket (3)')).toBeVisible();
  });

  test('checks an unknown product by its label, and keeps the basket through a lapse', async ({ page, account }) => {
    await account.addFamily(ALLERGIC_CHILD);
    await account.subscribe();
    await signIn(page, account.email);
    await button(page, 'Trip').click();
    await showBarcode(page, UNKNOWN_CODE);
    await expect(lastScan(page)).toContainText('Product not found');
    await button(page, 'Photograph ingredients').click();
    await button(page, 'Type or paste instead').click();
    await field(page, 'Ingredient list').fill('Rice, groundnuts, salt');
    await button(page, 'Check ingredients').click();
    await expect(badge(page).last()).toHaveText('Conflict');
    await goBack(page);
    await button(page, 'Keep it anyway').click();
    // The product has been in front of the camera all along.
    await page.waitForTimeout(OUT_OF_VIEW_MS);
    await expect(heading(page, '1 item')).toBeVisible();

    await endSubscription(account);
    await page.reload();
    await page.getByRole('tab', { name: 'Settings' }).click();
    await expect(heading(page, 'Premium has ended')).toBeVisible();
    await page.getByRole('tab', { name: 'Scan' }).click();
    await button(page, 'Basket (1)').click();
    await button(page, 'Keep it anyway').click();
    await button(page, 'Done').click();
    await button(page, 'Save 1 item').click();
    await buyPremium(page);
    await expect(text(page, /Added to the journal/)).toBeVisible();
  });
});
