import { setTimeout as sleep } from 'node:timers/promises';
import type { Db } from '../../database/tables';
import { BudgetSpent, ProviderFailure } from './failure';
import { SHORT_WAIT_MS } from './request';

/** Asks the provider, saves what it says, and gives the time for which the question need not be asked again. */
type Ask = () => Promise<{ rememberMs: number }>;

export type Answered = 'just_now' | 'earlier';

export interface Questions {
  /** Resolves once the catalogue reflects the provider's answer, whoever asked. Otherwise throws a `ProviderFailure`. */
  settle: (question: string, userId: string, ask: Ask) => Promise<Answered>;
  /** Waits for the questions in flight, some of which outlive the request that raised them. */
  finish: () => Promise<unknown>;
}

const POLL_MS = 50;

const fromNow = (ms: number) => new Date(Date.now() + ms).toISOString();

/**
 * Keeps one request in flight for a question: on this server through a shared promise, and among servers through a
 * claim in the database. `claimMs` is the longest that asking can take, after which a dead server's claim lapses.
 */
export function createQuestions(db: Db, claimMs: number): Questions {
  const inFlight = new Map<string, Promise<Answered>>();

  const stateOf = async (question: string) => {
    const row = await db
      .selectFrom('provider_questions')
      .select('state')
      .where('question', '=', question)
      .where('expires_at', '>', fromNow(0))
      .executeTakeFirst();
    return row?.state;
  };

  const claim = (question: string) =>
    db.transaction().execute(async (transaction) => {
      await transaction.deleteFrom('provider_questions').where('expires_at', '<=', fromNow(0)).execute();
      return transaction
        .insertInto('provider_questions')
        .values({ question, state: 'asking', expires_at: fromNow(claimMs) })
        .onConflict((conflict) => conflict.doNothing())
        .returning('question')
        .executeTakeFirst();
    });

  async function askAsClaimant(question: string, ask: Ask): Promise<void> {
    let rememberMs = 0;
    try {
      ({ rememberMs } = await ask());
    } finally {
      const answered = { state: 'answered', expires_at: fromNow(rememberMs) } as const;
      // A failure is never remembered.
      await (rememberMs > 0
        ? db.updateTable('provider_questions').set(answered).where('question', '=', question).execute()
        : db.deleteFrom('provider_questions').where('question', '=', question).execute());
    }
  }

  async function askOrWait(question: string, ask: Ask): Promise<Answered> {
    for (let waitedMs = 0; waitedMs < claimMs; waitedMs += POLL_MS) {
      const state = await stateOf(question);
      if (state === 'answered') return waitedMs > 0 ? 'just_now' : 'earlier';
      if (!state && (await claim(question))) return askAsClaimant(question, ask).then(() => 'just_now');
      await sleep(POLL_MS);
    }
    throw new ProviderFailure('Another server is still asking', SHORT_WAIT_MS);
  }

  const settle: Questions['settle'] = async (question, userId, ask) => {
    const flight = inFlight.get(question) ?? askOrWait(question, ask).finally(() => inFlight.delete(question));
    inFlight.set(question, flight);
    try {
      return await flight;
    } catch (error) {
      // Whoever asked first had no share left, but this account may have.
      if (error instanceof BudgetSpent && error.userId && error.userId !== userId) return settle(question, userId, ask);
      throw error;
    }
  };

  return { settle, finish: () => Promise.allSettled(inFlight.values()) };
}
