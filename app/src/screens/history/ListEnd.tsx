import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Notice, RetryNotice, Waiting } from '../../components';
import { useSyncStatus } from '../../hooks/data';
import type { useScanList } from './useScanList';

interface Props {
  list: ReturnType<typeof useScanList>;
  isEmpty: boolean;
  /** Given while a search or a filter is on. */
  onClearFilter?: () => void;
}

/** What follows the last row: more to come, a failure, or why there are no rows. */
export function ListEnd({ list, isEmpty, onClearFilter }: Props) {
  const { t } = useTranslation('history');
  const navigation = useNavigation();
  const { catchingUp, online } = useSyncStatus();

  if (list.error) return <RetryNotice error={list.error} onRetry={list.retry} />;
  if (!list.complete) return <Waiting label={onClearFilter && t('searching')} />;
  if (catchingUp) return online ? <Waiting label={t('catchingUp')} /> : <Notice message={t('incomplete')} />;
  if (!isEmpty) return null;
  return onClearFilter ? (
    <EmptyState icon="search" title={t('noMatch.title')} body={t('noMatch.body')}>
      <Button kind="outline" label={t('noMatch.action')} onPress={onClearFilter} />
    </EmptyState>
  ) : (
    <EmptyState icon="time-outline" title={t('empty.title')} body={t('empty.body')}>
      <Button label={t('empty.action')} onPress={() => navigation.navigate('Tabs', { screen: 'Scan' })} />
    </EmptyState>
  );
}
