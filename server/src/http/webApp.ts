import { existsSync } from 'node:fs';
import serveFiles from '@fastify/static';
import type { App } from './types';

/** Expo puts a hash of the content in these files' names. */
const HASHED_FILE = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

/** Serves the app's web build, if there is one. */
export async function serveWebApp(app: App, webDir: string | undefined): Promise<void> {
  if (!webDir || !existsSync(webDir)) return;
  await app.register(serveFiles, {
    root: webDir,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (reply, path) => {
      reply.header('cache-control', HASHED_FILE.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
}
