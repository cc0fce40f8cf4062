import { millisecondsInHour } from 'date-fns/constants';
import type { App } from '../http/types';
import type { Db } from './tables';

const EXPIRING_TABLES = ['sessions', 'sign_in_codes', 'passkey_challenges', 'limiter_uses'] as const;

export async function deleteExpiredRows(db: Db): Promise<void> {
  const now = new Date().toISOString();
  for (const table of EXPIRING_TABLES) await db.deleteFrom(table).where('expires_at', '<', now).execute();
}

/** Queries ignore expired rows already. This keeps them, and the addresses in them, from piling up. */
export function sweepExpiredRows(app: App, db: Db): void {
  const sweep = () =>
    deleteExpiredRows(db).catch((err: unknown) => app.log.warn({ err }, 'Expired rows were not swept'));
  const timer = setInterval(() => void sweep(), millisecondsInHour).unref();
  app.addHook('onReady', sweep);
  app.addHook('onClose', async () => clearInterval(timer));
}
