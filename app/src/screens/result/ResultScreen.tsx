import { categoryOf, isIdentified, isPhotoKey } from '@scanner/core/model';
import { useTranslation } from 'react-i18next';
import { Screen, Waiting } from '../../components';
import { useFamily, useKnownProduct } from '../../hooks/data';
import { wordError, wordFailure } from '../../i18n/failureWording';
import type { ScreenProps } from '../../navigation/types';
import { BarcodeChip } from './BarcodeChip';
import { LookupFailed } from './LookupFailed';
import { NotFound } from './NotFound';
import { ProductResult } from './ProductResult';
import { ResultActions } from './ResultActions';
import { useLookup } from './useLookup';
import { useScanRecord } from './useScanRecord';

/** Whatever comes of a product key: its result, or that it is being looked up, is unknown, or could not be looked up. */
export function ResultScreen({ navigation, route: { params } }: ScreenProps<'Result'>) {
  const { productKey, memberIds } = params;
  const { t } = useTranslation('result');
  const hasProfiles = useFamily().profiles.length > 0;
  const held = useKnownProduct(productKey);
  const product = held && isIdentified(held) ? held : undefined;
  const lookup = useLookup(productKey, params.category);
  const ensureScan = useScanRecord(params, !lookup.isPending);

  const rescan = () => navigation.popTo('Tabs', { screen: 'Scan' });

  async function photograph() {
    const category = (product && categoryOf(product)) ?? params.category ?? 'food';
    // Without its scan, the review makes one of its own, and shows any failure to store it.
    const scanId = await ensureScan().catch(() => undefined);
    navigation.navigate('Label', { productKey, category, memberIds, scanId });
  }

  function body() {
    if (product) {
      return (
        <ProductResult
          product={product}
          memberIds={memberIds}
          ensureScan={ensureScan}
          onPhotograph={photograph}
          onRescan={rescan}
        />
      );
    }
    const { data, error, isFetching } = lookup;
    const failed = { code: productKey, onPhotograph: photograph, onRetry: () => void lookup.refetch() };
    if (!isFetching) {
      if (error) return <LookupFailed {...failed} cause={wordError(error)} />;
      if (data?.outcome === 'notFound')
        return <NotFound code={productKey} onPhotograph={photograph} onRescan={rescan} />;
      if (data?.outcome === 'failed') {
        return (
          <LookupFailed {...failed} cause={data.failure.kind === 'offline' ? undefined : wordFailure(data.failure)} />
        );
      }
    }
    return <Waiting label={t('lookingUp', { code: productKey })} />;
  }

  return (
    <Screen
      onBack={() => navigation.goBack()}
      actions={!isPhotoKey(productKey) && <BarcodeChip code={productKey} />}
      footer={
        product && hasProfiles && <ResultActions product={product} memberIds={memberIds} ensureScan={ensureScan} />
      }
    >
      {body()}
    </Screen>
  );
}
