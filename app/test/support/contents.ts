import { z } from 'zod';
import type { Device } from './device';

/** All that the screens can read from a device, as plain data. */
export async function contentsOf({ account, snapshot }: Device) {
  const { scans, journal, basket, sync } = account;
  const contents = {
    ...snapshot,
    scans: (await scans.page()).rows,
    purchases: (await journal.page()).rows,
    months: await journal.months(),
    basket: await basket.get(z.unknown()),
    unsentChanges: sync.unsentChanges(),
  };
  return JSON.parse(JSON.stringify(contents));
}
