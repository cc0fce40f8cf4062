import type { Category } from '@scanner/core/model';

/** Whose data each category's records are. Their licence asks for the name and a link. */
export const PRODUCT_DATABASES: Record<Category, { name: string; url: string }> = {
  food: { name: 'Open Food Facts', url: 'https://world.openfoodfacts.org' },
  cosmetic: { name: 'Open Beauty Facts', url: 'https://world.openbeautyfacts.org' },
  toy: { name: 'Open Products Facts', url: 'https://world.openproductsfacts.org' },
};
