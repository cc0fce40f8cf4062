import { useTranslation } from 'react-i18next';
import { wordError } from '../i18n/failureWording';
import { Button } from './Button';
import { Notice } from './Notice';

export function RetryNotice({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  return (
    <Notice tone="conflict" message={wordError(error)}>
      <Button kind="outline" label={t('retry')} onPress={onRetry} />
    </Notice>
  );
}
