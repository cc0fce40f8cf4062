import { itemAround, type Mention, type Reading } from '../label';

/**
 * Whether a label calls these oats gluten-free, or says so of the whole product.
 * "Gluten-free flour, oats" says neither.
 */
export function areGlutenFree(oats: Mention, reading: Reading): boolean {
  const oatsItem = itemAround(reading, oats);
  return reading.mentions.some((mention) => {
    if (mention.subject !== 'gluten' || mention.presence !== 'denied' || !/^gl/i.test(mention.words)) return false;
    const item = itemAround(reading, mention);
    const namesAnotherFood = item.some(({ key, word }) => word?.isIngredient && !key.startsWith('glut'));
    return item[0] === oatsItem[0] || !namesAnotherFood;
  });
}
