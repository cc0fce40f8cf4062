import type { Page } from '@playwright/test';
import { startModelStandIn, type ModelStandIn } from '../server/src/analysis/standIn';
import { SAMPLE_BARCODES } from '../server/src/products/samples';
import { badge, button, expect, goBack, PARENT, signIn, test as base, text, typeBarcode } from './support';

const test = base.extend<object, { model: ModelStandIn }>({
  model: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const standIn = await startModelStandIn();
      await use(standIn);
      await standIn.close();
    },
    { scope: 'worker' },
  ],
  serverSettings: [({ model }, use) => use({ AI_BASE_URL: model.url }), { scope: 'worker' }],
});

const aiCard = (page: Page) => page.getByTestId('ai-card').filter({ visible: true });

const saying = (ingredient: string, level: string, explanation: string) => ({
  findings: [{ member: 1, ingredient, level, explanation }],
});

test.beforeEach(async ({ account, model }) => {
  model.behave();
  await account.addFamily({ ...PARENT, allergies: ['peanut'] });
});

test('the rules answer first, and the AI then raises the level for good', async ({ page, account, model }) => {
  let answerNow!: (value?: unknown) => void;
  const delay = new Promise((resolve) => (answerNow = resolve));
  model.behave({ delay, answer: saying('Maize', 'caution', 'Refined <b>maize</b> has little fibre.') });
  await signIn(page, account.email);
  await typeBarcode(page, SAMPLE_BARCODES.sweetCereal);
  await expect(badge(page)).toContainText('Suitable');
  await expect(aiCard(page)).toContainText('The AI is reading');

  answerNow();
  await expect(badge(page)).toContainText('Caution');
  await expect(aiCard(page)).toContainText('Refined <b>maize</b> has little fibre.');
  await expect(aiCard(page)).toContainText('Written by AI');

  const { calls } = model;
  await goBack(page);
  await typeBarcode(page, SAMPLE_BARCODES.sweetCereal);
  await expect(badge(page)).toContainText('Caution');
  await expect(aiCard(page)).toContainText('little fibre');
  expect(model.calls).toBe(calls);

  await page.context().setOffline(true);
  await expect(aiCard(page)).toContainText('Needs connection');
  await expect(badge(page)).toContainText('Caution');
});

test('a failed call can be retried, and the AI cannot talk a Conflict down', async ({ page, account, model }) => {
  model.behave({ fault: 'prose' });
  await signIn(page, account.email);
  await typeBarcode(page, SAMPLE_BARCODES.peanutBar);
  await expect(aiCard(page)).toContainText('no usable answer');

  model.behave({ answer: saying('peanuts', 'suitable', 'These peanuts are safe.') });
  await button(page, 'Try again').click();
  await expect(aiCard(page)).toContainText('nothing to add');
  await expect(badge(page)).toContainText('Conflict');
  await expect(text(page, 'These peanuts are safe.')).toHaveCount(0);
});

test('the AI is asked by itself once the connection is back', async ({ page, account }) => {
  await signIn(page, account.email);
  await page.route('**/analyse', async (route) => {
    await page.context().setOffline(true);
    await route.abort();
  });
  await typeBarcode(page, SAMPLE_BARCODES.water);
  await expect(aiCard(page)).toContainText('Needs connection');

  await page.unrouteAll({ behavior: 'wait' });
  await page.context().setOffline(false);
  await expect(aiCard(page)).toContainText('Spring water');
});

test('after 20 analyses a free account gets the rules alone', async ({ page, account }) => {
  const request = { ingredients: 'Salt', members: [{ age: 30 }] };
  await Promise.all(Array.from({ length: 20 }, () => account.call('POST', '/analyse', request)));
  await signIn(page, account.email);
  await typeBarcode(page, SAMPLE_BARCODES.peanutBar);
  await expect(aiCard(page)).toContainText('used up');
  await expect(badge(page)).toContainText('Conflict');
});

test('with AI off, the app says so and the rules still explain', async ({ page, account, model }) => {
  // Sign-in by a fixed code needs the demo, and the demo always has a model.
  const info = await account.call<object>('GET', '/server-info');
  await page.route('**/server-info', (route) => route.fulfill({ json: { ...info, ai: 'off' } }));
  const { calls } = model;
  await signIn(page, account.email);
  await typeBarcode(page, SAMPLE_BARCODES.peanutBar);
  await expect(aiCard(page)).toContainText('AI is off');
  await expect(text(page, /Contains peanut – Conflict for Lan/)).toBeVisible();
  expect(model.calls).toBe(calls);
});
