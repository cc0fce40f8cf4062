import { randomBytes, randomUUID } from 'node:crypto';
import { AxiosError, type AxiosAdapter } from 'axios';
import type { Reply, TestServer } from '../../../server/test/support';
import { valueOrThrow } from '../../src/services/api';
import { createSessionManager, type SessionManager } from '../../src/services/session/sessionManager';
import type { Clock, Randomness } from '../../src/services/store/platform';
import { Disk } from './disk';

export interface Call {
  /** As "POST /scans", without the query. */
  line: string;
  body: any;
  /** Hands the request to the server. It may be called late, twice or never. */
  deliver: () => Promise<Reply>;
}

/** Stands between a device and the server. Giving no reply is a lost connection. */
export type Network = (call: Call) => Promise<Reply | undefined>;
export const ONLINE: Network = (call) => call.deliver();
export const OFFLINE: Network = async () => undefined;

/** A clock whose timers fire only when a test moves it. */
export class TestClock implements Clock {
  private timers = new Set<{ at: number; task: () => void }>();

  constructor(private time = Date.now()) {}

  /** Each reading is a millisecond after the last, as on a real device. */
  now = () => new Date(this.time++);

  after(delayMs: number, task: () => void) {
    const timer = { at: this.time + delayMs, task };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  advance(ms: number): void {
    this.time += ms;
    for (const timer of [...this.timers]) if (timer.at <= this.time && this.timers.delete(timer)) timer.task();
  }

  /** Moves the time while the app is asleep. */
  skip(ms: number): void {
    this.time += ms;
  }
}

interface Parts {
  disk?: Disk;
  clock?: TestClock;
  random?: Randomness;
}

/** The app's own data layer on better-sqlite3, talking to the real server code. */
export class Device {
  readonly disk: Disk;
  readonly clock: TestClock;
  network = ONLINE;
  calls: string[] = [];
  session!: SessionManager;
  private readonly random: Randomness;

  constructor(
    private readonly server: Pick<TestServer, 'anonymous'> | undefined,
    { disk = new Disk(), clock = new TestClock(), random = { bytes: randomBytes, id: randomUUID } }: Parts = {},
  ) {
    this.disk = disk;
    this.clock = clock;
    this.random = random;
  }

  get state() {
    return this.session.state.getState();
  }

  get account() {
    return this.state.account!;
  }

  get snapshot() {
    return this.account.snapshot.getState();
  }

  get status() {
    return this.snapshot.sync;
  }

  get profiles() {
    return this.snapshot.family.profiles;
  }

  /** Starts the app, killing it first if it is running. */
  async start(): Promise<this> {
    this.session?.state.getState().account?.sync.stop();
    this.disk.cutPower();
    const session: SessionManager = createSessionManager({
      ...this.disk.mount(),
      clock: this.clock,
      random: this.random,
      claimStores: async () => {},
      connection: { serverAddress: () => 'http://127.0.0.1', adapter: this.adapter(() => this.session === session) },
    });
    this.session = session;
    await session.start();
    return this;
  }

  async signIn(email: string): Promise<this> {
    if (!this.session) await this.start();
    valueOrThrow(await this.session.signInWithCode({ email, code: '000000', locale: 'en' }));
    return this;
  }

  /** A run of sync that has to succeed. */
  async sync(): Promise<void> {
    valueOrThrow(await this.account.sync.now());
  }

  async purchases() {
    return (await this.account.journal.page({ limit: 100_000 })).rows.map(({ purchase }) => purchase);
  }

  async scans() {
    return (await this.account.scans.page({ limit: 100_000 })).rows.map(({ scan }) => scan);
  }

  private adapter(isRunning: () => boolean): AxiosAdapter {
    return async (config) => {
      const method = config.method!.toUpperCase() as 'GET';
      const params = Object.entries<string>(config.params ?? {}).filter(([, value]) => value !== undefined);
      const url = `${config.url}?${new URLSearchParams(params)}`;
      const headers = config.headers.toJSON() as Record<string, string>;
      const call: Call = {
        line: `${method} ${config.url}`,
        body: config.data && JSON.parse(config.data),
        deliver: () => this.server!.anonymous.send(method, url, config.data, headers),
      };
      this.calls.push(call.line);
      const reply = this.server && isRunning() ? await this.network(call) : undefined;
      if (!reply) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      return { status: reply.status, statusText: '', headers: reply.headers, data: reply.body, config };
    };
  }
}
