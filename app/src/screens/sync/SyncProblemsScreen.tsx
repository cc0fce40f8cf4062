import { useTranslation } from 'react-i18next';
import { EmptyState, Notice, Screen } from '../../components';
import { useAccount, useSyncStatus } from '../../hooks/data';
import { useAction } from '../../hooks/useAction';
import type { ScreenProps } from '../../navigation/types';
import { ProfileConflictCard } from './ProfileConflictCard';
import { RefusedChangeCard } from './RefusedChangeCard';

export function SyncProblemsScreen({ navigation }: ScreenProps<'SyncProblems'>) {
  const { t } = useTranslation('sync');
  const { family, sync } = useAccount();
  const { problems } = useSyncStatus();
  const { run, error } = useAction((settle: () => Promise<void>) => settle());

  return (
    <Screen title={t('title')} onBack={() => navigation.goBack()}>
      {error !== undefined && <Notice tone="conflict" message={error} />}
      {problems.length === 0 && (
        <EmptyState icon="cloud-done-outline" title={t('allSettled.title')} body={t('allSettled.body')} />
      )}
      {problems.map((problem) =>
        problem.kind === 'profileConflict' ? (
          <ProfileConflictCard
            key={problem.id}
            {...problem}
            onChoose={(choice) => run(() => family.resolve(problem.id, choice))}
          />
        ) : (
          <RefusedChangeCard
            key={problem.id}
            problem={problem}
            onRetry={() => run(() => sync.retry(problem.id))}
            onDiscard={() => run(() => sync.discard(problem.id))}
          />
        ),
      )}
    </Screen>
  );
}
