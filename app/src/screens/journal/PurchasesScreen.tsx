import { habitOf } from '@scanner/core/journal';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, EmptyState, ProductSummary, RetryNotice, Screen, Text, Waiting } from '../../components';
import { useKnownProduct } from '../../hooks/data';
import type { ScreenProps } from '../../navigation/types';
import { usePremium } from '../../premium';
import { SyncBanner } from '../sync/SyncBanner';
import { EntryList } from './entries/EntryList';
import { useEntryActions } from './entries/useEntryActions';
import { LockedJournal } from './LockedJournal';
import { useProductEntries } from './reading/useProductEntries';
import { useHabitWording } from './useHabitWording';

/** Every purchase of one product. */
export function PurchasesScreen({ navigation, route: { params } }: ScreenProps<'Purchases'>) {
  const { t } = useTranslation('journal');
  const wordHabit = useHabitWording();
  const { isPremium } = usePremium();
  const { buyAgain } = useEntryActions();
  const product = useKnownProduct(params.productKey);
  const { data: entries = [], isPending, error, refetch } = useProductEntries(params.productKey, isPremium);
  const habit = habitOf(entries);
  const wording = habit && wordHabit(habit);

  const header = (
    <Column>
      <SyncBanner />
      {error && <RetryNotice error={error} onRetry={refetch} />}
      <Card>
        {product && <ProductSummary product={product} />}
        {wording && (
          <>
            <Column gap={2}>
              <Text variant="title">{wording.title}</Text>
              <Text color="muted">{wording.detail}</Text>
            </Column>
            <Button kind="outline" icon="repeat" label={t('buyAgain')} onPress={() => buyAgain(entries.slice(0, 1))} />
          </>
        )}
      </Card>
    </Column>
  );
  const empty = isPending ? <Waiting /> : <EmptyState icon="book-outline" title={t('empty.product')} />;

  return (
    <Screen title={t('purchasesTitle')} onBack={() => navigation.goBack()} scrolls={!isPremium}>
      {isPremium ? (
        <EntryList ofOneProduct entries={entries} header={header} empty={error ? <></> : empty} />
      ) : (
        <LockedJournal />
      )}
    </Screen>
  );
}
