import type { Product } from '@scanner/core/model';
import { asNumber, asRecord, asText, type ProviderRecord } from './values';

const SALT_PER_SODIUM = 2.5;
const GRAMS_PER_UNIT = new Map([
  ['g', 1],
  ['mg', 1e-3],
  ['µg', 1e-6],
  ['% vol', 1],
]);

function possible(per100g: number | undefined): number | undefined {
  // Rounding keeps a product of 0.3 × 2.5 from landing a hair off a limit.
  return per100g !== undefined && per100g >= 0 && per100g <= 100 ? Math.round(per100g * 1e6) / 1e6 : undefined;
}

/** The shape in the exports. Estimates and values for the prepared food say nothing certain of the pack. */
function fromAggregatedSet(record: ProviderRecord, name: string): number | undefined {
  const { nutrients, per = '100g', preparation = 'as_sold' } = asRecord(asRecord(record.nutrition).aggregated_set);
  const { value, unit, source } = asRecord(asRecord(nutrients)[name]);
  if (preparation !== 'as_sold' || (per !== '100g' && per !== '100ml') || source === 'estimate') return undefined;
  const amount = asNumber(value);
  const grams = GRAMS_PER_UNIT.get(asText(unit) ?? 'g');
  return amount === undefined || grams === undefined ? undefined : amount * grams;
}

const per100g = (record: ProviderRecord, name: string): number | undefined =>
  possible(asNumber(asRecord(record.nutriments)[`${name}_100g`])) ?? possible(fromAggregatedSet(record, name));

export function nutrientsOf(record: ProviderRecord): Pick<Product, 'sugarPer100g' | 'saltPer100g' | 'alcoholPercent'> {
  const sodium = per100g(record, 'sodium');
  return {
    sugarPer100g: per100g(record, 'sugars'),
    saltPer100g: per100g(record, 'salt') ?? possible(sodium && sodium * SALT_PER_SODIUM),
    alcoholPercent: per100g(record, 'alcohol'),
  };
}
