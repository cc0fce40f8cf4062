import { randomUUID } from 'node:crypto';
import { errorReplySchema } from '@scanner/core/api';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { findOrCreateUser } from '../../src/account/users';
import { startSession } from '../../src/auth/sessions';
import type { Environment } from '../../src/config';
import type { App } from '../../src/http/types';
import { assembleServer, type AssembledServer } from '../../src/start';
import { createTestStorage } from './database';

type Headers = Record<string, string>;
export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface Reply {
  status: number;
  body: any;
  headers: Record<string, any>;
}

type Send = (method: Method, url: string, payload?: any, headers?: Headers) => Promise<Reply>;

const withVerbs = (send: Send) => ({
  send,
  get: (url: string, headers?: Headers) => send('GET', url, undefined, headers),
  delete: (url: string, headers?: Headers) => send('DELETE', url, undefined, headers),
  post: (url: string, body?: unknown, headers?: Headers) => send('POST', url, body, headers),
  put: (url: string, body?: unknown, headers?: Headers) => send('PUT', url, body, headers),
  patch: (url: string, body?: unknown, headers?: Headers) => send('PATCH', url, body, headers),
});

/** Calls a server in this process, with no socket. */
export const clientOf = (app: App, defaults: Headers = {}) =>
  withVerbs(async (method, url, payload, headers) => {
    const reply = await app.inject({ method, url, payload, headers: { ...defaults, ...headers } });
    const isJson = String(reply.headers['content-type']).includes('json');
    return { status: reply.statusCode, body: isJson ? reply.json() : reply.body, headers: reply.headers };
  });

/** Calls a server that is listening. */
export const httpClient = (origin: string, defaults: Headers = {}) =>
  withVerbs(async (method, url, payload, headers) => {
    const reply = await fetch(origin + url, {
      method,
      body: JSON.stringify(payload),
      headers: { ...(payload && { 'content-type': 'application/json' }), ...defaults, ...headers },
    });
    const body = reply.status === 204 ? '' : await reply.json();
    return { status: reply.status, body, headers: Object.fromEntries(reply.headers) };
  });

export type Client = ReturnType<typeof clientOf>;
export type Shopper = Client & { userId: string; email: string; token: string };

export interface TestServer extends AssembledServer {
  /** Its settings. `createTestServer(server.env)` is a second server on the same database. */
  env: Environment;
  /** Calls with no token. */
  anonymous: Client;
  /** Signs in, in any mode; by default as a new, free account that has not answered for consent. */
  signIn: (options?: { email?: string; premium?: boolean; consent?: boolean }) => Promise<Shopper>;
}

/** Turns any reply that breaks its route's schema into a 599, which no test expects. */
function checkReplies(app: App) {
  app.addHook('preSerialization', async (request, reply, payload) => {
    const schemas: any = request.routeOptions.schema?.response;
    const schema = reply.statusCode >= 400 ? errorReplySchema : schemas?.[reply.statusCode];
    const error = schema?.safeParse(payload).error;
    if (!error) return payload;
    reply.code(599);
    return { brokenReply: error.issues };
  });
}

/** A server in demo mode, unless `settings` says otherwise, on an empty database unless it gives DATA_DIR. */
export async function createTestServer(settings: Environment = {}): Promise<TestServer> {
  const storage = settings.DATA_DIR ? undefined : await createTestStorage();
  // Outside demo mode the provider would be the real one. Nothing listens on port 0.
  const provider = (settings.APP_MODE ?? 'demo') === 'demo' ? {} : { OFF_BASE_URL: 'http://127.0.0.1:0' };
  const env = { APP_MODE: 'demo', LOG_LEVEL: 'error', ...provider, ...storage?.env, ...settings };
  const { app, context, close } = await assembleServer(env);
  checkReplies(app);

  return {
    app,
    context,
    env,
    anonymous: clientOf(app),
    async signIn({ email = `${randomUUID()}@example.com`, premium = false, consent = false } = {}) {
      const { token, user } = await startSession(context, await findOrCreateUser(context.db, { email, locale: 'en' }));
      const client = clientOf(app, { authorization: `Bearer ${token}` });
      if (premium) {
        const tier_expires_at = '2999-01-01T00:00:00.000Z';
        await context.db.updateTable('users').set({ tier_expires_at }).where('id', '=', user.id).execute();
      }
      if (consent) await client.put('/consent', { healthDataGranted: true });
      return { ...client, userId: user.id, email, token };
    },
    async close() {
      await close();
      await storage?.remove();
    },
  };
}

/** A server for the running test alone. */
export async function serverForTest(settings?: Environment): Promise<TestServer> {
  const server = await createTestServer(settings);
  onTestFinished(server.close);
  return server;
}

/** One server for a whole file or `describe` block. It is ready once the tests run. */
export function useServer(settings?: Environment): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await createTestServer(settings)));
  afterAll(() => server.close());
  return server;
}
