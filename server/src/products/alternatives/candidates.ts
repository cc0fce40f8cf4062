import { isSample, type Product } from '@scanner/core/model';
import type { Context } from '../../context';
import { SAMPLES } from '../samples';
import { ANYWHERE, countriesOf } from './countries';
import { browse, type Unwanted } from './shelves';

/** For each shelf. These bound the time of a search in which nothing qualifies. */
const MOST_CANDIDATES = 40;
const MOST_PAGES = 20;

/** Not knowing the shopper's country, we start where the product in their hand is sold, and then look everywhere. */
const marketsFor = (scanned: Product, country: string | undefined): (string | undefined)[] =>
  country ? [country, ANYWHERE] : [countriesOf(scanned)[0], undefined];

/** Pages of keys of one kind that are worth judging. Keys are added to `seen`, and none comes twice. */
export async function* candidatesOfKind(
  { db, config }: Context,
  kind: string,
  { scanned, country, unwanted, seen }: { scanned: Product; country?: string; unwanted: Unwanted; seen: Set<string> },
): AsyncGenerator<string[]> {
  const unseen = (keys: string[]) => keys.filter((key) => !seen.has(key) && seen.add(key));
  const samples = () =>
    unseen(SAMPLES.filter(({ categoryTags }) => categoryTags.includes(kind)).map(({ barcode }) => barcode));

  if (isSample(scanned)) yield samples();

  for (const market of marketsFor(scanned, country)) {
    const seenBefore = seen.size;
    let pages = 0;
    for await (const keys of browse(db, { kind, country: market }, unwanted)) {
      yield unseen(keys);
      pages += 1;
      if (pages >= MOST_PAGES || seen.size - seenBefore >= MOST_CANDIDATES) break;
    }
  }

  // Nobody can buy a sample.
  if (config.mode === 'demo') yield samples();
}
