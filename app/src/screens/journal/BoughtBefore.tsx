import { useNavigation } from '@react-navigation/native';
import { habitOf } from '@scanner/core/journal';
import { ListRow } from '../../components';
import { usePremium } from '../../premium';
import { useProductEntries } from './reading/useProductEntries';
import { useHabitWording } from './useHabitWording';

/** When and how often a product was bought. Nothing if it never was. */
export function BoughtBefore({ productKey }: { productKey: string }) {
  const navigation = useNavigation();
  const wordHabit = useHabitWording();
  const { isPremium } = usePremium();
  const { data: entries = [] } = useProductEntries(productKey, isPremium);
  const habit = isPremium && habitOf(entries);
  if (!habit) return null;
  return (
    <ListRow
      icon="book-outline"
      {...wordHabit(habit)}
      onPress={() => navigation.navigate('Purchases', { productKey })}
    />
  );
}
