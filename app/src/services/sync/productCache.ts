import type { KnownProduct, Product, ProductNotes } from '@scanner/core/model';
import type { RowStore } from '../store/rowStore';
import type { Outbox } from './outbox';
import { replayNotes } from './replay';
import { keepIfSame } from './state';

export interface CachedProduct extends KnownProduct {
  /** Scanned without an answer, and to be looked up. An unidentified product without this was not found. */
  awaitingLookup?: true;
}

interface Entry {
  record?: Product;
  confirmedNotes: ProductNotes;
  shown: CachedProduct;
}

interface Pending {
  outbox: Outbox;
  state: { awaitedKeys: string[] };
}

/** The products that have been read from the store. Each keeps its identity until it changes. */
export class ProductCache {
  private readonly entries = new Map<string, Entry>();

  constructor(
    private readonly rows: RowStore,
    private readonly pending: Pending,
  ) {}

  peek(productKey: string): CachedProduct | undefined {
    return this.entries.get(productKey)?.shown;
  }

  /** Reads the products that are not in memory yet, all at once, and gives a way to get each. */
  async load(productKeys: Iterable<string>): Promise<(productKey: string) => CachedProduct> {
    const missing = [...new Set(productKeys)].filter((key) => !this.entries.has(key));
    const ids = missing.map((key) => this.rows.productId(key));
    const rows = await this.rows.get<Product | ProductNotes>(['record', 'notes'], ids);
    for (const key of missing) this.revise(key, {});
    for (const { body } of rows) {
      if ('barcode' in body) this.revise(body.barcode, { record: body });
      else this.revise(body.productKey, { confirmedNotes: body });
    }
    return (productKey) => this.peek(productKey) ?? { productKey };
  }

  /** Brings a product up to date after a write. One that is not in memory will be read when it is needed. */
  refresh(productKey: string, written: Partial<Omit<Entry, 'shown'>> = {}): void {
    if (this.entries.has(productKey)) this.revise(productKey, written);
  }

  /** Removes from the store the records fetched before a time that nothing refers to and no screen has asked for. */
  async evictUnused(fetchedBefore: string): Promise<void> {
    const inUse = new Set([...this.entries.keys()].map((key) => this.rows.productId(key)));
    const unused = (await this.rows.unusedRecordIds(fetchedBefore)).filter((id) => !inUse.has(id));
    await this.rows.write(
      [],
      unused.map((id) => ({ kind: 'record', id })),
    );
  }

  clear(): void {
    this.entries.clear();
  }

  private revise(productKey: string, written: Partial<Entry>): void {
    const held = this.entries.get(productKey);
    const { record, confirmedNotes = { productKey } } = { ...held, ...written };
    const { label, analysis } = replayNotes(confirmedNotes, this.pending.outbox);
    const awaitingLookup = (!record && this.pending.state.awaitedKeys.includes(productKey)) || undefined;
    const shown = keepIfSame(held?.shown, { productKey, record, label, analysis, awaitingLookup });
    this.entries.set(productKey, { record, confirmedNotes, shown });
  }
}
