import type { Session } from '@scanner/core/api';
import type { Language, User } from '@scanner/core/model';
import { createStore } from 'zustand/vanilla';
import { createApi, type ApiResult, type Caller } from '../api';
import type { Platform } from '../store/platform';
import type { Change } from '../sync/changes';
import type { Topic } from '../sync/draft';
import { createRepeater } from '../sync/repeater';
import type { Replica } from '../sync/replica';
import type { Notice } from '../sync/state';
import { createSynchronise } from '../sync/synchronise';
import { createBasket } from './basket';
import { createFamily } from './family';
import { createJournal } from './journal';
import { createProducts } from './products';
import { createScans } from './scans';
import { snapshotOf } from './snapshot';

const SYNC_TIMING = { soonMs: 250, everyMs: 60_000 };
const LOOKUP_TIMING = { soonMs: 250 };

/** A signed-in user's data. Writes resolve once they are stored on the device, and reject if they could not be. */
export type Account = ReturnType<typeof createAccount>;

export function createAccount(
  replica: Replica,
  session: Session,
  platform: Platform,
  onUnauthenticated: Caller['onUnauthenticated'],
) {
  const { clock, random, connection } = platform;
  const snapshot = createStore(() => snapshotOf(replica, true));
  const publish = (online = snapshot.getState().sync.online) =>
    snapshot.setState((before) => snapshotOf(replica, online, before));

  function onReachable(online: boolean): void {
    if (online === snapshot.getState().sync.online) return;
    publish(online);
    if (online) wake();
  }

  const api = createApi(connection, {
    token: session.token,
    userId: session.user.id,
    lastChangeId: () => replica.state.lastChangeId,
    onReachable,
    onUnauthenticated,
  });
  const context = { replica, api, clock, random };
  const { products, lookUpAwaited, hasRecentAnswer } = createProducts(context);
  const synchronising = createRepeater(createSynchronise(replica, api, clock), clock, SYNC_TIMING);
  const lookingUp = createRepeater(lookUpAwaited, clock, LOOKUP_TIMING);

  function wake(): void {
    synchronising.soon();
    lookingUp.soon();
  }

  replica.subscribe(({ queued, topics }) => {
    publish();
    if (queued) synchronising.soon();
    if (topics.has('products') && replica.state.awaitedKeys.length > 0) lookingUp.soon();
  });

  return {
    id: session.user.id,
    api,
    snapshot,
    family: createFamily(context),
    products,
    scans: createScans(context, hasRecentAnswer),
    journal: createJournal(context),
    basket: createBasket(context),
    newId: (): string => random.id(),

    setLocale: (locale: Language): Promise<void> =>
      replica.update((draft) => draft.queue([{ type: 'setLocale', locale }])),

    /** Takes the user that the server answered a purchase with. Held journal changes then go. */
    async takeUser(user: User): Promise<void> {
      await replica.update((draft) => draft.set({ user }));
      synchronising.soon();
    },

    /** Calls the listener after each stored change, with what it touched. Returns a function that stops that. */
    subscribe: (listener: (topics: ReadonlySet<Topic>) => void) => replica.subscribe(({ topics }) => listener(topics)),

    sync: {
      /** Sends all that can be sent, then fetches what changed. A failure says why it could not finish. */
      now: (): Promise<ApiResult> => synchronising.now(),
      /** Looks up the codes that were scanned without an answer. */
      lookUpAwaited: (): Promise<ApiResult> => lookingUp.now(),
      /** For when the app returns to the foreground or the network returns. */
      wake,
      wentOffline: (): void => publish(false),
      stop(): void {
        synchronising.stop();
        lookingUp.stop();
      },

      retry: (problemId: string): Promise<void> =>
        replica.update((draft) => {
          draft.outbox = draft.outbox.map((entry) =>
            entry.id === problemId ? { ...entry, refusal: undefined } : entry,
          );
        }),
      discard: (problemId: string): Promise<void> =>
        replica.update((draft) => {
          if (draft.outbox.find(problemId)?.refusal) draft.outbox = draft.outbox.remove(problemId);
        }),
      dismiss: (notice: Notice): Promise<void> =>
        replica.update((draft) => draft.set({ notices: draft.state.notices.filter((held) => held !== notice) })),
      /** What the server's export cannot hold yet, oldest first. */
      unsentChanges: (): Change[] => replica.outbox.changes,
    },
  };
}
