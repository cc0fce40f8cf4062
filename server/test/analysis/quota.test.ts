import { millisecondsInDay } from 'date-fns/constants';
import { afterEach, expect, it, vi } from 'vitest';
import { ok, refusal, serverForTest, type Shopper } from '../support';
import { serverWithModel } from './support';

const analyse = (shopper: Shopper) => shopper.post('/analyse', { ingredients: 'Salt', members: [{ age: 30 }] });

async function statusesOf(shoppers: Shopper[]) {
  const counts: Record<number, number> = {};
  for (const { status } of await Promise.all(shoppers.map(analyse))) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

const times = (count: number, shopper: Shopper): Shopper[] => Array(count).fill(shopper);

afterEach(() => void vi.useRealTimers());

it('refuses the 21st analysis of a free account until a day has passed', async () => {
  const { server, model } = await serverWithModel();
  const shopper = await server.signIn();
  for (const each of times(20, shopper)) await ok(analyse(each));

  expect(await refusal(analyse(shopper))).toBe('429 analysis_limit');
  expect(Number((await analyse(shopper)).headers['retry-after'])).toBeGreaterThan(86_000);
  expect(model.calls).toBe(20);
  await ok(analyse(await server.signIn()));

  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + millisecondsInDay });
  await ok(analyse(shopper));
});

it('holds under parallel calls to two servers on one database', async () => {
  const { server, model } = await serverWithModel();
  const other = await serverForTest(server.env);
  const here = await server.signIn();
  const there = await other.signIn({ email: here.email });
  model.behave({ delay: 50 });

  // Two connections to one SQLite file in one process would block each other's event loop.
  const second = server.env.DATABASE_URL ? there : here;
  expect(await statusesOf([...times(20, here), ...times(20, second)])).toEqual({ 200: 20, 429: 20 });
  expect(await refusal(analyse(there))).toBe('429 analysis_limit');
  expect(model.calls).toBe(20);
});

it('does not count a failed call', async () => {
  const { server, model } = await serverWithModel();
  const shopper = await server.signIn();
  model.behave({ fault: 'prose' });
  expect(await statusesOf(times(20, shopper))).toEqual({ 503: 20 });
  model.behave();
  expect(await statusesOf(times(21, shopper))).toEqual({ 200: 20, 429: 1 });
});

it('has no limit for Premium', async () => {
  const { server } = await serverWithModel();
  expect(await statusesOf(times(25, await server.signIn({ premium: true })))).toEqual({ 200: 25 });
});
