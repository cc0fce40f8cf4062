import type { ErrorReply } from '@scanner/core/api';
import {
  mergeNotes,
  type DataReport,
  type Language,
  type ProductNotes,
  type Profile,
  type Purchase,
  type PurchaseEdit,
  type Scan,
} from '@scanner/core/model';

/** Something that the user did, which the server must learn. */
export type Change =
  | { type: 'setLocale'; locale: Language }
  | { type: 'setConsent'; granted: boolean; at: string }
  /** `base` is the profile that the edit was made on; a new member has none. */
  | { type: 'saveProfile'; profile: Profile; base?: Profile }
  | { type: 'removeProfile'; id: string }
  | { type: 'addScan'; scan: Scan }
  | { type: 'removeScan'; id: string }
  | { type: 'saveNotes'; notes: ProductNotes }
  | { type: 'addPurchase'; purchase: Purchase }
  | { type: 'editPurchase'; id: string; edit: PurchaseEdit }
  | { type: 'removePurchase'; id: string }
  | { type: 'reportData'; report: DataReport };

export interface QueuedChange {
  /** Sent as the idempotency key. */
  id: string;
  sequence: number;
  change: Change;
  /** Why the server refused it. It then waits for the user, and is its record's only queued change. */
  refusal?: Pick<ErrorReply, 'code' | 'fields'>;
}

export interface Subject {
  kind: 'user' | 'consent' | 'profile' | 'scan' | 'notes' | 'purchase' | 'report';
  id: string;
}

/** The record that a change is about. */
export function subjectOf(change: Change): Subject {
  switch (change.type) {
    case 'setLocale':
      return { kind: 'user', id: '' };
    case 'setConsent':
      return { kind: 'consent', id: '' };
    case 'saveProfile':
      return { kind: 'profile', id: change.profile.id };
    case 'removeProfile':
      return { kind: 'profile', id: change.id };
    case 'addScan':
      return { kind: 'scan', id: change.scan.id };
    case 'removeScan':
      return { kind: 'scan', id: change.id };
    case 'saveNotes':
      return { kind: 'notes', id: change.notes.productKey };
    case 'addPurchase':
      return { kind: 'purchase', id: change.purchase.id };
    case 'editPurchase':
    case 'removePurchase':
      return { kind: 'purchase', id: change.id };
    case 'reportData':
      return { kind: 'report', id: change.report.id };
  }
}

export const subjectKey = ({ kind, id }: Subject): string => `${kind}/${id}`;

export const isWithdrawal = (change: Change): boolean => change.type === 'setConsent' && !change.granted;
export const isRemoval = (change: Change): boolean => change.type.startsWith('remove');
export const isJournalChange = (change: Change): boolean => subjectOf(change).kind === 'purchase';

/** One change with the effect of two to the same record, neither of which the server has applied. */
export function combine(earlier: Change, later: Change): Change {
  if (later.type === 'editPurchase') {
    if (earlier.type === 'addPurchase') return { ...earlier, purchase: { ...earlier.purchase, ...later.edit } };
    if (earlier.type === 'editPurchase') return { ...later, edit: { ...earlier.edit, ...later.edit } };
  }
  if (earlier.type === 'saveNotes' && later.type === 'saveNotes') {
    return { ...later, notes: mergeNotes(earlier.notes, later.notes) };
  }
  if (earlier.type === 'saveProfile' && later.type === 'saveProfile' && !earlier.base) {
    return { ...earlier, profile: later.profile };
  }
  return later;
}
