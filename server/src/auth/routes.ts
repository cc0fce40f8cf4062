import {
  emailCodeRequestSchema,
  passkeyAnswerSchema,
  passkeyChallengeSchema,
  sessionSchema,
  verifyRequestSchema,
} from '@scanner/core/api';
import { findOrCreateUser, readUser } from '../account/users';
import { NO_CONTENT, type Routes } from '../http/types';
import { beginRegistration, beginSignIn, finishRegistration, finishSignIn } from './passkeys';
import { relyingPartyOf } from './relyingParty';
import { endSession, startSession } from './sessions';
import { createSignInCodes } from './signInCodes';

export const signInRoutes: Routes = (app, context) => {
  const { db, config } = context;
  const codes = createSignInCodes(context);

  app.post(
    '/auth/email-code',
    { schema: { body: emailCodeRequestSchema, response: NO_CONTENT } },
    async (request, reply) => {
      await codes.send(request.body.email, request.body.locale, request);
      reply.code(204);
    },
  );

  app.post(
    '/auth/verify',
    { schema: { body: verifyRequestSchema, response: { 200: sessionSchema } } },
    async ({ body }) => {
      await codes.redeem(body.email, body.code);
      return startSession(context, await findOrCreateUser(db, body));
    },
  );

  app.post('/auth/passkey/sign-in/options', { schema: { response: { 200: passkeyChallengeSchema } } }, () =>
    beginSignIn(db, relyingPartyOf(app, config)),
  );

  app.post(
    '/auth/passkey/sign-in',
    { schema: { body: passkeyAnswerSchema, response: { 200: sessionSchema } } },
    async ({ body }) => {
      const userId = await finishSignIn(db, relyingPartyOf(app, config), body);
      return startSession(context, await readUser(db, userId));
    },
  );
};

/** These need a sign-in. */
export const credentialRoutes: Routes = (app, context) => {
  const { db, config } = context;

  app.post('/auth/passkey/register/options', { schema: { response: { 200: passkeyChallengeSchema } } }, ({ user }) =>
    beginRegistration(db, relyingPartyOf(app, config), user),
  );

  app.post(
    '/auth/passkey/register',
    { schema: { body: passkeyAnswerSchema, response: NO_CONTENT } },
    async ({ user, body }, reply) => {
      await finishRegistration(db, relyingPartyOf(app, config), user.id, body);
      reply.code(204);
    },
  );

  app.delete('/auth/session', { schema: { response: NO_CONTENT } }, async (request, reply) => {
    await endSession(context, request);
    reply.code(204);
  });
};
