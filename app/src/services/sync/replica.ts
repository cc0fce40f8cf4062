import type { User } from '@scanner/core/model';
import type { Randomness } from '../store/platform';
import { DamagedStoreError, isDamage, type RowStore } from '../store/rowStore';
import { takeTurns } from '../store/turns';
import type { QueuedChange } from './changes';
import { Draft, STATE_ROW, type Contents, type Topic } from './draft';
import { Outbox } from './outbox';
import { ProductCache } from './productCache';
import { emptyState, isSameData, type AccountState } from './state';

export interface Commit {
  topics: ReadonlySet<Topic>;
  /** There is something new to send. */
  queued: boolean;
}

/** The device's copy of one account. Reads and writes take turns, so each sees the store and memory agree. */
export class Replica implements Contents {
  readonly products: ProductCache;
  onDamage?: () => void;
  private readonly listeners = new Set<(commit: Commit) => void>();
  private readonly inTurn = takeTurns();
  private closed = false;

  private constructor(
    private readonly rows: RowStore,
    private readonly random: Randomness,
    public state: AccountState,
    public outbox: Outbox,
  ) {
    this.products = new ProductCache(rows, this);
  }

  static async open(rows: RowStore, user: User, random: Randomness, { mustExist = false } = {}): Promise<Replica> {
    await rows.setUp();
    const [state] = await rows.get<AccountState>([STATE_ROW.kind], [STATE_ROW.id]);
    if (mustExist && !state) throw new DamagedStoreError('The store has lost its contents.');
    const outbox = Outbox.of((await rows.all<QueuedChange>('change')).map(({ body }) => body));
    return new Replica(rows, random, state?.body ?? emptyState(user), outbox);
  }

  subscribe(listener: (commit: Commit) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  read<Result>(task: (rows: RowStore) => Promise<Result>): Promise<Result> {
    return this.inTurn(async () => {
      if (this.closed) throw new Error('The account has been closed.');
      try {
        return await task(this.rows);
      } catch (error) {
        if (isDamage(error)) this.onDamage?.();
        throw error;
      }
    });
  }

  /** Resolves once all that `edit` did is stored. If that fails, nothing has changed. */
  update<Result>(edit: (draft: Draft) => Result | Promise<Result>): Promise<Result> {
    return this.read(async (rows) => {
      const draft = new Draft(rows, { state: this.state, outbox: this.outbox }, () => this.random.id());
      const result = await edit(draft);
      await this.commit(draft);
      return result;
    });
  }

  /** Lets what was asked before finish, and refuses what is asked after. */
  close(): Promise<void> {
    return this.inTurn(async () => {
      if (this.closed) return;
      this.closed = true;
      this.listeners.clear();
      this.products.clear();
      await this.rows.close();
    });
  }

  private async commit(draft: Draft): Promise<void> {
    const held = await this.products.load(draft.records.keys());
    for (const [key, record] of draft.records) if (isSameData(held(key).record, record)) draft.records.delete(key);
    if (isSameData(draft.state, this.state)) draft.state = this.state;

    const { puts, removals, topics, productKeys } = await draft.plan();
    if (puts.length + removals.length === 0) return;
    await this.rows.write(puts, removals);

    const queued = draft.outbox.notIn(this.outbox).some((entry) => !entry.refusal);
    this.state = draft.state;
    this.outbox = draft.outbox;
    for (const [key, record] of draft.records) this.products.refresh(key, { record });
    for (const [key, confirmedNotes] of draft.notes) this.products.refresh(key, { confirmedNotes });
    for (const key of productKeys) this.products.refresh(key);
    for (const listener of this.listeners) listener({ topics, queued });
  }
}
