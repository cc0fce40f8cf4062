import { consentAfter } from '@scanner/core/model';
import type { AccountWrite } from '../sync/changes';
import { eraseAnalyses, eraseHealthData } from './healthData';

export async function saveConsent(write: AccountWrite, healthDataGranted: boolean, at: string): Promise<void> {
  const { grantedAt, withdrawnAt } = consentAfter(write.consent, healthDataGranted, at);
  await write.db
    .updateTable('users')
    .set({
      health_data_granted: Number(healthDataGranted),
      consent_granted_at: grantedAt,
      consent_withdrawn_at: withdrawnAt,
    })
    .where('id', '=', write.userId)
    .execute();

  if (!healthDataGranted) await eraseHealthData(write);
  else if (!write.consent.healthDataGranted) await eraseAnalyses(write);
}
