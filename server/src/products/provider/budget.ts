import type { Config } from '../../config';
import { createLimiter, takeFromAll, type Limiter, type Spender } from '../../database/limiter';
import type { Db } from '../../database/tables';
import { BudgetSpent } from './failure';

export type Purpose = 'read' | 'refresh' | 'search';

/** Takes one request from the budget, or throws `BudgetSpent`. */
export type Spend = (purpose: Purpose, userId: string) => Promise<void>;

/** A little over a minute, because the provider counts a request when it arrives and we count it before it leaves. */
const WINDOW_MS = 62_000;

const ACCOUNT_SHARE = 2 / 3;
/** An old record can still be served and an unknown one cannot, so refreshing leaves most reads for those. */
const REFRESH_SHARE = 1 / 3;

export function createBudget(db: Db, { readsPerMinute, searchesPerMinute }: Config['foodDatabase']): Spend {
  const limiter = (name: string, perMinute: number) =>
    createLimiter(db, { name: `provider_${name}`, limit: Math.max(1, Math.floor(perMinute)), windowMs: WINDOW_MS });

  const reads = limiter('reads', readsPerMinute);
  const budgets: Record<Purpose, { account: Limiter; shared: Limiter[] }> = {
    read: { account: limiter('account_reads', readsPerMinute * ACCOUNT_SHARE), shared: [reads] },
    refresh: {
      account: limiter('account_refreshes', readsPerMinute * REFRESH_SHARE * ACCOUNT_SHARE),
      shared: [limiter('refreshes', readsPerMinute * REFRESH_SHARE), reads],
    },
    search: {
      account: limiter('account_searches', searchesPerMinute * ACCOUNT_SHARE),
      shared: [limiter('searches', searchesPerMinute)],
    },
  };

  return async (purpose, userId) => {
    const { account, shared } = budgets[purpose];
    const use = await takeFromAll([[account, { userId }], ...shared.map((limit): [Limiter, Spender] => [limit, {}])]);
    if (!use.allowed) throw new BudgetSpent(use.retryAfterMs, use.spender.userId);
  };
}
