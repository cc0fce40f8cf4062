import rateLimit from '@fastify/rate-limit';
import helmet from 'helmet';
import type { Config } from '../config';
import { ApiError } from '../errors';
import type { App } from './types';

const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'self'"],
  // The barcode decoder, the text reader and the device's store are WebAssembly, some of it in workers.
  scriptSrc: ["'self'", "'wasm-unsafe-eval'", 'blob:'],
  workerSrc: ["'self'", 'blob:'],
  connectSrc: ["'self'", 'data:', 'blob:'],
  // react-native-web writes its styles inline.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:', 'blob:', 'https://images.openfoodfacts.org'],
  fontSrc: ["'self'", 'data:'],
  objectSrc: ["'none'"],
  baseUri: ["'self'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

/** Security headers, HTTPS in production, and the limit on requests from one address. */
export async function protect(app: App, config: Config): Promise<void> {
  const isProduction = config.mode === 'production';

  // Made once: Fastify's plugin for it parses these options again on every request.
  const addHeaders = helmet({
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY_POLICY },
    strictTransportSecurity: isProduction,
    xFrameOptions: { action: 'deny' },
  });
  app.addHook('onRequest', (request, reply, done) => addHeaders(request.raw, reply.raw, () => done()));

  if (isProduction) {
    app.addHook('onRequest', async (request) => {
      // A load balancer asks for /health from behind the proxy.
      if (request.protocol !== 'https' && request.routeOptions.url !== '/health') throw new ApiError('https_required');
    });
  }

  if (config.requestsPerMinute) {
    // Counted in memory, by each server for itself, so that a read writes nothing.
    await app.register(rateLimit, {
      global: false,
      max: config.requestsPerMinute,
      timeWindow: 60_000,
      errorResponseBuilder: (_request, { ttl }) => new ApiError('too_many_requests', { retryAfterMs: ttl }),
    });
    app.addHook('onRequest', app.rateLimit());
  }
}
