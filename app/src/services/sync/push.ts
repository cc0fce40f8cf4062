import { isPremium } from '@scanner/core/model';
import { DONE, type Api, type ApiResult, type Refusal } from '../api';
import type { Clock } from '../store/platform';
import { isJournalChange, isRemoval, isWithdrawal, type QueuedChange } from './changes';
import { confirmGone, confirmProfile, deliver } from './delivery';
import type { Draft } from './draft';
import { sameContent } from './profileMerge';
import { pullAccount } from './pull';
import type { Replica } from './replica';

/** A change that makes the server fail this often in a row is set before the user, so that the rest can go. */
const FAILURES_BEFORE_REFUSAL = 5;

const isPassing = ({ status }: Refusal) => status >= 500 || [401, 426, 429].includes(status);

function applyRefusal(draft: Draft, { id, change }: QueuedChange, { code, fields, current }: Refusal): void {
  if (code === 'premium_required') return draft.set({ journalLocked: true });

  if (code === 'deleted' || (code === 'not_found' && isRemoval(change))) {
    confirmGone(draft, change);
    draft.outbox = draft.outbox.remove(id);
    return;
  }
  if (current && change.type === 'saveProfile') {
    confirmProfile(draft, current);
    // Only the version had moved, so the edit goes again on the new one.
    if (change.base && sameContent(change.base, current)) return;
  }
  // A withdrawal may have rewritten the change while it travelled. Then the refusal is not of what is queued now.
  if (draft.outbox.find(id)?.change === change) draft.outbox = draft.outbox.refuse(id, { code, fields });
}

/** Sends the outbox in order, one change at a time, until it is drained or the server cannot take more. */
export function createPush(replica: Replica, api: Api, clock: Clock): () => Promise<ApiResult> {
  let failing = { id: '', times: 0 };

  function hasFailedTooOften({ id, change }: QueuedChange, { code }: Refusal): boolean {
    if (code !== 'internal' || change.type === 'setConsent') return false;
    failing = { id, times: failing.id === id ? failing.times + 1 : 1 };
    return failing.times >= FAILURES_BEFORE_REFUSAL;
  }

  return async () => {
    // The server alone knows whether Premium is running, so a held change is offered once on each run that it may be.
    let holdJournal = replica.state.journalLocked && !isPremium(replica.state.user, clock.now());

    for (;;) {
      const { outbox, state } = await replica.read(async () => ({ outbox: replica.outbox, state: replica.state }));
      const sendable = outbox.entries.filter(
        ({ change, refusal }) => !refusal && !(holdJournal && isJournalChange(change)),
      );
      const entry = sendable.find(({ change }) => isWithdrawal(change)) ?? sendable[0];
      if (!entry) return DONE;

      const result = await deliver(api, entry, state);
      if (result.ok) {
        await replica.update((draft) => {
          draft.outbox = draft.outbox.remove(entry.id);
          draft.set({ lastChangeId: entry.id });
          if (isJournalChange(entry.change)) draft.set({ journalLocked: false });
          return result.value(draft);
        });
        continue;
      }

      const { failure } = result;
      if (failure.kind !== 'refused' || failure.code === 'server_restored') return result;
      if (isPassing(failure) && !hasFailedTooOften(entry, failure)) return result;
      if (failure.code === 'consent_changed') {
        const pulled = await pullAccount(replica, api);
        if (!pulled.ok) return pulled;
        if (replica.state.consent.withdrawnAt === state.consent.withdrawnAt) return result;
        continue;
      }
      if (failure.code === 'premium_required') holdJournal = true;
      await replica.update((draft) => applyRefusal(draft, entry, failure));
    }
  };
}
