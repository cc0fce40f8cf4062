import type { ListRange, Row } from '../store/rowStore';
import type { CachedProduct } from '../sync/productCache';
import { LIST_RULES, replayListed, type Listed, type ListKind } from '../sync/replay';
import type { Replica } from '../sync/replica';

/** A scan or a purchase as a list shows it. */
export type ListRow<Kind extends ListKind> = Record<Kind, Listed[Kind]> & {
  product: CachedProduct;
  /** It has a change that the server has not confirmed. */
  unsent: boolean;
};

export interface PageRequest {
  /** `next` from the page before. */
  cursor?: string;
  limit?: number;
}

export interface RowPage<Item> {
  rows: Item[];
  /** Undefined on the last page. */
  next?: string;
}

const PAGE_SIZE = 50;

/** Reads scans or purchases, newest first, each with its product. Only the rows asked for are decrypted. */
export function createList<Kind extends ListKind>(replica: Replica, kind: Kind) {
  type Stored = Row<Listed[Kind] | null>;

  async function show(stored: Stored[]): Promise<ListRow<Kind>[]> {
    const { outbox } = replica;
    const items = stored.flatMap(({ id, body }) => replayListed({ kind, id }, body, outbox) ?? []);
    const productOf = await replica.products.load(items.map(({ productKey }) => productKey));
    return items.map(
      (item) =>
        ({
          [kind]: item,
          product: productOf(item.productKey),
          unsent: outbox.about({ kind, id: item.id }).length > 0,
        }) as ListRow<Kind>,
    );
  }

  const itemOf = (row: Record<Kind, Listed[Kind]>) => row[kind];
  const inRange = (range: ListRange) => replica.read(async (rows) => show(await rows.list(kind, range)));

  return {
    inRange,

    /** Null if there is no such record, or it has been deleted. */
    get: (id: string): Promise<ListRow<Kind> | null> =>
      replica.read(async (rows) => (await show(await rows.get([kind], [id])))[0] ?? null),

    page: async ({ cursor, limit = PAGE_SIZE }: PageRequest = {}): Promise<RowPage<ListRow<Kind>>> => {
      const found = await inRange({ before: cursor, limit: limit + 1 });
      const rows = found.slice(0, limit);
      const last = found.length > limit ? rows.at(-1) : undefined;
      return { rows, next: last && LIST_RULES[kind].positionOf(itemOf(last)) };
    },
  };
}
