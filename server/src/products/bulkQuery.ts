import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from '../database/tables';

/** Any number of items goes in runs of these lengths, so there are few statements and none has too many parameters. */
const RUN_LENGTHS = [250, 50, 10, 5, 2, 1];

/**
 * A query over any number of items, even none. Building a query costs more than running it, so each length is compiled
 * once. The items' `parametersOf`, in order, must be the query's only parameters.
 */
export function bulkQuery<Item, Row>(
  build: (db: Db, items: Item[]) => Compilable<Row>,
  parametersOf: (item: Item) => unknown[],
): (db: Db, items: readonly Item[]) => Promise<Row[]> {
  const byDatabase = new WeakMap<object, Map<number, CompiledQuery<Row>>>();

  return async (db, items) => {
    // A database and its transactions share one adapter.
    const { adapter } = db.getExecutor();
    const compiled = byDatabase.get(adapter) ?? new Map<number, CompiledQuery<Row>>();
    byDatabase.set(adapter, compiled);

    const rows: Row[] = [];
    let start = 0;
    for (const length of RUN_LENGTHS) {
      for (; start + length <= items.length; start += length) {
        const run = items.slice(start, start + length);
        const query = compiled.get(length) ?? build(db, run).compile();
        compiled.set(length, query);
        const parameters = ([] as unknown[]).concat(...run.map(parametersOf));
        rows.push(...(await db.executeQuery<Row>({ ...query, parameters })).rows);
      }
    }
    return rows;
  };
}
