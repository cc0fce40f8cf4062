import type { User } from '@scanner/core/model';
import type { Keyring } from '../store/keyring';
import type { Randomness } from '../store/platform';
import { isDamage, type RowKind } from '../store/rowStore';
import type { QueuedChange } from '../sync/changes';
import { BASKET_ROW, STATE_ROW } from '../sync/draft';
import { Outbox } from '../sync/outbox';
import { Replica } from '../sync/replica';
import { emptyState, type AccountState } from '../sync/state';

/** What exists nowhere else, as far as it can still be read: the unsent changes, the basket and the known consent. */
async function rescue(keyring: Keyring) {
  const damaged = await keyring.openStore();
  const salvage = <Body>(kind: RowKind) =>
    damaged.salvage<Body>(kind).catch((error: unknown) => {
      if (isDamage(error)) return [];
      throw error;
    });
  try {
    const values = await salvage('value');
    return {
      changes: (await salvage<QueuedChange>('change')).map(({ body }) => body),
      basket: values.find(({ id }) => id === BASKET_ROW.id)?.body,
      state: values.find(({ id }) => id === STATE_ROW.id)?.body as AccountState | undefined,
    };
  } finally {
    await damaged.close();
  }
}

/** Sets a damaged store aside, and starts one that the next sync fills from the server. */
export async function rebuildStore(keyring: Keyring, user: User, random: Randomness): Promise<void> {
  const { changes, basket, state } = await rescue(keyring);
  const { consent, awaitedKeys } = state ?? emptyState(user);
  await keyring.replaceStore(async (rows) => {
    const replica = await Replica.open(rows, user, random);
    await replica.update((draft) => {
      draft.set({ consent, awaitedKeys, notices: ['storeRebuilt'] });
      draft.outbox = Outbox.of(changes);
      draft.basket = basket;
    });
  });
}

async function tryToOpen(keyring: Keyring, user: User, random: Randomness): Promise<Replica> {
  const rows = await keyring.openStore();
  try {
    return await Replica.open(rows, user, random, { mustExist: keyring.used });
  } catch (error) {
    await rows.close();
    throw error;
  }
}

/** Opens a user's store. One that cannot be read, or has vanished, is never taken for an empty one. */
export async function openReplica(keyring: Keyring, user: User, random: Randomness): Promise<Replica> {
  try {
    return await tryToOpen(keyring, user, random);
  } catch (error) {
    if (!isDamage(error)) throw error;
    await rebuildStore(keyring, user, random);
    return tryToOpen(keyring, user, random);
  }
}
