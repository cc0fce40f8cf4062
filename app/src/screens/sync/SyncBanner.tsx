import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Column, Notice } from '../../components';
import { useAccount, useSyncStatus } from '../../hooks/data';

const NOTICES = ['storeRebuilt', 'withdrawnElsewhere', 'serverRestored'] as const;

/** What the user should know of syncing. Nothing while all is well, so a routine send never moves the screen. */
export function SyncBanner() {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const { sync } = useAccount();
  const status = useSyncStatus();
  const { online, unsent, held, problems } = status;
  const notices = NOTICES.filter((notice) => status[notice]);
  const waiting = unsent - held - problems.length;

  if (online && held + problems.length + notices.length === 0) return null;
  return (
    <Column>
      {notices.map((notice) => (
        <Notice key={notice} tone="caution" message={t(notice)}>
          <Button kind="outline" label={t('dismiss')} onPress={() => sync.dismiss(notice)} />
        </Notice>
      ))}
      {problems.length > 0 && (
        <Notice tone="conflict" message={t('problems', { count: problems.length })}>
          <Button kind="outline" label={t('review')} onPress={() => navigation.navigate('SyncProblems')} />
        </Notice>
      )}
      {held > 0 && <Notice tone="premium" icon="pause-circle-outline" message={t('held', { count: held })} />}
      {!online && (
        <Notice icon="cloud-offline-outline" message={waiting > 0 ? t('waiting', { count: waiting }) : t('offline')} />
      )}
    </Column>
  );
}
