import { UNANSWERED_CONSENT, type Consent, type Profile, type User } from '@scanner/core/model';

export type Feed = 'profiles' | 'scans' | 'notes' | 'journal';
export type Notice = 'storeRebuilt' | 'withdrawnElsewhere' | 'serverRestored';

/** The small part of an account, held in memory and stored as one row. The records in it are the server's. */
export interface AccountState {
  user: User;
  consent: Consent;
  profiles: Profile[];
  /** The account's revision up to which each feed has been read. */
  revisions: Record<Feed, number>;
  /** The latest change known to be on the server. A server that lacks it was restored from a backup. */
  lastChangeId?: string;
  /** How far the first pull into this store has come. */
  filled: 'nothing' | 'family' | 'everything';
  /** The server answered a journal change with 403. */
  journalLocked: boolean;
  /** Barcodes that were scanned but have not had an answer yet. */
  awaitedKeys: string[];
  /** When the cupboard's records were last refreshed and the product cache was last tidied. */
  tidiedAt: string | null;
  /** What the user has yet to be told. */
  notices: Notice[];
}

export const NOTHING_READ: AccountState['revisions'] = { profiles: 0, scans: 0, notes: 0, journal: 0 };

export const emptyState = (user: User): AccountState => ({
  user,
  consent: UNANSWERED_CONSENT,
  profiles: [],
  revisions: NOTHING_READ,
  filled: 'nothing',
  journalLocked: false,
  awaitedKeys: [],
  tidiedAt: null,
  notices: [],
});

/** For plain data whose keys are in a schema's order. */
export const isSameData = (a: unknown, b: unknown): boolean => a === b || JSON.stringify(a) === JSON.stringify(b);

/** Keeps the held object while nothing in it has changed, so that what is cached by its identity stays valid. */
export const keepIfSame = <Value>(held: Value | undefined, fresh: Value): Value =>
  held !== undefined && isSameData(held, fresh) ? held : fresh;
