import { randomUUID } from 'node:crypto';
import type { Consent, Language, User } from '@scanner/core/model';
import type { Db, UserRow } from '../database/tables';
import { ApiError } from '../errors';

export const toUser = (row: UserRow): User => ({
  id: row.id,
  email: row.email,
  createdAt: row.created_at,
  locale: row.locale,
  tier: row.tier_expires_at !== null && Date.parse(row.tier_expires_at) > Date.now() ? 'premium' : 'free',
  tierExpiresAt: row.tier_expires_at,
  disclaimerAcceptedAt: row.disclaimer_accepted_at,
});

export const toConsent = (row: UserRow): Consent => ({
  healthDataGranted: row.health_data_granted === 1,
  grantedAt: row.consent_granted_at,
  withdrawnAt: row.consent_withdrawn_at,
});

/** The account may have been deleted since the request was let in. */
export const accountGone = (): ApiError => new ApiError('unauthenticated');

export const readUser = (db: Db, userId: string): Promise<UserRow> =>
  db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow(accountGone);

/**
 * Makes the account's other writes wait for this transaction, without taking a revision. Whatever writes several of
 * an account's rows locks the account first, or on PostgreSQL it can deadlock with the account's deletion.
 */
export async function lockAccount(transaction: Db, userId: string): Promise<void> {
  await transaction
    .updateTable('users')
    .set((column) => ({ revision: column.ref('revision') }))
    .where('id', '=', userId)
    .execute();
}

interface SignUp {
  email: string;
  locale: Language;
  disclaimerAcceptedAt?: string;
}

export function findOrCreateUser(db: Db, { email, locale, disclaimerAcceptedAt }: SignUp): Promise<UserRow> {
  const now = new Date().toISOString();
  return (
    db
      .insertInto('users')
      .values({
        id: randomUUID(),
        email,
        created_at: now,
        locale,
        disclaimer_accepted_at: disclaimerAcceptedAt ?? now,
        health_data_granted: 0,
        revision: 0,
      })
      // An update that changes nothing, so that the existing row is returned.
      .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
      .returningAll()
      .executeTakeFirstOrThrow()
  );
}

/** The account's other rows go by cascade, except those that go by its address. */
export function deleteUser(db: Db, { id, email }: User): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('users').where('id', '=', id).execute();
    await transaction.deleteFrom('sign_in_codes').where('email', '=', email).execute();
    await transaction.deleteFrom('limiter_uses').where('subject', '=', email).execute();
  });
}
