import { serverInfoSchema, sessionSchema, type ServerInfo, type Session } from '@scanner/core/api';
import type { Language } from '@scanner/core/model';
import { createStore } from 'zustand/vanilla';
import { createAccount, type Account } from '../account/account';
import { readBasket } from '../account/basket';
import { createApi, DONE, type Api, type ApiFailure, type ApiResult } from '../api';
import { Keyring } from '../store/keyring';
import type { Platform } from '../store/platform';
import { takeTurns } from '../store/turns';
import type { Replica } from '../sync/replica';
import { openReplica, rebuildStore } from './openReplica';

export type SessionStatus = 'starting' | 'signedOut' | 'opening' | 'ready' | 'otherTab' | 'failed';

export interface SessionState {
  status: SessionStatus;
  /** Set once ready. It stays, closed, after a sign-out, for screens that render once more on their way out. */
  account?: Account;
  /** As last heard, so it is known offline too. */
  serverInfo?: ServerInfo;
  /** The server ended the last session with a 401; the user did not. */
  expired: boolean;
  /** With `failed`: the first fetch failed, or the device itself did. `start` tries again. */
  failure?: ApiFailure | { kind: 'device'; message: string };
}

export interface CodeSignIn {
  email: string;
  code: string;
  locale: Language;
  disclaimerAcceptedAt?: string;
}

interface Opened {
  keyring: Keyring;
  replica: Replica;
  account: Account;
}

const SESSION = 'session';
const SERVER_INFO = 'server-info';

export type SessionManager = ReturnType<typeof createSessionManager>;

/** Who is signed in, and the opening, closing and erasing of their store. */
export function createSessionManager(platform: Platform) {
  const { secrets, random } = platform;
  const state = createStore<SessionState>(() => ({ status: 'starting', expired: false }));
  const inTurn = takeTurns();
  let opened: Opened | undefined;

  const signedOutApi: Api = { request: (request) => createApi(platform.connection).request(request) };

  /** One step of the session's life at a time. A fault of the device ends in `failed`, with the store kept. */
  const step = (task: () => Promise<void>): Promise<void> =>
    inTurn(task).catch((error: unknown) => {
      const message = error instanceof Error ? error.message : String(error);
      state.setState({ status: 'failed', failure: { kind: 'device', message } });
    });

  async function refreshServerInfo(): Promise<void> {
    const result = await signedOutApi.request({ path: '/server-info', reply: serverInfoSchema });
    if (!result.ok) return;
    state.setState({ serverInfo: result.value });
    await secrets.set(SERVER_INFO, JSON.stringify(result.value));
  }

  async function close(): Promise<void> {
    const closing = opened;
    opened = undefined;
    closing?.account.sync.stop();
    await closing?.replica.close();
  }

  /** The store is kept only while it holds something that the server does not. */
  async function end({ expired = false, erase = false, serverLostData = false }): Promise<void> {
    await secrets.remove(SESSION);
    state.setState({ status: 'signedOut', expired, failure: undefined });
    if (!opened) return;
    const { keyring, replica } = opened;
    const hasBasket = await replica.read(readBasket).then(Boolean, () => true);
    await close();
    if (erase || !(serverLostData || hasBasket || replica.outbox.entries.length > 0)) await keyring.erase();
  }

  /** Resolves once the family is in the store, or the run that should bring it has failed. */
  function fetchFamily({ replica, account }: Opened): Promise<ApiResult> {
    return new Promise((resolve, reject) => {
      const stop = replica.subscribe(() => replica.state.filled !== 'nothing' && resolve(DONE));
      account.sync.now().then(resolve, reject).finally(stop);
    });
  }

  async function open(session: Session, { rebuild = false } = {}): Promise<void> {
    state.setState({ status: 'opening', expired: false, failure: undefined });
    await close();
    const keyring = await Keyring.of(session.user, platform);
    if (rebuild) await rebuildStore(keyring, session.user, random);
    const replica = await openReplica(keyring, session.user, random);
    const whileOpen = (task: () => Promise<void>) => () =>
      void step(async () => (opened?.replica === replica ? task() : undefined));

    const account = createAccount(replica, session, platform, (code) =>
      whileOpen(() => end({ expired: true, serverLostData: code === 'session_lost' }))(),
    );
    opened = { keyring, replica, account };
    replica.onDamage = whileOpen(() => open(session, { rebuild: true }));
    replica.subscribe(({ topics }) => {
      // A store that was set aside may hold the health data that has just been erased.
      const erased = topics.has('consent') && !account.snapshot.getState().consent.healthDataGranted;
      if (erased) whileOpen(() => keyring.eraseSetAside())();
    });

    // Without the consent and the profiles, the Consent screen could erase what the family has entered elsewhere.
    const family = replica.state.filled === 'nothing' ? await fetchFamily(opened) : DONE;
    if (!family.ok) {
      account.sync.stop();
      return state.setState({ status: 'failed', failure: family.failure });
    }
    await keyring.markUsed();
    state.setState({ status: 'ready', account });
    account.sync.wake();
  }

  /** Takes a session from any way of signing in. */
  const adopt = (session: Session): Promise<void> =>
    step(async () => {
      await secrets.set(SESSION, JSON.stringify(session));
      await open(session);
    });

  return {
    state,
    signedOutApi,
    adopt,
    refreshServerInfo,

    /** Opens the saved session, with no wait on the network once its store has been filled. */
    start: (): Promise<void> =>
      step(async () => {
        if (state.getState().status === 'ready') return;
        // A build without a usable address fails here, with the reason.
        platform.connection.serverAddress();
        await platform.claimStores(() => state.setState({ status: 'otherTab' }));
        const [session, serverInfo] = await Promise.all([secrets.get(SESSION), secrets.get(SERVER_INFO)]);
        if (serverInfo) state.setState({ serverInfo: JSON.parse(serverInfo) as ServerInfo });
        refreshServerInfo().catch(() => undefined);
        if (session) await open(JSON.parse(session) as Session);
        else state.setState({ status: 'signedOut', failure: undefined });
      }),

    requestCode: (email: string, locale: Language): Promise<ApiResult> =>
      signedOutApi.request({ method: 'POST', path: '/auth/email-code', body: { email, locale } }),

    signInWithCode: async (body: CodeSignIn): Promise<ApiResult> => {
      const result = await signedOutApi.request({ method: 'POST', path: '/auth/verify', body, reply: sessionSchema });
      if (!result.ok) return result;
      await adopt(result.value);
      return DONE;
    },

    /** Works offline. Unsent changes stay on the device, encrypted, until the same user signs in again. */
    signOut: (): Promise<void> =>
      step(async () => {
        const api = opened?.account.api;
        await end({});
        void api?.request({ method: 'DELETE', path: '/auth/session' });
      }),

    /** Deletes the account on the server, and only then the device's store and key. */
    deleteAccount: (): Promise<ApiResult> =>
      inTurn(async () => {
        if (!opened) throw new Error('Nobody is signed in.');
        const result = await opened.account.api.request({ method: 'DELETE', path: '/me' });
        if (result.ok) await end({ erase: true });
        return result;
      }),

    /** Closes the store and keeps the session, as when the app quits. */
    close: (): Promise<void> => inTurn(close),
  };
}
