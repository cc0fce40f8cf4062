import { mkdirSync } from 'node:fs';
import { signInToDemo } from '../scripts/demoClient';
import { WEB_DIR } from '../scripts/expo';
import { sqliteFile } from '../server/src/database/sqlite';
import { newKey } from '../server/src/encryption/keys';
import { backUp } from '../server/src/operator/backup';
import { SAMPLE_BARCODES } from '../server/src/products/samples';
import { startServer } from '../server/src/start';
import { badge, button, expect, openTab, PARENT, signIn, test, text, typeBarcode } from './support';
import { chip } from './support/journal';

test('an allergy added after a backup still counts once the server is restored', async ({ page }, info) => {
  const settings = { APP_MODE: 'demo', WEB_DIR, ENCRYPTION_KEY: newKey() };
  const restoredDir = info.outputPath('restored');
  let server = await startServer({ ...settings, PORT: '0', DATA_DIR: info.outputPath('live') });
  try {
    const account = await signInToDemo(server.url, 'family@example.com');
    const serverFamily = () => account.call('GET', '/profiles');
    await account.call('PUT', '/consent', { healthDataGranted: true });
    await account.call('PUT', '/profiles', PARENT);
    mkdirSync(restoredDir);
    await backUp(server.context, sqliteFile(restoredDir));

    await signIn(page, account.email, server.url);
    await openTab(page, 'Family');
    await button(page, /Lan/).click();
    await chip(page, 'Peanut').click();
    // The profiles are fetched again only once the device has stored the server's answer.
    const synced = page.waitForRequest((request) => request.method() === 'GET' && request.url().endsWith('/profiles'));
    await button(page, 'Save').click();
    await synced;

    await server.close();
    server = await startServer({ ...settings, PORT: new URL(server.url).port, DATA_DIR: restoredDir });
    expect(await serverFamily()).toMatchObject({ profiles: [{ allergies: [] }] });
    await page.reload();
    await openTab(page, 'Family');
    await expect(text(page, 'The server went back to a backup')).toBeVisible();
    await expect.poll(serverFamily).toMatchObject({ profiles: [{ allergies: ['peanut'] }] });

    await openTab(page, 'Scan');
    await typeBarcode(page, SAMPLE_BARCODES.peanutBar);
    await expect(badge(page)).toContainText('Conflict');
  } finally {
    await server.close();
  }
});
