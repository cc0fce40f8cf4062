import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../../components';

interface Props {
  code: string;
  /** Worded. Left out when the cause is that there is no connection. */
  cause?: string;
  onRetry: () => void;
  onPhotograph: () => void;
}

/** Never worded as "not found": the product may well exist. */
export function LookupFailed({ code, cause, onRetry, onPhotograph }: Props) {
  const { t } = useTranslation(['result', 'common']);
  const offline = cause === undefined;
  return (
    <EmptyState
      icon={offline ? 'cloud-offline-outline' : 'alert'}
      tone="neutral"
      title={t(offline ? 'failed.offlineTitle' : 'failed.title')}
      body={cause ?? t('failed.offlineBody', { code })}
    >
      <Button
        kind={offline ? 'action' : 'outline'}
        icon="camera-outline"
        label={t('common:photographIngredients')}
        onPress={onPhotograph}
      />
      <Button kind={offline ? 'outline' : 'action'} icon="refresh" label={t('common:retry')} onPress={onRetry} />
    </EmptyState>
  );
}
