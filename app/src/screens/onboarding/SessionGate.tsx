import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen, Waiting } from '../../components';
import { wordFailure } from '../../i18n/failureWording';
import { signOut, startSession, useSession } from '../../stores/session';

/** Shows its children once it is known who is signed in, if anyone, and until then says what it is waiting for. */
export function SessionGate({ children }: { children: (signedIn: boolean) => ReactNode }) {
  const { t } = useTranslation(['onboarding', 'common']);
  const status = useSession((session) => session.status);
  const failure = useSession((session) => session.failure);

  if (status === 'ready' || status === 'signedOut') return children(status === 'ready');
  return (
    <Screen>
      {status === 'otherTab' ? (
        <EmptyState icon="browsers-outline" title={t('otherTab.title')} body={t('otherTab.body')} />
      ) : failure ? (
        <EmptyState
          icon="alert"
          tone="caution"
          title={t('failed.title')}
          body={
            failure.kind === 'device' ? `${t('common:failure.device')}\n\n${failure.message}` : wordFailure(failure)
          }
        >
          <Button label={t('common:retry')} onPress={startSession} />
          <Button kind="outline" label={t('failed.signOut')} onPress={signOut} />
        </EmptyState>
      ) : (
        <Waiting label={status === 'opening' ? t('opening') : undefined} />
      )}
    </Screen>
  );
}
