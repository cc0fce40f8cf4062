// What the screens see: the server's confirmed record, with the queued changes replayed on it.
import {
  consentAfter,
  mergeNotes,
  type Consent,
  type ProductNotes,
  type Profile,
  type Purchase,
  type Scan,
  type User,
} from '@scanner/core/model';
import type { Change } from './changes';
import type { Outbox } from './outbox';
import { sameContent, strictestOf } from './profileMerge';

/** The records that are too many to hold in memory. */
export interface Listed {
  scan: Scan;
  purchase: Purchase;
}
export type ListKind = keyof Listed;

interface ListRules<Item> {
  apply(item: Item | null, change: Change): Item | null;
  positionOf(item: Item): string;
}

export const LIST_RULES: { [Kind in ListKind]: ListRules<Listed[Kind]> } = {
  scan: {
    apply: (scan, change) => (change.type === 'addScan' ? (scan ?? change.scan) : null),
    positionOf: (scan) => `${scan.scannedAt} ${scan.id}`,
  },
  purchase: {
    apply(purchase, change) {
      if (change.type === 'addPurchase') return purchase ?? change.purchase;
      return change.type === 'editPurchase' && purchase ? { ...purchase, ...change.edit } : null;
    },
    positionOf: (purchase) => `${purchase.boughtOn} ${purchase.createdAt} ${purchase.id}`,
  },
};

export const replayListed = <Kind extends ListKind>(
  subject: { kind: Kind; id: string },
  confirmed: Listed[Kind] | null,
  outbox: Outbox,
): Listed[Kind] | null =>
  outbox.about(subject).reduce((item, { change }) => LIST_RULES[subject.kind].apply(item, change), confirmed);

export const replayNotes = (confirmed: ProductNotes, outbox: Outbox): ProductNotes =>
  outbox
    .about({ kind: 'notes', id: confirmed.productKey })
    .reduce((notes, { change }) => (change.type === 'saveNotes' ? mergeNotes(notes, change.notes) : notes), confirmed);

export const replayUser = (confirmed: User, outbox: Outbox): User =>
  outbox.changes.reduce(
    (user, change) => (change.type === 'setLocale' ? { ...user, locale: change.locale } : user),
    confirmed,
  );

export const replayConsent = (confirmed: Consent, outbox: Outbox): Consent =>
  outbox.consentChoices.reduce((consent, { granted, at }) => consentAfter(consent, granted, at), confirmed);

export function replayProfiles(confirmed: readonly Profile[], outbox: Outbox): Profile[] {
  const family = new Map(confirmed.map((profile) => [profile.id, profile]));
  for (const change of outbox.changes) {
    if (change.type === 'removeProfile') family.delete(change.id);
    if (change.type !== 'saveProfile') continue;
    const { profile, base } = change;
    const held = family.get(profile.id);
    if (!held) {
      if (!base) family.set(profile.id, profile);
    } else {
      // Made on other content than is held now: until the user chooses, both versions count.
      const fields = base && sameContent(held, base) ? profile : strictestOf(profile, held);
      family.set(profile.id, { ...profile, ...fields, version: held.version });
    }
  }
  return [...family.values()];
}
