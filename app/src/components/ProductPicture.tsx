import { categoryOf, type KnownProduct } from '@scanner/core/model';
import { useState } from 'react';
import { Image, View } from 'react-native';
import { themedStyles } from '../theme';
import { CATEGORY_ICONS } from './CategoryPicker';
import { Icon } from './Icon';

/** The product's photo, or its category's icon when there is none or it cannot be loaded. */
export function ProductPicture({ product, size = 56 }: { product: KnownProduct; size?: number }) {
  const styles = useStyles();
  const [failedUri, setFailedUri] = useState<string>();
  const uri = product.record?.imageUrl;
  const category = categoryOf(product);
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <Icon name={category ? CATEGORY_ICONS[category] : 'barcode-outline'} size={size * 0.45} color="muted" />
      {uri !== undefined && uri !== failedUri && (
        <Image source={{ uri }} alt="" onError={() => setFailedUri(uri)} style={styles.photo} />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ hairline }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 12,
    backgroundColor: hairline,
  },
  photo: { position: 'absolute', width: '100%', height: '100%' },
}));
