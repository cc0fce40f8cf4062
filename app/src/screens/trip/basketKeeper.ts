import { calendarDay } from '@scanner/core/journal';
import { LIMITS } from '@scanner/core/model';
import type { Account } from '../../services/account';
import { takeTurns } from '../../services/store/turns';
import { basketSchema, lineOf, withChange, withLines, type Basket } from './basket';

export type BasketKeeper = ReturnType<typeof createBasketKeeper>;

/** The changes that a trip makes to the stored basket. Each resolves once it is stored. */
export function createBasketKeeper({ basket: stored, scans }: Account) {
  // Adding reads the basket and then stores a scan, so two quick reads of one product must not overlap.
  const inTurn = takeTurns();
  const update = (revise: (basket: Basket | null) => Basket | null) =>
    inTurn(() => stored.update(basketSchema, revise));

  return {
    /** Adds one. A product goes into History once a trip. `full` means that its line can hold no more. */
    add: (productKey: string, memberIds: string[]): Promise<'added' | 'full'> =>
      inTurn(async () => {
        const held = lineOf(await stored.get(basketSchema), productKey);
        if (held?.quantity === LIMITS.quantity) return 'full';
        const scanId = held?.scanId ?? (await scans.add({ productKey, memberIds })).id;
        const added = { lines: [{ productKey, scanId, memberIds, quantity: 1 }], scannedOn: calendarDay() };
        await stored.update(basketSchema, (basket) => withLines(basket, added));
        return 'added';
      }),

    /** By a difference, so that taps that come faster than the screen redraws all count. */
    step: (productKey: string, by: number) =>
      update((basket) =>
        withChange(basket, productKey, ({ quantity }) => ({
          quantity: Math.max(1, Math.min(quantity + by, LIMITS.quantity)),
        })),
      ),
    setMembers: (productKey: string, memberIds: string[]) =>
      update((basket) => withChange(basket, productKey, () => ({ memberIds }))),
    remove: (productKey: string) => update((basket) => withChange(basket, productKey, () => ({ quantity: 0 }))),
    clear: () => update(() => null),
    /** Undoes a removal or a save, and keeps whatever was scanned since. */
    putBack: (taken: Basket) => update((basket) => withLines(basket, taken)),
    keepTyped: (typed: Basket['typed']) => update((basket) => basket && { ...basket, typed }),
  };
}
