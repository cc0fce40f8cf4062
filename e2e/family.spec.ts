import type { Page } from '@playwright/test';
import type { DemoClient } from '../scripts/demoClient';
import { button, CHILD, expect, field, goBack, heading, openTab, PARENT, signIn, test, text } from './support';

const openMember = (page: Page, name: string) => page.getByRole('button', { name }).click();

async function consentFromForm(page: Page) {
  await button(page, 'Review consent').click();
  await page.getByRole('switch', { name: 'Process health data' }).click();
  await button(page, 'Continue').click();
}

test('the form names each fault, keeps what was typed, and asks before discarding it', async ({ page, account }) => {
  await account.addFamily();
  await signIn(page, account.email);
  await button(page, 'Add').click();
  await field(page, 'Name').fill('N'.repeat(31));
  await field(page, 'Birth year').fill('2999');
  await field(page, 'Another allergy').fill(`kiwi, ${'x'.repeat(61)}`);
  await button(page, 'Save').click();
  await expect(text(page, 'A name has 1 to 30 characters.')).toBeVisible();
  await expect(text(page, 'within the last 120 years')).toBeVisible();
  await expect(text(page, 'Each entry has 1 to 60 characters.')).toBeVisible();

  await goBack(page);
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Birth year')).toHaveValue('2999');

  await field(page, 'Name').fill(' Lan ');
  await field(page, 'Birth year').fill('1990');
  await field(page, 'Another allergy').fill('kiwi, celery');
  await page.getByRole('checkbox', { name: 'Diabetes' }).click();
  await page.getByRole('switch', { name: 'Breastfeeding' }).click();
  await button(page, 'Save').click();
  await expect(text(page, 'You · Adult · 2 allergies')).toBeVisible();
  await expect
    .poll(() => account.call('GET', '/profiles'))
    .toMatchObject({
      profiles: [{ name: 'Lan', allergies: ['kiwi', 'celery'], conditions: ['diabetes'], breastfeeding: true }],
    });
});

test('there is no ninth profile until one is deleted', async ({ page, account }) => {
  await account.addFamily(...Array.from({ length: 8 }, (_, index) => ({ ...CHILD, name: `Child ${index + 1}` })));
  await signIn(page, account.email);
  await openTab(page, 'Family');
  await expect(button(page, 'Add')).toBeDisabled();
  await expect(text(page, 'the most that an account holds: 8 profiles')).toBeVisible();

  await openMember(page, 'Child 3');
  await button(page, 'Delete profile').click();
  await button(page, 'Delete').click();
  await expect(button(page, 'Add')).toBeEnabled();
  await expect(text(page, 'Child 3')).toBeHidden();
});

test('consent can be given from a locked form, which keeps what was typed', async ({ page, account }) => {
  await signIn(page, account.email);
  await button(page, 'Continue').click();
  await button(page, 'Add').click();
  await field(page, 'Name').fill('Lan');
  await expect(page.getByRole('checkbox', { name: 'Egg' })).toBeDisabled();

  await consentFromForm(page);
  await expect(page.getByRole('checkbox', { name: 'Egg' })).toBeEnabled();
  await expect(field(page, 'Name')).toHaveValue('Lan');
});

test.describe('consent withdrawn on another device while the form is open', () => {
  const peanut = (page: Page) => page.getByRole('checkbox', { name: 'Peanut' });

  async function withdrawElsewhere(page: Page, account: DemoClient) {
    await account.call('PUT', '/consent', { healthDataGranted: false });
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(peanut(page)).toBeDisabled();
    await expect(peanut(page)).not.toBeChecked();
  }

  test.beforeEach(async ({ page, account }) => {
    await account.addFamily({ ...CHILD, allergies: ['peanut'] });
    await signIn(page, account.email);
    await openTab(page, 'Family');
    await openMember(page, 'Minh');
    await expect(peanut(page)).toBeChecked();
  });

  test('is no edit to ask about on leaving', async ({ page, account }) => {
    await withdrawElsewhere(page, account);
    await goBack(page);
    await expect(heading(page, 'Edit profile')).toBeHidden();
    await expect(button(page, 'Discard')).toBeHidden();
  });

  test('clears half-typed health data, and keeps the other edits', async ({ page, account }) => {
    await field(page, 'Name').fill('Minh Anh');
    await field(page, 'Another allergy').fill('kiwi');
    await withdrawElsewhere(page, account);
    await expect(field(page, 'Another allergy')).toHaveValue('');
    await goBack(page);
    await button(page, 'Keep editing').click();
    await expect(field(page, 'Name')).toHaveValue('Minh Anh');
  });

  test('lets the erased allergy be saved again once consent is back', async ({ page, account }) => {
    await withdrawElsewhere(page, account);
    await consentFromForm(page);
    await peanut(page).click();
    await button(page, 'Save').click();
    await expect.poll(() => account.call('GET', '/profiles')).toMatchObject({ profiles: [{ allergies: ['peanut'] }] });
  });
});

test('a stale device cannot erase an allergy added on another, and the user sees both', async ({
  page,
  context,
  account,
}) => {
  const [, child] = await account.addFamily(PARENT, CHILD);
  await signIn(page, account.email);
  await openTab(page, 'Family');
  await context.setOffline(true);
  await account.call('PUT', '/profiles', { ...child, allergies: ['peanut'] });

  await openMember(page, 'Minh');
  await page.getByRole('checkbox', { name: 'Egg' }).click();
  await button(page, 'Save').click();
  await expect(text(page, '1 change is saved here and waits to sync')).toBeVisible();

  await context.setOffline(false);
  await expect(text(page, 'Child (0–12) · 2 allergies')).toBeVisible();
  await button(page, 'Review').click();
  await expect(text(page, 'Allergies: Egg')).toBeVisible();
  await expect(text(page, 'Allergies: Peanut')).toBeVisible();
  await button(page, 'Combine both').click();
  await expect(heading(page, 'Nothing to settle')).toBeVisible();
  await expect
    .poll(() => account.call('GET', '/profiles'))
    .toMatchObject({ profiles: [{}, { allergies: expect.arrayContaining(['egg', 'peanut']) }] });
});
