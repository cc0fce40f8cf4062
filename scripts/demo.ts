import { format, subDays } from 'date-fns';
import type { StoredScan } from '@scanner/core/api';
import type { Profile } from '@scanner/core/model';
import { SAMPLE_BARCODES } from '../server/src/products/samples';
import { closeOnSignal, startServer } from '../server/src/start';
import { DEMO_CODE, signInToDemo, type DemoClient } from './demoClient';
import { ensureWebBuild, WEB_DIR } from './expo';

const EMAIL = 'demo@example.com';
const thisYear = new Date().getFullYear();

const FAMILY = [
  { name: 'Mum', birthYear: thisYear - 34, isSelf: true, pregnant: true },
  { name: 'Dad', birthYear: thisYear - 37, conditions: ['hypertension'] },
  { name: 'Little one', birthYear: thisYear - 6, allergies: ['peanut', 'tree_nuts'] },
];

/** Each shop is repeated every fortnight, so that this month and the last both have a report. */
const SHOPS: { daysAgo: number; shop: string; basket: (keyof typeof SAMPLE_BARCODES)[] }[] = [
  { daysAgo: 0, shop: 'Corner shop', basket: ['water', 'yogurt', 'sweetCereal', 'hazelnutSpread', 'riceNoodles'] },
  { daysAgo: 4, shop: 'Supermarket', basket: ['bread', 'puffedRice', 'sunflowerSpread', 'shampoo', 'seedBar'] },
  { daysAgo: 9, shop: 'Market', basket: ['instantNoodles', 'sparklingWater', 'coconutYogurt', 'playDough'] },
];

async function addSampleFamily({ call, subscribe }: DemoClient): Promise<void> {
  await call('PUT', '/consent', { healthDataGranted: true });
  await subscribe();
  const memberIds: string[] = [];
  for (const member of FAMILY) memberIds.push((await call<Profile>('PUT', '/profiles', member)).id);

  for (const fortnight of [2, 1, 0]) {
    for (const { daysAgo, shop, basket } of SHOPS) {
      const when = subDays(new Date(), daysAgo + fortnight * 14);
      for (const [place, name] of basket.entries()) {
        const scan = await call<StoredScan>('POST', '/scans', {
          productKey: SAMPLE_BARCODES[name],
          memberIds,
          scannedAt: when,
        });
        await call('POST', '/journal', {
          scanId: scan.id,
          quantity: 1 + (place % 3),
          boughtOn: format(when, 'yyyy-MM-dd'),
          shop,
        });
      }
    }
  }
}

await ensureWebBuild();
// Without a data folder or a database, demo mode keeps nothing.
const server = await startServer({ ...process.env, APP_MODE: 'demo', DATA_DIR: '', DATABASE_URL: '', WEB_DIR });
closeOnSignal(server);
await addSampleFamily(await signInToDemo(server.url, EMAIL));
console.log(`The demo is running at ${server.url}
Sign in as ${EMAIL} with the code ${DEMO_CODE}, then scan or type ${SAMPLE_BARCODES.hazelnutSpread}.`);
