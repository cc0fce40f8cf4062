import type { Analysis } from '@scanner/core/model';
import type { AccountWrite } from '../sync/changes';

// Everything that reveals health data is erased from here, so a new kind of it has one place to be added.

const analysedNotes = ({ db, userId }: AccountWrite) =>
  db.updateTable('product_notes').where('user_id', '=', userId).where('sealed_analysis', 'is not', null);

/** A report is worked out again when it is next asked for. */
const eraseReports = ({ db, userId }: AccountWrite) =>
  db.deleteFrom('monthly_reports').where('user_id', '=', userId).execute();

/** An analysis holds for the consent that it was made under. */
export async function eraseAnalyses(write: AccountWrite): Promise<void> {
  await analysedNotes(write).set({ sealed_analysis: null, revision: write.revision }).execute();
}

/** Erases the health fields and all that was derived from them. No row is opened, so it is quick on any account. */
export async function eraseHealthData(write: AccountWrite): Promise<void> {
  const { db, userId, revision } = write;
  await db
    .updateTable('profiles')
    .set((column) => ({
      sealed_health: null,
      version: column('version', '+', 1),
      updated_at: new Date().toISOString(),
    }))
    .where('user_id', '=', userId)
    .execute();
  // Every entry takes the new revision. If only the Conflicts did, the revisions would point them out.
  await db
    .updateTable('journal_entries')
    .set({ sealed_known_conflict_ids: null, revision })
    .where('user_id', '=', userId)
    .execute();
  await db.deleteFrom('verdicts').where('user_id', '=', userId).execute();
  await eraseReports(write);
  await eraseAnalyses(write);
}

/** Erases what the rules and the AI said of a member who has been deleted. */
export async function eraseMemberHealthData(write: AccountWrite, profileId: string): Promise<void> {
  const { db, sealer, userId, revision } = write;
  await db.deleteFrom('verdicts').where('user_id', '=', userId).where('profile_id', '=', profileId).execute();
  await eraseReports(write);

  const rows = await db
    .selectFrom('product_notes')
    .select(['id', 'user_id', 'sealed_analysis'])
    .where('user_id', '=', userId)
    .where('sealed_analysis', 'is not', null)
    .execute();
  for (const row of rows) {
    const analysis = sealer.open(row, 'sealed_analysis') as Analysis;
    const members = analysis.members.filter((member) => member.profileId !== profileId);
    if (members.length === analysis.members.length) continue;
    await analysedNotes(write)
      .set({ sealed_analysis: sealer.seal(row, 'sealed_analysis', { ...analysis, members }), revision })
      .where('id', '=', row.id)
      .execute();
  }
}
