import { cpSync, readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { buy, contentsOf, decryptedRows, Device, diskOfFiles, TestClock } from '../support';

// Each folder holds a store that a release made, with its throw-away secrets and what `contentsOf` then read from it.
// Add a folder for a new release. Never remake an old one: people have such stores.
it.each(['release-1.0'])('a store made by %s opens whole, offline', async (release) => {
  const fixture = (name: string) => new URL(`../fixtures/${release}/${name}`, import.meta.url);
  const { madeAt, secrets, rows, contents } = JSON.parse(readFileSync(fixture('expected.json'), 'utf8'));
  const disk = diskOfFiles();
  cpSync(fixture('databases'), disk.folder!, { recursive: true });
  disk.secrets = new Map(Object.entries(secrets));

  const phone = await new Device(undefined, { disk, clock: new TestClock(Date.parse(madeAt)) }).start();
  expect(phone.state.status).toBe('ready');
  expect(await contentsOf(phone)).toMatchObject(contents);
  expect(decryptedRows(disk)).toHaveLength(rows);

  const added = await buy(phone);
  expect(phone.account.sync.unsentChanges().at(-1)).toEqual({ type: 'addPurchase', purchase: added });
});
