import { LIMITS, type KnownProduct, type Purchase, type PurchaseEdit } from '../model';
import type { Family, MemberVerdict } from '../verdict';
import { calendarDay, shiftDay } from './days';
import { assessEntry, conflictsOf, memberIdsOf, type Entry } from './entry';

/** A product that may still be in the house, and has become a Conflict without the shopper knowing. */
export interface CupboardAlert {
  product: KnownProduct;
  /** One for each member that it is news for. */
  conflicts: MemberVerdict[];
  /** Newest first, each with the members that it is news for. */
  purchases: { purchase: Purchase; memberIds: string[] }[];
}

export const firstCupboardDay = (today = calendarDay()): string => shiftDay(today, -LIMITS.cupboardDays);

/** `entries` come newest first, and so do the alerts: one for each product. */
export function checkCupboard(entries: readonly Entry[], family: Family, today = calendarDay()): CupboardAlert[] {
  const firstDay = firstCupboardDay(today);
  const alerts = new Map<string, CupboardAlert>();
  for (const entry of entries) {
    const { purchase, product } = entry;
    if (purchase.boughtOn < firstDay) continue;
    const news = conflictsOf(assessEntry(entry, family)).filter(
      ({ member }) => !purchase.knownConflictIds.includes(member.id),
    );
    if (news.length === 0) continue;

    const alert = alerts.get(product.productKey) ?? { product, conflicts: [], purchases: [] };
    const named = memberIdsOf(alert.conflicts);
    alert.conflicts.push(...news.filter(({ member }) => !named.includes(member.id)));
    alert.purchases.push({ purchase, memberIds: memberIdsOf(news) });
    alerts.set(product.productKey, alert);
  }
  return [...alerts.values()];
}

/** The edits that stop these alerts, and no others: a Conflict for anyone else will still be news. */
export const acknowledge = (alerts: readonly CupboardAlert[]): { id: string; edit: PurchaseEdit }[] =>
  alerts
    .flatMap(({ purchases }) => purchases)
    .map(({ purchase, memberIds }) => ({
      id: purchase.id,
      edit: { knownConflictIds: [...purchase.knownConflictIds, ...memberIds] },
    }));
