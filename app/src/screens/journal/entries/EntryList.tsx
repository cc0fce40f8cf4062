import { useCallback, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { Text, useListPadding } from '../../../components';
import { useSelection } from '../../../components/list';
import type { PurchaseRow } from '../../../services/account';
import { SPACE } from '../../../theme';
import { useDayName } from '../useDayName';
import { EntryMenu } from './EntryMenu';
import { EntryRow, type RowGesture } from './EntryRow';
import { SELECTION_BAR_ROOM, SelectionBar } from './SelectionBar';
import { useEntryActions } from './useEntryActions';
import { FIRST_ROWS, useRowsInReach } from './useRowsInReach';

interface Props {
  /** Newest first. */
  entries: readonly PurchaseRow[];
  header: ReactElement;
  empty: ReactElement;
  /** Rows are then named by their day, and pressing one edits it. Otherwise they are grouped by day. */
  ofOneProduct?: boolean;
  /** What is being looked at. When it changes, the list returns to its top. */
  view?: string;
}

const keyOf = ({ purchase }: PurchaseRow) => purchase.id;

export function EntryList({ entries, header, empty, ofOneProduct, view }: Props) {
  const padding = useListPadding();
  const dayName = useDayName();
  const actions = useEntryActions();
  const selection = useSelection();
  const { ids } = selection;
  const [menuEntry, setMenuEntry] = useState<PurchaseRow>();
  const list = useRef<FlatList<PurchaseRow>>(null);
  const { shown, readOn } = useRowsInReach(entries, view);

  useLayoutEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [view]);

  function respond(gesture: RowGesture, entry: PurchaseRow) {
    if (gesture === 'menu') return setMenuEntry(entry);
    if (gesture === 'swipe') return actions.remove([entry]);
    if (ids) return selection.toggle(entry.purchase.id);
    return ofOneProduct ? actions.edit([entry]) : actions.openResult(entry);
  }
  // Rows get one function that never changes, so that they are not all drawn again with the list.
  const latestRespond = useRef(respond);
  useLayoutEffect(() => {
    latestRespond.current = respond;
  });
  const onGesture = useCallback((gesture: RowGesture, entry: PurchaseRow) => latestRespond.current(gesture, entry), []);

  function renderEntry({ item, index }: ListRenderItemInfo<PurchaseRow>) {
    const { id, boughtOn } = item.purchase;
    return (
      <View style={styles.cell}>
        {!ofOneProduct && entries[index - 1]?.purchase.boughtOn !== boughtOn && (
          <Text variant="caps" color="muted" role="heading" style={styles.day}>
            {dayName.long(boughtOn)}
          </Text>
        )}
        <EntryRow
          entry={item}
          title={ofOneProduct ? dayName.short(boughtOn) : undefined}
          selected={ids?.has(id)}
          onGesture={onGesture}
        />
      </View>
    );
  }

  return (
    <>
      <FlatList
        ref={list}
        data={shown}
        onEndReached={readOn}
        onEndReachedThreshold={1}
        keyExtractor={keyOf}
        renderItem={renderEntry}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        initialNumToRender={FIRST_ROWS}
        maxToRenderPerBatch={4}
        windowSize={3}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[padding, ids && { paddingBottom: padding.paddingBottom + SELECTION_BAR_ROOM }]}
      />
      {ids && <SelectionBar chosen={entries.filter((entry) => ids.has(keyOf(entry)))} onDone={selection.stop} />}
      {menuEntry && (
        <EntryMenu
          entry={menuEntry}
          ofOneProduct={ofOneProduct}
          onSelect={() => selection.start([keyOf(menuEntry)])}
          onClose={() => setMenuEntry(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cell: { paddingTop: SPACE.gap },
  day: { paddingTop: SPACE.gap, paddingBottom: SPACE.gap },
});
