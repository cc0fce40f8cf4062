const ROWS_PER_QUERY = 500;

/** Splits rows or keys so that no query passes either database's limit on parameters. An empty list gives no query. */
export function* inChunks<T>(items: readonly T[]): Generator<T[]> {
  for (let start = 0; start < items.length; start += ROWS_PER_QUERY) yield items.slice(start, start + ROWS_PER_QUERY);
}
