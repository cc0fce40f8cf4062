import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { NO_HEALTH_FIELDS, type Analysis, type ProfileFields } from '@scanner/core/model';
import { onTestFinished } from 'vitest';
import { ok, type Shopper, type TestServer } from '../../../server/test/support';
import type { NewPurchase } from '../../src/services/account';
import { createCipher } from '../../src/services/store/cipher';
import { Device, type Network } from './device';
import { Disk } from './disk';

/** Two of the samples that every server's catalogue holds. */
export const SAMPLE_KEYS = ['9520000000011', '9520000000028'] as const;
export const UNKNOWN_KEY = '4006381333931';

export const member = (fields: Partial<ProfileFields> = {}): ProfileFields => ({
  ...NO_HEALTH_FIELDS,
  name: 'Minh',
  birthYear: 2019,
  isSelf: false,
  ...fields,
});

export const analysis = (profileId: string, ingredient: string): Analysis => ({
  textFingerprint: 'text',
  analysedAt: new Date().toISOString(),
  members: [
    { profileId, flagsFingerprint: 'flags', findings: [{ ingredient, level: 'conflict', explanation: 'Avoid it.' }] },
  ],
});

/** A disk of real files, removed after the test. */
export function diskOfFiles(): Disk {
  const disk = new Disk(mkdtempSync(join(tmpdir(), 'scanner-device-')));
  onTestFinished(() => {
    disk.cutPower();
    rmSync(disk.folder!, { recursive: true });
  });
  return disk;
}

/** A Premium account with consent and one child with a peanut allergy, in step on a phone and a tablet. */
export async function household(server: TestServer, disk?: Disk) {
  const shopper = await server.signIn({ premium: true, consent: true });
  const phone = await new Device(server, { disk }).signIn(shopper.email);
  const { id: minhId } = await phone.account.family.save(member({ allergies: ['peanut'] }));
  await phone.sync();
  const tablet = await new Device(server).signIn(shopper.email);
  await tablet.sync();
  return { shopper, phone, tablet, minhId };
}

export async function buy(device: Device, fields: Partial<NewPurchase> = {}) {
  const { productKey = SAMPLE_KEYS[0], memberIds = [device.profiles[0]!.id] } = fields;
  const scanId = fields.scanId ?? (await device.account.scans.add({ productKey, memberIds })).id;
  return device.account.journal.add({ quantity: 1, boughtOn: '2026-03-14', ...fields, scanId, productKey, memberIds });
}

export const editMember = (device: Device, fields: Partial<ProfileFields>, profile = device.profiles[0]!) =>
  device.account.family.save({ ...profile, ...fields }, profile);

export async function syncInTurn(...devices: Device[]) {
  for (const device of devices) await device.sync();
}

export const serverJournal = async (shopper: Shopper): Promise<any[]> =>
  (await ok(shopper.get('/journal?limit=500'))).items.map(({ revision, ...purchase }: any) => purchase);

export const lapse = (shopper: Shopper) => ok(shopper.delete('/sandbox-store/purchases'));

export async function subscribe(shopper: Shopper) {
  const receipt = await ok(shopper.post('/sandbox-store/purchases', { offerId: 'premium-monthly' }));
  return ok(shopper.post('/billing/receipts', receipt));
}

/** The server acts on the first such call, but its reply is lost. */
export function losingReplyTo(line: string): Network {
  let lost = false;
  return async (call) => {
    const reply = await call.deliver();
    if (lost || !call.line.startsWith(line)) return reply;
    lost = true;
    return undefined;
  };
}

/** Runs `act` once, while the reply to such a call is on its way back. */
export function during(line: string, act: () => Promise<unknown>): Network {
  let done = false;
  return async (call) => {
    const reply = await call.deliver();
    if (!done && call.line.startsWith(line)) {
      done = true;
      await act();
    }
    return reply;
  };
}

export function cipherOf({ secrets }: Disk) {
  const [, entry] = [...secrets].find(([name]) => name.startsWith('store.'))!;
  return createCipher(Buffer.from(JSON.parse(entry).key, 'hex'), undefined as never);
}

/** Every row of the device's store, opened with its key. */
export function decryptedRows(disk: Disk): { kind: string; body: any }[] {
  const cipher = cipherOf(disk);
  const rows = disk.tamper((database) => database.prepare('SELECT * FROM rows').all() as any[]);
  return rows.map(({ kind, id, body }) => ({ kind, body: cipher.open(body, `${kind}/${id}`) }));
}
