import { useNavigation } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, IconButton, Screen } from '../../../components';
import { useCatchingUp, useStoreQuery } from '../../../hooks/data';
import { SyncBanner } from '../../sync/SyncBanner';
import { ReportButton } from '../ReportButton';
import { ExportButton } from './ExportButton';
import { FindBar } from './FindBar';
import { Listing } from './Listing';
import { TripButton } from './TripButton';
import { useJournalView } from './useJournalView';

const NO_MONTHS: readonly string[] = [];

export function OpenJournal() {
  const { t } = useTranslation(['journal', 'common']);
  const navigation = useNavigation();
  const catchingUp = useCatchingUp();
  const { month, setMonth, typed, setTyped, filter, setFilter, clear } = useJournalView();
  const { data: months = NO_MONTHS, isSuccess } = useStoreQuery(['monthsWithEntries'], ['journal'], ({ journal }) =>
    journal.months(),
  );
  const searchedFor = useDeferredValue(typed);
  const title = t('common:tab.Journal');

  if (isSuccess && months.length === 0 && !catchingUp) {
    return (
      <Screen title={title}>
        <SyncBanner />
        <EmptyState icon="book-outline" title={t('empty.title')} body={t('empty.body')}>
          <TripButton />
          <ReportButton />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      scrolls={false}
      actions={
        <>
          <ExportButton month={month} months={months} />
          <IconButton
            icon="stats-chart-outline"
            label={t('report')}
            onPress={() => navigation.navigate('Report', { month })}
          />
        </>
      }
    >
      <FindBar typed={typed} onType={setTyped} filter={filter} onFilter={setFilter} />
      <Listing month={month} months={months} onMonth={setMonth} typed={searchedFor} filter={filter} onClear={clear} />
    </Screen>
  );
}
