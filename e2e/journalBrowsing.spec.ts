import { readFile } from 'node:fs/promises';
import { calendarDay } from '@scanner/core/journal';
import { SAMPLE_BARCODES } from '../server/src/products/samples';
import { button, CHILD, expect, heading, PARENT, test, text } from './support';
import { buy, chip, choose, daysAgo, LAST_MONTH, openJournal, row, rows } from './support/journal';

const { water, woodenBlocks } = SAMPLE_BARCODES;

test.describe('browsing the journal', { tag: '@journal' }, () => {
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

  test('a long month draws its first rows, and scrolling reaches its last', async ({ page, account }) => {
    const family = await account.addFamily(PARENT);
    await account.subscribe();
    await buy(account, woodenBlocks, family);
    for (let count = 0; count < 60; count += 1) await buy(account, water, family);
    await openJournal(page, account);
    await expect(text(page, '61 items')).toBeVisible();
    expect(await rows(page).count()).toBeLessThan(31);

    await page.mouse.move(200, 500);
    await expect(async () => {
      await page.mouse.wheel(0, 1500);
      await expect(row(page, 'Wooden blocks')).toBeInViewport({ timeout: 300 });
    }).toPass({ intervals: [0], timeout: 30_000 });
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
