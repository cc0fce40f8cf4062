import { randomUUID } from 'node:crypto';
import Sqlite from 'better-sqlite3';
import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createLimiter } from '../src/database/limiter';
import { MIGRATIONS } from '../src/database/migrations';
import { sqliteFile } from '../src/database/sqlite';
import { newKey } from '../src/encryption/keys';
import {
  addProfile,
  addScan,
  administerPostgres,
  httpClient,
  ok,
  postgresUrl,
  refusal,
  serverForTest,
  storageForTest,
  useCommandLine,
  type TestServer,
} from './support';

const commandLine = useCommandLine();

test('twenty kills during writes lose nothing acknowledged and double nothing', { timeout: 180_000 }, async () => {
  const setUp = await serverForTest(await storageForTest());
  const shopper = await setUp.signIn({ premium: true });
  const scan = await addScan(shopper, [(await addProfile(shopper)).id]);
  await setUp.close();

  const acknowledged = new Set<string>();
  const unanswered: string[] = [];
  for (let round = 0; round < 20; round += 1) {
    const { url, child, exited } = await commandLine.serve(setUp.env);
    const client = httpClient(url, { authorization: `Bearer ${shopper.token}` });
    const killAt = acknowledged.size + 5 + round;
    const retries = unanswered.splice(0);

    // Like a device, each writer first repeats what got no answer.
    async function keepWriting() {
      for (;;) {
        const note = retries.pop() ?? randomUUID();
        const entry = { scanId: scan.id, quantity: 1, boughtOn: '2026-03-14', note };
        const reply = await client.post('/journal', entry, { 'idempotency-key': note }).catch(() => undefined);
        if (!reply) return unanswered.push(note);
        expect(reply.status).toBe(200);
        if (acknowledged.add(note).size >= killAt) child.kill('SIGKILL');
      }
    }
    await Promise.all([exited, ...Array.from({ length: 6 }, keepWriting)]);
  }

  const reader = await (await serverForTest(setUp.env)).signIn({ email: shopper.email });
  const notes = (await ok(reader.get('/me/export'))).journalEntries.map(({ details }) => details.note);
  expect(notes.filter((note) => !unanswered.includes(note)).sort()).toEqual([...acknowledged].sort());
});

/** Takes PostgreSQL away, or has another program hold SQLite's write lock. Gives the way to end it. */
async function beginOutage({ env }: TestServer) {
  if (!env.DATABASE_URL) {
    const other = new Sqlite(sqliteFile(env.DATA_DIR!)).exec('begin immediate');
    return async () => void other.close();
  }
  const name = new URL(env.DATABASE_URL).pathname.slice(1);
  await administerPostgres(`alter database ${name} allow_connections false`);
  await administerPostgres(`select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}'`);
  return () => administerPostgres(`alter database ${name} allow_connections true`);
}

test('a database outage gives 503, and the server recovers by itself', async () => {
  const server = await serverForTest({ LOG_LEVEL: 'silent' });
  const shopper = await server.signIn();
  const profile = await addProfile(shopper);

  const endOutage = await beginOutage(server);
  expect(await refusal(shopper.put('/profiles', { ...profile, name: 'Lost' }))).toBe('503 unavailable');
  if (postgresUrl) expect(await refusal(server.anonymous.get('/health'))).toBe('503 unavailable');
  await endOutage();

  await ok(server.anonymous.get('/health'));
  expect(await ok(shopper.put('/profiles', { ...profile, name: 'Saved' }))).toMatchObject({ version: 2 });
});

test.runIf(postgresUrl)('connections that drop in the middle of writes give 503 and no other failure', async () => {
  const server = await serverForTest({ LOG_LEVEL: 'silent' });
  const shopper = await server.signIn();
  const outcomes = new Set<number>();
  async function writeUntilRefused() {
    while (outcomes.size < 2) outcomes.add((await shopper.patch('/me', { locale: 'vi' })).status);
  }
  const writers = Array.from({ length: 20 }, writeUntilRefused);
  await vi.waitUntil(() => outcomes.has(200));

  const endOutage = await beginOutage(server);
  await Promise.all(writers);
  await endOutage();
  expect([...outcomes]).toEqual([200, 503]);
  await ok(shopper.patch('/me', { locale: 'en' }));
});

test.runIf(postgresUrl)('a database that hangs gives 503 before the app gives up', async () => {
  const server = await serverForTest({ LOG_LEVEL: 'silent' });
  const shopper = await server.signIn();
  const other = new pg.Client(server.env.DATABASE_URL);
  await other.connect();
  await other.query('begin; lock table users');

  expect(await refusal(shopper.get('/me'))).toBe('503 unavailable');
  await other.end();
  await ok(shopper.get('/me'));
});

test('servers that start at the same time on an empty database all migrate it and come up', async () => {
  const env = { APP_MODE: 'demo', ENCRYPTION_KEY: newKey(), ...(await storageForTest()) };
  const servers = await Promise.all([1, 2, 3].map(() => commandLine.serve(env)));

  const { token } = await ok(
    httpClient(servers[0].url).post('/auth/verify', { email: 'a@example.com', code: '000000' }),
  );
  for (const { url } of servers) await ok(httpClient(url, { authorization: `Bearer ${token}` }).get('/me'));
});

test('a migration that fails leaves nothing of itself behind', async () => {
  const env = await storageForTest();
  MIGRATIONS['999_broken'] = {
    async up(db) {
      await db.schema.createTable('half_made').addColumn('id', 'text').execute();
      throw new Error('The disk is on fire');
    },
  };
  await expect(serverForTest(env)).rejects.toThrow('The disk is on fire');
  delete MIGRATIONS['999_broken'];

  const tables = await (await serverForTest(env)).context.db.introspection.getTables();
  expect(tables.map(({ name }) => name)).not.toContain('half_made');
});

test('a limit holds across servers and parallel calls, slides, and takes refunds', async () => {
  const first = await serverForTest();
  const limiters = [first, await serverForTest(first.env)].map(({ context }) =>
    createLimiter(context.db, { name: 'test', limit: 3, windowMs: 60_000 }),
  );
  async function admitted() {
    const admissions = await Promise.all(limiters.flatMap((limiter) => [1, 2, 3].map(() => limiter.take())));
    return admissions.filter((admission) => admission.allowed);
  }
  onTestFinished(() => void vi.useRealTimers());
  const start = Date.now();

  vi.setSystemTime(start);
  const uses = await admitted();
  expect(uses).toHaveLength(3);
  await uses[0].refund();

  vi.setSystemTime(start + 59_000);
  expect(await admitted()).toHaveLength(1);
  expect(await limiters[0].take()).toEqual({ allowed: false, retryAfterMs: 1000 });
  vi.setSystemTime(start + 61_000);
  expect(await admitted()).toHaveLength(2);
});
