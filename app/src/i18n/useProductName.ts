import { isPhotoKey, nameOf, type KnownProduct } from '@scanner/core/model';
import { useTranslation } from 'react-i18next';

/** Gives what to call a product: its name, or else the best that is known of it. */
export function useProductName(): (product: KnownProduct) => string {
  const { t } = useTranslation();
  return (product) => {
    const name = nameOf(product);
    if (name) return name;
    if (product.record) return t('unnamedProduct');
    return isPhotoKey(product.productKey) ? t('photographedProduct') : product.productKey;
  };
}
