import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Sheet, Text } from '../../../components';
import { useAction } from '../../../hooks/useAction';
import { AlertRow } from './AlertRow';
import { reviewCupboard, useAcknowledge, useCupboard } from './useCupboard';

const FIRST_SCREENFUL = 10;

export function CupboardSheet() {
  const { t } = useTranslation('journal');
  const { alerts = [] } = useCupboard();
  const { run, error } = useAction(useAcknowledge());
  // A milk allergy can turn half of a cupboard into alerts.
  const shown = useDeferredValue(Infinity, FIRST_SCREENFUL);

  return (
    <Sheet
      title={t('cupboard.title')}
      onClose={() => reviewCupboard(false)}
      footer={
        <>
          {error !== undefined && <Notice tone="conflict" message={error} />}
          {alerts.length > 1 && <Button kind="outline" label={t('cupboard.seenAll')} onPress={() => run(alerts)} />}
        </>
      }
    >
      <Text color="muted">{t('cupboard.summary', { count: alerts.length })}</Text>
      {alerts.slice(0, shown).map((alert) => (
        <AlertRow key={alert.product.productKey} alert={alert} onSeen={() => run([alert])} />
      ))}
    </Sheet>
  );
}
