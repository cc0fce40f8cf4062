import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Context } from '../context';

export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** Adds one subject's routes. `server.ts` decides whether they need a sign-in or a subscription. */
export type Routes = (app: App, context: Context) => void | Promise<void>;

/** The response schema of a route that answers 204. */
export const NO_CONTENT = { 204: z.void().describe('Done') };
