import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, IconTile, Inline, Notice, RetryNotice, Sheet, Text, Waiting } from '../components';
import { useFormats } from '../i18n/useFormats';
import { PlanCard } from './PlanCard';
import type { UpgradeCause } from './upgradePrompt';
import { useCheckout, useOffers } from './useBilling';

const BENEFITS = [
  ['journal', 'book-outline'],
  ['trip', 'basket-outline'],
  ['report', 'stats-chart-outline'],
  ['unlimited', 'sparkles-outline'],
] as const;

export function UpgradeSheet({ cause, onClose }: { cause: UpgradeCause; onClose: () => void }) {
  const { t } = useTranslation(['premium', 'common']);
  const { money } = useFormats();
  const { data: store, error, isFetching, refetch } = useOffers();
  const { buy, restore, busy, problem } = useCheckout();
  const [chosenId, setChosenId] = useState<string>();
  const chosen = store?.offers.find(({ id }) => id === chosenId) ?? store?.offers[0];

  function footer() {
    if (store === null) return <Notice tone="caution" message={t('common:failure.store_unavailable')} />;
    if (!store) return isFetching ? <Waiting /> : <RetryNotice error={error} onRetry={refetch} />;
    return (
      <>
        {problem !== undefined && <Notice tone="conflict" message={problem} />}
        <Button
          kind="premium"
          label={t('subscribe')}
          busy={busy === 'buying'}
          disabled={busy === 'restoring' || !chosen}
          onPress={() => chosen && buy(chosen.id)}
        />
        <Text variant="small" color="muted" centered>
          {/* On a small screen the plans have scrolled away, and nobody should buy without seeing the price. */}
          {chosen && `${money(chosen.price, chosen.currency)} ${t(`per.${chosen.period}`)}. `}
          {t(store.isSandbox ? 'sandbox' : 'renews')}
        </Text>
        <Button
          kind="plain"
          label={t('restore')}
          busy={busy === 'restoring'}
          disabled={busy === 'buying'}
          onPress={restore}
        />
      </>
    );
  }

  return (
    <Sheet title={t('title')} onClose={onClose} footer={footer()}>
      {cause === 'lapsed' && <Notice tone="premium" icon="pause-circle-outline" message={t('lapsed')} />}
      {BENEFITS.map(([benefit, icon]) => (
        <Inline key={benefit}>
          <IconTile icon={icon} tone="premium" size={34} />
          <Column grow>
            <Text>{t(`benefit.${benefit}`)}</Text>
          </Column>
        </Inline>
      ))}
      {store && (
        <Inline role="radiogroup" aria-label={t('plans')} style={styles.plans}>
          {store.offers.map((offer) => (
            <PlanCard key={offer.id} offer={offer} selected={offer === chosen} onPress={() => setChosenId(offer.id)} />
          ))}
        </Inline>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ plans: { alignItems: 'stretch' } });
