import type { Page } from '@playwright/test';
import { typedDay } from '@scanner/core/journal';
import { SAMPLE_BARCODES } from '../server/src/products/samples';
import {
  badge,
  button,
  CHILD,
  expect,
  field,
  goBack,
  heading,
  openTab,
  PARENT,
  signIn,
  swipeLeft,
  test,
  text,
  typeBarcode,
} from './support';
import { buy, chip, choose, daysAgo, LAST_MONTH, openJournal, row, rows, stored } from './support/journal';
import { buyPremium } from './support/premium';

const { peanutBar, puffedRice, yogurt, water } = SAMPLE_BARCODES;

test.describe('the journal', { tag: '@journal' }, () => {
  test('an add that needs an upgrade completes after it, and can be undone or edited', async ({ page, account }) => {
    const [, minh] = await account.addFamily(PARENT, { ...CHILD, allergies: ['peanut'] });
    await openJournal(page, account);
    await expect(text(page, 'nothing in it is deleted')).toBeVisible();

    await openTab(page, 'Scan');
    await typeBarcode(page, peanutBar);
    await button(page, 'Add to journal').click();
    await buyPremium(page);
    await expect(text(page, 'Added to the journal · Conflict for Minh')).toBeVisible();
    await button(page, 'Undo').click();
    await expect(text(page, 'Bought once')).toBeHidden();

    await button(page, 'Add to journal').click();
    await button(page, 'Edit').click();
    await button(page, 'One more').click();
    await button(page, 'Save').click();
    await expect(button(page, 'In the journal')).toBeVisible();
    await expect.poll(() => stored(account)).toMatchObject([{ quantity: 2, knownConflictIds: [minh!.id] }]);

    await text(page, 'Bought once').click();
    await button(page, 'Buy again').click();
    await expect(text(page, 'Last: Today · 4 items')).toBeVisible();
    await expect(row(page, 'Today')).toHaveCount(2);
  });

  test('any field can be edited, and a delete by swipe, menu or selection can be undone', async ({ page, account }) => {
    const family = await account.addFamily(PARENT, { ...CHILD, allergies: ['milk'] });
    await account.subscribe();
    await buy(account, water, family);
    await buy(account, yogurt, family, { knownConflictIds: [family[1]!.id] });
    await openJournal(page, account);
    await expect(row(page, 'Plain yogurt')).toContainText('Conflict · Lan, Minh');

    await choose(page, 'Plain yogurt', 'Edit');
    await field(page, 'Quantity').fill('3');
    await chip(page, 'Minh').click();
    await field(page, 'Shop (optional)').fill('Chợ Bến Thành');
    await field(page, 'Note (optional)').fill('For breakfast');
    await button(page, 'Save').click();
    await expect(row(page, 'Plain yogurt')).toContainText('Suitable · Lan · Chợ Bến Thành');
    await expect(page.getByTestId('month-summary')).toContainText(/4 items.*100%Suitable/);

    await swipeLeft(row(page, 'Plain yogurt'));
    await expect(row(page, 'Plain yogurt')).toBeHidden();
    await button(page, 'Undo').click();
    await expect(row(page, 'Plain yogurt')).toContainText('For breakfast');

    await choose(page, 'Plain yogurt', 'Select several');
    await chip(page, 'Still spring water').click();
    await button(page, 'Delete').click();
    await expect(heading(page, 'Nothing bought yet')).toBeVisible();
    await button(page, 'Undo').click();

    await choose(page, 'Still spring water', 'Delete');
    await choose(page, 'Plain yogurt', 'Edit');
    await field(page, 'Date bought').fill(typedDay(LAST_MONTH));
    await button(page, 'Save').click();
    await expect(heading(page, /^Nothing bought in/)).toBeVisible();
    await button(page, 'Previous month').click();
    await expect(row(page, 'Plain yogurt')).toContainText('×3');
    await expect
      .poll(() => stored(account))
      .toMatchObject([{ boughtOn: LAST_MONTH, quantity: 3, note: 'For breakfast' }]);
  });

  test('several entries take one date and shop, and keep the rest', async ({ page, account }) => {
    const family = await account.addFamily(PARENT);
    await account.subscribe();
    await buy(account, water, family, { quantity: 6, shop: 'Market' });
    await buy(account, puffedRice, family, { note: 'For the trip' });
    await openJournal(page, account);

    await choose(page, 'Plain puffed rice', 'Select several');
    await chip(page, 'Still spring water').click();
    await button(page, 'Edit').click();
    await expect(field(page, 'Shop (optional)')).toHaveValue('');
    await field(page, 'Shop (optional)').fill('Corner shop');
    await page.getByRole('radio', { name: 'Yesterday' }).click();
    await button(page, 'Save').click();
    const shared = { shop: 'Corner shop', boughtOn: daysAgo(1) };
    await expect
      .poll(() => stored(account))
      .toMatchObject([
        { ...shared, note: 'For the trip' },
        { ...shared, quantity: 6 },
      ]);
  });

  test('bad input gets a clear error, and the form keeps what was typed', async ({ page, account }) => {
    const family = await account.addFamily(PARENT);
    await account.subscribe();
    await buy(account, water, family);
    await openJournal(page, account);
    await choose(page, 'Still spring water', 'Edit');

    const refusals = [
      ...['0', '100', '1.5'].map((typed) => ['Quantity', typed, 'a whole number from 1 to 99', '2']),
      ['Date bought', '30/02/2024', 'Enter a real date', '1/2/24'],
      ['Date bought', typedDay(daysAgo(-2)), 'cannot be in the future', '1/2/24'],
      ['Note (optional)', 'x'.repeat(501), 'at most 500 characters', 'Kept'],
    ] as [string, string, string, string][];
    for (const [label, typed, error, corrected] of refusals) {
      await field(page, label).fill(typed);
      await button(page, 'Save').click();
      await expect(text(page, error)).toBeVisible();
      await expect(field(page, label)).toHaveValue(typed);
      await field(page, label).fill(corrected);
      await expect(text(page, error)).toBeHidden();
    }
    await chip(page, 'Lan').click();
    await button(page, 'Save').click();
    await expect(text(page, 'Choose at least one family member')).toBeVisible();
    await chip(page, 'Lan').click();

    await button(page, 'Close').click();
    await button(page, 'Keep editing').click();
    await button(page, 'Save').click();
    await expect.poll(() => stored(account)).toMatchObject([{ quantity: 2, boughtOn: '2024-02-01', note: 'Kept' }]);
  });

  test('an entry outlives the scan behind it', async ({ page, account, newDevice }) => {
    const family = await account.addFamily(PARENT);
    await account.subscribe();
    await buy(account, water, family);
    await signIn(page, account.email);
    await openTab(page, 'History');
    await choose(page, 'Still spring water', 'Delete');
    await expect.poll(() => account.call('GET', '/scans')).toMatchObject({ items: [] });

    const other = await newDevice();
    await openJournal(other, account);
    await choose(other, 'Still spring water', 'Buy again');
    await expect.poll(() => stored(account)).toHaveLength(2);
    await row(other, 'Still spring water').last().click();
    await expect(badge(other)).toHaveText('Suitable');
    await expect(text(other, 'Bought 2 times')).toBeVisible();

    await button(other, 'Report wrong data').click();
    await field(other, 'What is wrong?').fill('It is sparkling.');
    await button(other, 'Send report').click();
    await expect.poll(() => account.call('GET', '/me/export')).toMatchObject({ dataReports: [{ productKey: water }] });
  });

  test('two devices agree: edits to different fields both hold, and a delete beats an edit', async ({
    page,
    account,
    newDevice,
  }) => {
    const family = await account.addFamily(PARENT);
    await account.subscribe();
    await buy(account, water, family);
    await buy(account, puffedRice, family);
    const other = await newDevice();
    const edit = async (device: Page, name: string, label: string, typed: string) => {
      await choose(device, name, 'Edit');
      await field(device, label).fill(typed);
      await button(device, 'Save').click();
    };
    for (const device of [page, other]) {
      await openJournal(device, account);
      await expect(rows(device)).toHaveCount(2);
    }

    await page.context().setOffline(true);
    await edit(page, 'Still spring water', 'Quantity', '6');
    await edit(page, 'Plain puffed rice', 'Quantity', '2');
    await expect(page.getByRole('img', { name: 'Not synced yet' })).toHaveCount(2);
    await edit(other, 'Still spring water', 'Shop (optional)', 'Market');
    await choose(other, 'Plain puffed rice', 'Delete');
    await expect.poll(() => stored(account)).toMatchObject([{ shop: 'Market' }]);

    await page.context().setOffline(false);
    await expect.poll(() => stored(account)).toMatchObject([{ shop: 'Market', quantity: 6 }]);
    await other.reload();
    await openTab(other, 'Journal');
    for (const device of [page, other]) {
      await expect(row(device, 'Still spring water')).toContainText(/Market.*×6/);
      await expect(rows(device)).toHaveCount(1);
      await expect(device.getByRole('img', { name: 'Not synced yet' })).toBeHidden();
    }
  });

  test.describe('in UTC+7', () => {
    test.use({ timezoneId: 'Asia/Ho_Chi_Minh' });

    test('a purchase at 06:30 on 1 February lands in February', async ({ page, account }) => {
      const year = new Date().getFullYear() - 1;
      await account.addFamily(PARENT);
      await account.subscribe();
      await page.clock.install({ time: `${year}-02-01T06:30:00+07:00` });
      await signIn(page, account.email);
      await typeBarcode(page, water);
      await button(page, 'Add to journal').click();
      await goBack(page);
      await openTab(page, 'Journal');
      await expect(button(page, `February ${year}`)).toBeVisible();
      await expect(heading(page, 'Today')).toBeVisible();
      await expect.poll(() => stored(account)).toMatchObject([{ boughtOn: `${year}-02-01` }]);
    });
  });
});
