import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Notice, Screen, Text, Waiting } from '../../components';
import { useFamily, useKnownProduct, useOnline } from '../../hooks/data';
import { wordError } from '../../i18n/failureWording';
import { useProductName } from '../../i18n/useProductName';
import type { ScreenProps } from '../../navigation/types';
import { AlternativeCard } from './AlternativeCard';
import { useAlternatives } from './useAlternatives';

export function AlternativesScreen({ navigation, route: { params } }: ScreenProps<'Alternatives'>) {
  const { t } = useTranslation(['result', 'common']);
  const name = useProductName()(useKnownProduct(params.productKey) ?? params);
  const online = useOnline();
  const { healthDataGranted } = useFamily();
  const { alternatives, searchFailed, error, isFetching, refetch } = useAlternatives(params);

  function body() {
    if (isFetching) return <Waiting label={t('alternativesScreen.searching')} />;
    if (!alternatives || (alternatives.length === 0 && searchFailed)) {
      const cause = error ? wordError(error) : t('common:failure.provider_unavailable');
      return (
        <EmptyState
          icon="cloud-offline-outline"
          tone="neutral"
          title={t(online ? 'alternativesScreen.failed' : 'common:needsConnection')}
          body={online ? cause : t('alternativesScreen.offline')}
        >
          <Button label={t('common:retry')} onPress={refetch} />
        </EmptyState>
      );
    }
    if (alternatives.length === 0) {
      return (
        <EmptyState
          icon="swap-horizontal"
          tone="neutral"
          title={t('alternativesScreen.noneTitle')}
          body={t('alternativesScreen.noneBody')}
        />
      );
    }
    return (
      <>
        <Text color="muted">{t('alternativesScreen.intro', { name })}</Text>
        {!healthDataGranted && <Notice tone="caution" icon="lock-closed-outline" message={t('caveat.noConsent')} />}
        {alternatives.map(({ product, assessment }) => (
          <AlternativeCard
            key={product.productKey}
            product={product}
            assessment={assessment}
            onPress={() => navigation.push('Result', { productKey: product.productKey, memberIds: params.memberIds })}
          />
        ))}
      </>
    );
  }

  return (
    <Screen title={t('alternatives')} onBack={() => navigation.goBack()}>
      {body()}
    </Screen>
  );
}
