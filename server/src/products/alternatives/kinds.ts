import type { Product } from '@scanner/core/model';

/** Categories that name an aisle, an origin or a way of packing, and not a kind of product. */
const TOO_BROAD = new Set(
  [
    'accessories',
    'beverages',
    'beverages-and-beverages-preparations',
    'bee-products',
    'body',
    'breakfasts',
    'cereals-and-potatoes',
    'cereals-and-their-products',
    'cocoa-and-its-products',
    'condiments',
    'cosmetics',
    'dairies',
    'dried-products',
    'dried-products-to-be-rehydrated',
    'face',
    'farming-products',
    'fermented-milk-products',
    'foods',
    'fruits-and-vegetables-based-foods',
    'groceries',
    'hair',
    'hygiene',
    'legumes-and-their-products',
    'makeup',
    'meats-and-their-products',
    'non-alcoholic-beverages',
    'non-food-products',
    'non-sugared-beverages',
    'null',
    'nuts-and-their-products',
    'olive-tree-products',
    'plant-based-beverages',
    'plant-based-foods-and-beverages',
    'products-for-specific-diets',
    'products-without-gluten',
    'snacks',
    'specific-products',
    'sugared-beverages',
    'sugary-snacks',
    'sweet-snacks',
    'sweetened-beverages',
    'toys',
    'undefined',
    'unsweetened-beverages',
  ].map((name) => `en:${name}`),
);

/** Such as `en:frozen-foods` and `en:open-beauty-facts`. */
const TOO_BROAD_ENDING = /^en:(?!baby).*-(foods|facts)$/;

/** A tag goes into a search, where these characters would be operators. */
const SEARCHABLE = /^[a-z]{2}:[^,|]{1,100}$/;

/** Such things do get filed among the foods, and a dog biscuit is no alternative to a biscuit. */
const NOT_FOR_PEOPLE = /^en:(non-food-products|(.*-)?(pet|cat|dog)-foods?|open-(pet-food|beauty|products)-facts)$/;

const MOST_KINDS = 6;

const isKind = (tag: string) => !TOO_BROAD.has(tag) && !TOO_BROAD_ENDING.test(tag) && SEARCHABLE.test(tag);

/** The categories in which a product's alternatives lie, closest first. */
export function kindsOf({ category, categoryTags }: Product): string[] {
  if (category === 'food' && categoryTags.some((tag) => NOT_FOR_PEOPLE.test(tag))) return [];
  const kinds = categoryTags.filter(isKind).reverse();
  // A tag in another language is outside the provider's tree, so its place in the list says nothing of how close it is.
  const known = kinds.filter((tag) => tag.startsWith('en:'));
  return known.length > 0 ? known.slice(0, MOST_KINDS) : kinds.slice(0, MOST_KINDS);
}
