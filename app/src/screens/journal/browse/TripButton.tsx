import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';

export function TripButton() {
  const { t } = useTranslation('journal');
  const navigation = useNavigation();
  return <Button icon="cart-outline" label={t('empty.startTrip')} onPress={() => navigation.navigate('Trip')} />;
}
