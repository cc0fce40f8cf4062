import { useTranslation } from 'react-i18next';
import { Screen } from '../../components';
import { usePremium } from '../../premium';
import { OpenJournal } from './browse/OpenJournal';
import { LockedJournal } from './LockedJournal';

export function JournalScreen() {
  const { t } = useTranslation();
  if (usePremium().isPremium) return <OpenJournal />;
  return (
    <Screen title={t('tab.Journal')}>
      <LockedJournal />
    </Screen>
  );
}
