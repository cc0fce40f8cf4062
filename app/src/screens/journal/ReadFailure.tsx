import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../components';
import { wordError } from '../../i18n/failureWording';

export function ReadFailure({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  return (
    <Notice tone="conflict" message={wordError(error)}>
      <Button kind="outline" label={t('retry')} onPress={onRetry} />
    </Notice>
  );
}
