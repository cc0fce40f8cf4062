import { execFileSync } from 'node:child_process';
import { copyFileSync, existsSync, readFileSync, renameSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { sqliteFile } from '../src/database/sqlite';
import { keyFile, newKey } from '../src/encryption/keys';
import {
  addProfile,
  addReport,
  decryptedRows,
  fillAccount,
  ok,
  postgresUrl,
  PRODUCT_KEY,
  serverForTest,
  storageForTest,
  storedRows,
  storedText,
  useCommandLine,
} from './support';

const { run } = useCommandLine();
const failure = (words: string) => ({ code: 1, stderr: expect.stringContaining(words) });

async function runningServer() {
  const server = await serverForTest(await storageForTest());
  const shopper = await server.signIn({ premium: true, consent: true });
  return { server, env: server.env, shopper, ...(await fillAccount(shopper)) };
}

test('reports are listed until they are reviewed', async () => {
  const { env, report } = await runningServer();
  const listed = async (...flags: string[]) => JSON.parse((await run(env, 'reports', ...flags)).stdout || 'null');
  expect(await listed()).toMatchObject({ id: report.id, productKey: PRODUCT_KEY, note: report.note, status: 'open' });

  expect(await run(env, 'review', report.id)).toMatchObject({ code: 0 });
  expect(await listed()).toBeNull();
  expect(await listed('--all')).toMatchObject({ id: report.id, status: 'reviewed' });
  expect(await run(env, 'review', 'nothing')).toMatchObject(failure('No report has the id'));
});

test('premium is granted by address', async () => {
  const server = await serverForTest();
  const shopper = await server.signIn({ email: 'lan@example.com' });
  expect(await run(server.env, 'grant-premium', 'lan@example.com', '--days', '0')).toMatchObject(failure('--days'));
  expect(await run(server.env, 'grant-premium', 'other@example.com')).toMatchObject(failure('No account'));

  await run(server.env, 'grant-premium', 'Lan@Example.com', '--days', '7');
  const { tier, tierExpiresAt } = (await ok(shopper.get('/me'))).user;
  expect(tier).toBe('premium');
  expect((Date.parse(tierExpiresAt) - Date.now()) / 86_400_000).toBeCloseTo(7, 0);
});

test('a backup of a running server restores whole, as the deployment page says', async () => {
  const { server, env, shopper } = await runningServer();
  const saved = await decryptedRows(server.context);
  const file = join(env.DATA_DIR!, 'backup');
  const target = await storageForTest();

  if (postgresUrl) {
    expect(await run(env, 'backup', file)).toMatchObject(failure('pg_dump'));
    execFileSync('pg_dump', ['--format=custom', `--file=${file}`, env.DATABASE_URL!]);
    execFileSync('pg_restore', ['--no-owner', '--single-transaction', `--dbname=${target.DATABASE_URL}`, file]);
  } else {
    expect(await run(env, 'backup', file)).toMatchObject({ code: 0 });
    expect(statSync(file).mode & 0o077).toBe(0);
    expect(await run(env, 'backup', file)).toMatchObject(failure('already exists'));
    expect(await run({ ...env, ...target }, 'backup', `${file}2`)).toMatchObject(failure('There is no database'));
    copyFileSync(file, sqliteFile(target.DATA_DIR));
  }
  await addProfile(shopper);
  copyFileSync(keyFile(env.DATA_DIR!), keyFile(target.DATA_DIR));

  expect(await decryptedRows((await serverForTest(target)).context)).toEqual(saved);
});

test('a missing or wrong key stops the server with a clear message, and destroys nothing', async () => {
  const { server, env } = await runningServer();
  const before = await storedRows(server.context);
  const file = keyFile(env.DATA_DIR!);
  expect(statSync(file).mode & 0o077).toBe(0);

  const wrong = await run({ ...env, ENCRYPTION_KEY: newKey() }, 'serve');
  expect(wrong).toMatchObject(failure('Wrong encryption key'));
  expect(wrong.stderr.trim()).not.toContain('\n');
  renameSync(file, `${file}.away`);
  expect(await run(env, 'serve')).toMatchObject(failure('its key is missing'));

  expect(existsSync(file)).toBe(false);
  expect(await storedRows(server.context)).toEqual(before);
});

test('changing the key re-encrypts every value while a server runs, and retires the old key', async () => {
  const { server: old, env, shopper, scan } = await runningServer();
  await addReport(shopper, scan.id);
  await old.close();
  const oldKey = readFileSync(keyFile(env.DATA_DIR!), 'utf8').trim();
  const newOnly = { ...env, ENCRYPTION_KEY: (await run({}, 'new-key')).stdout.trim() };
  const both = { ...newOnly, PREVIOUS_ENCRYPTION_KEY: oldKey };

  const during = await serverForTest(both);
  await addProfile(await during.signIn({ email: shopper.email }), { allergies: ['egg'] });
  const contents = async ({ context }) => {
    const { encryption_keys, ...tables } = await decryptedRows(context);
    return Object.values(tables).flatMap((rows) => rows.map((row) => JSON.stringify(row)).sort());
  };
  const before = await contents(during);
  expect(await run(newOnly, 'serve')).toMatchObject(failure('PREVIOUS_ENCRYPTION_KEY'));

  expect(await run(both, 'change-key')).toMatchObject({ code: 0 });
  expect((await run(both, 'change-key')).stdout).toContain('Re-encrypted 0 values');

  const after = await serverForTest(newOnly);
  expect(await contents(after)).toEqual(before);
  expect((await storedText(after.context)).includes(old.context.sealer.keyId)).toBe(false);
  expect(await run(env, 'serve')).toMatchObject(failure('Wrong encryption key'));
});
