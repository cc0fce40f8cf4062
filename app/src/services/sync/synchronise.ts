import { refusalCode, type Api, type ApiResult } from '../api';
import type { Clock } from '../store/platform';
import { pullAccount, pullRecords } from './pull';
import { createPush } from './push';
import { tidyRecords } from './records';
import type { Replica } from './replica';
import { queueWhatWasLost } from './serverRestore';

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

  async function sendThenFetch(): Promise<ApiResult> {
    // Two cases must learn of another device's withdrawal first: changes rescued into a new store, and a withdrawal
    // of ours with a grant behind it, since ours would cover theirs up and the grant would then undo it.
    const looksFirst = replica.state.filled === 'nothing' || replica.outbox.consentChoices.length > 1;
    let account = looksFirst ? await pullAccount(replica, api) : undefined;
    if (account?.ok === false) return account;

    const paidUntil = replica.state.user.tierExpiresAt;
    if (!account || replica.outbox.entries.length > 0) account = await pushThenPullAccount();
    const { journalLocked, user } = replica.state;
    if (account.ok && journalLocked && user.tierExpiresAt !== paidUntil) account = await pushThenPullAccount();
    if (!account.ok) return account;

    const pulled = await pullRecords(replica, api, clock, account.value);
    return pulled.ok ? tidyRecords(replica, api, clock) : pulled;
  }

  return async () => {
    const result = await sendThenFetch();
    if (result.ok || refusalCode(result.failure) !== 'server_restored') return result;
    const queued = await queueWhatWasLost(replica, api);
    return queued.ok ? sendThenFetch() : queued;
  };
}
