import type { z } from 'zod';
import type { RowStore } from '../store/rowStore';
import { BASKET_ROW } from '../sync/draft';
import type { AccountContext } from './context';

export const readBasket = async (rows: RowStore): Promise<unknown> =>
  (await rows.get([BASKET_ROW.kind], [BASKET_ROW.id]))[0]?.body ?? null;

/** One encrypted value that stays on the device. A withdrawal of consent leaves it alone, so it holds no levels. */
export function createBasket({ replica }: AccountContext) {
  return {
    /** Null while there is none. */
    get: <Basket>(schema: z.ZodType<Basket>): Promise<Basket | null> =>
      replica.read(async (rows) => schema.nullable().parse(await readBasket(rows))),

    /** Reads, revises and stores in one turn, so that quick changes never overwrite each other. Null clears it. */
    update: <Basket>(schema: z.ZodType<Basket>, revise: (basket: Basket | null) => Basket | null) =>
      replica.update(async (draft) => (draft.basket = revise(schema.nullable().parse(await readBasket(draft.rows))))),
  };
}
