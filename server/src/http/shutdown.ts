import type { Config } from '../config';
import type { App } from './types';

const IDLE_CHECK_MS = 50;

/** Lets requests in flight finish when the server closes, without waiting for connections that are merely kept alive. */
export function drainOnClose(app: App, { mode }: Config): void {
  // A browser holds connections open that it never uses, and someone at a terminal is waiting.
  const graceMs = mode === 'production' ? 15_000 : 3000;
  let timer: NodeJS.Timeout | undefined;

  app.addHook('preClose', async () => {
    const deadline = performance.now() + graceMs;
    timer = setInterval(() => {
      if (performance.now() < deadline) app.server.closeIdleConnections();
      else app.server.closeAllConnections();
    }, IDLE_CHECK_MS).unref();
  });
  app.addHook('onClose', async () => clearInterval(timer));
}
