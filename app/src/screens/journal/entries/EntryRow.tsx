import { levelOfEntry } from '@scanner/core/journal';
import { memo } from 'react';
import { ProductRow, SwipeToDelete } from '../../../components/list';
import { useFamily } from '../../../hooks/data';
import { useMemberNames } from '../../../i18n/useMemberNames';
import type { PurchaseRow } from '../../../services/account';

export type RowGesture = 'press' | 'menu' | 'swipe';

interface Props {
  entry: PurchaseRow;
  title?: string;
  selected: boolean | undefined;
  onGesture: (gesture: RowGesture, entry: PurchaseRow) => unknown;
}

function Row({ entry, title, selected, onGesture }: Props) {
  const family = useFamily();
  const { purchase, product, unsent } = entry;
  const who = useMemberNames(purchase.memberIds);

  return (
    <SwipeToDelete disabled={selected !== undefined} onDelete={() => onGesture('swipe', entry)}>
      <ProductRow
        product={product}
        level={levelOfEntry(entry, family)}
        title={title}
        detail={[who, purchase.shop].filter(Boolean).join(' · ')}
        note={purchase.note}
        quantity={purchase.quantity}
        unsent={unsent}
        selected={selected}
        onPress={() => onGesture('press', entry)}
        onMenu={() => onGesture('menu', entry)}
      />
    </SwipeToDelete>
  );
}

// Each read of the store gives new objects for entries that have not changed.
const isSameEntry = (a: PurchaseRow, b: PurchaseRow) =>
  a === b ||
  (a.product === b.product && a.unsent === b.unsent && JSON.stringify(a.purchase) === JSON.stringify(b.purchase));

export const EntryRow = memo(
  Row,
  (a, b) =>
    a.title === b.title && a.selected === b.selected && a.onGesture === b.onGesture && isSameEntry(a.entry, b.entry),
);
