import { thisMonth } from '@scanner/core/journal';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '../../components';
import { MonthPicker } from '../../components/list';
import { useStoreQuery } from '../../hooks/data';
import type { ScreenProps } from '../../navigation/types';
import { usePremium } from '../../premium';
import { MonthReport } from './MonthReport';

export function ReportScreen({ navigation, route }: ScreenProps<'Report'>) {
  const { t } = useTranslation('report');
  const { isPremium, requirePremium } = usePremium();
  const { data: months = [] } = useStoreQuery(['monthsWithEntries'], ['journal'], ({ journal }) => journal.months());
  const { month = thisMonth() } = route.params;

  useEffect(() => void requirePremium(), [requirePremium]);

  return (
    <Screen title={t('title')} onBack={() => navigation.goBack()}>
      {isPremium ? (
        <>
          <MonthPicker value={month} months={months} onChange={(chosen) => navigation.setParams({ month: chosen })} />
          <MonthReport month={month} />
        </>
      ) : (
        <EmptyState icon="stats-chart" tone="premium" title={t('locked.title')} body={t('locked.body')}>
          <Button kind="premium" label={t('locked.action')} onPress={requirePremium} />
        </EmptyState>
      )}
    </Screen>
  );
}
