import type { Language } from '@scanner/core/model';
import {
  circuitBreaker,
  ConsecutiveBreaker,
  ExponentialBackoff,
  handleWhen,
  isBrokenCircuitError,
  retry,
  timeout,
  TimeoutStrategy,
} from 'cockatiel';
import type { FastifyBaseLogger } from 'fastify';
import { z } from 'zod';
import type { Context } from '../../context';
import { MAPPED_FIELDS } from '../mapping/mapRecord';
import { isRecord, type ProviderRecord } from '../mapping/values';
import { createBudget, type Purpose } from './budget';
import { BudgetSpent, ProviderFailure, RateLimited } from './failure';
import { requestJson, SHORT_WAIT_MS } from './request';

export interface ProviderClient {
  /** Undefined only if the provider says that it has no such product. Every other outcome is a `ProviderFailure`. */
  read(
    code: string,
    asker: { userId: string; language: Language; purpose: 'read' | 'refresh' },
  ): Promise<ProviderRecord | undefined>;
  /** The best known products of a category. */
  search(kind: string, country: string | undefined, userId: string): Promise<ProviderRecord[]>;
}

const FAILURES_BEFORE_PAUSE = 5;
const PAUSE_MS = 15_000;
const SEARCH_PAGE_SIZE = 100;

const readReplySchema = z.union([
  z
    .object({ status: z.literal([1, '1']), product: z.custom<ProviderRecord>(isRecord) })
    .transform(({ product }) => product),
  z.object({ status: z.literal([0, '0']) }).transform(() => undefined),
]);
const searchReplySchema = z
  .object({ products: z.array(z.unknown()) })
  .transform(({ products }) => products.filter(isRecord));

const isProvidersFault = (error: Error) => error instanceof ProviderFailure && !(error instanceof BudgetSpent);

const createBreaker = () =>
  circuitBreaker(handleWhen(isProvidersFault), {
    halfOpenAfter: PAUSE_MS,
    breaker: new ConsecutiveBreaker(FAILURES_BEFORE_PAUSE),
  });

export function createProviderClient({ db, config }: Context, log: FastifyBaseLogger): ProviderClient {
  const settings = config.foodDatabase;
  const spend = createBudget(db, settings);
  const headers = {
    accept: 'application/json',
    'user-agent': `IngredientScanner/1.0 (${settings.contactEmail ?? config.publicUrl ?? 'self-hosted'})`,
  };
  const deadline = timeout(settings.timeoutMs, TimeoutStrategy.Aggressive);
  const onceMore = retry(
    handleWhen((error) => isProvidersFault(error) && !(error instanceof RateLimited)),
    { maxAttempts: 1, backoff: new ExponentialBackoff({ initialDelay: 250 }) },
  );
  // Searches fail far more often than reads, and must not stop them.
  const breakers = { read: createBreaker(), search: createBreaker() };

  /** One request, paid for from the budget. */
  async function attempt<T>(path: string, schema: z.ZodType<T>, purpose: Purpose, userId: string): Promise<T> {
    const send = async () => {
      await spend(purpose, userId);
      try {
        return await deadline.execute(({ signal }) =>
          requestJson(settings.baseUrl + path, schema, { headers, signal }),
        );
      } catch (cause) {
        const failure =
          cause instanceof ProviderFailure ? cause : new ProviderFailure('No usable reply', SHORT_WAIT_MS, { cause });
        // The cause's own message can quote the reply, and so name what someone scanned.
        log.warn({ purpose, cause: (cause as Error).constructor.name }, `Open Food Facts: ${failure.message}`);
        throw failure;
      }
    };
    try {
      return await breakers[purpose === 'search' ? 'search' : 'read'].execute(send);
    } catch (error) {
      throw isBrokenCircuitError(error)
        ? new RateLimited('Requests are paused after repeated failures', PAUSE_MS)
        : error;
    }
  }

  const fields = MAPPED_FIELDS.join(',');
  return {
    read(code, { userId, language, purpose }) {
      const path = `/api/v2/product/${code}.json?fields=${fields}&lc=${language}`;
      return onceMore.execute(() => attempt(path, readReplySchema, purpose, userId));
    },
    search(kind, country, userId) {
      const query = new URLSearchParams({
        categories_tags: kind,
        ...(country && { countries_tags: country }),
        sort_by: 'popularity_key',
        page_size: String(SEARCH_PAGE_SIZE),
        fields,
      });
      return attempt(`/api/v2/search?${query.toString()}`, searchReplySchema, 'search', userId);
    },
  };
}
