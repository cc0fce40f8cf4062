import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it, vi } from 'vitest';
import { z } from 'zod';
import { buy, diskOfFiles, household, OFFLINE, ONLINE, serverJournal, useServer, type Disk } from '../support';

const server = useServer();
const spoil = (disk: Disk, where: string) =>
  disk.tamper((database) => database.exec(`UPDATE rows SET body = randomblob(length(body)) WHERE ${where}`));

async function homeWithSentPurchase() {
  const home = await household(server, diskOfFiles());
  const sent = await buy(home.phone);
  await home.phone.sync();
  return { ...home, sent };
}

describe('a store that cannot be read', () => {
  it.each<[string, (disk: Disk) => unknown]>([
    ['overwritten', (disk) => writeFileSync(join(disk.folder!, disk.names[0]!), 'x'.repeat(8192))],
    ['emptied', (disk) => writeFileSync(join(disk.folder!, disk.names[0]!), '')],
    ['deleted', (disk) => disk.remove(disk.names[0]!)],
    [
      'without its key',
      (disk) => disk.secrets.delete([...disk.secrets.keys()].find((name) => name.startsWith('store.'))!),
    ],
  ])('(%s) is set aside, reported and rebuilt', async (_how, damage) => {
    const { phone, sent } = await homeWithSentPurchase();
    phone.disk.cutPower();
    damage(phone.disk);

    phone.network = OFFLINE;
    await phone.start();
    expect(phone.state.status).toBe('failed');

    phone.network = ONLINE;
    await phone.start();
    await phone.sync();
    expect(phone.status.storeRebuilt).toBe(true);
    expect(await phone.purchases()).toEqual([sent]);
    expect(phone.disk.names).toHaveLength(2);
  });

  it('is noticed while in use, and gives up its unsent changes and its basket', async () => {
    const { phone, shopper, sent } = await homeWithSentPurchase();
    const unsent = await buy(phone);
    await phone.account.basket.update(z.unknown(), () => 'milk');
    spoil(phone.disk, `id = '${sent.id}'`);

    await expect(phone.purchases()).rejects.toThrow('cannot be read');
    await vi.waitFor(() => expect(phone.status.storeRebuilt).toBe(true));
    await phone.sync();
    expect(await phone.purchases()).toEqual([unsent, sent]);
    expect(await serverJournal(shopper)).toEqual([unsent, sent]);
    expect(await phone.account.basket.get(z.string())).toBe('milk');
  });

  it('is erased with a withdrawal of consent', async () => {
    const { phone } = await homeWithSentPurchase();
    spoil(phone.disk, "id = 'state'");
    await phone.start();
    expect(phone.disk.names).toHaveLength(2);
    await phone.account.family.setConsent(false);
    await vi.waitFor(() => expect(phone.disk.names).toHaveLength(1));
  });

  it('includes one whose rows were swapped', async () => {
    const { phone, sent } = await homeWithSentPurchase();
    const other = await buy(phone);
    phone.disk.tamper((database) =>
      database
        .prepare('UPDATE rows SET body = (SELECT body FROM rows WHERE id = ?) WHERE id = ?')
        .run(sent.id, other.id),
    );
    await expect(phone.account.journal.get(other.id)).rejects.toThrow('cannot be read');
    await vi.waitFor(() => expect(phone.status.storeRebuilt).toBe(true));
    await phone.sync();
  });
});

describe('a passing fault of the disk', () => {
  const failOn = (pattern: RegExp) => (sql: string) => {
    if (pattern.test(sql)) throw new Error('database or disk is full');
  };

  it('fails a save loudly and changes nothing', async () => {
    const { phone, sent } = await homeWithSentPurchase();
    phone.disk.onStatement = failOn(/^INSERT/);
    await expect(phone.account.journal.remove(sent.id)).rejects.toThrow('disk is full');
    await expect(phone.account.family.setConsent(false)).rejects.toThrow('disk is full');
    expect(await phone.purchases()).toEqual([sent]);
    expect(phone.snapshot).toMatchObject({ consent: { healthDataGranted: true }, sync: { unsent: 0 } });
  });

  it('at start is reported, and costs no data', async () => {
    const { phone } = await homeWithSentPurchase();
    await buy(phone);
    phone.disk.onStatement = failOn(/PRAGMA/);
    await phone.start();
    expect(phone.state).toMatchObject({ status: 'failed', failure: { kind: 'device', message: /disk is full/ } });

    phone.disk.onStatement = undefined;
    await phone.session.start();
    expect(phone.status).toMatchObject({ unsent: 2, storeRebuilt: false });
  });
});
