import { randomUUID } from 'node:crypto';
import type { PasskeyChallenge } from '@scanner/core/api';
import type { User } from '@scanner/core/model';
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
  type AuthenticationResponseJSON,
  type RegistrationResponseJSON,
} from '@simplewebauthn/server';
import { addMinutes } from 'date-fns/addMinutes';
import type { Db } from '../database/tables';
import { ApiError } from '../errors';
import type { RelyingParty } from './relyingParty';

const CHALLENGE_MINUTES = 5;

/** The library checks the rest of `credential`, and throws for whatever is missing. */
interface Answer {
  challengeId: string;
  credential: { id: string };
}

function reject(): never {
  throw new ApiError('passkey_rejected');
}

async function issue(db: Db, userId: string | null, options: { challenge: string }): Promise<PasskeyChallenge> {
  const id = randomUUID();
  const expires_at = addMinutes(new Date(), CHALLENGE_MINUTES).toISOString();
  await db
    .insertInto('passkey_challenges')
    .values({ id, user_id: userId, challenge: options.challenge, expires_at })
    .execute();
  return { challengeId: id, options };
}

/** What an answer must match. A challenge is used up by its first answer, right or wrong. */
async function expectations(db: Db, party: RelyingParty, userId: string | null, challengeId: string) {
  const issued = await db
    .deleteFrom('passkey_challenges')
    .where('id', '=', challengeId)
    .where('expires_at', '>', new Date().toISOString())
    .returningAll()
    .executeTakeFirst();
  if (issued?.user_id !== userId) reject();
  return { expectedChallenge: issued.challenge, expectedOrigin: party.origins, expectedRPID: party.id };
}

export async function beginRegistration(db: Db, party: RelyingParty, user: User): Promise<PasskeyChallenge> {
  const options = await generateRegistrationOptions({
    rpName: 'Ingredient Scanner',
    rpID: party.id,
    userID: new TextEncoder().encode(user.id),
    userName: user.email,
    userDisplayName: user.email,
    excludeCredentials: await db.selectFrom('passkeys').select('id').where('user_id', '=', user.id).execute(),
    // Sign-in asks for no address, so the device itself must know whose passkey it holds.
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  return issue(db, user.id, options);
}

export async function finishRegistration(db: Db, party: RelyingParty, userId: string, answer: Answer): Promise<void> {
  const { registrationInfo } = await verifyRegistrationResponse({
    ...(await expectations(db, party, userId, answer.challengeId)),
    response: answer.credential as RegistrationResponseJSON,
  }).catch(reject);
  const { id, publicKey, counter } = registrationInfo?.credential ?? reject();

  const stored = await db
    .insertInto('passkeys')
    .values({
      id,
      user_id: userId,
      public_key: Buffer.from(publicKey).toString('base64url'),
      sign_count: String(counter),
      created_at: new Date().toISOString(),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!stored) reject();
}

export const beginSignIn = async (db: Db, party: RelyingParty): Promise<PasskeyChallenge> =>
  issue(db, null, await generateAuthenticationOptions({ rpID: party.id, userVerification: 'required' }));

/** Gives the id of the user whose passkey answered. */
export async function finishSignIn(db: Db, party: RelyingParty, { challengeId, credential }: Answer): Promise<string> {
  const expected = await expectations(db, party, null, challengeId);
  const passkey =
    (await db.selectFrom('passkeys').selectAll().where('id', '=', credential.id).executeTakeFirst()) ?? reject();

  const { verified, authenticationInfo } = await verifyAuthenticationResponse({
    ...expected,
    response: credential as AuthenticationResponseJSON,
    credential: {
      id: passkey.id,
      publicKey: new Uint8Array(Buffer.from(passkey.public_key, 'base64url')),
      counter: Number(passkey.sign_count),
    },
  }).catch(reject);
  if (!verified) reject();

  const sign_count = String(authenticationInfo.newCounter);
  await db.updateTable('passkeys').set({ sign_count }).where('id', '=', passkey.id).execute();
  return passkey.user_id;
}
