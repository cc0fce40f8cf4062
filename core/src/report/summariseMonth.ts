import type { MonthFigures, UnscoredMonth } from '../api';
import { LIMITS, tallyLevels, type KnownProduct, type Purchase } from '../model';
import { assess, type Family } from '../verdict';
import { findConcerns } from './concerns';
import { scoreOf } from './score';
import { tallyWeeks } from './weeks';

export interface MonthOfPurchases {
  month: string;
  /** Those of that month. */
  purchases: readonly Pick<Purchase, 'productKey' | 'quantity' | 'boughtOn' | 'memberIds'>[];
  products: ReadonlyMap<string, KnownProduct>;
}

/** A month's figures, with each purchase judged by today's profiles of the members that it was bought for. */
export function summariseMonth(
  { month, purchases, products }: MonthOfPurchases,
  family: Family,
): MonthFigures | UnscoredMonth {
  const counted = { month, purchases: purchases.length };
  if (purchases.length < LIMITS.purchasesPerReport) return { status: 'not_enough_purchases', ...counted };

  const rated = purchases.flatMap(({ productKey, memberIds, quantity, boughtOn }) => {
    const product = products.get(productKey);
    const level = product && assess(product, family, memberIds)?.level;
    return level ? [{ product, level, quantity, boughtOn }] : [];
  });
  const levelCounts = tallyLevels(rated);
  const score = scoreOf(levelCounts);
  if (score === undefined) return { status: 'no_levels', ...counted };

  return {
    status: 'ready',
    ...counted,
    unratedPurchases: purchases.length - rated.length,
    score,
    levelCounts,
    weeks: tallyWeeks(month, rated),
    concerns: findConcerns(rated),
    healthChecked: family.healthDataGranted,
  };
}
