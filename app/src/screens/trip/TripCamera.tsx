import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Scanner } from '../../components';
import { useFamily } from '../../hooks/data';
import { wordError } from '../../i18n/failureWording';
import { useChosenMemberIds } from '../../stores/scanChoices';
import { dismissToast, toast } from '../../stores/toast';
import { BatchBar } from './BatchBar';
import { LastScan } from './LastScan';
import type { Trip } from './useTrip';

interface Props {
  trip: Trip;
  onBack: () => void;
  onDone: () => void;
}

/** `seen` turns true once the product's line has shown, so that the card can go when the line does. */
interface Read {
  productKey: string;
  serial: number;
  seen: boolean;
}

/** Back from a product's Result or label, the shopper still holds it, and the restarted camera takes it for new. */
const STILL_IN_HAND_MS = 3000;

function useJustReturned(): () => boolean {
  const navigation = useNavigation();
  const returnedAt = useRef(0);
  useEffect(() => {
    // The screen's first focus is no return.
    let left = false;
    const stops = [
      navigation.addListener('blur', () => (left = true)),
      navigation.addListener('focus', () => left && (returnedAt.current = Date.now())),
    ];
    return () => stops.forEach((stop) => stop());
  }, [navigation]);
  return () => Date.now() - returnedAt.current < STILL_IN_HAND_MS;
}

export function TripCamera({ trip, onBack, onDone }: Props) {
  const { t } = useTranslation();
  const memberIds = useChosenMemberIds(useFamily().profiles);
  const [last, setLast] = useState<Read>();
  const justReturned = useJustReturned();
  const item = trip.items.find(({ productKey }) => productKey === last?.productKey);
  if (last && item && !last.seen) setLast({ ...last, seen: true });

  async function add(productKey: string) {
    if (productKey === item?.productKey && justReturned()) return;
    // It would cover the level.
    dismissToast();
    setLast((before) => ({ productKey, serial: (before?.serial ?? 0) + 1, seen: false }));
    try {
      if ((await trip.keeper.add(productKey, memberIds)) === 'full') toast(t('problem.quantity_range'));
    } catch (error) {
      setLast(undefined);
      toast(wordError(error));
    }
  }

  return (
    <Scanner
      onCode={(productKey) => void add(productKey)}
      paused={trip.undecided.length > 0}
      header={<BatchBar items={trip.items} memberIds={memberIds} onBack={onBack} onDone={onDone} />}
      footer={
        last &&
        (item ?? !last.seen) && (
          <LastScan
            key={last.serial}
            productKey={last.productKey}
            chosenIds={memberIds}
            item={item}
            onQuantity={trip.setQuantity}
          />
        )
      }
    />
  );
}
