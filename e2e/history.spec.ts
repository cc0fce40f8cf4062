import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { Profile } from '@scanner/core/model';
import type { DemoClient } from '../scripts/demoClient';
import { FOODS } from '../server/src/products/samples/foods';
import { sampleBarcode, type SampleFacts } from '../server/src/products/samples/sample';
import { badge, button, CHILD, expect, goBack, openTab, signIn, swipeLeft, test, text, typeBarcode } from './support';
import { buyPremium } from './support/premium';

const rows = (page: Page) => page.getByTestId('history').getByRole('group');
const row = (page: Page, name: string) => page.getByRole('group', { name });
const ad = (page: Page) => page.getByTestId('ad').filter({ visible: true });

/** Oldest first, as another device would have sent them. */
async function addScans(account: DemoClient, { id }: Profile, foods: SampleFacts[]) {
  for (const [index, food] of foods.entries()) {
    const scannedAt = new Date(Date.now() - (foods.length - index) * 60_000).toISOString();
    const scan = { id: randomUUID(), productKey: sampleBarcode(food), memberIds: [id], scannedAt };
    await account.call('POST', '/scans', scan);
  }
}

test.describe('History', { tag: '@journal' }, () => {
  test('keeps its order through opening, deleting and undoing, and adds several to the journal', async ({
    page,
    account,
  }) => {
    const [minh] = await account.addFamily({ ...CHILD, allergies: ['peanut'] });
    await addScans(account, minh!, [FOODS.peanutBar, FOODS.sweetCereal, FOODS.water]);
    await signIn(page, account.email);
    await openTab(page, 'History');
    const inOrder = [/water.*Suitable/, /corn.*Caution/, /Peanut.*Conflict/];
    await expect(rows(page)).toHaveText(inOrder);

    await row(page, 'Peanut').getByRole('button').first().click();
    await expect(badge(page)).toHaveText('Conflict');
    await goBack(page);
    await expect(rows(page)).toHaveText(inOrder);

    await swipeLeft(row(page, 'corn'));
    await expect(rows(page)).toHaveCount(2);
    await button(page, 'Undo').click();
    await expect(rows(page)).toHaveText(inOrder);

    await button(page, 'Select').click();
    for (const name of ['water', 'corn']) await row(page, name).getByRole('checkbox').click();
    await button(page, 'Add to journal').click();
    await buyPremium(page);
    await expect(text(page, '2 products added to the journal')).toBeVisible();

    await button(page, 'More for Peanut crunch bar').click();
    await button(page, 'Delete').click();
    await expect(rows(page)).toHaveCount(2);
    await button(page, 'Select').click();
    for (const name of ['water', 'corn']) await row(page, name).getByRole('checkbox').click();
    await button(page, 'Delete').click();
    await expect(text(page, 'No scans yet')).toBeVisible();

    const count = async (path: string) => (await account.call<{ items: unknown[] }>('GET', path)).items.length;
    await expect.poll(async () => [await count('/scans'), await count('/journal')]).toEqual([0, 2]);
  });

  test('finds a scan far down the list, by today’s level or by name', async ({ page, account }) => {
    const [minh] = await account.addFamily(CHILD);
    await addScans(account, minh!, [FOODS.peanutBar, ...Array<SampleFacts>(230).fill(FOODS.water)]);
    await signIn(page, account.email);
    await openTab(page, 'History');

    await page.getByRole('checkbox', { name: 'Conflict' }).click();
    await expect(text(page, 'No scan matches')).toBeVisible();
    await account.call('PUT', '/profiles', { ...minh, allergies: ['peanut'] });
    await page.context().setOffline(true);
    await page.context().setOffline(false);
    await expect(rows(page)).toHaveText([/Peanut crunch bar.*Conflict/]);

    await page.getByRole('checkbox', { name: 'Conflict' }).click();
    await expect(rows(page).first()).toContainText('water');
    await page.mouse.move(200, 500);
    await expect(async () => {
      await page.mouse.wheel(0, 4000);
      await expect(row(page, 'Peanut')).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [0], timeout: 60_000 });
    await page.getByRole('searchbox').fill('  pantry CRÚNCH');
    await expect(rows(page)).toHaveText([/Peanut crunch bar/]);
  });

  test('shows a scan as waiting until it is looked up', async ({ page, context, account }) => {
    await account.addFamily(CHILD);
    await signIn(page, account.email);
    await expect(button(page, 'Type a code')).toBeVisible();
    await context.setOffline(true);
    for (const code of ['4006381333931', sampleBarcode(FOODS.water)]) {
      await typeBarcode(page, code);
      await expect(text(page, 'Kept for later')).toBeVisible();
      await goBack(page);
    }
    await openTab(page, 'History');
    await expect(rows(page)).toHaveText([/Waiting for lookup/, /Waiting for lookup/]);
    await expect(text(page, /^Offline\./)).toBeVisible();
    await context.setOffline(false);
    await expect(rows(page)).toHaveText([/Still spring water.*Suitable/, /4006381333931.*Not found/]);
  });

  test('is the only place with an ad, and only for free users', async ({ page, account }) => {
    const [minh] = await account.addFamily(CHILD);
    await addScans(account, minh!, [FOODS.water]);
    await signIn(page, account.email);
    for (const tab of ['Scan', 'Journal', 'Family', 'Settings']) {
      await openTab(page, tab);
      await expect(page.getByTestId('ad')).toHaveCount(0);
    }
    await openTab(page, 'History');
    await expect(ad(page)).toBeVisible();
    await row(page, 'water').getByRole('button').first().click();
    await expect(badge(page)).toBeVisible();
    await expect(ad(page)).toBeHidden();
    await goBack(page);
    await button(page, 'Remove ads').click();
    await buyPremium(page);
    await expect(page.getByTestId('ad')).toHaveCount(0);
  });
});
