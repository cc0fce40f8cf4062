import { productText, searchWords } from '@scanner/core/journal';
import { isPhotoKey, type KnownProduct, type Level } from '@scanner/core/model';
import { assess, type Family } from '@scanner/core/verdict';
import type { Account, RowPage, ScanRow } from '../../services/account';
import { mapInSlices } from '../../services/slices';

export interface ScanFilter {
  search: string;
  level: Level | undefined;
}

/** Few enough to decrypt between two frames. */
const SCANS_PER_READ = 200;

export const isFiltering = ({ search, level }: ScanFilter): boolean =>
  level !== undefined || searchWords(search).length > 0;

function matcherFor({ search, level }: ScanFilter, family: Family): (row: ScanRow) => boolean {
  const words = searchWords(search);
  const hasWord = (product: KnownProduct, word: string) =>
    productText(product).includes(word) || (!isPhotoKey(product.productKey) && product.productKey.includes(word));
  return ({ scan, product }) =>
    words.every((word) => hasWord(product, word)) &&
    (!level || assess(product, family, scan.memberIds)?.level === level);
}

/**
 * Finds scans by their product's name and by today's level. Both are encrypted or worked out, so the store cannot
 * filter: the scans are read newest first, and kept decrypted for the next keystroke until `forget` is called.
 */
export function createScanFinder({ scans, products }: Account) {
  let pages = new Map<string | undefined, RowPage<ScanRow>>();

  async function readPage(cursor: string | undefined): Promise<RowPage<ScanRow>> {
    // A page that was being read when the scans changed goes into the map that was dropped.
    const kept = pages;
    const page = kept.get(cursor) ?? (await scans.page({ cursor, limit: SCANS_PER_READ }));
    kept.set(cursor, page);
    return page;
  }

  /** The next matches after `cursor`. The first page comes at once, though it may hold none. */
  async function find(filter: ScanFilter, family: Family, cursor?: string, signal?: AbortSignal) {
    if (!isFiltering(filter)) return scans.page({ cursor });

    const matches = matcherFor(filter, family);
    const found: RowPage<ScanRow> = { rows: [], next: cursor };
    do {
      const { rows, next } = await readPage(found.next);
      const sifted = await mapInSlices(rows, (kept) => {
        const row = { ...kept, product: products.peek(kept.scan.productKey) ?? kept.product };
        return matches(row) ? [row] : [];
      });
      if (signal?.aborted) throw new Error('The search was abandoned.');
      found.rows.push(...sifted.flat());
      found.next = next;
    } while (found.rows.length === 0 && found.next !== undefined && cursor !== undefined);
    return found;
  }

  return { find, forget: () => void (pages = new Map()) };
}
