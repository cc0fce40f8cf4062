// Every screen and sheet, 320 px wide with text at 150%: axe finds nothing, and no text is cut off.
import { SAMPLE_BARCODES } from '../server/src/products/samples';
import { badge, button, CHILD, expect, PARENT, test, text } from './support';
import { buy } from './support/journal';
import { startTour } from './support/tour';

const { hazelnutSpread, peanutBar, sweetCereal, water, yogurt } = SAMPLE_BARCODES;
const MOTHER = { ...PARENT, name: 'Nguyễn Thị Phương Lan Anh', pregnant: true };
const SON = { ...CHILD, allergies: ['peanut', 'tree_nuts'] };

test.describe.configure({ timeout: 180_000 });

for (const [language, colorScheme] of [
  ['en', 'dark'],
  ['vi', 'light'],
] as const) {
  test.describe(`${language}, ${colorScheme}`, { tag: '@accessibility' }, () => {
    test.use({ locale: language, colorScheme, viewport: { width: 320, height: 640 } });

    test('the first run and Settings', async ({ page, context, account }) => {
      await context.clearPermissions();
      const { check, press, fill, openTab } = await startTour(page, language);
      await check('onboarding', 'onboarding:understand');
      await press('onboarding:understand', {}, 'checkbox');
      await press('continue');
      await check('sign-in', 'onboarding:signIn.intro');
      await fill('onboarding:signIn.email', account.email);
      await press('onboarding:signIn.sendCode');
      await fill('onboarding:signIn.code', '123456');
      await press('onboarding:signIn.submit');
      await check('wrong code', 'failure.code_wrong');
      await fill('onboarding:signIn.code', '000000');
      await press('onboarding:signIn.submit');
      await check('consent', 'onboarding:consent.intro');
      await press('continue');

      await check('no family', 'family:addFirst.title');
      await press('family:add');
      await press('save');
      await check('locked profile', 'problem.name_length');
      await fill('family:profile.name', MOTHER.name);
      await fill('family:profile.birthYear', '1990');
      await press('save');
      await check('family', 'family:noConsent');
      await openTab('Scan');
      await press('scan:camera.allow');
      await check('camera denied', 'scan:camera.deniedTitle');
      await openTab('History');
      await check('no scans', 'history:empty.title');
      await openTab('Journal');
      await check('locked journal', 'journal:locked.free.title');
      await press('journal:report');
      await check('upgrade', 'premium:subscribe');
      await press('close');
      await check('locked report', 'report:locked.title');
      await press('back');

      await openTab('Settings');
      await check('settings', 'premium:card.free.title');
      await press('settings:theme.title');
      await check('choice', page.getByRole('radio'));
      await press('close');
      await press('settings:deleteAccount.title');
      await check('question', 'settings:deleteAccount.question');
      await press('cancel');
      await press('onboarding:disclaimer.title');
      await check('disclaimer', 'onboarding:disclaimer.emergency.title');
      await press('back');
      await press('settings:sources.title');
      await check('sources', 'settings:sources.productsBody');
    });

    test('scanning', async ({ page, context, account, foodDatabase }) => {
      const [, son] = await account.addFamily(MOTHER, SON);
      const { check, press, say, signIn, typeCode, openTab } = await startTour(page, language);
      await signIn(account.email);
      await check('scan', 'scan:aim');
      await typeCode('123');
      await check('typed code', 'problem.barcode_format');
      await press('close');

      await typeCode(hazelnutSpread);
      await check('result', 'result:origin.sample');
      await expect(page.getByRole('alert')).toContainText(say('level.conflict'));
      await press('result:report.action');
      await check('wrong data', 'result:report.note');
      await press('close');
      await press('result:alternatives');
      await check('alternatives', page.getByTestId('alternative'));
      await press('back');
      await press('back');

      foodDatabase.fail('htmlNotFound', 2);
      // The server remembers a miss, so each test has a code of its own.
      await typeCode(language === 'en' ? '5000000000401' : '5000000000418');
      await check('lookup failed', 'result:failed.title');
      await press('back');
      await typeCode('5000000000129');
      await check('not found', 'result:notFound.title');
      await press('photographIngredients');
      await check('photo tips', 'label:tips.frameTitle');
      await press('label:typeInstead');
      await check('text review', 'label:reviewTitle');
      await press('back');
      await press('back');

      await context.setOffline(true);
      await typeCode(water);
      await check('kept for later', 'result:failed.offlineTitle');
      await press('back');
      await openTab('History');
      await check('history', page.getByTestId('history').getByRole('group'));
      await button(page, say('history:select')).click();
      await check('history selection', 'history:addToJournal');

      await account.call('PUT', '/profiles', { ...son, allergies: ['sesame'] });
      await openTab('Family');
      await page.getByRole('button', { name: SON.name }).click();
      await press('rules:allergen.egg', {}, 'checkbox');
      await check('profile', 'family:profile.editTitle');
      await press('save');
      await context.setOffline(false);
      await press('sync:review');
      await check('sync problems', 'sync:conflict.body');
    });

    test('buying', async ({ page, context, account }) => {
      const family = await account.addFamily(MOTHER, SON);
      await account.subscribe();
      for (const code of [water, yogurt, sweetCereal, water, peanutBar]) {
        await buy(account, code, family, { quantity: 12, shop: 'Bách Hóa Xanh', note: 'For the lunch box' });
      }
      const { check, press, say, signIn, typeCode, openTab } = await startTour(page, language);
      await signIn(account.email);
      await press('journal:cupboard.review');
      await check('cupboard', page.getByTestId('cupboard-alert'));
      await press('close');

      await press('scan:trip');
      await typeCode(peanutBar);
      await check('trip conflict', 'trip:conflict.leave');
      await press('trip:conflict.keepForAll');
      await typeCode(sweetCereal);
      await check('trip', badge(page).getByText(say('level.caution')));
      await press('trip:done');
      await check('basket', page.getByTestId('basket-line'));
      await press('trip:save', { count: 2 });
      await check('journal', page.getByTestId('month-summary'));
      await press('edit');
      await check('edit several', 'journal:edit.severalHint');
      await press('close');

      await press('journal:filter.open');
      await check('filters', 'journal:filter.done');
      await press('close');
      await page.getByRole('searchbox').fill('water');
      const openMenu = () => press('journal:list.menu', { title: 'Still spring water' });
      await openMenu();
      await check('menu', 'journal:allPurchases');
      await press('edit');
      await check('edit', 'journal:edit.title');
      await press('close');
      await openMenu();
      await press('journal:selection.start');
      await check('journal selection', text(page, say('journal:selection.count', { total: 1 })));
      await press('journal:selection.stop');
      await openMenu();
      await press('journal:allPurchases');
      await check('purchases', text(page, say('journal:habit.times', { count: 2 })));
      await press('back');

      await press('journal:report');
      await check('report', 'report:advice.aiTitle');
      await press('back');
      await context.setOffline(true);
      await openTab('Journal');
      await press('journal:report');
      await check('report offline', 'report:offline');
    });
  });
}
