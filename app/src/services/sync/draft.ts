import type { Product, ProductNotes } from '@scanner/core/model';
import type { RowAddress, RowStore, RowWrite } from '../store/rowStore';
import { subjectOf, type Change } from './changes';
import type { Outbox } from './outbox';
import { LIST_RULES, replayListed, type Listed, type ListKind } from './replay';
import { isSameData, type AccountState, type Notice } from './state';

export const STATE_ROW: RowAddress = { kind: 'value', id: 'state' };
export const BASKET_ROW: RowAddress = { kind: 'value', id: 'basket' };

/** What a write changed, for the screens that show it. `consent` means that all that was derived before is void. */
export type Topic = 'scans' | 'journal' | 'products' | 'basket' | 'consent';

export interface Contents {
  state: AccountState;
  outbox: Outbox;
}

export interface Plan {
  puts: RowWrite[];
  removals: RowAddress[];
  topics: Set<Topic>;
  /** The products whose queued notes or wait for a lookup changed. */
  productKeys: string[];
}

const LIST_TOPICS = { scan: 'scans', purchase: 'journal' } as const;

/** One transaction in the making. Nothing in it counts until all of it is stored. */
export class Draft implements Contents {
  state: AccountState;
  outbox: Outbox;
  /** The server's word on scans and purchases, by id; null for one that it does not have. */
  readonly confirmed: { [Kind in ListKind]: Map<string, Listed[Kind] | null> } = {
    scan: new Map(),
    purchase: new Map(),
  };
  readonly notes = new Map<string, ProductNotes>();
  readonly records = new Map<string, Product>();
  /** Null clears it. */
  basket?: unknown;
  consentChanged = false;

  constructor(
    readonly rows: RowStore,
    private readonly before: Contents,
    private readonly newId: () => string,
  ) {
    this.state = before.state;
    this.outbox = before.outbox;
  }

  set(change: Partial<AccountState>): void {
    this.state = { ...this.state, ...change };
  }

  queue(changes: readonly Change[]): void {
    this.outbox = this.outbox.add(changes, this.newId);
  }

  /** Queues changes that were made before all that is queued now. */
  queueFirst(changes: readonly Change[]): void {
    // Each device that saw a withdrawal sends it again. Under one id it erases only once.
    const idOf = (change: Change) => (change.type === 'setConsent' && !change.granted ? change.at : this.newId());
    this.outbox = this.outbox.addFirst(changes, idOf);
  }

  notify(notice: Notice): void {
    this.set({ notices: [...new Set([...this.state.notices, notice])] });
  }

  /** The rows that make the store match this draft. */
  async plan(): Promise<Plan> {
    const queued = this.outbox.notIn(this.before.outbox);
    const replaced = this.before.outbox.notIn(this.outbox);
    const subjects = [...queued, ...replaced].map(({ change }) => subjectOf(change));
    const idsOf = (kind: string) => subjects.filter((subject) => subject.kind === kind).map(({ id }) => id);
    const [awaited, awaitedBefore] = [this.state.awaitedKeys, this.before.state.awaitedKeys];

    const plan: Plan = {
      puts: queued.map((entry) => ({ kind: 'change', id: entry.id, body: entry })),
      removals: replaced.map(({ id }) => ({ kind: 'change', id })),
      topics: new Set(this.consentChanged ? ['consent'] : []),
      productKeys: [
        ...idsOf('notes'),
        ...awaited.filter((key) => !awaitedBefore.includes(key)),
        ...awaitedBefore.filter((key) => !awaited.includes(key)),
      ],
    };
    if (this.state !== this.before.state) plan.puts.push({ ...STATE_ROW, body: this.state });
    if (this.basket !== undefined) {
      plan.puts.push({ ...BASKET_ROW, body: this.basket });
      plan.topics.add('basket');
    }
    this.planProducts(plan);
    await this.planList(plan, 'scan', idsOf('scan'));
    await this.planList(plan, 'purchase', idsOf('purchase'));
    return plan;
  }

  private planProducts({ puts, topics, productKeys }: Plan): void {
    for (const [key, record] of this.records) {
      puts.push({ kind: 'record', id: this.rows.productId(key), position: record.fetchedAt, body: record });
    }
    for (const [key, notes] of this.notes) puts.push({ kind: 'notes', id: this.rows.productId(key), body: notes });
    if (productKeys.length + this.records.size + this.notes.size > 0) topics.add('products');
  }

  /** A row holds the confirmed record, but is filed where the record with its queued changes belongs. */
  private async planList<Kind extends ListKind>(plan: Plan, kind: Kind, changedIds: string[]): Promise<void> {
    const [confirmed, changed] = [this.confirmed[kind], new Set(changedIds)];
    const ids = [...new Set([...changed, ...confirmed.keys()])];
    const stored = new Map((await this.rows.get<Listed[Kind] | null>([kind], ids)).map(({ id, body }) => [id, body]));

    for (const id of ids) {
      const held = stored.get(id) ?? null;
      const body = confirmed.has(id) ? (confirmed.get(id) ?? null) : held;
      // A pull brings back our own changes too; the screens need not hear of them twice.
      if (!changed.has(id) && isSameData(body, held)) continue;
      const shown = replayListed({ kind, id }, body, this.outbox);
      const position = shown ? LIST_RULES[kind].positionOf(shown) : undefined;
      if (shown ?? body) plan.puts.push({ kind, id, body, position, productKey: (shown ?? body)?.productKey });
      else plan.removals.push({ kind, id });
      plan.topics.add(LIST_TOPICS[kind]);
    }
  }
}
