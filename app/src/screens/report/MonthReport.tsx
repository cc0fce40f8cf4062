import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Waiting } from '../../components';
import { wordError } from '../../i18n/failureWording';
import { AdviceCard } from './AdviceCard';
import { ScoreCard } from './ScoreCard';
import { useReport } from './useReport';
import { WeeksCard } from './WeeksCard';

export function MonthReport({ month }: { month: string }) {
  const { t } = useTranslation(['report', 'common']);
  const state = useReport(month);

  if (state.status === 'loading') return <Waiting label={t('loading')} />;
  if (state.status === 'offline') {
    return (
      <EmptyState icon="cloud-offline-outline" tone="neutral" title={t('common:needsConnection')} body={t('offline')} />
    );
  }
  if (state.status === 'failed') {
    return (
      <EmptyState icon="alert-circle-outline" tone="neutral" title={t('failed')} body={wordError(state.error)}>
        <Button label={t('common:retry')} onPress={state.retry} />
      </EmptyState>
    );
  }

  const { report, awaitsAdvice } = state;
  if (report.status !== 'ready') {
    return (
      <EmptyState
        icon="basket-outline"
        title={t(`${report.status}.title`)}
        body={t(`${report.status}.body`, { purchases: report.purchases })}
      />
    );
  }
  return (
    <>
      <ScoreCard figures={report} />
      <WeeksCard month={month} weeks={report.weeks} />
      <AdviceCard advice={report.advice} awaitsAi={awaitsAdvice} />
    </>
  );
}
