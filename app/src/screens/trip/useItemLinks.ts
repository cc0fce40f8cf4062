import { useNavigation } from '@react-navigation/native';
import { categoryOf } from '@scanner/core/model';
import { useScanChoices } from '../../stores/scanChoices';
import type { Item } from './items';

/** The screens that a basket's line leads to. Both work on the line's own scan, and make no other. */
export function useItemLinks() {
  const navigation = useNavigation();
  const chosenCategory = useScanChoices((choices) => choices.category);
  const paramsOf = ({ productKey, memberIds, scanId, product }: Item) => ({
    productKey,
    memberIds,
    scanId,
    category: categoryOf(product) ?? chosenCategory,
  });
  return {
    openResult: (item: Item) => navigation.navigate('Result', paramsOf(item)),
    photograph: (item: Item) => navigation.navigate('Label', paramsOf(item)),
  };
}
