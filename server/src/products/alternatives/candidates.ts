import { isSample, type Product } from '@scanner/core/model';
import type { Context } from '../../context';
import { SAMPLES } from '../samples';
import { ANYWHERE, countriesOf } from './countries';
import { browse, type Unwanted } from './shelves';

export interface Quest {
  scanned: Product;
  /** The provider's tag. */
  country?: string;
  unwanted: Unwanted;
  /** The keys that have been offered for judging. */
  seen: Set<string>;
}

const MOST_PAGES_OF_A_SHELF = 20;

/** Not knowing the shopper's country, we start where the product in their hand is sold, and then look everywhere. */
const marketsFor = ({ scanned, country }: Quest): (string | undefined)[] =>
  country ? [country, ANYWHERE] : [countriesOf(scanned)[0], undefined];

/** Pages of keys of one kind that are worth judging: about `allowance` in all, and none that came before. */
export async function* candidatesOfKind(
  { db, config }: Context,
  quest: Quest,
  kind: string,
  allowance: number,
): AsyncGenerator<string[]> {
  const { scanned, unwanted, seen } = quest;
  const unseen = (keys: string[]) => keys.filter((key) => !seen.has(key) && seen.add(key));
  const samples = () =>
    unseen(SAMPLES.filter(({ categoryTags }) => categoryTags.includes(kind)).map(({ barcode }) => barcode));

  if (isSample(scanned)) yield samples();

  const limit = seen.size + allowance;
  for (const country of marketsFor(quest)) {
    let pages = 0;
    // Even with the allowance spent, each market gets one page.
    for await (const keys of browse(db, { kind, country }, unwanted)) {
      yield unseen(keys);
      pages += 1;
      if (pages >= MOST_PAGES_OF_A_SHELF || seen.size >= limit) break;
    }
  }

  // Nobody can buy a sample, so only the demo offers one in place of a real product.
  if (config.mode === 'demo') yield samples();
}
