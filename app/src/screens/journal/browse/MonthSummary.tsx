import { countItems, countProducts, levelOfEntry } from '@scanner/core/journal';
import { tallyLevels } from '@scanner/core/model';
import { memo, useCallback, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Inline, Text } from '../../../components';
import { useFamily } from '../../../hooks/data';
import type { PurchaseRow } from '../../../services/account';
import { useSlicedMap } from '../reading/useSlicedMap';
import { LevelShares } from './LevelShares';

const NONE: readonly PurchaseRow[] = [];

export const MonthSummary = memo(function MonthSummary({ entries }: { entries: readonly PurchaseRow[] }) {
  const { t } = useTranslation('journal');
  const family = useFamily();
  const lineOf = useCallback(
    (entry: PurchaseRow) => ({ level: levelOfEntry(entry, family), quantity: entry.purchase.quantity }),
    [family],
  );
  // The shares need every label of the month read, so the rows are drawn first.
  const judged = useDeferredValue(entries, NONE);
  const { results: lines, done } = useSlicedMap(judged, lineOf);
  const unjudged = done ? lines.reduce((items, { level, quantity }) => items + (level ? 0 : quantity), 0) : 0;

  return (
    <Card testID="month-summary">
      <Inline wrap>
        <Text variant="title">{t('items', { count: countItems(entries) })}</Text>
        <Text color="muted">{t('products', { count: countProducts(entries) })}</Text>
      </Inline>
      <LevelShares counts={done && lines.some(({ level }) => level) ? tallyLevels(lines) : undefined} />
      {unjudged > 0 && (
        <Text variant="small" color="muted">
          {t('withoutLevel', { count: unjudged })}
        </Text>
      )}
    </Card>
  );
});
