import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '../../components';
import { wordError } from '../../i18n/failureWording';
import type { ScreenProps } from '../../navigation/types';
import { BasketReview } from './BasketReview';
import { ConflictSheet } from './ConflictSheet';
import { TripCamera } from './TripCamera';
import { useTrip } from './useTrip';

/** While the basket is shown, a Conflict can be put off to look at its Result. The camera and saving wait for it. */
type View = { shows: 'camera' } | { shows: 'basket'; postponedIds: string[] };

const CAMERA: View = { shows: 'camera' };

export function TripScreen({ navigation }: ScreenProps<'Trip'>) {
  const { t } = useTranslation(['trip', 'common']);
  const trip = useTrip();
  const focused = useIsFocused();
  const [view, setView] = useState<View>(CAMERA);
  const postponedIds = view.shows === 'basket' ? view.postponedIds : [];
  const asked = trip.undecided.find(({ scanId }) => !postponedIds.includes(scanId));
  const showBasket = (ids: string[] = []) => setView({ shows: 'basket', postponedIds: ids });
  const leave = () => navigation.goBack();

  // The system's back button and swipe lead where the basket's own does: to the camera.
  usePreventRemove(view.shows === 'basket' && trip.basket !== null && !trip.error, ({ data: { action } }) =>
    action.type === 'POP_TO' ? navigation.dispatch(action) : setView(CAMERA),
  );

  if (trip.error) {
    return (
      <Screen onBack={leave}>
        <EmptyState icon="alert-circle-outline" tone="conflict" title={t('unreadable')} body={wordError(trip.error)}>
          <Button label={t('common:retry')} onPress={trip.refetch} />
        </EmptyState>
      </Screen>
    );
  }

  function body() {
    if (view.shows === 'camera') return <TripCamera trip={trip} onBack={leave} onDone={showBasket} />;
    const scanMore = () => setView(CAMERA);
    return trip.basket ? (
      <BasketReview
        basket={trip.basket}
        trip={trip}
        onBack={scanMore}
        onDecide={showBasket}
        onSaved={() => navigation.popTo('Tabs', { screen: 'Journal' })}
      />
    ) : (
      <Screen title={t('basket')} onBack={leave}>
        <EmptyState icon="basket-outline" title={t('nothing.title')} body={t('nothing.body')}>
          <Button label={t('nothing.action')} onPress={scanMore} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <>
      {body()}
      {asked && focused && (
        <ConflictSheet
          key={asked.scanId}
          item={asked}
          trip={trip}
          onPostpone={() => showBasket([...postponedIds, asked.scanId])}
        />
      )}
    </>
  );
}
