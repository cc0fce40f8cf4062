import type { Page, Route } from '@playwright/test';
import { shiftMonth, thisMonth } from '@scanner/core/journal';
import type { DemoClient } from '../scripts/demoClient';
import { SAMPLE_BARCODES } from '../server/src/products/samples';
import { button, expect, goBack, heading, openTab, PARENT, signIn, test, text, typeBarcode } from './support';
import { buyPremium, endSubscription, upgradeSheet } from './support/premium';

type Basket = Partial<Record<keyof typeof SAMPLE_BARCODES, number>>;

/** With a peanut allergy: six Suitable items, three Caution and one Conflict, which score 75. */
const BASKET: Basket = { water: 4, riceNoodles: 1, puffedRice: 1, butterBiscuits: 3, peanutBar: 1 };
const ALLERGIC_PARENT = { ...PARENT, allergies: ['peanut'] };

async function buy(account: DemoClient, members: { id: string }[], basket: Basket, month = thisMonth()) {
  for (const [sample, quantity] of Object.entries(basket)) {
    const productKey = SAMPLE_BARCODES[sample as keyof Basket];
    const memberIds = members.map(({ id }) => id);
    const scan = await account.call<{ id: string }>('POST', '/scans', { productKey, memberIds });
    await account.call('POST', '/journal', { scanId: scan.id, quantity, boughtOn: `${month}-01` });
  }
}

async function openReport(page: Page) {
  await openTab(page, 'Journal');
  await button(page, 'Monthly report').click();
}

const score = (page: Page, value: number) => page.getByRole('img', { name: `Health score ${value} out of 100` });

test(
  '9: a free user gets the upgrade sheet, and after buying, the report',
  { tag: '@acceptance' },
  async ({ page, account }) => {
    // Purchases from an earlier subscription, so that the report has something to show.
    await account.subscribe();
    await buy(account, await account.addFamily(ALLERGIC_PARENT), BASKET);
    await endSubscription(account);

    await signIn(page, account.email);
    await openReport(page);
    await expect(upgradeSheet(page)).toBeVisible();
    await expect(text(page, 'Health score')).toHaveCount(0);

    await buyPremium(page);
    await expect(score(page, 75)).toBeVisible();
    await expect(text(page, 'Suitable counts 100, Caution 50 and Conflict 0, weighted by quantity')).toBeVisible();
    await expect(page.getByRole('img', { name: 'Suitable 60%, Caution 30%, Conflict 10%' })).toBeVisible();
    await expect(heading(page, 'AI advice')).toBeVisible();
    await expect(text(page, 'This demo has no AI model')).toBeVisible();
  },
);

test('a month needs five purchases, and one that is still queued counts', async ({ page, account }) => {
  await account.subscribe();
  const family = await account.addFamily(ALLERGIC_PARENT);
  const { peanutBar, ...fourPurchases } = BASKET;
  await buy(account, family, fourPurchases);
  await buy(account, family, { ...BASKET, water: 14 }, shiftMonth(thisMonth(), -1));
  await signIn(page, account.email);
  await openReport(page);
  await expect(heading(page, 'Not enough purchases')).toBeVisible();
  await button(page, 'Previous month').click();
  await expect(score(page, 88)).toBeVisible();

  await goBack(page);
  await openTab(page, 'Scan');
  await typeBarcode(page, SAMPLE_BARCODES.peanutBar);
  await page.route('**/journal', (route) => route.abort());
  await button(page, 'Add to journal').click();
  await expect(text(page, 'Added to the journal')).toBeVisible();
  await goBack(page);
  await openReport(page);
  await expect(heading(page, 'Needs connection')).toBeVisible();

  await page.unrouteAll();
  await expect(score(page, 75)).toBeVisible();
});

test('the figures and their own advice never wait for the AI, and outlast its failure', async ({ page, account }) => {
  await account.subscribe();
  await buy(account, await account.addFamily(ALLERGIC_PARENT), BASKET);
  await signIn(page, account.email);
  const held = new Promise<Route>((resolve) => void page.route(/askModel=true/, resolve));
  await openReport(page);
  await expect(score(page, 75)).toBeVisible();
  await expect(text(page, 'Asking the AI')).toBeVisible();

  await (await held).abort();
  await expect(text(page, 'Asking the AI')).toHaveCount(0);
  await expect(score(page, 75)).toBeVisible();
  await expect(text(page, '3 items were high in sugar')).toBeVisible();
  await expect(text(page, /\bAI\b/)).toHaveCount(0);
});
