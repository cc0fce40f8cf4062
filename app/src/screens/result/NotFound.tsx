import { parseBarcode } from '@scanner/core/barcode';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Notice } from '../../components';

interface Props {
  code: string;
  onPhotograph: () => void;
  onRescan: () => void;
}

export function NotFound({ code, onPhotograph, onRescan }: Props) {
  const { t } = useTranslation(['result', 'common']);
  const barcode = parseBarcode(code);
  return (
    <EmptyState icon="search" tone="caution" title={t('notFound.title')} body={t('notFound.body', { code })}>
      {barcode.kind === 'barcode' && !barcode.checkDigitValid && (
        <Notice tone="caution" message={t('notFound.checkNumber')} />
      )}
      <Button icon="camera-outline" label={t('common:photographIngredients')} onPress={onPhotograph} />
      <Button kind="outline" label={t('rescan')} onPress={onRescan} />
    </EmptyState>
  );
}
