import { isPhotoKey, nameOf, type KnownProduct, type Level } from '@scanner/core/model';
import { foldText } from '@scanner/core/text';
import { assess, type Family } from '@scanner/core/verdict';
import type { Account, RowPage, ScanRow } from '../../services/account';

export interface ScanFilter {
  search: string;
  level: Level | undefined;
}

/** Few enough to decrypt between two frames. */
const SCANS_PER_READ = 200;
/** The longest that sifting holds the thread, so that typing and scrolling go on. */
const TURN_MS = 12;

const searchTexts = new WeakMap<KnownProduct, string>();

function searchTextOf(product: KnownProduct): string {
  let text = searchTexts.get(product);
  if (text === undefined) {
    const barcode = isPhotoKey(product.productKey) ? '' : product.productKey;
    text = foldText([nameOf(product), product.record?.brand, barcode].join(' '));
    searchTexts.set(product, text);
  }
  return text;
}

export const isFiltering = ({ search, level }: ScanFilter): boolean => level !== undefined || search.trim() !== '';

function matcherFor({ search, level }: ScanFilter, family: Family): (row: ScanRow) => boolean {
  const words = foldText(search).split(/\s+/).filter(Boolean);
  return ({ scan, product }) =>
    words.every((word) => searchTextOf(product).includes(word)) &&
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
    let turnEnds = 0;
    do {
      const { rows, next } = await readPage(found.next);
      for (const kept of rows) {
        if (Date.now() > turnEnds) {
          await new Promise((resolve) => setTimeout(resolve));
          if (signal?.aborted) throw new Error('The search was abandoned.');
          turnEnds = Date.now() + TURN_MS;
        }
        const row = { ...kept, product: products.peek(kept.scan.productKey) ?? kept.product };
        if (matches(row)) found.rows.push(row);
      }
      found.next = next;
    } while (found.rows.length === 0 && found.next !== undefined && cursor !== undefined);
    return found;
  }

  return { find, forget: () => void (pages = new Map()) };
}
