import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { withCheckDigit } from '@scanner/core/barcode';
import { onTestFinished } from 'vitest';
import type { Environment } from '../../src/config';
import { importFile, type ImportOptions } from '../../src/products/import/importFile';
import { startFoodDatabaseStandIn } from '../../src/products/standIn';
import { serverForTest } from '../support';

export const codeOf = (number: number) => withCheckDigit(String(400_000_000_000 + number));

export const daysAgo = (days: number) => Math.floor(Date.now() / 1000) - days * 86_400;
export const isoOf = (seconds: number) => new Date(seconds * 1000).toISOString();

// Fixed, or of two records made either side of a second's end, one would not replace the other.
const YESTERDAY = daysAgo(1);

/** A record in the provider's field names, edited yesterday. */
export const recordOf = (number: number, fields = {}) => ({
  code: codeOf(number),
  lang: 'en',
  product_name: `Product ${number}`,
  ingredients_text: 'Rice, water, salt.',
  nutriments: { sugars_100g: 1, salt_100g: 0.2 },
  last_modified_t: YESTERDAY,
  ...fields,
});

export const linesOf = (records: object[]) => records.map((record) => `${JSON.stringify(record)}\n`).join('');

export async function fileWith(content: string | Buffer, name = 'export.jsonl') {
  const folder = await mkdtemp(join(tmpdir(), 'scanner-test-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, name), content);
  return join(folder, name);
}

/** A server with a stand-in of its own, and a signed-in shopper. */
export async function shopForTest(settings: Environment = {}) {
  const provider = await startFoodDatabaseStandIn();
  onTestFinished(() => provider.close());
  const budget = { OFF_READS_PER_MINUTE: '600', OFF_SEARCHES_PER_MINUTE: '600' };
  const server = await serverForTest({ OFF_BASE_URL: provider.url, ...budget, ...settings });
  const shopper = await server.signIn({ consent: true });
  return {
    provider,
    server,
    shopper,
    db: server.context.db,
    scan: (code: string) => shopper.get(`/products/${code}`),
    stock: async (records: object[], options?: ImportOptions) =>
      importFile(server.context.db, await fileWith(linesOf(records)), options),
  };
}
