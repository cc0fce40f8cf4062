import type { Db } from '../../database/tables';
import { holdsAny, nextSectionWithout } from './positions';

export interface Shelf {
  kind: string;
  /** Undefined for every country. */
  country?: string;
}

export interface Unwanted {
  /** As `allergenBits` gives them. */
  allergens: number;
  fromPosition: number;
}

const PAGE_SIZE = 10;

/**
 * Pages of barcodes from a shelf, the most promising first. Each page is one seek in the index, which jumps over
 * whatever is unwanted, so its cost does not grow with the shelf. A page can be empty.
 */
export async function* browse(db: Db, { kind, country }: Shelf, unwanted: Unwanted): AsyncGenerator<string[]> {
  const isWanted = ({ position }: { position: number }) =>
    position < unwanted.fromPosition && !holdsAny(position, unwanted.allergens);
  const shelf = db
    .selectFrom('catalogue_shelves')
    .select(['country', 'position', 'barcode'])
    .where('kind', '=', kind)
    .orderBy('country')
    .orderBy('position')
    .orderBy('barcode')
    .limit(PAGE_SIZE);

  let after = { country: '', position: 0, barcode: '' };
  for (;;) {
    const { position, barcode } = after;
    const rows = await (
      country === undefined
        ? shelf.where((row) =>
            row(row.refTuple('country', 'position', 'barcode'), '>', row.tuple(after.country, position, barcode)),
          )
        : shelf
            .where('country', '=', country)
            .where((row) => row(row.refTuple('position', 'barcode'), '>', row.tuple(position, barcode)))
    ).execute();
    yield rows.filter(isWanted).map((row) => row.barcode);

    const last = rows[PAGE_SIZE - 1];
    if (!last) return;
    const next = nextSectionWithout(last.position, unwanted.allergens);
    // Past the wanted positions, the next row that counts is another country's.
    after = isWanted(last)
      ? last
      : { country: last.country, position: next < unwanted.fromPosition ? next : 2 ** 30, barcode: '' };
  }
}
