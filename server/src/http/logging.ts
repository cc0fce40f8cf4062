import type { FastifyError, FastifyRequest, FastifyServerOptions } from 'fastify';
import type { Config } from '../config';

/**
 * JSON lines that hold only what is listed here. A request is logged by its route's pattern, since its URL says what
 * a family scanned; an error by its type and stack, since drivers attach the values of a failed query.
 */
export const loggerOptions = ({ logLevel }: Config): FastifyServerOptions['logger'] => ({
  level: logLevel,
  serializers: {
    req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
    err: ({ name, code, message, stack = '' }: FastifyError) => ({ type: name, code, message, stack }),
  },
});
