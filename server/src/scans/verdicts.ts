import type { Verdict } from '@scanner/core/api';
import { worstFirst, type Scan } from '@scanner/core/model';
import { assess, type MemberVerdict } from '@scanner/core/verdict';
import type { Storage } from '../context';
import { loadKnownProducts } from '../productNotes/knownProducts';
import { listProfiles } from '../profiles/queries';
import type { AccountWrite } from '../sync/changes';

const toVerdict = ({ member, level, reasons }: MemberVerdict): Verdict => ({
  profileId: member.id,
  level,
  reasons: reasons.map(({ ingredient, subject, rule, level, source }) => ({
    ingredient: ingredient || subject,
    rule,
    level,
    source,
  })),
});

/** Judges a scan for the family as it is now. An unknown product gets no verdicts. */
export async function recordVerdicts(write: AccountWrite, scan: Scan): Promise<void> {
  const { db, sealer, userId, consent } = write;
  const product = (await loadKnownProducts(write, userId, [scan.productKey])).get(scan.productKey);
  const family = { profiles: await listProfiles(write, userId), healthDataGranted: consent.healthDataGranted };
  const assessment = product && assess(product, family, scan.memberIds);
  if (!assessment) return;

  const row = { id: scan.id, user_id: userId };
  const rows = assessment.verdicts.map((verdict) => ({
    ...row,
    profile_id: verdict.member.id,
    sealed_verdict: sealer.seal(row, 'sealed_verdict', toVerdict(verdict)),
  }));
  await db.insertInto('verdicts').values(rows).execute();
}

/** Each scan's verdicts, worst first. */
export async function findVerdicts(
  { db, sealer }: Storage,
  userId: string,
  scanIds: string[],
): Promise<Map<string, Verdict[]>> {
  const byScan = new Map(scanIds.map((id) => [id, [] as Verdict[]]));
  if (scanIds.length === 0) return byScan;

  const rows = await db
    .selectFrom('verdicts')
    .selectAll()
    .where('user_id', '=', userId)
    .where('id', 'in', scanIds)
    .orderBy('id')
    .orderBy('profile_id')
    .execute();
  for (const row of rows) byScan.get(row.id)?.push(sealer.open(row, 'sealed_verdict') as Verdict);
  for (const verdicts of byScan.values()) verdicts.sort(worstFirst);
  return byScan;
}

export async function deleteVerdicts({ db, userId }: AccountWrite, scanId: string): Promise<void> {
  await db.deleteFrom('verdicts').where('user_id', '=', userId).where('id', '=', scanId).execute();
}
