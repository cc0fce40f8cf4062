import type { Migration } from 'kysely';
import * as accounts from './001_accounts';

/** Listed here, not read from the folder, because the server ships as one file. They run in the order of their names. */
export const MIGRATIONS: Record<string, Migration> = {
  '001_accounts': accounts,
};
