import type { Migration } from 'kysely';
import * as accounts from './001_accounts';
import * as catalogue from './002_catalogue';
import * as reports from './003_reports';
import * as lastChange from './004_last_change';

/** Listed here, not read from the folder, because the server ships as one file. They run in the order of their names. */
export const MIGRATIONS: Record<string, Migration> = {
  '001_accounts': accounts,
  '002_catalogue': catalogue,
  '003_reports': reports,
  '004_last_change': lastChange,
};
