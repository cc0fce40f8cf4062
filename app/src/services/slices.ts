/** Half a frame, which leaves the other half for touches and drawing. */
const SLICE_MS = 8;

/** Lets the screen answer a touch or draw before long work goes on. */
export const giveWay = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

/** Maps the items from `start` on, for as long as one slice lasts. It always does at least one. */
export function mapSlice<Item, Result>(items: readonly Item[], start: number, work: (item: Item) => Result): Result[] {
  const deadline = performance.now() + SLICE_MS;
  const results: Result[] = [];
  for (let index = start; index < items.length; index += 1) {
    results.push(work(items[index] as Item));
    // Reading the clock costs more than matching one entry does.
    if (results.length % 4 === 0 && performance.now() > deadline) break;
  }
  return results;
}

/** `map` that never holds the screen up. */
export async function mapInSlices<Item, Result>(items: readonly Item[], work: (item: Item) => Result) {
  const results: Result[] = [];
  while (results.length < items.length) {
    await giveWay();
    results.push(...mapSlice(items, results.length, work));
  }
  return results;
}
