import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { MonthReport } from './MonthReport';

export function ReportScreen({ navigation, route }: ScreenProps<'Report'>) {
  const { t } = useTranslation('report');
  const month = route.params.month ?? format(new Date(), 'yyyy-MM');
  return (
    <Screen title={t('title')} onBack={() => navigation.goBack()}>
      <MonthReport month={month} />
    </Screen>
  );
}
