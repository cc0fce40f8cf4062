import { useTranslation } from 'react-i18next';
import { Button, Card, Column, IconTile, Inline, Notice, Text } from '../../../components';
import { orToast } from '../../../stores/orToast';
import { AlertRow } from './AlertRow';
import { reviewCupboard, useAcknowledge, useCupboard } from './useCupboard';

/** More would push the journal off the screen; the sheet has them all. */
const ALERTS_ON_CARD = 2;

export function CupboardCard() {
  const { t } = useTranslation('journal');
  const { alerts = [], error } = useCupboard();
  const acknowledge = useAcknowledge();

  if (error !== undefined) return <Notice tone="conflict" message={t('cupboard.failed')} />;
  if (alerts.length === 0) return null;
  return (
    <Card tone="conflict" role="region" aria-label={t('cupboard.title')}>
      <Inline gap={12}>
        <IconTile icon="file-tray-stacked-outline" tone="conflict" />
        <Column grow gap={2}>
          <Text variant="heading" role="heading">
            {t('cupboard.title')}
          </Text>
          <Text variant="small" color="muted">
            {t('cupboard.summary', { count: alerts.length })}
          </Text>
        </Column>
      </Inline>
      {alerts.slice(0, ALERTS_ON_CARD).map((alert) => (
        <AlertRow key={alert.product.productKey} alert={alert} onSeen={() => orToast(acknowledge([alert]))} />
      ))}
      {alerts.length > ALERTS_ON_CARD && (
        <Button
          kind="outline"
          label={t('cupboard.seeAll', { total: alerts.length })}
          onPress={() => reviewCupboard()}
        />
      )}
    </Card>
  );
}
