import { useNavigation } from '@react-navigation/native';
import type { KnownProduct } from '@scanner/core/model';
import { assess, flaggedIngredients } from '@scanner/core/verdict';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Notice, ProductSummary } from '../../components';
import { useFamily } from '../../hooks/data';
import { BoughtBefore } from '../journal/BoughtBefore';
import { AiCard } from './ai/AiCard';
import { needsPhoto } from './caveats';
import { FlaggedCard } from './FlaggedCard';
import { IngredientsCard } from './IngredientsCard';
import { NutritionCard } from './NutritionCard';
import { OriginCard } from './OriginCard';
import { ReportDataSheet } from './ReportDataSheet';
import { VerdictCard } from './VerdictCard';

interface Props {
  product: KnownProduct;
  memberIds: string[];
  ensureScan: () => Promise<string>;
  onPhotograph: () => void;
  onRescan: () => void;
}

/** The stack of cards for a product that is known. */
export function ProductResult({ product, memberIds, ensureScan, onPhotograph, onRescan }: Props) {
  const { t } = useTranslation(['result', 'scan']);
  const navigation = useNavigation();
  const family = useFamily();
  const [reporting, setReporting] = useState(false);
  const assessment = useMemo(() => assess(product, family, memberIds), [product, family, memberIds]);
  const flags = assessment ? flaggedIngredients(assessment) : [];
  const { record } = product;
  // The verdict is painted first, and the cards under it a moment later.
  const showsDetails = useDeferredValue(true, false);

  return (
    <>
      <Card>
        <ProductSummary product={product} />
      </Card>
      {assessment ? (
        <VerdictCard product={product} assessment={assessment} onPhotograph={onPhotograph} />
      ) : (
        <Notice message={t('noProfiles')}>
          <Button
            kind="outline"
            label={t('scan:needsProfile.action')}
            onPress={() => navigation.navigate('Profile', {})}
          />
        </Notice>
      )}
      {showsDetails && (
        <>
          <BoughtBefore productKey={product.productKey} />
          <FlaggedCard flags={flags} />
          {assessment && <AiCard product={product} assessment={assessment} />}
          <IngredientsCard
            product={product}
            reasons={flags}
            onPhotograph={assessment && needsPhoto(product, assessment) ? undefined : onPhotograph}
          />
          {record?.category === 'food' && <NutritionCard record={record} />}
          <Notice icon="medkit-outline" message={t('disclaimer')} />
          {record && <OriginCard record={record} />}
          <Button kind="outline" icon="flag-outline" label={t('report.action')} onPress={() => setReporting(true)} />
          <Button kind="outline" icon="scan-outline" label={t('rescan')} onPress={onRescan} />
        </>
      )}
      {reporting && (
        <ReportDataSheet productKey={product.productKey} ensureScan={ensureScan} onClose={() => setReporting(false)} />
      )}
    </>
  );
}
