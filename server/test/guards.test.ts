import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import {
  addProfile,
  addScan,
  analysisOf,
  fillAccount,
  labelOf,
  ok,
  PRODUCT_KEY,
  refusal,
  useServer,
  type Method,
} from './support';

// The routes come from the OpenAPI document, so a new one is tested without being listed here.

const server = useServer();
const JSON_BODY = { 'content-type': 'application/json' };
const PARAMETERS = { id: randomUUID(), productKey: PRODUCT_KEY, barcode: PRODUCT_KEY, month: '2026-03' };

let routes: { method: Method; path: string; url: string; operation: any }[];

beforeAll(async () => {
  const { paths } = await ok(server.anonymous.get('/openapi.json'));
  routes = Object.entries<any>(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      method: method.toUpperCase() as Method,
      path,
      url: path.replace(/{(\w+)}/, (_match, name) => PARAMETERS[name]),
      operation,
    })),
  );
});

const nameOf = ({ method, path }) => `${method} ${path}`;
const withBody = () => routes.filter(({ operation }) => operation.requestBody);

test('only sign-in and status are open; every other route needs a valid token of the named account', async () => {
  expect(
    routes
      .filter(({ operation }) => !operation.security)
      .map(nameOf)
      .sort(),
  ).toEqual([
    'GET /health',
    'GET /server-info',
    'POST /auth/email-code',
    'POST /auth/passkey/sign-in',
    'POST /auth/passkey/sign-in/options',
    'POST /auth/verify',
  ]);

  const { token } = await server.signIn({ premium: true });
  for (const route of routes.filter(({ operation }) => operation.security)) {
    for (const headers of [
      {},
      { authorization: 'Bearer wrong' },
      { authorization: token },
      { authorization: `Bearer ${token}`, 'x-account-id': randomUUID() },
    ]) {
      const answer = await refusal(server.anonymous.send(route.method, route.url, undefined, headers));
      expect(answer, nameOf(route)).toBe('401 unauthenticated');
    }
  }
});

test('every journal and report route needs Premium', async () => {
  const shopper = await server.signIn();
  const paid = routes.filter(({ path }) => /^\/(journal|reports)/.test(path));
  expect(paid).toHaveLength(6);
  for (const { method, url } of paid) expect(await refusal(shopper.send(method, url))).toBe('403 premium_required');
});

test('a malformed body is a 400 on every route', async () => {
  const shopper = await server.signIn({ premium: true });
  const nested = '['.repeat(100_000) + ']'.repeat(100_000);
  for (const route of withBody()) {
    for (const body of ['', '{"broken', 'null', '[]', '"text"', '{"__proto__":{"a":1}}', nested]) {
      const answer = await refusal(shopper.send(route.method, route.url, body, JSON_BODY));
      expect(answer, `${nameOf(route)} ${body.slice(0, 20)}`).toBe('400 invalid_input');
    }
    const asXml = shopper.send(route.method, route.url, '<a/>', { 'content-type': 'text/xml' });
    expect(await refusal(asXml), nameOf(route)).toBe('400 invalid_input');
  }
});

test('an oversized body is a 413 on every route that reads one', async () => {
  const shopper = await server.signIn({ premium: true });
  const body = JSON.stringify({ note: 'x'.repeat(300_000) });
  for (const route of routes.filter(({ method }) => method !== 'GET')) {
    expect(await refusal(shopper.send(route.method, route.url, body, JSON_BODY)), nameOf(route)).toBe('413 too_large');
  }
});

test('a malformed path or query is a 4xx on every route', async () => {
  const shopper = await server.signIn({ premium: true });
  for (const route of routes) {
    const urls: string[] = [];
    for (const { name, in: place } of route.operation.parameters ?? []) {
      for (const value of ['%00', '-1', "'", 'x'.repeat(300), place === 'path' ? '%E0%A4' : `1&${name}=2`]) {
        const others = route.path === '/alternatives' && name !== 'productKey' ? `&productKey=${PRODUCT_KEY}` : '';
        urls.push(place === 'path' ? route.path.replace(`{${name}}`, value) : `${route.url}?${name}=${value}${others}`);
      }
    }
    for (const url of urls) {
      const answer = await refusal(shopper.send(route.method, url, route.operation.requestBody && {}));
      expect(answer, `${route.method} ${url}`).toMatch(/^(400 invalid_input|404 not_found)$/);
    }
  }
});

test('no value in any field of a valid body makes the server fail', async () => {
  const shopper = await server.signIn({ premium: true, consent: true });
  const { profile, scan, purchase, receipt } = await fillAccount(shopper);
  const at = '2026-03-14T09:00:00Z';
  const answer = { challengeId: randomUUID(), credential: { id: 'abc' } };
  const validBodies = {
    'POST /auth/email-code': { email: 'lan@example.com', locale: 'vi' },
    'POST /auth/verify': { email: 'lan@example.com', code: '000000', disclaimerAcceptedAt: at },
    'POST /auth/passkey/sign-in': answer,
    'POST /auth/passkey/register': answer,
    'POST /billing/receipts': { receipt },
    'POST /sandbox-store/purchases': { offerId: 'premium-yearly' },
    'PATCH /me': { locale: 'vi' },
    'PUT /consent': { healthDataGranted: true, at },
    'PUT /profiles': profile,
    'POST /scans': { productKey: PRODUCT_KEY, scannedAt: at, memberIds: [profile.id] },
    'PATCH /product-notes/{productKey}': { label: labelOf('Rice'), analysis: analysisOf([profile.id], 'rice') },
    'POST /data-reports': { scanId: scan.id, note: 'Wrong' },
    'POST /analyse': { ingredients: 'Rice', category: 'food', members: [{ age: 6 }] },
    'POST /journal': { ...purchase, id: undefined },
    'PATCH /journal/{id}': purchase,
  };
  expect(withBody().map(nameOf).sort()).toEqual(Object.keys(validBodies).sort());

  const awkward = [
    '',
    '\u0000',
    '\ud800',
    2 ** 53 - 1,
    -1,
    null,
    [],
    [null],
    randomUUID(),
    '9999-12-31T23:59:59-23:59',
  ];
  for (const route of withBody()) {
    const valid = validBodies[nameOf(route)];
    const url = route.url.replace(PARAMETERS.id, purchase.id);
    for (const field of Object.keys(valid)) {
      for (const value of [...awkward, ...fc.sample(fc.jsonValue(), { seed: 8, numRuns: 4 })]) {
        const { status, body } = await shopper.send(route.method, url, { ...valid, [field]: value });
        expect(status, JSON.stringify({ route: nameOf(route), field, value, body })).toBeLessThan(500);
      }
    }
  }
});

test("another account's ids are refused, and its rows are neither shown nor changed", async () => {
  const owner = await server.signIn({ premium: true, consent: true });
  const theirs = await fillAccount(owner);
  const { exportedAt, ...held } = await ok(owner.get('/me/export'));

  const other = await server.signIn({ premium: true, consent: true });
  const member = await addProfile(other);
  const scan = await addScan(other, [member.id]);
  const entry = { scanId: scan.id, quantity: 1, boughtOn: '2026-03-14' };
  const own = await ok(other.post('/journal', entry));
  const theirMembers = [theirs.profile.id];

  const attempts: [Method, string, object | undefined, string][] = [
    ['PUT', '/profiles', theirs.profile, '404 not_found'],
    ['DELETE', `/profiles/${theirs.profile.id}`, undefined, '404 not_found'],
    ['POST', '/scans', { ...scan, id: theirs.scan.id }, '404 not_found'],
    ['POST', '/scans', { productKey: PRODUCT_KEY, memberIds: theirMembers }, '400 unknown_member'],
    ['DELETE', `/scans/${theirs.scan.id}`, undefined, '404 not_found'],
    ['PATCH', `/product-notes/${PRODUCT_KEY}`, { analysis: analysisOf(theirMembers, 'rice') }, '400 unknown_member'],
    ['POST', '/journal', { ...entry, id: theirs.purchase.id }, '404 not_found'],
    ['POST', '/journal', { ...entry, scanId: theirs.scan.id }, '400 unknown_scan'],
    ['POST', '/journal', { ...entry, memberIds: theirMembers }, '400 unknown_member'],
    ['POST', '/journal', { ...entry, knownConflictIds: theirMembers }, '400 unknown_member'],
    ['PATCH', `/journal/${own.id}`, { memberIds: theirMembers }, '400 unknown_member'],
    ['PATCH', `/journal/${theirs.purchase.id}`, { quantity: 9 }, '404 not_found'],
    ['DELETE', `/journal/${theirs.purchase.id}`, undefined, '404 not_found'],
    ['POST', '/data-reports', { id: theirs.report.id, scanId: scan.id, note: 'Wrong' }, '404 not_found'],
    ['POST', '/data-reports', { scanId: theirs.scan.id, note: 'Wrong' }, '400 unknown_scan'],
    ['POST', '/billing/receipts', { receipt: theirs.receipt }, '409 receipt_taken'],
    ['GET', `/alternatives?productKey=${PRODUCT_KEY}&members=${theirs.profile.id}`, undefined, '400 unknown_member'],
  ];
  for (const [method, url, body, expected] of attempts) {
    expect(await refusal(other.send(method, url, body)), `${method} ${url}`).toBe(expected);
  }

  const theirIds = new RegExp(
    [owner.userId, theirs.profile.id, theirs.scan.id, theirs.purchase.id, 'groundnuts'].join('|'),
  );
  for (const route of routes.filter(({ method }) => method === 'GET')) {
    for (const query of ['', '?since=0']) {
      expect(JSON.stringify((await other.get(route.url + query)).body), route.url).not.toMatch(theirIds);
    }
  }
  await ok(other.put('/consent', { healthDataGranted: false }));
  await ok(other.delete('/sandbox-store/purchases'));
  expect(await ok(owner.get('/me/export'))).toMatchObject(held);
});

test('a content type on a request with no body does no harm', async () => {
  const shopper = await server.signIn();
  await ok(shopper.post('/auth/passkey/register/options', undefined, JSON_BODY));
  await ok(shopper.delete('/me', JSON_BODY));
});

test('requests that race the deletion of their account are refused, and none fails', { repeats: 7 }, async () => {
  const shopper = await server.signIn();
  const writes = () => [
    shopper.post('/sandbox-store/purchases', { offerId: 'premium-yearly' }),
    shopper.post('/auth/passkey/register/options'),
    shopper.post('/analyse', { ingredients: 'Rice', members: [{ age: 6 }] }),
    shopper.put('/profiles', { name: 'Minh', birthYear: 1990 }),
  ];
  for (const { status } of await Promise.all([...writes(), shopper.delete('/me'), ...writes()])) {
    expect([200, 204, 401]).toContain(status);
  }
});
