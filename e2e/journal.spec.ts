import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { calendarDay, shiftDay, shiftMonth, thisMonth, typedDay } from '@scanner/core/journal';
import type { Purchase } from '@scanner/core/model';
import type { DemoClient } from '../scripts/demoClient';
import { findRecord } from '../server/src/products/catalogue';
import { SAMPLE_BARCODES } from '../server/src/products/samples';
import { saveRecords } from '../server/src/products/saveRecords';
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
  test,
  text,
  typeBarcode,
} from './support';
import { buyPremium } from './support/premium';

const { peanutBar, puffedRice, yogurt, water, retinolCream, woodenBlocks } = SAMPLE_BARCODES;
const daysAgo = (days: number) => shiftDay(calendarDay(), -days);
const LAST_MONTH = `${shiftMonth(thisMonth(), -1)}-15`;

const row = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const rows = (page: Page) => page.getByRole('button', { name: /^More for / });
const chip = (page: Page, name: string) => page.getByRole('checkbox', { name });
const alerts = (page: Page) => page.getByTestId('cupboard-alert').filter({ visible: true });
const stored = async (account: DemoClient) => (await account.call<{ items: Purchase[] }>('GET', '/journal')).items;

/** Stores a purchase through the API, as another device would. */
async function buy(account: DemoClient, productKey: string, members: { id: string }[], fields: Partial<Purchase> = {}) {
  await account.call('GET', `/products/${productKey}`);
  const scan = await account.call<{ id: string }>('POST', '/scans', {
    productKey,
    memberIds: members.map(({ id }) => id),
  });
  await account.call('POST', '/journal', { scanId: scan.id, quantity: 1, boughtOn: calendarDay(), ...fields });
}

async function openJournal(page: Page, account: DemoClient) {
  await signIn(page, account.email);
  await openTab(page, 'Journal');
}

async function choose(page: Page, name: string, item: string) {
  await button(page, `More for ${name}`).click();
  await page.getByRole('dialog').getByRole('button', { name: item }).click();
}

async function swipeAway(page: Page, name: string) {
  const { x, y, width, height } = (await row(page, name).boundingBox())!;
  await page.mouse.move(x + width - 60, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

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

    await swipeAway(page, 'Plain yogurt');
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
  });

  test('the cupboard check reports a new allergy and a pregnancy, for the last 90 days', async ({ page, account }) => {
    const [lan, minh] = await account.addFamily(PARENT, CHILD);
    await account.subscribe();
    await buy(account, peanutBar, [lan!, minh!], { boughtOn: daysAgo(90) });
    await buy(account, yogurt, [minh!], { boughtOn: daysAgo(91) });
    await buy(account, SAMPLE_BARCODES.butterBiscuits, [lan!]);
    await buy(account, retinolCream, [lan!]);
    await signIn(page, account.email);

    await openTab(page, 'Family');
    await button(page, /Minh/).click();
    await chip(page, 'Peanut').click();
    await chip(page, 'milk').click();
    await button(page, 'Save').click();
    await expect(text(page, '1 product you bought is now a Conflict for Minh')).toBeVisible();
    await button(page, 'Review').click();
    await expect(alerts(page)).toHaveText([/^Peanut crunch bar.*Contains peanut.* – Conflict for Minh/]);
    await button(page, 'Got it').click();

    await button(page, /Lan/).click();
    await page.getByRole('switch', { name: 'Pregnant' }).click();
    await button(page, 'Save').click();
    await openTab(page, 'Journal');
    await expect(alerts(page)).toHaveText([/^Retinol night cream.*Conflict for Lan/]);
    await button(page, 'Got it').click();
    await expect(heading(page, 'Cupboard check')).toBeHidden();
    await expect
      .poll(async () => (await stored(account)).flatMap(({ knownConflictIds }) => knownConflictIds))
      .toEqual([lan!.id, minh!.id]);
  });

  test('the cupboard check reports a changed recipe', async ({ page, account, foodDatabase, server }) => {
    const code = '5000000000302';
    foodDatabase.add({ code, product_name: 'Rice crackers', ingredients_text: 'Rice, sunflower oil.' });
    const family = await account.addFamily({ ...PARENT, allergies: ['sesame'] });
    await account.subscribe();
    await buy(account, code, family);
    const refreshed = page.waitForResponse('**/journal/products');
    await openJournal(page, account);
    await expect(row(page, 'Rice crackers')).toContainText('Suitable');
    await refreshed;

    const record = (await findRecord(server.context.db, code))!;
    await saveRecords(server.context.db, [
      { ...record, product: { ...record.product, ingredientsText: 'Rice, sesame oil.' } },
    ]);
    await page.clock.install({ time: Date.now() + 25 * 60 * 60 * 1000 });
    await page.reload();
    await openTab(page, 'Journal');
    await expect(alerts(page)).toHaveText([/^Rice crackers.*Contains sesame – Conflict for Lan/]);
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

  test('a search covers every month whatever the case or accents, and filters narrow it', async ({
    page,
    account,
    foodDatabase,
  }) => {
    foodDatabase.add({
      code: '5000000000319',
      product_name: 'Đậu phộng rang',
      brands: 'Bếp Nhà',
      ingredients_text: 'Peanuts.',
    });
    const [lan, minh] = await account.addFamily({ ...PARENT, allergies: ['peanut'] }, CHILD);
    await account.subscribe();
    await buy(account, '5000000000319', [lan!], { boughtOn: daysAgo(400), shop: 'Chợ Lớn' });
    await buy(account, water, [lan!], { shop: 'Chợ Lớn' });
    await buy(account, woodenBlocks, [minh!], { note: 'Sinh nhật' });
    await openJournal(page, account);
    await expect(rows(page)).toHaveCount(2);

    const search = page.getByRole('searchbox');
    for (const [typed, name] of [
      ['DAU phong', 'Đậu phộng rang'],
      ['sinh nhat', 'Wooden blocks'],
      ['bep', 'Đậu phộng rang'],
    ] as const) {
      await search.fill(typed);
      await expect(text(page, `1 purchase matches “${typed}” in all months`)).toBeVisible();
      await expect(row(page, name)).toBeVisible();
    }
    await search.fill('cho lon');
    await expect(rows(page)).toHaveCount(2);
    await chip(page, 'Conflict').click();
    await expect(row(page, 'Still spring water')).toBeHidden();
    await choose(page, 'Đậu phộng rang', 'Delete');
    await button(page, 'Clear search and filters').click();

    await button(page, 'Filter by member or category').click();
    await page.getByRole('radio', { name: 'Minh' }).click();
    await page.getByRole('radio', { name: 'Food' }).click();
    await button(page, 'Show purchases').click();
    await expect(heading(page, 'No purchase matches')).toBeVisible();
    await chip(page, 'Food').click();
    await expect(text(page, '1 of 2 this month matches')).toBeVisible();
    await expect(row(page, 'Wooden blocks')).toBeVisible();
  });

  test('a month or everything is exported as CSV that a spreadsheet reads as text', async ({
    page,
    account,
    foodDatabase,
  }) => {
    foodDatabase.add({ code: '5000000000326', product_name: '=SUM(A1)', ingredients_text: 'Rice.' });
    const family = await account.addFamily({ ...PARENT, name: 'Nguyễn Lan' });
    await account.subscribe();
    await buy(account, '5000000000326', family, { quantity: 2, shop: 'Chợ, quận 1' });
    await buy(account, water, family, { boughtOn: LAST_MONTH });
    await openJournal(page, account);

    async function exported(choice: RegExp) {
      await button(page, 'Export as CSV').click();
      const download = page.waitForEvent('download');
      await page.getByRole('dialog').getByRole('button', { name: choice }).click();
      return (await readFile(await (await download).path(), 'utf8')).trimEnd().split('\r\n');
    }
    expect(await exported(/\d{4}/)).toEqual([
      '\ufeffDate,Product,Brand,Barcode,Category,Quantity,Bought for,Level today,Shop,Note',
      `${calendarDay()},"'=SUM(A1)",,GTIN 5000000000326,Food,2,Nguyễn Lan,Suitable,"Chợ, quận 1",`,
    ]);
    expect((await exported(/whole journal/))[2]).toContain(`${LAST_MONTH},Still spring water`);
  });
});
