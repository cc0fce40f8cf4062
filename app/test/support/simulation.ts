// One seeded story of two devices on a bad network, and what must hold at its end.
import type { Purchase } from '@scanner/core/model';
import fc from 'fast-check';
import { expect } from 'vitest';
import { ok, type Shopper, type TestServer } from '../../../server/test/support';
import { Device, ONLINE, type Call, type Network } from './device';
import { buy, editMember, lapse, member, SAMPLE_KEYS, serverJournal, subscribe } from './household';

const STEPS = 16;
const EDITED_FIELDS = ['shop', 'note'] as const;

export class Simulation {
  /** How often each fault and each kind of step came up, over all the runs that share it. */
  static readonly seen = new Map<string, number>();

  private readonly dice: Iterator<number>;
  private readonly devices: Device[];
  private shopper!: Shopper;
  private delayed: Call[] = [];
  private serial = 0;

  // What the users did, kept apart from the code under test.
  private readonly added = new Map<string, Purchase>();
  private readonly deleted = new Set<string>();
  private readonly lastEdits = new Map<string, Map<Device, string>>();
  private readonly allergies = new Set<string>();
  private readonly withdrawn = new Set<string>();
  private hasWithdrawn = false;

  constructor(
    private readonly server: TestServer,
    private readonly seed: number,
  ) {
    this.dice = fc.sample(fc.noBias(fc.infiniteStream(fc.nat())), { seed, numRuns: 1 })[0]!;
    this.devices = [new Device(server), new Device(server)];
  }

  async run(): Promise<void> {
    this.shopper = await this.server.signIn({ premium: true, consent: true });
    await ok(this.shopper.put('/profiles', member()));
    const [first] = this.devices;
    await buy(await first!.signIn(this.shopper.email)).then((purchase) => this.added.set(purchase.id, purchase));
    for (const device of this.devices) {
      if (device !== first) await device.signIn(this.shopper.email);
      await device.sync();
      device.network = this.badNetwork(device);
    }
    for (let step = 0; step < STEPS; step += 1) await this.step(this.pick(this.devices));
    await this.settle();
    await this.check();
    for (const device of this.devices) await device.session.signOut();
  }

  private roll = (sides: number): number => this.dice.next().value % sides;
  private pick = <Item>(items: readonly Item[]): Item => items[this.roll(items.length)]!;

  private choose<Result>(choices: Record<string, [weight: number, act: () => Result]>): Result {
    const name = this.pick(Object.entries(choices).flatMap(([name, [weight]]) => Array<string>(weight).fill(name)));
    Simulation.seen.set(name, (Simulation.seen.get(name) ?? 0) + 1);
    return choices[name]![1]();
  }

  private badNetwork(device: Device): Network {
    const then = (call: Call, act: () => Promise<unknown>) => call.deliver().then((reply) => act().then(() => reply));
    return (call) =>
      // Asked in the background, so it would take its roll at no fixed point of the story.
      call.line === 'GET /server-info'
        ? Promise.resolve(undefined)
        : this.choose<ReturnType<Network>>({
            delivered: [24, call.deliver],
            requestDropped: [1, async () => undefined],
            replyDropped: [2, () => call.deliver().then(() => undefined)],
            repeated: [2, () => call.deliver().then(call.deliver)],
            delayed: [2, async () => void this.delayed.push(call)],
            repeatedLate: [2, () => then(call, async () => this.delayed.push(call))],
            changedMeanwhile: [2, () => then(call, () => this.change(device))],
            killedMeanwhile: [1, () => then(call, () => device.start())],
          });
  }

  private step(device: Device): Promise<unknown> {
    return this.choose<Promise<unknown>>({
      change: [10, () => this.change(device)],
      sync: [8, () => this.syncUntilKilled(device)],
      lateArrival: [2, async () => this.delayed.splice(this.roll(this.delayed.length || 1), 1)[0]?.deliver()],
      restart: [1, () => device.start()],
      killedWhileStoring: [1, () => this.killWhileStoring(device)],
      subscription: [1, () => (this.roll(2) ? lapse(this.shopper) : subscribe(this.shopper))],
    });
  }

  private async syncUntilKilled({ account }: Device): Promise<void> {
    await account.sync.now().catch((error: Error) => expect(error.message).toBe('The app was killed.'));
  }

  /** Cuts the power just before the commit of a step of sync. */
  private async killWhileStoring(device: Device): Promise<void> {
    const { network, disk } = device;
    let commitsLeft = this.roll(3);
    device.network = ONLINE;
    disk.onStatement = (sql) => {
      if (sql !== 'COMMIT' || commitsLeft-- > 0) return;
      disk.cutPower();
      throw new Error('The app was killed.');
    };
    await this.syncUntilKilled(device);
    disk.onStatement = undefined;
    device.network = network;
    await device.start();
  }

  private async change(device: Device): Promise<unknown> {
    const { journal, scans, family, products } = device.account;
    const purchases = await device.purchases();
    const purchase = purchases.length > 0 ? this.pick(purchases) : undefined;
    const text = `${this.seed}-${(this.serial += 1)}`;
    const note = (...entries: Purchase[]) => entries.forEach((entry) => this.added.set(entry.id, entry));
    const knownConflictIds = device.snapshot.consent.healthDataGranted ? [device.profiles[0]!.id] : [];
    const add = async () =>
      note(await buy(device, { productKey: this.pick(SAMPLE_KEYS), note: text, knownConflictIds }));
    if (!purchase) return add();

    const remove = () => journal.remove(purchase.id).then(() => this.deleted.add(purchase.id));
    const again = { ...purchase, createdAt: undefined };
    return this.choose<Promise<unknown>>({
      add: [4, add],
      trip: [1, async () => note(...(await journal.addMany([again, again], { clearBasket: true })))],
      edit: [6, () => this.edit(device, purchase, text)],
      delete: [2, remove],
      undo: [
        1,
        () =>
          remove().then(async () =>
            note(await journal.restore({ ...purchase, createdAt: device.clock.now().toISOString() })),
          ),
      ],
      deleteScan: [1, async () => (await scans.get(purchase.scanId)) && scans.remove(purchase.scanId)],
      label: [1, () => products.saveLabel(SAMPLE_KEYS[0], { text, category: 'food', name: '' })],
      allergy: [
        3,
        async () => {
          await family.setConsent(true);
          await editMember(device, { allergies: [...device.profiles[0]!.allergies, text] });
          this.allergies.add(text);
        },
      ],
      withdrawal: [
        // Most runs have none, so that they can insist on every allergy.
        Number(this.seed % 4 === 0) * 3,
        async () => {
          for (const allergy of device.profiles[0]!.allergies) this.withdrawn.add(allergy);
          this.hasWithdrawn = true;
          await family.setConsent(false);
        },
      ],
    });
  }

  private async edit(device: Device, { id }: Purchase, text: string): Promise<void> {
    const field = this.pick(EDITED_FIELDS);
    await device.account.journal.edit(id, { [field]: text });
    this.lastEdits.set(id + field, (this.lastEdits.get(id + field) ?? new Map()).set(device, text));
  }

  /** The network mends. Requests that were delayed still arrive, after all that came later. */
  private async settle(): Promise<void> {
    await subscribe(this.shopper);
    for (const device of this.devices) {
      device.network = ONLINE;
      await device.sync();
      for (const problem of device.status.problems) {
        expect(problem.kind).toBe('profileConflict');
        await device.account.family.resolve(problem.id, 'both');
        await device.sync();
      }
    }
    for (const call of this.delayed) await call.deliver();
    for (const device of this.devices) await device.sync();
  }

  private async check(): Promise<void> {
    const journal = await serverJournal(this.shopper);
    const { profiles } = await ok(this.shopper.get('/profiles'));
    const { consent } = await ok(this.shopper.get('/me'));
    const scans = (await ok(this.shopper.get('/scans'))).items;
    const [notes] = (await ok(this.shopper.get('/product-notes'))).items;

    for (const device of this.devices) {
      expect(device.snapshot).toMatchObject({ consent, family: { profiles }, sync: { unsent: 0 } });
      expect(await device.purchases()).toEqual(journal);
      expect(scans).toMatchObject(await device.scans());
      expect((await device.account.products.get(SAMPLE_KEYS[0])).label).toEqual(notes?.label);
    }

    const expectedIds = [...this.added.keys()].filter((id) => !this.deleted.has(id));
    expect(journal.map(({ id }) => id).sort()).toEqual(expectedIds.sort());
    for (const purchase of journal) {
      for (const field of EDITED_FIELDS) {
        const lastOnEachDevice = this.lastEdits.get(purchase.id + field)?.values();
        expect([...(lastOnEachDevice ?? [this.added.get(purchase.id)![field]])]).toContain(purchase[field]);
      }
    }

    const allergies: string[] = profiles[0].allergies;
    if (!this.hasWithdrawn) expect(allergies.toSorted()).toEqual([...this.allergies].sort());
    if (!consent.healthDataGranted) expect(journal.flatMap(({ knownConflictIds }) => knownConflictIds)).toEqual([]);
    expect(allergies.filter((allergy) => this.withdrawn.has(allergy))).toEqual([]);
  }
}
