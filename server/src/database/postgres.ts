import { Socket } from 'node:net';
import { PostgresDialect } from 'kysely';
import pg from 'pg';

const CONNECT_TIMEOUT_MS = 5000;

/** A connection that is silent for `longestSilenceMs` is dropped, which fails its query. 0 waits for ever. */
export function postgresDialect(connectionString: string, longestSilenceMs: number): PostgresDialect {
  // The driver's own query timeout would put the dead connection back in the pool.
  function stream() {
    const socket = new Socket();
    return socket.setTimeout(longestSilenceMs, () => socket.destroy());
  }
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS, keepAlive: true, stream });
  // A lost connection fails its own query, and the pool replaces it. Unheard, the event would end the process.
  const ignore = () => {};
  pool.on('error', ignore);
  pool.on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({ pool });
}
