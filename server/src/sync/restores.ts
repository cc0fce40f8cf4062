import { SYNC_HEADERS } from '@scanner/core/api';
import type { FastifyRequest } from 'fastify';
import type { Db } from '../database/tables';

/**
 * Whether the device has seen a change that the account no longer has, as after a restore from a backup.
 * Revisions cannot tell: a restored server gives the lost numbers out again.
 */
export async function hasSeenLostChange(db: Db, userId: string, { headers }: FastifyRequest): Promise<boolean> {
  const seenId = headers[SYNC_HEADERS.lastChange];
  if (!seenId) return false;
  const account = await db
    .selectFrom('users')
    .leftJoin('applied_changes as seen', (join) =>
      join.onRef('seen.user_id', '=', 'users.id').on('seen.id', '=', seenId),
    )
    .select('seen.id')
    .where('users.id', '=', userId)
    .executeTakeFirst();
  return account?.id === null;
}
