import { readFile } from 'node:fs/promises';
import { SAMPLE_BARCODES } from '../server/src/products/samples';
import {
  button,
  CHILD,
  enterCode,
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

const row = (page: Parameters<typeof button>[0], name: string) => page.getByRole('button', { name });

test('a bad address and a wrong code each name their cause', async ({ page, account }) => {
  await page.goto('/');
  await page.getByRole('checkbox', { name: 'I understand' }).click();
  await button(page, 'Continue').click();
  await field(page, 'E-mail address').fill('lan at example');
  await button(page, 'Send me a code').click();
  await expect(text(page, 'Enter an e-mail address such as')).toBeVisible();

  await field(page, 'E-mail address').fill(` ${account.email.toUpperCase()} `);
  await button(page, 'Send me a code').click();
  await field(page, '6-digit code').fill('123456');
  await button(page, 'Sign in').click();
  await expect(text(page, 'That code is not right')).toBeVisible();
  await expect(field(page, '6-digit code')).toHaveValue('123456');
});

test('a 401 returns to sign-in, and what was queued is sent afterwards', async ({ page, context, account }) => {
  await account.addFamily(PARENT);
  await signIn(page, account.email);
  await openTab(page, 'Family');
  await context.setOffline(true);
  await row(page, 'Lan').click();
  await page.getByRole('checkbox', { name: 'Sesame' }).click();
  await button(page, 'Save').click();
  await account.call('DELETE', '/auth/session');

  await context.setOffline(false);
  await expect(text(page, 'Your session has ended')).toBeVisible();
  await enterCode(page, account.email);
  await expect(page.getByRole('tablist')).toBeVisible();
  await expect.poll(() => account.call('GET', '/profiles')).toMatchObject({ profiles: [{ allergies: ['sesame'] }] });
});

test('signing out warns of changes that have not synced', async ({ page, context, account }) => {
  await account.addFamily(PARENT);
  await signIn(page, account.email);
  await context.setOffline(true);
  await typeBarcode(page, SAMPLE_BARCODES.water);
  await goBack(page);
  await openTab(page, 'Settings');
  await row(page, 'Sign out').click();
  await expect(text(page, '1 change has not reached the server')).toBeVisible();
  await button(page, 'Sign out').click();
  await expect(heading(page, 'Sign in')).toBeVisible();
});

test('a passkey added in Settings signs in to the same account', async ({ page, context, account }) => {
  const devtools = await context.newCDPSession(page);
  await devtools.send('WebAuthn.enable');
  await devtools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  await account.addFamily(PARENT);
  await signIn(page, account.email);
  await openTab(page, 'Settings');
  await row(page, 'Add a passkey').click();
  await expect(text(page, 'Passkey added')).toBeVisible();

  await row(page, 'Sign out').click();
  await button(page, 'Sign in with a passkey').click();
  await openTab(page, 'Settings');
  await expect(text(page, account.email)).toBeVisible();
});

test('the export is a JSON file with the family and its scans', async ({ page, account }) => {
  await account.addFamily(PARENT, { ...CHILD, allergies: ['egg'] });
  await signIn(page, account.email);
  await typeBarcode(page, SAMPLE_BARCODES.water);
  await expect(heading(page, 'Still spring water')).toBeVisible();
  await goBack(page);
  await openTab(page, 'Settings');
  const download = page.waitForEvent('download');
  await row(page, 'Export my data').click();

  expect(JSON.parse(await readFile(await (await download).path(), 'utf8'))).toMatchObject({
    profiles: expect.arrayContaining([
      expect.objectContaining({ health: expect.objectContaining({ allergies: ['egg'] }) }),
    ]),
    scans: [{ productKey: SAMPLE_BARCODES.water }],
    unsentChanges: [],
  });
});

test('the language and theme can be chosen, and outlast a restart', async ({ page, account }) => {
  await account.addFamily({ ...CHILD, allergies: ['peanut'] });
  await signIn(page, account.email);
  await openTab(page, 'Settings');
  await row(page, 'Theme').click();
  await page.getByRole('radio', { name: 'Light' }).click();
  await row(page, 'Language').click();
  await page.getByRole('radio', { name: 'Tiếng Việt' }).click();
  await expect.poll(() => account.call('GET', '/me')).toMatchObject({ user: { locale: 'vi' } });

  await page.reload();
  await button(page, 'Nhập mã').click();
  await field(page, 'Mã vạch').fill(SAMPLE_BARCODES.peanutBar);
  await button(page, 'Tra cứu').click();
  await expect(text(page, /đậu phộng.* – Xung đột với Minh/)).toBeVisible();
  await expect(text(page, /^0,6 g$/)).toBeVisible();
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(253, 248, 240)');
});

test('a second tab waits, and takes over when the first closes', async ({ page, context, account }) => {
  await account.addFamily(PARENT);
  await signIn(page, account.email);
  const second = await context.newPage();
  await second.goto('/');
  await expect(heading(second, 'Open in another tab')).toBeVisible();
  await page.close();
  await expect(second.getByRole('checkbox', { name: 'Lan' })).toBeChecked();
});
