import { useEffect } from 'react';
import { CupboardSheet } from './cupboard/CupboardSheet';
import { useCupboard } from './cupboard/useCupboard';
import { useCupboardWatch } from './cupboard/useCupboardWatch';
import { EditEntrySheet } from './edit/EditEntrySheet';
import { stopEditing, useEditing } from './edit/editing';
import { EditSeveralSheet } from './edit/EditSeveralSheet';

/** The parts of the journal that outlive a screen: the cupboard check, and the sheets that a toast opens. */
export function JournalHost() {
  const { purchases = [] } = useEditing();
  const reviewing = useCupboard((cupboard) => cupboard.reviewing);
  useCupboardWatch();
  // The next account must not find this one's entry open.
  useEffect(() => stopEditing, []);

  if (purchases.length > 1) return <EditSeveralSheet purchases={purchases} />;
  if (purchases[0]) return <EditEntrySheet purchase={purchases[0]} />;
  return reviewing ? <CupboardSheet /> : null;
}
