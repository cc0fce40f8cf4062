import type { EntryFilter } from '@scanner/core/journal';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, EmptyState, Notice, RetryNotice, Text, Waiting } from '../../../components';
import { MonthPicker } from '../../../components/list';
import { useCatchingUp } from '../../../hooks/data';
import { useFormats } from '../../../i18n/useFormats';
import { SyncBanner } from '../../sync/SyncBanner';
import { CupboardCard } from '../cupboard/CupboardCard';
import { EntryList } from '../entries/EntryList';
import { useListedEntries } from '../reading/useListedEntries';
import { MonthSummary } from './MonthSummary';
import { TripButton } from './TripButton';

interface Props {
  month: string;
  months: readonly string[];
  onMonth: (month: string) => void;
  typed: string;
  filter: EntryFilter;
  onClear: () => void;
}

/** A month under its summary, or what a search found. It is drawn after the keystroke that changed it. */
export const Listing = memo(function Listing({ month, months, onMonth, typed, filter, onClear }: Props) {
  const { t } = useTranslation('journal');
  const formats = useFormats();
  const catchingUp = useCatchingUp();
  const { searching, entries, wholeMonth = [], complete, error, retry } = useListedEntries(month, typed, filter);
  const filtering = Object.values(filter).some(Boolean);
  const earlierMonth = months.find((other) => other < month);

  function status() {
    const count = entries.length;
    if (searching) return t(complete ? 'search.found' : 'search.reading', { count, typed: typed.trim() });
    return filtering && complete && wholeMonth.length > 0 ? t('filter.found', { count, total: wholeMonth.length }) : '';
  }

  function empty() {
    if (error !== undefined) return <></>;
    if (!complete || catchingUp) return <Waiting />;
    if (searching || wholeMonth.length > 0) {
      return (
        <EmptyState icon="search" tone="neutral" title={t('empty.noMatch')} body={t('empty.noMatchBody')}>
          <Button kind="outline" label={t('empty.clear')} onPress={onClear} />
        </EmptyState>
      );
    }
    return (
      <EmptyState icon="calendar-outline" title={t('empty.month', { month: formats.month(month) })}>
        <TripButton />
        {earlierMonth && (
          <Button
            kind="outline"
            label={t('empty.seeMonth', { month: formats.month(earlierMonth) })}
            onPress={() => onMonth(earlierMonth)}
          />
        )}
      </EmptyState>
    );
  }

  const header = (
    <Column>
      <SyncBanner />
      {catchingUp && entries.length > 0 && <Notice icon="cloud-download-outline" message={t('catchingUp')} />}
      {error !== undefined && <RetryNotice error={error} onRetry={retry} />}
      {!searching && (
        <>
          {!filtering && <CupboardCard />}
          <MonthPicker value={month} months={months} onChange={onMonth} />
          {!filtering && wholeMonth.length > 0 && <MonthSummary entries={wholeMonth} />}
        </>
      )}
      {status() !== '' && (
        <Text testID="journal-status" variant="small" color="muted" aria-live="polite">
          {status()}
        </Text>
      )}
    </Column>
  );

  return <EntryList entries={entries} header={header} empty={empty()} view={JSON.stringify([month, typed, filter])} />;
});
