import type { Page } from '@playwright/test';
import { findRecord } from '../server/src/products/catalogue';
import { SAMPLE_BARCODES } from '../server/src/products/samples';
import { saveRecords } from '../server/src/products/saveRecords';
import { button, CHILD, expect, heading, openTab, PARENT, signIn, test, text } from './support';
import { buy, chip, daysAgo, openJournal, row, stored } from './support/journal';

const { peanutBar, yogurt, retinolCream } = SAMPLE_BARCODES;

const alerts = (page: Page) => page.getByTestId('cupboard-alert').filter({ visible: true });

test.describe('the cupboard check', { tag: '@journal' }, () => {
  test('reports a new allergy and a pregnancy, for the last 90 days', async ({ page, account }) => {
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

  test('reports a changed recipe', async ({ page, account, foodDatabase, server }) => {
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
});
