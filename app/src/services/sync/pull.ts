import { accountSchema, MAX_PAGE_SIZE, pageSchema, profileListSchema, type Page } from '@scanner/core/api';
import { productNotesSchema, purchaseSchema, scanSchema } from '@scanner/core/model';
import type { z } from 'zod';
import { DONE, refusalCode, type Api, type ApiResult } from '../api';
import type { Clock } from '../store/platform';
import { admitProfile, confirmNotes, confirmPurchase, learnConsent } from './consent';
import type { Draft } from './draft';
import { awaitLookups, DAY_MS, storeRecords } from './records';
import type { Replica } from './replica';
import type { Feed } from './state';

/** Another device's scan this recent may be of a product that the catalogue is only about to get. */
const RECENT_SCAN_MS = 3 * DAY_MS;

// Read with the model's own schemas, which leave out the server's stored verdicts: the device works out its own.
const scanPage = pageSchema(scanSchema);
const notesPage = pageSchema(productNotesSchema);
const journalPage = pageSchema(purchaseSchema);

function markRead(draft: Draft, feed: Feed, revision: number): void {
  draft.set({ revisions: { ...draft.state.revisions, [feed]: revision } });
}

/** Fetches the user, the consent and, if they may have changed, the profiles. Gives the account's revision. */
export async function pullAccount(replica: Replica, api: Api): Promise<ApiResult<number>> {
  const userBefore = replica.state.user;
  const account = await api.request({ path: '/me', reply: accountSchema });
  if (!account.ok) return account;
  const { user, consent, revision, lastChangeId } = account.value;

  await replica.update((draft) => {
    draft.set({ lastChangeId });
    // A purchase made while this answer travelled is newer than it.
    if (draft.state.user === userBefore) draft.set({ user });
    // A new grant waits for its profiles: alone, it would say that allergies were checked before we have them.
    return consent.healthDataGranted && consent.withdrawnAt === draft.state.consent.withdrawnAt
      ? undefined
      : learnConsent(draft, { ...consent, healthDataGranted: false });
  });
  const { revisions, filled, consent: known } = replica.state;
  if (
    filled !== 'nothing' &&
    revisions.profiles === revision &&
    known.healthDataGranted === consent.healthDataGranted
  ) {
    return { ok: true, value: revision };
  }

  const family = await api.request({ path: '/profiles', reply: profileListSchema });
  if (!family.ok) return family;
  await replica.update(async (draft) => {
    await learnConsent(draft, consent);
    draft.set({ profiles: family.value.profiles.map((profile) => admitProfile(draft, profile)) });
    if (draft.state.filled === 'nothing') draft.set({ filled: 'family' });
    markRead(draft, 'profiles', revision);
  });
  return { ok: true, value: revision };
}

/** Reads what changed in the notes, the scans and the journal, up to the account's `revision`. */
export async function pullRecords(replica: Replica, api: Api, clock: Clock, revision: number): Promise<ApiResult> {
  async function pullFeed<Item>(
    feed: Feed,
    path: string,
    reply: z.ZodType<Page<Item>>,
    take: (draft: Draft, page: Page<Item>) => void | Promise<void>,
  ): Promise<ApiResult> {
    const since = replica.state.revisions[feed];
    if (since >= revision) return DONE;
    const fetchPage = (cursor?: string) => api.request({ path, query: { since, cursor, limit: MAX_PAGE_SIZE }, reply });

    for (let coming: ReturnType<typeof fetchPage> | undefined = fetchPage(); coming;) {
      const result: ApiResult<Page<Item>> = await coming;
      if (!result.ok) return result;
      const page: Page<Item> = result.value;
      // The next page travels while this one is stored.
      coming = page.next === null ? undefined : fetchPage(page.next);
      await replica.update(async (draft) => {
        await take(draft, page);
        storeRecords(draft, page.products);
        markRead(draft, feed, page.next === null ? Math.max(page.revision, revision) : page.revision);
      });
    }
    return DONE;
  }

  const notes = await pullFeed('notes', '/product-notes', notesPage, (draft, { items }) => {
    for (const item of items) confirmNotes(draft, item);
  });
  if (!notes.ok) return notes;

  const recently = new Date(clock.now().getTime() - RECENT_SCAN_MS).toISOString();
  const scans = await pullFeed('scans', '/scans', scanPage, async (draft, { items, deletedIds }) => {
    for (const scan of items) draft.confirmed.scan.set(scan.id, scan);
    for (const id of deletedIds) draft.confirmed.scan.set(id, null);
    const recent = new Map(
      items.filter(({ scannedAt }) => scannedAt > recently).map((scan) => [scan.id, scan.productKey]),
    );
    for (const ours of await draft.rows.get(['scan'], [...recent.keys()])) recent.delete(ours.id);
    awaitLookups(draft, [...recent.values()]);
  });
  if (!scans.ok) return scans;

  if (replica.state.user.tier === 'premium') {
    const journal = await pullFeed('journal', '/journal', journalPage, (draft, { items, deletedIds }) => {
      for (const purchase of items) confirmPurchase(draft, purchase);
      for (const id of deletedIds) draft.confirmed.purchase.set(id, null);
    });
    if (!journal.ok && refusalCode(journal.failure) !== 'premium_required') return journal;
  }
  await replica.update((draft) => draft.set({ filled: 'everything' }));
  return DONE;
}
