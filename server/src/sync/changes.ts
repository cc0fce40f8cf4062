import { hash, randomUUID } from 'node:crypto';
import { NEVER_WITHDRAWN, SYNC_HEADERS } from '@scanner/core/api';
import type { Consent } from '@scanner/core/model';
import type { FastifyRequest } from 'fastify';
import { accountGone, toConsent } from '../account/users';
import type { Storage } from '../context';
import { ApiError } from '../errors';
import { hasSeenLostChange } from './restores';

/** A transaction that has one account to itself. Rows that it writes take `revision`. */
export interface AccountWrite extends Storage {
  userId: string;
  revision: number;
  consent: Consent;
}

/** Records the change, and says whether this is its first arrival. A repeat hands its revision back. */
async function isFirstArrival({ db, userId, revision }: AccountWrite, changeId: string): Promise<boolean> {
  const recorded = await db
    .insertInto('applied_changes')
    .values({ user_id: userId, id: changeId })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  await db
    .updateTable('users')
    .set(recorded ? { last_change_id: changeId } : { revision: revision - 1 })
    .where('id', '=', userId)
    .execute();
  return recorded !== undefined;
}

/** Takes the account's next revision first, which on PostgreSQL also makes its other writes wait. */
export function writeAccount(
  { db, sealer }: Storage,
  userId: string,
  work: (write: AccountWrite) => Promise<void>,
  changeId: string = randomUUID(),
): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    const user = await transaction
      .updateTable('users')
      .set((column) => ({ revision: column('revision', '+', 1) }))
      .where('id', '=', userId)
      .returningAll()
      .executeTakeFirstOrThrow(accountGone);
    const write = { db: transaction, sealer, userId, revision: user.revision, consent: toConsent(user) };
    if (await isFirstArrival(write, changeId)) await work(write);
  });
}

function changeIdOf(request: FastifyRequest): string | undefined {
  const changeId = request.headers[SYNC_HEADERS.change];
  if (changeId === undefined || (typeof changeId === 'string' && /^[!-~]{1,200}$/.test(changeId))) return changeId;
  throw new ApiError('invalid_input', { message: `${SYNC_HEADERS.change} has 1 to 200 visible ASCII characters.` });
}

/**
 * Applies a device's change as `SYNC_HEADERS` promises: once, and never across a withdrawal or a restore.
 * Routes read their answer afterwards, so a repeat gets the record as it now is.
 */
export async function applyChange(
  storage: Storage,
  request: FastifyRequest,
  change: (write: AccountWrite) => Promise<void>,
  { isWithdrawal = false } = {},
): Promise<void> {
  const knownWithdrawal = isWithdrawal ? undefined : request.headers[SYNC_HEADERS.withdrawal];

  async function checkThenChange(write: AccountWrite): Promise<void> {
    if (await hasSeenLostChange(write.db, write.userId, request)) throw new ApiError('server_restored');
    if (knownWithdrawal !== undefined && knownWithdrawal !== (write.consent.withdrawnAt ?? NEVER_WITHDRAWN)) {
      throw new ApiError('consent_changed');
    }
    await change(write);
  }
  await writeAccount(storage, request.user.id, checkThenChange, changeIdOf(request));
}

/** An id for a record that came without one. It follows from the idempotency key, so a repeat finds the record. */
export function newRecordId(request: FastifyRequest): string {
  const changeId = changeIdOf(request);
  if (changeId === undefined) return randomUUID();
  const digits = hash('sha256', `${request.user.id} ${changeId}`);
  return digits.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}
