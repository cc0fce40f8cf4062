import { lockAccount } from '../account/users';
import type { Db } from './tables';

interface LimiterOptions {
  name: string;
  /** The most uses in any stretch of `windowMs`. */
  limit: number;
  windowMs: number;
}

/** Whose uses are counted. With `userId`, the count is that account's row, exported and deleted with it. */
export interface Spender {
  subject?: string;
  userId?: string;
}

export type Admission = { allowed: true; refund: () => Promise<void> } | { allowed: false; retryAfterMs: number };

export interface Limiter {
  /** Counts one use if the limit allows it. Call outside a transaction. */
  take: (spender?: Spender) => Promise<Admission>;
}

type Refusal = Extract<Admission, { allowed: false }> & { spender: Spender };

/** Takes a use from each limiter or from none. A refusal says whose limit it was. */
export async function takeFromAll(
  claims: [Limiter, Spender][],
): Promise<Extract<Admission, { allowed: true }> | Refusal> {
  const refunds: (() => Promise<void>)[] = [];
  const refund = async () => {
    for (const refundOne of refunds) await refundOne();
  };
  for (const [limiter, spender] of claims) {
    const admission = await limiter.take(spender);
    if (!admission.allowed) return refund().then(() => ({ ...admission, spender }));
    refunds.push(admission.refund);
  }
  return { allowed: true, refund };
}

/**
 * A limit that every server on the database shares. It remembers when each use ends, so the window slides:
 * a counter that resets would let twice the limit through around the reset.
 */
export function createLimiter(db: Db, { name, limit, windowMs }: LimiterOptions): Limiter {
  /** Lets `change` edit the end times of the uses that still count, with the row locked. */
  const withUses = <Result>({ userId, subject = userId ?? '' }: Spender, change: (uses: number[]) => Result) =>
    db.transaction().execute(async (transaction) => {
      if (userId) await lockAccount(transaction, userId);
      const now = Date.now();
      const expires_at = new Date(now + windowMs).toISOString();
      const row = await transaction
        .insertInto('limiter_uses')
        .values({ limiter: name, subject, user_id: userId ?? null, uses_json: '[]', expires_at })
        .onConflict((conflict) => conflict.columns(['subject', 'limiter']).doUpdateSet({ expires_at }))
        .returning('uses_json')
        .executeTakeFirstOrThrow();
      const uses = (JSON.parse(row.uses_json) as number[]).filter((endsAt) => endsAt > now);
      const result = change(uses);
      await transaction
        .updateTable('limiter_uses')
        .set({ uses_json: JSON.stringify(uses) })
        .where('limiter', '=', name)
        .where('subject', '=', subject)
        .execute();
      return result;
    });

  return {
    take: (spender = {}) =>
      withUses(spender, (uses): Admission => {
        if (uses.length >= limit) return { allowed: false, retryAfterMs: (uses.at(-limit) ?? 0) - Date.now() };
        const endsAt = Date.now() + windowMs;
        uses.push(endsAt);
        const refund = () =>
          withUses(spender, (later) => {
            if (later.includes(endsAt)) later.splice(later.indexOf(endsAt), 1);
          });
        return { allowed: true, refund };
      }),
  };
}
