import { dataReportSchema, scanSchema, type DataReport, type Scan } from '@scanner/core/model';
import type { Draft } from '../sync/draft';
import { awaitLookups } from '../sync/records';
import type { AccountContext } from './context';
import { createList, type ListRow } from './lists';

export type ScanRow = ListRow<'scan'>;
export type NewScan = Pick<Scan, 'productKey' | 'memberIds'> & Partial<Pick<Scan, 'scannedAt'>>;

export function createScans({ replica, clock, random }: AccountContext, hasRecentAnswer: (key: string) => boolean) {
  const { get, page } = createList(replica, 'scan');

  async function queueScan(draft: Draft, { productKey, memberIds, scannedAt }: NewScan): Promise<Scan> {
    const id = random.id();
    const scan = scanSchema.parse({ id, productKey, memberIds, scannedAt: scannedAt ?? clock.now().toISOString() });
    const { record } = (await replica.products.load([productKey]))(productKey);
    if (!record && !hasRecentAnswer(productKey)) awaitLookups(draft, [productKey]);
    draft.queue([{ type: 'addScan', scan }]);
    return scan;
  }

  const add = (scan: NewScan): Promise<Scan> => replica.update((draft) => queueScan(draft, scan));

  return {
    get,
    page,
    /** A barcode that has had no answer is looked up when it can be; until then its product is `awaitingLookup`. */
    add,
    remove: (id: string): Promise<void> => replica.update((draft) => draft.queue([{ type: 'removeScan', id }])),
    /** Undoes a delete. A deleted id is final, so the scan returns to its place under a new one. */
    restore: (scan: Scan): Promise<Scan> => add(scan),
    reportWrongData: (report: Required<Omit<DataReport, 'id'>>): Promise<void> =>
      replica.update((draft) =>
        draft.queue([{ type: 'reportData', report: dataReportSchema.parse({ ...report, id: random.id() }) }]),
      ),
  };
}
