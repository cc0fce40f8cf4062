import { readFileSync } from 'node:fs';
import Fastify, { type FastifyServerOptions } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { accountRoutes } from './account/routes';
import { analysisRoutes } from './analysis/routes';
import { associationRoutes } from './auth/relyingParty';
import { credentialRoutes, signInRoutes } from './auth/routes';
import { requirePremium, requireSignIn } from './auth/sessions';
import { billingRoutes } from './billing/routes';
import type { Config } from './config';
import type { Context } from './context';
import { sweepExpiredRows } from './database/expiry';
import { dataReportRoutes } from './dataReports/routes';
import { ApiError, SetupError } from './errors';
import { sendError } from './http/errorHandler';
import { loggerOptions } from './http/logging';
import { describeApi } from './http/openApi';
import { protect } from './http/security';
import { drainOnClose } from './http/shutdown';
import { statusRoutes } from './http/statusRoutes';
import type { App, Routes } from './http/types';
import { serveWebApp } from './http/webApp';
import { journalRoutes } from './journal/routes';
import { productNotesRoutes } from './productNotes/routes';
import { productRoutes } from './products/routes';
import { profileRoutes } from './profiles/routes';
import { reportRoutes } from './reports/routes';
import { scanRoutes } from './scans/routes';

const PUBLIC_ROUTES: Routes[] = [statusRoutes, signInRoutes, associationRoutes];
const SIGNED_IN_ROUTES: Routes[] = [
  credentialRoutes,
  accountRoutes,
  profileRoutes,
  productRoutes,
  productNotesRoutes,
  scanRoutes,
  analysisRoutes,
  dataReportRoutes,
  billingRoutes,
];
const PREMIUM_ROUTES: Routes[] = [journalRoutes, reportRoutes];

const BODY_LIMIT_BYTES = 256 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;

function tlsOptions({ tls }: Config) {
  try {
    return tls && { https: { cert: readFileSync(tls.certFile), key: readFileSync(tls.keyFile) } };
  } catch (cause) {
    throw new SetupError(`TLS_CERT_FILE or TLS_KEY_FILE could not be read: ${String(cause)}`, { cause });
  }
}

/** The whole API, not yet listening. The caller owns the context, and closes it after the server. */
export async function buildServer(context: Context): Promise<App> {
  const { config } = context;
  const options: FastifyServerOptions = {
    ...tlsOptions(config),
    logger: loggerOptions(config),
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
    return503OnClosing: false,
  };
  const app = Fastify(options).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  // The compiler and the tests hold replies to their schemas, so they are not parsed again on the way out.
  app.setSerializerCompiler(() => (reply) => JSON.stringify(reply));
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found');
  });
  // Many HTTP clients name a content type on a request that has no body, which Fastify would refuse.
  app.addHook('onRequest', async ({ raw: { headers } }) => {
    if (!Number(headers['content-length']) && !headers['transfer-encoding']) headers['content-type'] = undefined;
  });

  await protect(app, config);
  await describeApi(app);
  await serveWebApp(app, config.webDir);
  sweepExpiredRows(app, context.db);
  drainOnClose(app, config);

  const addAll = async (scope: App, subjects: Routes[]) => {
    for (const addRoutes of subjects) await addRoutes(scope, context);
  };
  await addAll(app, PUBLIC_ROUTES);
  await app.register(async (signedIn: App) => {
    requireSignIn(signedIn, context);
    await addAll(signedIn, SIGNED_IN_ROUTES);
    await signedIn.register(async (premium: App) => {
      requirePremium(premium);
      await addAll(premium, PREMIUM_ROUTES);
    });
  });
  return app;
}
