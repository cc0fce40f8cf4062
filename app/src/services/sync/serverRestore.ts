import {
  accountSchema,
  MAX_PAGE_SIZE,
  pageSchema,
  profileListSchema,
  storedPurchaseSchema,
  SYNC_HEADERS,
  type Page,
} from '@scanner/core/api';
import { productNotesSchema, scanSchema, type ProductNotes, type Purchase, type Scan } from '@scanner/core/model';
import type { z } from 'zod';
import { ApiError, DONE, valueOrThrow, type Api, type ApiRequest, type ApiResult } from '../api';
import type { RowKind } from '../store/rowStore';
import type { QueuedChange } from './changes';
import { admitProfile, learnLaterWithdrawal, takeRestoredConsent } from './consent';
import type { Draft } from './draft';
import { lostChanges, type DeviceRecords } from './lostChanges';
import type { Replica } from './replica';
import { NOTHING_READ } from './state';

async function readServer(api: Api) {
  const get = <Reply>(request: ApiRequest<Reply>) =>
    api.request({ ...request, headers: { [SYNC_HEADERS.lastChange]: '' } }).then(valueOrThrow);

  async function readFeed<Item>(path: string, reply: z.ZodType<Page<Item>>, keyOf: (item: Item) => string) {
    const records = new Map<string, Item | null>();
    let cursor: string | undefined;
    do {
      const page = await get({ path, query: { since: 0, cursor, limit: MAX_PAGE_SIZE }, reply });
      for (const item of page.items) records.set(keyOf(item), item);
      for (const id of page.deletedIds) records.set(id, null);
      cursor = page.next ?? undefined;
    } while (cursor);
    return records;
  }

  const account = await get({ path: '/me', reply: accountSchema });
  return {
    ...account,
    ...(await get({ path: '/profiles', reply: profileListSchema })),
    notes: await readFeed('/product-notes', pageSchema(productNotesSchema), ({ productKey }) => productKey),
    scans: await readFeed('/scans', pageSchema(scanSchema), ({ id }) => id),
    // A locked journal cannot be compared, so all of it is offered again once Premium is back.
    purchases:
      account.user.tier === 'premium'
        ? await readFeed('/journal', pageSchema(storedPurchaseSchema), ({ id }) => id)
        : new Map<string, never>(),
  };
}

async function readDevice({ rows, state }: Draft): Promise<DeviceRecords> {
  const confirmed = async <Item>(kind: RowKind) =>
    (await rows.all<Item | null>(kind)).flatMap(({ body }) => (body ? [body] : []));
  return {
    profiles: state.profiles,
    notes: await confirmed<ProductNotes>('notes'),
    scans: await confirmed<Scan>('scan'),
    purchases: await confirmed<Purchase>('purchase'),
    revision: Math.max(...Object.values(state.revisions)),
  };
}

/** The server may have given a lost version number to other content, which the edit would then overwrite. */
function withoutVersion(entry: QueuedChange): QueuedChange {
  const { change } = entry;
  if (change.type !== 'saveProfile' || !change.base) return entry;
  return { ...entry, change: { ...change, base: { ...change.base, version: 0 } } };
}

/** Compares the store with a server that was restored from a backup, and queues what the server has lost. */
export async function queueWhatWasLost(replica: Replica, api: Api): Promise<ApiResult> {
  let server: Awaited<ReturnType<typeof readServer>>;
  try {
    server = await readServer(api);
  } catch (error) {
    if (error instanceof ApiError) return { ok: false, failure: error.failure };
    throw error;
  }

  // Stored by itself, so that the comparison reads rows without the erased health data.
  await replica.update((draft) => learnLaterWithdrawal(draft, server.consent));
  await replica.update(async (draft) => {
    const device = await readDevice(draft);
    const choices = await takeRestoredConsent(draft, server.consent);
    const profiles = server.profiles.map((profile) => admitProfile(draft, profile, choices));
    draft.outbox = draft.outbox.map(withoutVersion);
    draft.queueFirst([...choices, ...lostChanges(device, { ...server, profiles })]);
    draft.set({ profiles, revisions: NOTHING_READ, lastChangeId: server.lastChangeId });
    draft.notify('serverRestored');
  });
  return DONE;
}
