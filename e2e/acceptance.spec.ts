// The acceptance checks of the photograph and of the monthly report are in label.spec.ts and report.spec.ts.
import { SAMPLE_BARCODES } from '../server/src/products/samples';
import {
  badge,
  button,
  CHILD,
  enterCode,
  expect,
  field,
  goBack,
  heading,
  openTab,
  PARENT,
  scanBarcode,
  signIn,
  test,
  text,
  typeBarcode,
} from './support';

const { peanutBar, sweetCereal } = SAMPLE_BARCODES;
const ALLERGIC_CHILD = { ...CHILD, allergies: ['peanut'] };

test.describe('acceptance', { tag: '@acceptance' }, () => {
  test('1: the disclaimer must be ticked before sign-in', async ({ page }) => {
    await page.goto('/');
    await expect(text(page, 'The printed label is the authority')).toBeVisible();
    await expect(button(page, 'Continue')).toBeDisabled();
    await expect(field(page, 'E-mail address')).toBeHidden();

    await page.getByRole('checkbox', { name: 'I understand' }).click();
    await button(page, 'Continue').click();
    await expect(field(page, 'E-mail address')).toBeVisible();
  });

  test('2: Scan asks for a profile first', async ({ page, account }) => {
    await signIn(page, account.email);
    await button(page, 'Continue').click();
    await expect(heading(page, 'Add yourself first')).toBeVisible();

    await openTab(page, 'Scan');
    await expect(heading(page, 'Add a profile first')).toBeVisible();
    await expect(page.locator('video')).toHaveCount(0);
  });

  test('3: a peanut allergy and a peanut tag give a red Conflict that names peanut', async ({
    page,
    account,
    foodDatabase,
  }) => {
    // The text hides it, so only the tag can tell.
    foodDatabase.add({
      code: '5000000000012',
      product_name: 'Snack mix',
      ingredients_text: 'Rice, seasoning, salt.',
      allergens_tags: ['en:peanuts'],
    });
    await signIn(page, account.email);
    await page.getByRole('switch', { name: 'Process health data' }).click();
    await button(page, 'Continue').click();
    await button(page, 'Add').click();
    await field(page, 'Name').fill('Minh');
    await field(page, 'Birth year').fill('1990');
    await page.getByRole('checkbox', { name: 'Peanut' }).click();
    await button(page, 'Save').click();
    await expect(text(page, 'You · Adult · 1 allergy')).toBeVisible();

    await openTab(page, 'Scan');
    await scanBarcode(page, '5000000000012');
    await expect(badge(page)).toHaveText('Conflict');
    await expect(page.getByRole('alert')).toHaveCSS('background-color', 'rgb(255, 90, 90)');
    await expect(text(page, 'Contains peanut – Conflict for Minh')).toBeInViewport();
  });

  test('4: 15 g of sugar is a Caution for a six-year-old, and Suitable for an adult alone', async ({
    page,
    account,
  }) => {
    await account.addFamily(PARENT, CHILD);
    await signIn(page, account.email);
    await scanBarcode(page, sweetCereal);
    await expect(badge(page)).toHaveText('Caution');
    await expect(page.getByTestId('member-verdict')).toHaveText([/^Minh.*Caution.*sugar/, /^Lan.*Suitable/]);

    await goBack(page);
    await page.getByRole('checkbox', { name: 'Minh' }).click();
    await typeBarcode(page, sweetCereal);
    await expect(badge(page)).toHaveText('Suitable');
    await expect(text(page, 'Not checked for Minh')).toBeInViewport();
  });

  test.describe('with the camera denied', () => {
    test.use({ permissions: [] });

    test('6: Scan explains, and offers the settings and manual entry', async ({ page, account }) => {
      await account.addFamily(PARENT);
      await signIn(page, account.email);
      await button(page, 'Allow the camera').or(button(page, 'Open settings')).click();
      await expect(heading(page, 'The camera is not allowed')).toBeVisible();
      await button(page, 'Open settings').click();
      await expect(text(page, 'Allow the camera in this site’s settings')).toBeVisible();

      await typeBarcode(page, sweetCereal);
      await expect(badge(page)).toHaveText('Suitable');
    });
  });

  test('7: offline, a cached product is judged by the rules, and AI needs a connection', async ({
    page,
    context,
    account,
  }) => {
    await account.addFamily(PARENT, ALLERGIC_CHILD);
    await signIn(page, account.email);
    await scanBarcode(page, peanutBar);
    await expect(badge(page)).toHaveText('Conflict');
    // After a restart the product can only come from the device's store.
    await page.reload({ waitUntil: 'networkidle' });
    await expect(text(page, 'Point at a barcode')).toBeVisible();

    await context.setOffline(true);
    await scanBarcode(page, peanutBar);
    await expect(text(page, 'Contains peanut – Conflict for Minh')).toBeVisible();
    await expect(page.getByTestId('ai-card')).toContainText('Needs connection');
    await button(page, 'Alternatives').click();
    await expect(heading(page, 'Needs connection')).toBeVisible();
  });

  test('8: an unknown barcode is not found, and offers the photograph', async ({ page, account }) => {
    await account.addFamily(PARENT);
    await signIn(page, account.email);
    await scanBarcode(page, '5000000000029');
    await expect(heading(page, 'Product not found')).toBeVisible();
    await expect(text(page, 'check the number')).toBeHidden();
    await expect(button(page, 'Photograph ingredients')).toBeVisible();
  });

  test('10: withdrawing consent clears and locks the allergies, and leaves the age rules', async ({
    page,
    account,
  }) => {
    await account.addFamily(PARENT, { ...ALLERGIC_CHILD, avoidTerms: ['palm oil'] });
    await signIn(page, account.email);
    await openTab(page, 'Settings');
    await page.getByRole('switch', { name: 'Process health data' }).click();
    await button(page, 'Withdraw and erase').click();

    await openTab(page, 'Family');
    await page.getByRole('button', { name: 'Minh' }).click();
    const peanut = page.getByRole('checkbox', { name: 'Peanut' });
    await expect(peanut).not.toBeChecked();
    await expect(peanut).toBeDisabled();
    await expect(field(page, 'Ingredient to avoid')).not.toBeEditable();
    await expect(page.getByRole('checkbox', { name: 'palm oil' })).toBeHidden();
    await goBack(page);

    await openTab(page, 'Scan');
    await scanBarcode(page, peanutBar);
    await expect(badge(page)).toHaveText('Caution');
    await expect(text(page, /sugar.* – Caution for Minh/)).toBeVisible();
    await expect(text(page, 'Allergies and conditions were not checked')).toBeInViewport();
    await expect.poll(async () => JSON.stringify(await account.call('GET', '/profiles'))).not.toMatch(/peanut|palm/);
  });

  test('11: deleting the account signs out, and signing in again shows an empty app', async ({ page, account }) => {
    await account.addFamily(PARENT, ALLERGIC_CHILD);
    await signIn(page, account.email);
    await scanBarcode(page, peanutBar);
    await goBack(page);
    await openTab(page, 'Settings');
    await button(page, 'Delete account').click();
    await button(page, 'Delete everything').click();
    await expect(heading(page, 'Sign in')).toBeVisible();

    await enterCode(page, account.email);
    await expect(page.getByRole('switch', { name: 'Process health data' })).not.toBeChecked();
    await button(page, 'Continue').click();
    await expect(heading(page, 'Add yourself first')).toBeVisible();
    await openTab(page, 'History');
    await expect(heading(page, 'No scans yet')).toBeVisible();
  });
});
