import type { Language } from '@scanner/core/model';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { FastifyBaseLogger } from 'fastify';
import type { Context } from '../../context';
import { catalogueKey, providerCodes } from '../barcodes';
import { findRecord, isCurrent } from '../catalogue';
import { mapRecord } from '../mapping/mapRecord';
import { asText, type ProviderRecord } from '../mapping/values';
import { saveRecords, shelve } from '../saveRecords';
import { createProviderClient } from './client';
import { createQuestions, type Answered } from './questions';

export { waitForProvider } from './patience';

/** Each method brings the provider's answer into the catalogue, or throws a `ProviderFailure`. */
export interface Provider {
  fetchProduct(
    key: string,
    asker: { userId: string; language: Language; purpose: 'read' | 'refresh' },
  ): Promise<Answered>;
  fetchKind(kind: string, country: string | undefined, userId: string): Promise<Answered>;
  close(): Promise<unknown>;
}

/** Brief, since a shopper may be adding the product to the provider's database right now. */
const MISS_MS = 5 * millisecondsInMinute;
const SEARCH_ANSWER_MS = millisecondsInDay;

/** Two codes, each tried twice, with room for the pauses between them. */
const longestLookupMs = (timeoutMs: number) => 4 * timeoutMs + 3_000;

function asFetchedNow(record: ProviderRecord, code = asText(record.code)) {
  const barcode = code && catalogueKey(code);
  return barcode ? [shelve(mapRecord(record, { barcode, category: 'food', fetchedAt: new Date().toISOString() }))] : [];
}

export function createProvider(context: Context, log: FastifyBaseLogger): Provider {
  const { db, config } = context;
  const client = createProviderClient(context, log);
  const { settle, finish } = createQuestions(db, longestLookupMs(config.foodDatabase.timeoutMs));

  async function holdsCurrent(key: string) {
    const record = await findRecord(db, key);
    return record && isCurrent(record);
  }

  return {
    fetchProduct: (key, asker) =>
      settle(`product ${key}`, asker.userId, async () => {
        // Another server may have finished while this one waited its turn.
        if (await holdsCurrent(key)) return { rememberMs: 0 };
        for (const code of providerCodes(key)) {
          const record = await client.read(code, asker);
          if (!record) continue;
          // A direct read is the provider's present word, whatever date it carries.
          await saveRecords(db, asFetchedNow(record, code), () => true);
          break;
        }
        return { rememberMs: (await holdsCurrent(key)) ? 0 : MISS_MS };
      }),

    fetchKind: (kind, country, userId) =>
      settle(`search ${kind} ${country ?? ''}`, userId, async () => {
        const records = await client.search(kind, country, userId);
        await saveRecords(
          db,
          records.flatMap((record) => asFetchedNow(record)),
        );
        return { rememberMs: SEARCH_ANSWER_MS };
      }),

    close: finish,
  };
}
