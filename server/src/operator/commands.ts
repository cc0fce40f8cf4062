import { existsSync } from 'node:fs';
import { Command, InvalidArgumentError } from 'commander';
import { addDays } from 'date-fns/addDays';
import { z } from 'zod';
import { readUser } from '../account/users';
import { extendPremium } from '../billing/subscriptions';
import { readConfig } from '../config';
import { openContext, type Context } from '../context';
import { forgetErasedRows } from '../database/open';
import { sqliteFile } from '../database/sqlite';
import { listDataReports, markReviewed } from '../dataReports/queries';
import { changeKey } from '../encryption/changeKey';
import { newKey } from '../encryption/keys';
import { SetupError } from '../errors';
import { writeAccount } from '../sync/changes';
import { backUp } from './backup';

/** Refuses to make a database, so that a mistyped DATA_DIR is not backed up as an empty one. */
async function withDatabase(work: (context: Context) => Promise<void>): Promise<void> {
  const config = readConfig(process.env);
  if (config.throwAwayData) throw new SetupError('These settings use throw-away data. Set DATA_DIR or DATABASE_URL.');
  if (!config.databaseUrl && !existsSync(sqliteFile(config.dataDir))) {
    throw new SetupError(
      `There is no database in ${config.dataDir}. Set DATA_DIR or DATABASE_URL as the server has it.`,
    );
  }
  const context = await openContext(config);
  try {
    await work(context);
  } finally {
    await context.close();
  }
}

function parseDays(text: string): number {
  const days = z.coerce.number().int().min(1).max(36_500).safeParse(text);
  if (!days.success) throw new InvalidArgumentError('Give a whole number from 1 to 36500.');
  return days.data;
}

const reports = new Command('reports')
  .description('list open reports of wrong product data, as JSON lines')
  .option('--all', 'include the reviewed ones', false)
  .action(({ all }: { all: boolean }) =>
    withDatabase(async (context) => {
      for (const report of await listDataReports(context, { includeReviewed: all }))
        console.log(JSON.stringify(report));
    }),
  );

const review = new Command('review')
  .description('mark a report as reviewed')
  .argument('<id>', "the report's id")
  .action((id: string) =>
    withDatabase(async ({ db }) => {
      if (!(await markReviewed(db, id))) throw new SetupError(`No report has the id ${id}.`);
      console.log(`Report ${id} is marked as reviewed.`);
    }),
  );

const grantPremium = new Command('grant-premium')
  .description('give an account Premium without a purchase')
  .argument('<email>', "the account's address")
  .option('--days <days>', 'for how long, from now', parseDays, 30)
  .action((address: string, { days }: { days: number }) =>
    withDatabase(async (context) => {
      const email = address.trim().toLowerCase();
      const user = await context.db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst();
      if (!user) throw new SetupError(`No account has the address ${email}. It must sign in once first.`);
      await writeAccount(context, user.id, (write) => extendPremium(write, addDays(new Date(), days).toISOString()));
      console.log(`${email} has Premium until ${(await readUser(context.db, user.id)).tier_expires_at}.`);
    }),
  );

const backup = new Command('backup')
  .description('copy the SQLite database to a new file; the server may keep running')
  .argument('<file>')
  .action((file: string) =>
    withDatabase(async (context) => {
      await backUp(context, file);
      console.log(`Saved ${file}. It is of no use without the encryption key, so keep that too, somewhere else.`);
    }),
  );

const printNewKey = new Command('new-key')
  .description('print a new random value for ENCRYPTION_KEY')
  .action(() => console.log(newKey()));

const resealAll = new Command('change-key')
  .description('re-encrypt everything from PREVIOUS_ENCRYPTION_KEY to ENCRYPTION_KEY')
  .action(() =>
    withDatabase(async (context) => {
      if (!context.config.previousEncryptionKey) {
        throw new SetupError('Set ENCRYPTION_KEY to the new key and PREVIOUS_ENCRYPTION_KEY to the old one.');
      }
      const count = await changeKey(context);
      await forgetErasedRows(context.db, context.config);
      console.log(`Re-encrypted ${count} values. The old key is now needed only for older backups.`);
    }),
  );

export const OPERATOR_COMMANDS = [reports, review, grantPremium, backup, printNewKey, resealAll];
