// What a change of consent erases from the device.
import { NO_HEALTH_FIELDS, type Consent, type ProductNotes, type Profile, type Purchase } from '@scanner/core/model';
import { isWithdrawal, type Change, type QueuedChange } from './changes';
import type { Draft } from './draft';
import { sameContent } from './profileMerge';
import { replayConsent } from './replay';
import { isSameData } from './state';

const bareProfile = (profile: Profile): Profile => ({ ...profile, ...NO_HEALTH_FIELDS });
const barePurchase = (purchase: Purchase): Purchase => ({ ...purchase, knownConflictIds: [] });
const bareNotes = ({ analysis, ...notes }: ProductNotes): ProductNotes => notes;

function withoutAnalysis(entry: QueuedChange): QueuedChange | undefined {
  const { change } = entry;
  if (change.type !== 'saveNotes') return entry;
  return change.notes.label && { ...entry, change: { ...change, notes: bareNotes(change.notes) } };
}

function withoutHealthData(change: Change): Change | undefined {
  switch (change.type) {
    case 'setConsent':
      return change.granted ? undefined : change;
    case 'saveProfile': {
      const [profile, base] = [bareProfile(change.profile), change.base && bareProfile(change.base)];
      return base && sameContent(profile, base) ? undefined : { ...change, profile, base };
    }
    case 'addPurchase':
      return { ...change, purchase: barePurchase(change.purchase) };
    case 'editPurchase': {
      const { knownConflictIds, ...edit } = change.edit;
      return Object.keys(edit).length > 0 ? { ...change, edit } : undefined;
    }
    default:
      return change;
  }
}

async function eraseAnalyses(draft: Draft): Promise<void> {
  for (const { body } of await draft.rows.all<ProductNotes>('notes')) {
    if (body.analysis) draft.notes.set(body.productKey, bareNotes(body));
  }
  draft.outbox = draft.outbox.map(withoutAnalysis);
  draft.consentChanged = true;
}

async function eraseHealthData(draft: Draft): Promise<void> {
  await eraseAnalyses(draft);
  draft.set({ profiles: draft.state.profiles.map(bareProfile) });
  for (const { id, body } of await draft.rows.all<Purchase | null>('purchase')) {
    if (body?.knownConflictIds.length) draft.confirmed.purchase.set(id, barePurchase(body));
  }
  // Refusals go too: two versions of a profile may well agree now, and any other refusal comes back.
  draft.outbox = draft.outbox.map(({ id, sequence, change }) => {
    const bare = withoutHealthData(change);
    return bare && { id, sequence, change: bare };
  });
}

/** The user's choice on this device. It takes effect here at once, and on the server when it can. */
export async function chooseConsent(draft: Draft, granted: boolean, at: string): Promise<void> {
  await (granted ? eraseAnalyses(draft) : eraseHealthData(draft));
  draft.queue([{ type: 'setConsent', granted, at }]);
}

/** Takes in the server's consent. If it was changed elsewhere, what that voids is erased before anything is sent. */
export async function learnConsent(draft: Draft, consent: Consent): Promise<void> {
  const { consent: known, revisions, filled } = draft.state;
  draft.set({ consent });
  if (filled === 'nothing' && draft.outbox.entries.length === 0) return;

  const isOurs = draft.outbox.consentChoices.some(({ granted, at }) => !granted && at === consent.withdrawnAt);
  // The erasing may also take what was written since the change, so those feeds are read again.
  if (consent.withdrawnAt !== known.withdrawnAt && !isOurs) {
    const wasGranted = replayConsent(known, draft.outbox).healthDataGranted;
    await eraseHealthData(draft);
    draft.set({ revisions: { ...revisions, profiles: 0, notes: 0, journal: 0 } });
    if (wasGranted) draft.notify('withdrawnElsewhere');
  } else if (!isSameData(consent, known)) {
    await eraseAnalyses(draft);
    draft.set({ revisions: { ...revisions, notes: 0 } });
  }
}

const isLater = (time: string | null, other: string | null): time is string => (time ?? '') > (other ?? '');

/** A restored server's withdrawal is news only if it is later than the one that the device knows. */
export async function learnLaterWithdrawal(draft: Draft, restored: Consent): Promise<void> {
  if (!isLater(restored.withdrawnAt, draft.state.consent.withdrawnAt)) return;
  await learnConsent(draft, { ...restored, healthDataGranted: false });
}

/** Takes in a restored server's consent. Gives the choices that it has lost and that no later choice overrules. */
export async function takeRestoredConsent(draft: Draft, restored: Consent): Promise<Change[]> {
  const known = draft.state.consent;
  if (isSameData(known, restored)) return [];
  draft.set({ consent: restored });
  await eraseAnalyses(draft);
  if (isWithdrawing(draft)) return [];

  const choices: Change[] = [];
  if (isLater(known.withdrawnAt, restored.withdrawnAt) && isLater(known.withdrawnAt, restored.grantedAt)) {
    choices.push({ type: 'setConsent', granted: false, at: known.withdrawnAt });
  }
  if (known.healthDataGranted && known.grantedAt && (choices.length > 0 || !restored.healthDataGranted)) {
    choices.push({ type: 'setConsent', granted: true, at: known.grantedAt });
  }
  return choices;
}

// A reply can be older than a choice that is still queued, and must not bring back what that choice erased.

const isWithdrawing = (draft: Draft) => draft.outbox.consentChoices.some(({ granted }) => !granted);

export const admitProfile = (draft: Draft, profile: Profile, aboutToQueue: Change[] = []): Profile =>
  isWithdrawing(draft) || aboutToQueue.some(isWithdrawal) ? bareProfile(profile) : profile;

export function confirmPurchase(draft: Draft, purchase: Purchase): void {
  draft.confirmed.purchase.set(purchase.id, isWithdrawing(draft) ? barePurchase(purchase) : purchase);
}

export function confirmNotes(draft: Draft, notes: ProductNotes): void {
  const isChoosing = draft.outbox.consentChoices.length > 0;
  draft.notes.set(notes.productKey, isChoosing ? bareNotes(notes) : notes);
}
