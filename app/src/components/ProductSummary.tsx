import { categoryOf, type KnownProduct } from '@scanner/core/model';
import { useTranslation } from 'react-i18next';
import { useProductName } from '../i18n/useProductName';
import { Column, Inline } from './Layout';
import { ProductPicture } from './ProductPicture';
import { Text } from './Text';

/** A product's picture, name, brand and category. */
export function ProductSummary({ product }: { product: KnownProduct }) {
  const { t } = useTranslation();
  const productName = useProductName();
  const category = categoryOf(product);
  const details = [product.record?.brand, product.record?.packSize, category && t(`category.${category}`)];
  return (
    <Inline gap={12}>
      <ProductPicture product={product} />
      <Column grow gap={2}>
        <Text variant="heading" role="heading">
          {productName(product)}
        </Text>
        <Text variant="small" color="muted">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Column>
    </Inline>
  );
}
