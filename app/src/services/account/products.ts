import {
  analysisSchema,
  isIdentified,
  isPhotoKey,
  isStale,
  photographedLabelSchema,
  productSchema,
  type Analysis,
  type Category,
  type Consent,
  type Language,
  type PhotographedLabel,
  type Product,
} from '@scanner/core/model';
import { DONE, isUnreachable, refusalCode, type ApiFailure, type ApiResult } from '../api';
import type { CachedProduct } from '../sync/productCache';
import { stopAwaiting, storeRecords } from '../sync/records';
import { replayConsent, replayUser } from '../sync/replay';
import { isSameData } from '../sync/state';
import type { AccountContext } from './context';

export interface LookupHints {
  language?: Language;
  category?: Category;
}

export type Lookup =
  | { outcome: 'found'; product: CachedProduct }
  | { outcome: 'notFound' }
  /** `offline`: our server cannot be reached. `busy`: it, or the provider behind it, cannot answer now. */
  | { outcome: 'failed'; cause: 'offline' | 'busy'; failure: ApiFailure };

/** How long an answer stands before a product with a stale record, or none, is asked for again behind the scenes. */
const REFRESH_PAUSE_MS = 60 * 60 * 1000;

/** A time that is certainly after `held`, since the later note wins and another device's clock may be ahead. */
const after = (held: string | undefined, time: string) =>
  held === undefined || time > held ? time : new Date(Date.parse(held) + 1).toISOString();

export function createProducts({ replica, api, clock }: AccountContext) {
  const fetching = new Map<string, Promise<ApiResult>>();
  const answeredAt = new Map<string, number>();

  const getMany = (keys: readonly string[]): Promise<CachedProduct[]> =>
    replica.read(async () => keys.map(await replica.products.load(keys)));

  const get = async (key: string): Promise<CachedProduct> =>
    replica.products.peek(key) ?? replica.read(async () => (await replica.products.load([key]))(key));

  /** Succeeds if the server had an answer, which may be that there is no such product. */
  async function fetchAndStore(key: string, { language, category }: LookupHints): Promise<ApiResult> {
    const query = { language: language ?? replayUser(replica.state.user, replica.outbox).locale, category };
    const result = await api.request({ path: `/products/${encodeURIComponent(key)}`, query, reply: productSchema });
    if (!result.ok && refusalCode(result.failure) !== 'product_not_found') return result;
    await replica.update((draft) =>
      result.ok
        ? storeRecords(draft, [{ ...result.value, barcode: key }])
        : stopAwaiting(draft, (awaited) => awaited === key),
    );
    answeredAt.set(key, clock.now().getTime());
    return DONE;
  }

  function fetchRecord(key: string, hints: LookupHints = {}): Promise<ApiResult> {
    const call = fetching.get(key) ?? fetchAndStore(key, hints).finally(() => fetching.delete(key));
    fetching.set(key, call);
    return call;
  }

  const hasRecentAnswer = (key: string) => clock.now().getTime() - (answeredAt.get(key) ?? 0) < REFRESH_PAUSE_MS;

  const products = {
    /** Whatever the device holds under a key, with no call to the server. */
    get,
    getMany,
    /** The same without waiting, if the product is in memory. */
    peek: (key: string): CachedProduct | undefined => replica.products.peek(key),

    /** A product that the device knows answers at once; if its record is stale, it is refreshed behind. */
    async lookUp(key: string, hints: LookupHints = {}): Promise<Lookup> {
      const held = await get(key);
      if (isIdentified(held)) {
        const wantsRecord = held.record ? isStale(held.record, clock.now()) : !isPhotoKey(key);
        if (wantsRecord && !hasRecentAnswer(key)) fetchRecord(key, hints).catch(() => undefined);
        return { outcome: 'found', product: held };
      }
      const result = isPhotoKey(key) ? DONE : await fetchRecord(key, hints);
      if (!result.ok) {
        const { failure } = result;
        return { outcome: 'failed', cause: isUnreachable(failure) ? 'offline' : 'busy', failure };
      }
      const product = await get(key);
      return isIdentified(product) ? { outcome: 'found', product } : { outcome: 'notFound' };
    },

    /** Caches records that came with another answer, such as the alternatives, so that their Results open at once. */
    async remember(records: readonly Product[]): Promise<CachedProduct[]> {
      await replica.update((draft) => storeRecords(draft, records));
      return getMany(records.map(({ barcode }) => barcode));
    },

    /** Keeps a photographed or typed list under a barcode's key, or under one from `photoKey(account.newId())`. */
    async saveLabel(productKey: string, fields: Omit<PhotographedLabel, 'takenAt'>): Promise<CachedProduct> {
      const takenAt = after((await get(productKey)).label?.takenAt, clock.now().toISOString());
      const label = photographedLabelSchema.parse({ ...fields, takenAt });
      await replica.update((draft) => draft.queue([{ type: 'saveNotes', notes: { productKey, label } }]));
      return get(productKey);
    },

    /** `askedUnder` is the consent at the time of asking. An answer that arrives after it changed is dropped. */
    async saveAnalysis(productKey: string, answer: Analysis, askedUnder: Consent): Promise<void> {
      const analysedAt = after((await get(productKey)).analysis?.analysedAt, answer.analysedAt);
      const analysis = analysisSchema.parse({ ...answer, analysedAt });
      await replica.update((draft) => {
        if (!isSameData(askedUnder, replayConsent(draft.state.consent, draft.outbox))) return;
        draft.queue([{ type: 'saveNotes', notes: { productKey, analysis } }]);
      });
    },
  };

  /** Looks up the codes that were scanned without an answer, oldest first. */
  async function lookUpAwaited(): Promise<ApiResult> {
    let outcome = DONE;
    for (const key of replica.state.awaitedKeys) {
      const result = await fetchRecord(key);
      if (result.ok) continue;
      if (isUnreachable(result.failure)) return result;
      // While the provider is down the catalogue can still answer for other codes.
      outcome = result;
    }
    return outcome;
  }

  return { products, lookUpAwaited, hasRecentAnswer };
}
