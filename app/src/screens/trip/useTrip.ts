import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useFamily, useStoreQuery } from '../../hooks/data';
import { useProductName } from '../../i18n/useProductName';
import type { Account } from '../../services/account';
import { orToast } from '../../stores/orToast';
import { toast } from '../../stores/toast';
import { basketSchema, lineOf, type Basket } from './basket';
import { createBasketKeeper } from './basketKeeper';
import { conflictKeys, judge, undecidedAmong, type Item } from './items';

export type Trip = ReturnType<typeof useTrip>;

const ACCEPTED_KEY = ['acceptedConflicts'];
const NONE: string[] = [];

async function readBasket({ basket: stored, products }: Account) {
  const basket = await stored.get(basketSchema);
  return { basket, products: await products.getMany(basket?.lines.map(({ productKey }) => productKey) ?? []) };
}

/**
 * The Conflicts that the shopper chose to keep. They reveal health data, so they live in the query cache, which is
 * never stored and is emptied with a change of consent. After a restart the question is asked again.
 */
function useAcceptedConflicts() {
  const queries = useQueryClient();
  const { data = NONE } = useQuery<string[]>({ queryKey: ACCEPTED_KEY, queryFn: skipToken, gcTime: Infinity });
  const accept = (item: Item) => void queries.setQueryData(ACCEPTED_KEY, [...data, ...conflictKeys(item)]);
  return [data, accept] as const;
}

/** The basket with today's levels, and what can be done to it. */
export function useTrip() {
  const { t } = useTranslation(['trip', 'common']);
  const account = useAccount();
  const family = useFamily();
  const productName = useProductName();
  const keeper = useMemo(() => createBasketKeeper(account), [account]);
  const [accepted, accept] = useAcceptedConflicts();
  const { data, error, refetch } = useStoreQuery(['basket'], ['basket', 'products'], readBasket);
  const basket = data?.basket ?? null;

  const items = useMemo(
    (): Item[] =>
      data?.products.flatMap((product) => {
        const line = lineOf(data.basket, product.productKey);
        return line ? { ...line, ...judge(product, family, line.memberIds) } : [];
      }) ?? [],
    [data, family],
  );

  const offerUndo = (message: string, taken: Basket) =>
    toast(message, { label: t('common:undo'), onPress: () => orToast(keeper.putBack(taken)) });

  async function remove({ productKey, product }: Item) {
    const line = lineOf(basket, productKey);
    await keeper.remove(productKey);
    if (basket && line) offerUndo(t('leftOut', { name: productName(product) }), { ...basket, lines: [line] });
  }

  async function clear() {
    await keeper.clear();
    if (basket) offerUndo(t('emptied'), basket);
  }

  return {
    basket,
    items,
    undecided: undecidedAmong(items, accepted),
    error,
    refetch,
    keeper,
    accept,
    remove,
    clear,
    setQuantity: (item: Item, quantity: number) =>
      orToast(quantity === 0 ? remove(item) : keeper.step(item.productKey, quantity - item.quantity)),
  };
}
