import type { Api, ApiResult } from '../api';
import type { Clock } from '../store/platform';
import { pullAccount, pullRecords } from './pull';
import { createPush } from './push';
import { tidyRecords } from './records';
import type { Replica } from './replica';

/**
 * One run of sync: send, then fetch. Sending comes first so that a change whose answer was lost is settled by its
 * repeat, and never mistaken for another device's work.
 */
export function createSynchronise(replica: Replica, api: Api, clock: Clock): () => Promise<ApiResult> {
  const push = createPush(replica, api, clock);

  async function pushThenPullAccount(): Promise<ApiResult<number>> {
    const pushed = await push();
    return pushed.ok ? pullAccount(replica, api) : pushed;
  }

  return async () => {
    // A new store must know of any withdrawal of consent before it sends what was rescued from a damaged one.
    let account = replica.state.filled === 'nothing' ? await pullAccount(replica, api) : undefined;
    if (account?.ok === false) return account;

    const paidUntil = replica.state.user.tierExpiresAt;
    if (!account || replica.outbox.entries.length > 0) account = await pushThenPullAccount();
    const { journalLocked, user } = replica.state;
    if (account.ok && journalLocked && user.tierExpiresAt !== paidUntil) account = await pushThenPullAccount();
    if (!account.ok) return account;

    const pulled = await pullRecords(replica, api, clock, account.value);
    return pulled.ok ? tidyRecords(replica, api, clock) : pulled;
  };
}
