import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';

export function ReportButton({ month }: { month?: string }) {
  const { t } = useTranslation('journal');
  const navigation = useNavigation();
  return (
    <Button
      kind="outline"
      icon="stats-chart-outline"
      label={t('report')}
      onPress={() => navigation.navigate('Report', { month })}
    />
  );
}
