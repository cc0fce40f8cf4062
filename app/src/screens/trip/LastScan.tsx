import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, Card, Column, Inline, LevelRing, LevelTag, Text, Touchable } from '../../components';
import { useFamily, useKnownProduct } from '../../hooks/data';
import { useProductName } from '../../i18n/useProductName';
import { useScanChoices } from '../../stores/scanChoices';
import { SPACE } from '../../theme';
import { QuantityStepper } from '../journal/form';
import { OverallBadge } from '../result/OverallBadge';
import { useLookup } from '../result/useLookup';
import { ItemNotes } from './ItemNotes';
import { judge, type Item } from './items';
import { useItemLinks } from './useItemLinks';

/** A large green badge that stayed would seem to speak for the next product, which the camera may not have read. */
const GREEN_MS = 5000;

interface Props {
  productKey: string;
  chosenIds: string[];
  /** Undefined for the moment that it takes to store the line. The level does not wait for that. */
  item: Item | undefined;
  onQuantity: (item: Item, quantity: number) => unknown;
}

function useShrinking(shrinks: boolean): boolean {
  const [shrunk, setShrunk] = useState(false);
  useEffect(() => {
    if (!shrinks) return;
    const timer = setTimeout(() => setShrunk(true), GREEN_MS);
    return () => clearTimeout(timer);
  }, [shrinks]);
  return shrinks && shrunk;
}

/** The product that was just read: its level, why, and how many are in the basket. */
export function LastScan({ productKey, chosenIds, item, onQuantity }: Props) {
  const { t } = useTranslation(['trip', 'common']);
  const productName = useProductName();
  const { openResult, photograph } = useItemLinks();
  const product = useKnownProduct(productKey) ?? { productKey };
  const lookup = useLookup(
    productKey,
    useScanChoices((choices) => choices.category),
  );
  const judged = judge(product, useFamily(), item?.memberIds ?? chosenIds);
  const { assessment } = judged;
  const shrunk = useShrinking(assessment?.level === 'suitable');
  const standing = lookup.isPending ? 'lookingUp' : product.awaitingLookup ? 'waiting' : 'notFound';

  return (
    <Card testID="last-scan" style={styles.card}>
      {assessment && !shrunk && <OverallBadge assessment={assessment} />}
      <ScrollView contentContainerStyle={styles.body}>
        {!assessment && (
          <Inline accessible role="alert" gap={12}>
            <LevelRing level={undefined} />
            <Column grow gap={0}>
              <Text variant="title">{t('unchecked.title')}</Text>
              <Text variant="small" color="muted">
                {t(`unchecked.${standing}`)}
              </Text>
            </Column>
          </Inline>
        )}
        <Inline gap={0}>
          <Touchable onPress={() => item && openResult(item)} style={styles.name}>
            <Text variant="heading">{productName(product)}</Text>
            {assessment && shrunk && <LevelTag level={assessment.level} />}
          </Touchable>
          {item && <QuantityStepper least={0} value={item.quantity} onChange={(next) => onQuantity(item, next)} />}
        </Inline>
        <ItemNotes item={judged} />
        {item && (assessment ? !assessment.ingredientsRead : !lookup.isPending) && (
          <Button
            kind="outline"
            icon="camera-outline"
            label={t('common:photographIngredients')}
            onPress={() => photograph(item)}
          />
        )}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden', maxHeight: '58%' },
  body: { gap: SPACE.tight, paddingHorizontal: SPACE.card, paddingVertical: SPACE.gap },
  name: { flex: 1, alignItems: 'flex-start', gap: 2 },
});
