import type { Consent, Profile, User } from '@scanner/core/model';
import type { Family } from '@scanner/core/verdict';
import { isJournalChange, type Change, type QueuedChange } from '../sync/changes';
import type { Contents } from '../sync/draft';
import { replayConsent, replayProfiles, replayUser } from '../sync/replay';
import { keepIfSame } from '../sync/state';

/** A change that the server refused. It stays on the device, and on the screens, until the user settles it. */
export type Problem =
  /** Settle it with `family.resolve`. Until then the family has the stricter of the two. */
  | { kind: 'profileConflict'; id: string; mine: Profile; theirs: Profile }
  /** Settle it with `sync.retry` or `sync.discard`, or by editing or deleting the record. */
  | ({ kind: 'refused'; id: string; change: Change } & NonNullable<QueuedChange['refusal']>);

export interface SyncStatus {
  online: boolean;
  /** Changes that the server does not have, the held and the refused among them. */
  unsent: number;
  /** Journal changes that wait for Premium to return. */
  held: number;
  problems: Problem[];
  /** The first pull is still under way, so a list may be incomplete. */
  catchingUp: boolean;
  /** The store could not be read and was rebuilt from the server. Clear it with `sync.dismiss`. */
  storeRebuilt: boolean;
  /** Consent was withdrawn on another device, which erased the health data here. Clear it with `sync.dismiss`. */
  withdrawnElsewhere: boolean;
  /** The server went back to a backup, and is sent what it lost. Clear it with `sync.dismiss`. */
  serverRestored: boolean;
}

/** What is known of an account without asking the store. Each part keeps its identity until it changes. */
export interface Snapshot {
  user: User;
  consent: Consent;
  family: Family;
  sync: SyncStatus;
}

function problemsOf({ state, outbox }: Contents): Problem[] {
  return outbox.entries.flatMap(({ id, change, refusal }): Problem[] => {
    if (!refusal) return [];
    if (change.type === 'saveProfile' && refusal.code === 'profile_changed') {
      const theirs = state.profiles.find((profile) => profile.id === change.profile.id);
      if (theirs) return [{ kind: 'profileConflict', id, mine: change.profile, theirs }];
    }
    return [{ kind: 'refused', id, change, ...refusal }];
  });
}

export function snapshotOf(contents: Contents, online: boolean, before?: Snapshot): Snapshot {
  const { state, outbox } = contents;
  const consent = replayConsent(state.consent, outbox);
  const waiting = outbox.entries.filter(({ refusal }) => !refusal);
  return {
    user: keepIfSame(before?.user, replayUser(state.user, outbox)),
    consent: keepIfSame(before?.consent, consent),
    family: keepIfSame(before?.family, {
      profiles: replayProfiles(state.profiles, outbox),
      healthDataGranted: consent.healthDataGranted,
    }),
    sync: keepIfSame(before?.sync, {
      online,
      unsent: outbox.entries.length,
      held: state.journalLocked ? waiting.filter(({ change }) => isJournalChange(change)).length : 0,
      problems: problemsOf(contents),
      catchingUp: state.filled !== 'everything',
      storeRebuilt: state.notices.includes('storeRebuilt'),
      withdrawnElsewhere: state.notices.includes('withdrawnElsewhere'),
      serverRestored: state.notices.includes('serverRestored'),
    }),
  };
}
