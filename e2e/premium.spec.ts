import { FOODS } from '../server/src/products/samples/foods';
import { sampleBarcode } from '../server/src/products/samples/sample';
import { badge, button, expect, goBack, heading, openTab, PARENT, signIn, test, text, typeBarcode } from './support';
import { buyPremium, endSubscription, payStore, upgradeSheet } from './support/premium';

test.describe('Premium', { tag: '@journal' }, () => {
  test('keeps a queued entry through a lapse, asks once, and sends it after a restore', async ({
    page,
    context,
    account,
  }) => {
    await account.addFamily(PARENT);
    await account.subscribe();
    await signIn(page, account.email);
    await typeBarcode(page, sampleBarcode(FOODS.water));
    await expect(badge(page)).toBeVisible();
    await context.setOffline(true);
    await button(page, 'Add to journal').click();
    await expect(text(page, 'Added to the journal')).toBeVisible();
    await goBack(page);

    await endSubscription(account);
    await context.setOffline(false);
    await expect(upgradeSheet(page)).toContainText('Premium has ended');
    await button(page, 'Close').click();
    await page.reload();
    await openTab(page, 'Settings');
    await expect(text(page, '1 journal change is kept on this device')).toBeVisible();
    await button(page, 'Restore purchase').click();
    await expect(text(page, 'no running subscription')).toBeVisible();
    await expect(upgradeSheet(page)).toBeHidden();

    await payStore(account);
    await button(page, 'Restore purchase').click();
    await expect(heading(page, 'Premium is active')).toBeVisible();
    await expect.poll(async () => (await account.call<{ items: unknown[] }>('GET', '/journal')).items).toHaveLength(1);
    await expect(text(page, '1 journal change is kept on this device')).toBeHidden();
  });

  test('opens the sheet when a call is refused, and repeats the call after the purchase', async ({ page, account }) => {
    await account.addFamily(PARENT);
    await account.subscribe();
    await signIn(page, account.email);
    await openTab(page, 'Journal');
    // The subscription ends just before the report is asked for, so the app still believes in it.
    await page.route('**/reports/*', (route) => endSubscription(account).then(() => route.continue()), { times: 1 });
    await button(page, 'Monthly report').click();
    await buyPremium(page);
    await expect(text(page, 'Not enough purchases')).toBeVisible();
  });

  test('delivers a receipt that could not be sent, even after a restart', async ({ page, account }) => {
    await account.addFamily(PARENT);
    await signIn(page, account.email);
    await openTab(page, 'Settings');
    await page.route('**/billing/receipts', (route) => route.abort());
    await button(page, 'Get Premium').click();
    await expect(upgradeSheet(page)).toContainText('Sandbox store: no money is taken');
    await button(page, 'Subscribe').click();
    await expect(upgradeSheet(page)).toContainText('The store took your purchase');

    await page.reload();
    await openTab(page, 'Settings');
    await expect(heading(page, 'Free plan')).toBeVisible();
    await page.unroute('**/billing/receipts');
    await expect(heading(page, 'Premium is active')).toBeVisible();
  });

  test('notices a subscription that runs out while the app is open and offline', async ({ page, context, account }) => {
    await account.addFamily(PARENT);
    await account.subscribe();
    await page.clock.install();
    await signIn(page, account.email);
    await openTab(page, 'Settings');
    await expect(heading(page, 'Premium is active')).toBeVisible();
    await context.setOffline(true);
    await page.clock.setSystemTime(Date.now() + 32 * 24 * 60 * 60 * 1000);
    await page.clock.fastForward('01:00');
    await expect(heading(page, 'Premium has ended')).toBeVisible();
  });

  test('says that the store is unavailable where there is none, and grants nothing', async ({ page, account }) => {
    await account.addFamily(PARENT);
    // Production, the mode with no store, answers over HTTPS only.
    const info = await account.call<object>('GET', '/server-info');
    await page.route('**/server-info', (route) => route.fulfill({ json: { ...info, store: 'none' } }));
    await signIn(page, account.email);
    await button(page, 'Trip').click();
    await expect(upgradeSheet(page)).toContainText('The store is unavailable');
    await expect(button(page, 'Subscribe')).toBeHidden();
    await button(page, 'Close').click();
    await expect(button(page, 'Done')).toBeHidden();
    await openTab(page, 'Settings');
    await expect(heading(page, 'Free plan')).toBeVisible();
    await expect(text(page, 'The store is unavailable')).toBeVisible();
  });
});
