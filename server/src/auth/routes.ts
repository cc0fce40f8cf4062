import { emailCodeRequestSchema, sessionSchema, verifyRequestSchema } from '@scanner/core/api';
import { findOrCreateUser } from '../account/users';
import { NO_CONTENT, type Routes } from '../http/types';
import { endSession, startSession } from './sessions';
import { createSignInCodes } from './signInCodes';

export const signInRoutes: Routes = (app, context) => {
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
      return startSession(context, await findOrCreateUser(context.db, body));
    },
  );
};

export const signOutRoutes: Routes = (app, context) => {
  app.delete('/auth/session', { schema: { response: NO_CONTENT } }, async (request, reply) => {
    await endSession(context, request);
    reply.code(204);
  });
};
