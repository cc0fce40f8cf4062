import type { Platform } from './platform';

const LOCK = 'stores';
/** After a reload the page before may hold the lock a moment longer; that is not worth a message. */
const PATIENCE_MS = 500;

let claimed: Promise<void> | undefined;

/** SQLite's files can be open in one tab only. The first tab holds them until it closes; then the next takes over. */
export const claimStores: Platform['claimStores'] = async (onWait) => {
  claimed ??= new Promise((resolve, reject) => {
    const holdForever = () => new Promise<never>(() => resolve());
    navigator.locks.request(LOCK, holdForever).catch(reject);
  });
  const timer = setTimeout(onWait, PATIENCE_MS);
  await claimed.finally(() => clearTimeout(timer));
};
