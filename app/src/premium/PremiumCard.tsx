import { useTranslation } from 'react-i18next';
import { Button, Card, Column, IconTile, Inline, Notice, Text } from '../components';
import { useUser } from '../hooks/data';
import { useFormats } from '../i18n/useFormats';
import { useSession } from '../stores/session';
import { useCheckout } from './useBilling';
import { usePremium } from './usePremium';

/** The subscription's state, with buy and restore. */
export function PremiumCard() {
  const { t } = useTranslation(['premium', 'common']);
  const { day } = useFormats();
  const { tierExpiresAt } = useUser();
  const { isPremium, requirePremium } = usePremium();
  const { restore, busy, problem } = useCheckout();
  const store = useSession(({ serverInfo }) => serverInfo?.store);
  const state = isPremium ? 'active' : tierExpiresAt ? 'ended' : 'free';

  return (
    <Card tone="premium">
      <Inline gap={12}>
        <IconTile icon={isPremium ? 'star' : 'star-outline'} tone="premium" />
        <Column grow gap={2}>
          <Text variant="heading" role="heading">
            {t(`card.${state}.title`)}
          </Text>
          <Text variant="small" color="muted">
            {t(`card.${state}.body`, { day: tierExpiresAt && day(tierExpiresAt) })}
          </Text>
        </Column>
      </Inline>
      {store === 'sandbox' && <Notice icon="flask-outline" message={t('sandbox')} />}
      {store === 'none' ? (
        !isPremium && <Notice tone="caution" message={t('common:failure.store_unavailable')} />
      ) : (
        <>
          {!isPremium && <Button kind="premium" label={t(tierExpiresAt ? 'renew' : 'get')} onPress={requirePremium} />}
          <Button kind="outline" label={t('restore')} busy={busy !== undefined} onPress={restore} />
          {problem !== undefined && <Notice tone="conflict" message={problem} />}
        </>
      )}
    </Card>
  );
}
