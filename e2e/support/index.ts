import { randomUUID } from 'node:crypto';
import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import type { ProfileWrite } from '@scanner/core/api';
import type { Profile } from '@scanner/core/model';
import { signInToDemo, type DemoClient } from '../../scripts/demoClient';
import { WEB_DIR } from '../../scripts/expo';
import { startFoodDatabaseStandIn, type FoodDatabaseStandIn } from '../../server/src/products/standIn';
import { startServer, type RunningServer } from '../../server/src/start';
import { installCamera } from './camera';

export * from './camera';
export * from './steps';
export { expect };

const bornYearsAgo = (age: number) => new Date().getFullYear() - age;

export const PARENT = { name: 'Lan', birthYear: bornYearsAgo(36), isSelf: true };
export const CHILD = { name: 'Minh', birthYear: bornYearsAgo(6) };

interface Account extends DemoClient {
  /** Gives consent and stores the members through the API, as another device would. */
  addFamily(...members: Partial<ProfileWrite>[]): Promise<Profile[]>;
}

interface TestFixtures {
  /** A new account with nothing in it. */
  account: Account;
  /** Another device: a page with a store of its own. */
  newDevice: () => Promise<Page>;
}

interface WorkerFixtures {
  /** More settings for the server. */
  serverSettings: Record<string, string>;
  foodDatabase: FoodDatabaseStandIn;
  server: RunningServer;
}

/** Fits the camera, and gives a check that nothing crashed and nothing but a product image left this machine. */
async function watch(context: BrowserContext) {
  const faults: string[] = [];
  await installCamera(context);
  context.on('weberror', (error) => faults.push(String(error.error().stack)));
  await context.route(
    ({ protocol, hostname }) => protocol.startsWith('http') && hostname !== 'localhost',
    (route) => {
      const url = route.request().url();
      if (!url.startsWith('https://images.openfoodfacts.org/')) faults.push(`Outside request: ${url}`);
      return route.abort();
    },
  );
  return () => expect(faults).toEqual([]);
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  serverSettings: [{}, { scope: 'worker', option: true }],
  foodDatabase: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const standIn = await startFoodDatabaseStandIn();
      await use(standIn);
      await standIn.close();
    },
    { scope: 'worker' },
  ],
  server: [
    async ({ foodDatabase, serverSettings }, use) => {
      const server = await startServer({
        APP_MODE: 'demo',
        PORT: '0',
        WEB_DIR,
        OFF_BASE_URL: foodDatabase.url,
        OFF_READS_PER_MINUTE: '1000',
        ...serverSettings,
      });
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, use) => use(server.url),
  context: async ({ context }, use) => {
    const check = await watch(context);
    await use(context);
    check();
  },
  account: async ({ server }, use) => {
    const client = await signInToDemo(server.url, `${randomUUID().slice(0, 8)}@example.com`);
    await use({
      ...client,
      async addFamily(...members) {
        await client.call('PUT', '/consent', { healthDataGranted: true });
        const profiles: Profile[] = [];
        for (const member of members) profiles.push(await client.call('PUT', '/profiles', member));
        return profiles;
      },
    });
  },
  newDevice: async ({ browser }, use) => {
    const devices: { context: BrowserContext; check: () => void }[] = [];
    await use(async () => {
      const context = await browser.newContext();
      devices.push({ context, check: await watch(context) });
      return context.newPage();
    });
    for (const { context, check } of devices) {
      await context.close();
      check();
    }
  },
});
