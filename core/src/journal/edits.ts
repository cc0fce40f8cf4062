import type { PurchaseEdit, PurchaseFields } from '../model';
import { assess, type Family } from '../verdict';
import { conflictsOf, memberIdsOf, type Entry } from './entry';

/**
 * What the user changed since the form opened, and no more, so that another device's edit of another field holds.
 * `current` is the entry as it is stored now.
 */
export function changesTo(current: Entry, opened: PurchaseFields, saved: PurchaseFields, family: Family): PurchaseEdit {
  const edit: PurchaseEdit = {};
  if (saved.quantity !== opened.quantity) edit.quantity = saved.quantity;
  for (const field of ['boughtOn', 'shop', 'note'] as const) {
    if (saved[field] !== opened[field]) edit[field] = saved[field];
  }

  const joined = saved.memberIds.filter((id) => !opened.memberIds.includes(id));
  if (joined.length > 0 || saved.memberIds.length !== opened.memberIds.length) edit.memberIds = saved.memberIds;

  // The form showed the Conflicts of those who joined, so they are no news for the cupboard check.
  const shown = memberIdsOf(conflictsOf(assess(current.product, family, saved.memberIds)));
  const learnt = joined.filter((id) => shown.includes(id));
  if (learnt.length > 0) edit.knownConflictIds = [...new Set([...current.purchase.knownConflictIds, ...learnt])];
  return edit;
}
