import type { AddressInfo } from 'node:net';
import { startModelStandIn } from './analysis/standIn';
import { readConfig, type Environment } from './config';
import { openContext, type Context } from './context';
import { SetupError } from './errors';
import type { App } from './http/types';
import { startFoodDatabaseStandIn } from './products/standIn';
import { buildServer } from './server';

export interface AssembledServer {
  app: App;
  context: Context;
  /** Finishes the requests in flight, then closes everything that was opened. */
  close: () => Promise<void>;
}

export interface RunningServer extends AssembledServer {
  /** Where this machine reaches the server. */
  url: string;
}

/** Opens the database, starts the demo's stand-ins and builds the API, without listening. */
export async function assembleServer(env: Environment): Promise<AssembledServer> {
  const config = readConfig(env);
  const opened: { close: () => PromiseLike<unknown> }[] = [];
  const track = <Part extends (typeof opened)[number]>(part: Part) => {
    opened.unshift(part);
    return part;
  };
  const close = async () => {
    for (const part of opened.splice(0)) await part.close();
  };

  try {
    if (config.ai.standIn) config.ai.baseUrl = track(await startModelStandIn()).url;
    if (config.foodDatabase.standIn) config.foodDatabase.baseUrl = track(await startFoodDatabaseStandIn()).url;
    const context = track(await openContext(config));
    return { app: track(await buildServer(context)), context, close };
  } catch (error) {
    await close();
    throw error;
  }
}

export async function startServer(env: Environment): Promise<RunningServer> {
  const server = await assembleServer(env);
  const { host, port, tls } = server.context.config;
  try {
    await server.app.listen({ host, port });
  } catch (error) {
    await server.close();
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new SetupError(`Port ${port} is in use. Stop what is using it, or set PORT to another.`);
  }
  // Browsers allow passkeys on localhost, but not on an IP address.
  const name = ['0.0.0.0', '127.0.0.1', '::', '::1'].includes(host) ? 'localhost' : host;
  const address = server.app.server.address() as AddressInfo;
  return { ...server, url: `${tls ? 'https' : 'http'}://${name}:${address.port}` };
}

/** Closes the server cleanly on Ctrl-C or a service manager's signal. */
export function closeOnSignal({ close }: AssembledServer): void {
  let isClosing = false;
  const shutDown = () => {
    // npm passes on the Ctrl-C that the terminal has already sent.
    if (isClosing) return;
    isClosing = true;
    void close().then(() => process.exit(0));
  };
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, shutDown);
}
