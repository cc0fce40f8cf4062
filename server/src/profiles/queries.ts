import type { ProfileWrite } from '@scanner/core/api';
import { isDeepStrictEqual } from 'node:util';
import { hasHealthFields, LIMITS, NO_HEALTH_FIELDS, type HealthFields, type Profile } from '@scanner/core/model';
import type { Family } from '@scanner/core/verdict';
import { readUser, toConsent } from '../account/users';
import type { Storage } from '../context';
import type { ProfileRow } from '../database/tables';
import { ApiError } from '../errors';
import type { AccountWrite } from '../sync/changes';
import { absence, findDeleted, isNewRecord } from '../sync/records';

type Member = Pick<Profile, 'name' | 'birthYear' | 'isSelf'>;
type AccountView = Pick<AccountWrite, 'db' | 'userId'>;

const toProfile = ({ sealer }: Storage, row: ProfileRow): Profile => ({
  id: row.id,
  ...(sealer.open(row, 'sealed_member') as Member),
  ...((sealer.open(row, 'sealed_health') as HealthFields | undefined) ?? NO_HEALTH_FIELDS),
  version: row.version,
  updatedAt: row.updated_at,
});

const profilesOf = ({ db }: Storage, userId: string) =>
  db.selectFrom('profiles').selectAll().where('user_id', '=', userId);

export async function listProfiles(storage: Storage, userId: string): Promise<Profile[]> {
  const rows = await profilesOf(storage, userId).orderBy('position').execute();
  return rows.map((row) => toProfile(storage, row));
}

export async function readProfile(storage: Storage, userId: string, id: string): Promise<Profile> {
  const row = await profilesOf(storage, userId).where('id', '=', id).executeTakeFirst();
  if (!row) throw await absence(storage.db, userId, 'profiles', id);
  return toProfile(storage, row);
}

export async function loadFamily(storage: Storage, userId: string): Promise<Family> {
  const { healthDataGranted } = toConsent(await readUser(storage.db, userId));
  return { profiles: await listProfiles(storage, userId), healthDataGranted };
}

export async function listMemberIds({ db, userId }: AccountView): Promise<string[]> {
  const rows = await db.selectFrom('profiles').select('id').where('user_id', '=', userId).execute();
  return rows.map(({ id }) => id);
}

/** Refuses any id that is not a member of this account. A deleted member still is: a device may not know yet. */
export async function checkMembers(account: AccountView, memberIds: readonly string[]): Promise<void> {
  const living = await listMemberIds(account);
  const others = [...new Set(memberIds)].filter((id) => !living.includes(id));
  if (others.length === 0) return;
  const deleted = await findDeleted(account.db, account.userId, 'profiles', others);
  if (deleted.length < others.length) throw new ApiError('unknown_member');
}

export async function saveProfile(write: AccountWrite, profile: ProfileWrite & { id: string }): Promise<void> {
  const { db, sealer, userId, revision, consent } = write;
  const { id, version, name, birthYear, isSelf, ...health } = profile;
  const member: Member = { name, birthYear, isSelf };
  const isNew = await isNewRecord(write, 'profiles', id);
  if (!consent.healthDataGranted && hasHealthFields(health)) throw new ApiError('consent_required');

  const row = { id, user_id: userId };
  const content = {
    updated_at: new Date().toISOString(),
    sealed_member: sealer.seal(row, 'sealed_member', member),
    sealed_health: sealer.seal(row, 'sealed_health', health),
  };

  if (isNew) {
    if ((await listMemberIds(write)).length >= LIMITS.profiles) throw new ApiError('profile_limit');
    await db
      .insertInto('profiles')
      .values({ ...row, ...content, position: revision, version: 1 })
      .execute();
    return;
  }

  const current = await readProfile(write, userId, id);
  if (version !== current.version) {
    // A stale write that says what is already stored can erase nothing.
    if (isDeepStrictEqual(current, { ...current, ...member, ...health })) return;
    throw new ApiError('profile_changed', { current });
  }
  await db
    .updateTable('profiles')
    .set({ ...content, version: version + 1 })
    .where('id', '=', id)
    .execute();
}
