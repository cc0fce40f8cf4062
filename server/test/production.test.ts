import { execFileSync, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { get } from 'node:https';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { startServer } from '../src/start';
import {
  clientOf,
  httpClient,
  ok,
  PRODUCT_KEY,
  productionEnv,
  refusal,
  serverForTest,
  startMailServer,
  storageForTest,
  useCommandLine,
  useServer,
  VIA_HTTPS_PROXY,
} from './support';

const commandLine = useCommandLine();

describe('behind a proxy', () => {
  const server = useServer(productionEnv());

  test('only HTTPS is answered, and only the named proxy may say that a request was', async () => {
    expect(await refusal(server.anonymous.get('/server-info'))).toBe('426 https_required');
    const elsewhere = await server.app.inject({
      url: '/server-info',
      headers: VIA_HTTPS_PROXY,
      remoteAddress: '192.0.2.1',
    });
    expect(elsewhere.statusCode).toBe(426);
    await ok(server.anonymous.get('/health'));

    const { body, headers } = await server.anonymous.get('/server-info', VIA_HTTPS_PROXY);
    expect(body).toMatchObject({ mode: 'production', codeDelivery: 'email', foodDatabase: 'real', store: 'none' });
    expect(headers).toMatchObject({
      'strict-transport-security': expect.stringContaining('max-age'),
      'x-content-type-options': 'nosniff',
      'content-security-policy': expect.stringContaining("default-src 'self'"),
    });
  });

  test('no stand-in can be reached, and no receipt grants anything', async () => {
    const { token, email } = await server.signIn();
    const shopper = clientOf(server.app, { ...VIA_HTTPS_PROXY, authorization: `Bearer ${token}` });

    expect(await refusal(shopper.post('/auth/verify', { email, code: '000000' }))).toBe('400 code_expired');
    expect(await refusal(shopper.post('/sandbox-store/purchases', { offerId: 'premium-yearly' }))).toBe(
      '404 not_found',
    );
    expect(await refusal(shopper.post('/billing/receipts', { receipt: 'any' }))).toBe('503 store_unavailable');
    expect(await refusal(shopper.post('/analyse', { ingredients: 'Rice', members: [{ age: 6 }] }))).toBe('503 ai_off');
    expect(await shopper.get('/me')).toMatchObject({
      body: { user: { tier: 'free' } },
      headers: { 'cache-control': 'no-store' },
    });
  });
});

test('requests past the limit are refused, for that client address alone', async () => {
  const server = await serverForTest({ ...productionEnv(), REQUESTS_PER_MINUTE: '3' });
  const from = (address: string) => clientOf(server.app, { ...VIA_HTTPS_PROXY, 'x-forwarded-for': address });
  for (const url of ['/server-info', '/me', '/nowhere']) await from('192.0.2.1').get(url);

  expect(await from('192.0.2.1').get('/me')).toMatchObject({
    status: 429,
    body: { code: 'too_many_requests' },
    headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
  });
  await ok(from('192.0.2.2').get('/server-info'));
});

test.skipIf(spawnSync('openssl', ['version']).error)('with its own certificate the server speaks HTTPS', async () => {
  const env = await storageForTest();
  const [TLS_CERT_FILE, TLS_KEY_FILE] = ['cert.pem', 'key.pem'].map((name) => join(env.DATA_DIR, name));
  const request = 'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=localhost'.split(' ');
  execFileSync('openssl', [...request, '-out', TLS_CERT_FILE, '-keyout', TLS_KEY_FILE], { stdio: 'ignore' });
  const tls = { TLS_CERT_FILE, TLS_KEY_FILE, TRUSTED_PROXIES: '' };
  const server = await startServer({ ...productionEnv(), ...env, ...tls, PORT: '0', LOG_LEVEL: 'error' });
  onTestFinished(server.close);

  const [reply] = await once(get(`${server.url}/server-info`, { ca: readFileSync(TLS_CERT_FILE) }), 'response');
  expect(await json(reply)).toMatchObject({ mode: 'production' });
});

test('the log is JSON lines with no health data, address, product, token or code', async () => {
  const mail = await startMailServer();
  const { url, child, exited, output } = await commandLine.serve({
    ...productionEnv(),
    ...mail.env,
    ...(await storageForTest()),
  });
  const email = 'lan@example.com';
  const anonymous = httpClient(url, VIA_HTTPS_PROXY);
  await ok(anonymous.post('/auth/email-code', { email }));
  const { token } = await ok(anonymous.post('/auth/verify', { email, code: mail.lastCode() }));
  const shopper = httpClient(url, { ...VIA_HTTPS_PROXY, authorization: `Bearer ${token}` });
  await ok(shopper.put('/consent', { healthDataGranted: true }));
  const profile = await ok(shopper.put('/profiles', { name: 'Minh', birthYear: 2020, allergies: ['peanut'] }));
  await shopper.put('/profiles', { ...profile, birthYear: 'peanut' });
  await shopper.get(`/products/${PRODUCT_KEY}`);
  await shopper.get('/peanut?q=peanut');
  mail.isRefusing = true;
  await anonymous.post('/auth/email-code', { email });

  child.kill('SIGTERM');
  expect(await exited).toBe(0);
  const lines = output.stdout.trim().split('\n');
  expect(lines.map((line) => JSON.parse(line).req)).toContainEqual({ method: 'GET', route: '/products/:barcode' });
  const secrets = ['peanut', 'Minh', email, PRODUCT_KEY, token, `(?<![\\d.])${mail.lastCode()}\\b`];
  expect(output.stdout + output.stderr).not.toMatch(new RegExp(secrets.join('|')));
});

test('a shutdown lets the request in flight finish', async () => {
  const { url, child, exited } = await commandLine.serve({ ...productionEnv(), ...(await storageForTest()) });
  const headers = { ...VIA_HTTPS_PROXY, 'content-type': 'application/json', expect: '100-continue' };
  const slow = request(`${url}/auth/verify`, { method: 'POST', headers });
  await once(slow, 'continue');

  child.kill('SIGTERM');
  await vi.waitFor(() => expect(fetch(`${url}/health`)).rejects.toThrow(), { timeout: 10_000 });
  const [reply] = await once(slow.end(JSON.stringify({ email: 'lan@example.com', code: '000000' })), 'response');
  expect(await json(reply)).toMatchObject({ code: 'code_expired' });
  expect(await exited).toBe(0);
});

test('throw-away data is gone when the server stops, and a port in use is named', async () => {
  const server = await startServer({ APP_MODE: 'demo', PORT: '0' });
  const PORT = new URL(server.url).port;
  await expect(startServer({ APP_MODE: 'demo', PORT })).rejects.toThrow(`Port ${PORT} is in use`);

  expect(existsSync(server.context.config.dataDir)).toBe(true);
  await server.close();
  expect(existsSync(server.context.config.dataDir)).toBe(false);
});

test('the web build is served beside the API, and nothing outside its folder', async () => {
  const env = await storageForTest();
  const WEB_DIR = join(env.DATA_DIR, 'web');
  const script = `index-${'0f'.repeat(16)}.js`;
  mkdirSync(WEB_DIR);
  for (const name of ['index.html', script, 'reader.wasm']) writeFileSync(join(WEB_DIR, name), name);
  const { anonymous } = await serverForTest({ ...env, WEB_DIR });

  const page = await anonymous.get('/');
  expect(page).toMatchObject({ body: 'index.html', headers: { 'cache-control': 'no-cache' } });
  expect(page.headers['content-security-policy']).toContain(
    "img-src 'self' data: blob: https://images.openfoodfacts.org;",
  );
  expect((await anonymous.get(`/${script}`)).headers['cache-control']).toContain('immutable');
  expect((await anonymous.get('/reader.wasm')).headers['content-type']).toBe('application/wasm');
  expect(await refusal(anonymous.get('/profiles'))).toBe('401 unauthenticated');
  for (const url of ['/nowhere', '/..%2Fencryption.key', '/%00'])
    expect(await refusal(anonymous.get(url))).toMatch(/^40[04] /);
});
