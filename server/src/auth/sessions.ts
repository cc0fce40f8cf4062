import { hash, randomBytes } from 'node:crypto';
import { SYNC_HEADERS, type Session } from '@scanner/core/api';
import type { Consent, User } from '@scanner/core/model';
import { addDays } from 'date-fns/addDays';
import type { FastifyRequest } from 'fastify';
import { toConsent, toUser } from '../account/users';
import type { Context } from '../context';
import type { UserRow } from '../database/tables';
import { ApiError } from '../errors';
import type { App } from '../http/types';
import { hasSeenLostChange } from '../sync/restores';

declare module 'fastify' {
  /** Set on routes that need a sign-in, as the account was when the request arrived. */
  interface FastifyRequest {
    user: User;
    consent: Consent;
  }
}

const SESSION_DAYS = 365;
/** Anyone can work out a demo token, so no other mode accepts one, even on the same database. */
const DEMO_TOKEN_PREFIX = 'demo.';

const tokenOf = (request: FastifyRequest) => /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
const hashOf = (token: string) => hash('sha256', token);

export async function startSession({ db, config }: Context, user: UserRow): Promise<Session> {
  const token = config.mode === 'demo' ? DEMO_TOKEN_PREFIX + hashOf(user.email) : randomBytes(32).toString('base64url');
  const now = new Date();
  const expires_at = addDays(now, SESSION_DAYS).toISOString();
  await db
    .insertInto('sessions')
    .values({ token_hash: hashOf(token), user_id: user.id, created_at: now.toISOString(), expires_at })
    .onConflict((conflict) => conflict.column('token_hash').doUpdateSet({ expires_at }))
    .execute();
  return { token, user: toUser(user) };
}

export async function endSession({ db }: Context, request: FastifyRequest): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('token_hash', '=', hashOf(tokenOf(request)))
    .execute();
}

/** Makes every route of `app` need a bearer token. It costs one read by key, and writes nothing. */
export function requireSignIn(app: App, { db, config }: Context): void {
  // Compiled once, because it runs on nearly every request.
  const query = db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .selectAll('users')
    .where('token_hash', '=', '')
    .where('expires_at', '>', '')
    .compile();

  async function findUser(token: string) {
    if (token.startsWith(DEMO_TOKEN_PREFIX) && config.mode !== 'demo') return undefined;
    const parameters = [hashOf(token), new Date().toISOString()];
    return (await db.executeQuery<UserRow>({ ...query, parameters })).rows[0];
  }

  app.decorateRequest('user');
  app.decorateRequest('consent');
  app.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ bearer: [] }] };
  });
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    const row = await findUser(tokenOf(request));
    const claimedId = request.headers[SYNC_HEADERS.account];
    if (!row && typeof claimedId === 'string' && (await hasSeenLostChange(db, claimedId, request))) {
      throw new ApiError('session_lost');
    }
    if (!row || (claimedId !== undefined && claimedId !== row.id)) throw new ApiError('unauthenticated');
    request.user = toUser(row);
    request.consent = toConsent(row);
  });
}

/** Makes every route of `app`, which must already need a sign-in, need a running subscription. */
export function requirePremium(app: App): void {
  app.addHook('onRequest', async (request) => {
    if (request.user.tier !== 'premium') throw new ApiError('premium_required');
  });
}
