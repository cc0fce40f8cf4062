import { copyFileSync, readFileSync } from 'node:fs';
import { expect, onTestFinished, test, vi } from 'vitest';
import { sqliteFile } from '../src/database/sqlite';
import { addPurchase, clientOf, ok, serverForTest, storageForTest } from './support';

// Each folder holds a database that a release made with the backup command, and what that release answered from it.
// Add a folder for a new release. Never remake an old one: people have such databases.
test.each(['release-1.0'])('a database made by %s opens whole', async (release) => {
  const fixture = (name: string) => new URL(`fixtures/${release}/${name}`, import.meta.url);
  const { madeAt, encryptionKey, token, replies } = JSON.parse(readFileSync(fixture('expected.json'), 'utf8'));
  const { DATA_DIR } = await storageForTest();
  copyFileSync(fixture('scanner.sqlite'), sqliteFile(DATA_DIR));
  vi.setSystemTime(madeAt);
  onTestFinished(() => void vi.useRealTimers());

  const server = await serverForTest({ DATA_DIR, ENCRYPTION_KEY: encryptionKey });
  const shopper = clientOf(server.app, { authorization: `Bearer ${token}` });
  for (const [url, reply] of Object.entries<object>(replies)) {
    expect(await ok(shopper.get(url)), url).toMatchObject(reply);
  }
  const added = await addPurchase(shopper, replies['/scans'].items[0].id);
  expect(added.revision).toBe(replies['/me'].revision + 1);
});
