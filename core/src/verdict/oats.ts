import { itemAround, type Mention, type Reading } from '../label';

/**
 * The oats that a label calls gluten-free: all of them if it says so of the whole product.
 * "Gluten-free flour, oats" says neither.
 */
export function glutenFreeOats(reading: Reading): Set<Mention> {
  const oats = reading.mentions.filter(({ subject }) => subject === 'oats');
  if (oats.length === 0) return new Set();

  const claims = reading.mentions
    .filter(({ subject, presence, words }) => subject === 'gluten' && presence === 'denied' && /^gl/i.test(words))
    .map((mention) => itemAround(reading, mention));
  const isOfWholeProduct = claims.some((item) =>
    item.every(({ key, word }) => !word?.isIngredient || key.startsWith('glut')),
  );
  const claimed = new Set(claims.flat());
  return new Set(
    oats.filter((mention) => isOfWholeProduct || itemAround(reading, mention).every((token) => claimed.has(token))),
  );
}
