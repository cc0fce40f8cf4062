import { calendarDay, conflictsOf, memberIdsOf, namesOf } from '@scanner/core/journal';
import type { KnownProduct, Purchase } from '@scanner/core/model';
import { assess } from '@scanner/core/verdict';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/data';
import { usePremium } from '../../premium';
import { orToast } from '../../stores/orToast';
import { toast } from '../../stores/toast';
import { editPurchases } from './edit/editing';

export interface Bought {
  product: KnownProduct;
  memberIds: string[];
  /** A function is called only once Premium is settled, for a scan that may not exist yet. */
  scanId: string | (() => Promise<string>);
  quantity?: number;
}

interface Options {
  /** Today, unless given. */
  boughtOn?: string;
  shop?: string;
  /** Empties the trip's basket in the same transaction. */
  clearBasket?: boolean;
  onAdded?: (purchases: Purchase[]) => void;
  /** Runs after the toast's undo has removed the entries. */
  onUndo?: () => unknown;
}

/** Gives the one way to add purchases. It resolves false if Premium was declined, and rejects if nothing was stored. */
export function useAddToJournal() {
  const { t } = useTranslation(['journal', 'common']);
  const { journal, snapshot } = useAccount();
  const { requirePremium } = usePremium();

  async function undo(purchases: readonly Purchase[], onUndo: Options['onUndo']) {
    await journal.removeMany(purchases.map(({ id }) => id));
    await onUndo?.();
  }

  return async (items: readonly Bought[], options: Options = {}): Promise<boolean> => {
    const { boughtOn, shop, clearBasket, onAdded, onUndo } = options;
    if (items.length === 0 || !(await requirePremium())) return false;
    const { family } = snapshot.getState();
    const conflicts = items.map(({ product, memberIds }) => conflictsOf(assess(product, family, memberIds)));
    const entries = await Promise.all(
      items.map(async ({ product, memberIds, scanId, quantity = 1 }, index) => ({
        scanId: typeof scanId === 'string' ? scanId : await scanId(),
        productKey: product.productKey,
        boughtOn: boughtOn ?? calendarDay(),
        knownConflictIds: memberIdsOf(conflicts[index] ?? []),
        memberIds,
        quantity,
        shop,
      })),
    );
    const purchases = await journal.addMany(entries, { clearBasket });
    onAdded?.(purchases);

    // The cupboard check will stay silent about these, so the toast names them.
    const names = namesOf(conflicts.flat());
    const added = t('added', { count: purchases.length });
    toast(
      names ? `${added} · ${t('conflictFor', { names })}` : added,
      { label: t('common:edit'), onPress: () => editPurchases(purchases) },
      { label: t('common:undo'), onPress: () => orToast(undo(purchases, onUndo)) },
    );
    return true;
  };
}
