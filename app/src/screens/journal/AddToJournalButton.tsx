import type { KnownProduct } from '@scanner/core/model';
import type { StyleProp, ViewStyle } from 'react-native';
export const AddToJournalButton = (_props: {
  product: KnownProduct;
  memberIds: string[];
  ensureScan: () => Promise<string>;
  style?: StyleProp<ViewStyle>;
}) => null;
