import type { MonthFigures } from '@scanner/core/api';
import type { Language } from '@scanner/core/model';
import type { Storage } from '../context';
import type { ReportTables } from './tables';

export type ReportRow = ReportTables['monthly_reports'];

export interface StoredReport {
  figures: MonthFigures;
  /** What the model made of these figures. */
  advice: Partial<Record<Language, string>>;
}

export const openReport = ({ sealer }: Storage, row: ReportRow) => sealer.open(row, 'sealed_report') as StoredReport;

export const findReport = ({ db }: Storage, userId: string, month: string): Promise<ReportRow | undefined> =>
  db.selectFrom('monthly_reports').selectAll().where('user_id', '=', userId).where('id', '=', month).executeTakeFirst();

export async function deleteReport({ db }: Storage, userId: string, month: string): Promise<void> {
  await db.deleteFrom('monthly_reports').where('user_id', '=', userId).where('id', '=', month).execute();
}

/**
 * Stores figures that were worked out at the account's `revision`, unless it has moved on: the change may be a
 * withdrawal of consent, and they must not bring back what it erased.
 */
export async function saveFigures(
  { db, sealer }: Storage,
  account: { id: string; revision: number },
  figures: MonthFigures,
): Promise<ReportRow> {
  const key = { id: figures.month, user_id: account.id };
  const report: StoredReport = { figures, advice: {} };
  const content = { created_at: new Date().toISOString(), sealed_report: sealer.seal(key, 'sealed_report', report) };
  const row = { ...key, ...content };

  await db.transaction().execute(async (transaction) => {
    // Changes nothing, but makes the account's writes wait for this one.
    const unchanged = await transaction
      .updateTable('users')
      .set({ revision: account.revision })
      .where('id', '=', account.id)
      .where('revision', '=', account.revision)
      .returning('id')
      .executeTakeFirst();
    if (!unchanged) return;
    await transaction
      .insertInto('monthly_reports')
      .values(row)
      .onConflict((conflict) => conflict.columns(['user_id', 'id']).doUpdateSet(content))
      .execute();
  });
  return row;
}

/** Adds advice to a report, unless that was replaced or erased while the model wrote. */
export async function saveAdvice(storage: Storage, row: ReportRow, language: Language, text: string): Promise<void> {
  const { figures, advice } = openReport(storage, row);
  const report: StoredReport = { figures, advice: { ...advice, [language]: text } };
  await storage.db
    .updateTable('monthly_reports')
    .set({ sealed_report: storage.sealer.seal(row, 'sealed_report', report) })
    .where('user_id', '=', row.user_id)
    .where('id', '=', row.id)
    .where('sealed_report', '=', row.sealed_report)
    .execute();
}
