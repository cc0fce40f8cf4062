import { unknownIngredients } from '../label';
import type { KnownProduct } from '../model';
import { healthNeedsOf } from './needs';
import { readProduct } from './readProduct';
import type { Assessment } from './types';

/**
 * A food's ingredients that could hide someone's allergen, since the reader does not know them. One list in seven has
 * one and nearly all are harmless, so they are named and change no level.
 */
export function unrecognisedIngredients(product: KnownProduct, { verdicts, healthChecked }: Assessment): string[] {
  const { category, readings } = readProduct(product);
  const concernsAnyone = verdicts.some(({ member, level }) => {
    const { allergens, ownAllergies } = healthNeedsOf(member);
    return level !== 'conflict' && allergens.size + ownAllergies.length > 0;
  });
  if (category !== 'food' || !healthChecked || !concernsAnyone) return [];

  const lists = readings.filter(
    ({ origin, reading }) => (origin === 'record' || origin === 'label') && reading.readability === 'read',
  );
  return [...new Set(lists.flatMap(({ reading }) => unknownIngredients(reading)))];
}
