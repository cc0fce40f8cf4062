import { CONCERNS, type Concern } from '../api';
import { NO_HEALTH_FIELDS, type KnownProduct, type Profile } from '../model';
import { judgeMember, readProduct } from '../verdict';

/** Products are judged for this stranger and not for the family, so that no health field can shape the advice. */
const ANY_ADULT: Profile = {
  ...NO_HEALTH_FIELDS,
  id: '',
  name: '',
  birthYear: 1970,
  isSelf: false,
  version: 0,
  updatedAt: '',
};

interface Bought {
  product: KnownProduct;
  quantity: number;
}

/** Each product once, most bought first. */
function byProduct(lines: readonly Bought[]): Bought[] {
  const totals = new Map<string, Bought>();
  for (const { product, quantity } of lines) {
    const held = totals.get(product.productKey)?.quantity ?? 0;
    totals.set(product.productKey, { product, quantity: held + quantity });
  }
  return [...totals.values()].sort((a, b) => b.quantity - a.quantity);
}

/** How many of the items are high in sugar or salt, or hold an additive to limit, by the limits for everyone. */
export function findConcerns(lines: readonly Bought[]): Concern[] {
  const judged = byProduct(lines).map((bought) => ({
    ...bought,
    reasons: judgeMember(readProduct(bought.product), ANY_ADULT, { healthDataGranted: false }).reasons,
  }));

  return CONCERNS.map((kind) => {
    const flagged = judged.filter(({ reasons }) => reasons.some(({ rule }) => rule === kind));
    const items = flagged.reduce((sum, { quantity }) => sum + quantity, 0);
    // A name that the shopper typed is left out: it goes to the model, and could be "Minh's nut-free bars".
    const mostBought = flagged[0]?.product.record?.name;
    return mostBought ? { kind, items, mostBought } : { kind, items };
  })
    .filter(({ items }) => items > 0)
    .sort((a, b) => b.items - a.items);
}
