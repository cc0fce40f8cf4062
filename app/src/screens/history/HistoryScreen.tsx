import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button, Column, Inline, Notice, Screen, useListPadding } from '../../components';
import { LevelFilter, MenuSheet, SearchField, useSelection } from '../../components/list';
import { useFamily } from '../../hooks/data';
import { useAction } from '../../hooks/useAction';
import { useProductName } from '../../i18n/useProductName';
import { AdPlaceholder } from '../../premium';
import type { ScanRow } from '../../services/account';
import { orToast } from '../../stores/orToast';
import { SPACE } from '../../theme';
import { useAddToJournal } from '../journal/useAddToJournal';
import { SyncBanner } from '../sync/SyncBanner';
import { HistoryRow } from './HistoryRow';
import { ListEnd } from './ListEnd';
import { isFiltering, type ScanFilter } from './scanFinder';
import { useScanActions } from './useScanActions';
import { useScanList } from './useScanList';

const EVERY_SCAN: ScanFilter = { search: '', level: undefined };

export function HistoryScreen() {
  const { t } = useTranslation(['history', 'common', 'result']);
  const productName = useProductName();
  const { healthDataGranted } = useFamily();
  const [filter, setFilter] = useState(EVERY_SCAN);
  const [menuRow, setMenuRow] = useState<ScanRow>();
  const list = useScanList(useDeferredValue(filter));
  const { open, remove, deletedIds } = useScanActions();
  const selection = useSelection();
  const addToJournal = useAddToJournal();
  const padding = useListPadding();

  const rows = useMemo(() => list.rows?.filter(({ scan }) => !deletedIds.has(scan.id)) ?? [], [list.rows, deletedIds]);
  // A ticked row that the filter now hides is left alone.
  const chosen = selection.ids && rows.filter(({ scan }) => selection.ids?.has(scan.id));

  const buy = (bought: ScanRow[]) =>
    addToJournal(bought.map(({ scan, product }) => ({ product, scanId: scan.id, memberIds: scan.memberIds })));
  const adding = useAction((bought: ScanRow[]) => orToast(buy(bought).then((added) => added && selection.stop())));

  return (
    <Screen
      scrolls={false}
      title={chosen ? t('selected', { count: chosen.length }) : t('common:tab.History')}
      actions={
        chosen ? (
          <Button kind="plain" label={t('common:cancel')} onPress={selection.stop} />
        ) : (
          rows.length > 0 && <Button kind="plain" label={t('select')} onPress={selection.start} />
        )
      }
      footer={
        chosen && (
          <Inline wrap>
            <Button
              label={t('addToJournal')}
              disabled={chosen.length === 0}
              busy={adding.busy}
              onPress={() => adding.run(chosen)}
              style={styles.main}
            />
            <Button
              kind="danger"
              label={t('common:delete')}
              disabled={chosen.length === 0}
              onPress={() => {
                selection.stop();
                void remove(chosen);
              }}
            />
          </Inline>
        )
      }
    >
      <Column gap={SPACE.tight} style={styles.filters}>
        <SearchField
          label={t('search')}

          value={filter.search}
          onChange={(search) => setFilter({ ...filter, search })}
        />
        <LevelFilter value={filter.level} onChange={(level) => setFilter({ ...filter, level })} />
      </Column>
      <FlatList
        testID="history"
        data={rows}
        extraData={selection.ids}
        keyExtractor={({ scan }) => scan.id}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <HistoryRow
              row={item}
              selected={selection.ids?.has(item.scan.id)}
              onOpen={open}
              onToggle={selection.toggle}
              onMenu={setMenuRow}
              onDelete={remove}
            />
          </View>
        )}
        ListHeaderComponent={
          <Column>
            <SyncBanner />
            {!healthDataGranted && <Notice tone="caution" message={t('result:caveat.noConsent')} />}
            <AdPlaceholder />
          </Column>
        }
        ListFooterComponent={
          <ListEnd
            list={list}
            isEmpty={rows.length === 0}
            onClearFilter={isFiltering(filter) ? () => setFilter(EVERY_SCAN) : undefined}
          />
        }
        ListFooterComponentStyle={styles.end}
        contentContainerStyle={[padding, chosen && styles.aboveFooter]}
        onEndReached={list.readOn}
        initialNumToRender={6}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
      />
      {menuRow && (
        <MenuSheet
          title={productName(menuRow.product)}
          onClose={() => setMenuRow(undefined)}
          items={[
            { title: t('addToJournal'), icon: 'book-outline', onPress: () => adding.run([menuRow]) },
            { title: t('select'), icon: 'checkbox-outline', onPress: () => selection.start([menuRow.scan.id]) },
            { title: t('common:delete'), icon: 'trash-outline', tone: 'conflict', onPress: () => remove([menuRow]) },
          ]}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SPACE.screen, paddingBottom: 2 },
  // With `gap`, a scroll position between two rows would make the list draw them all.
  cell: { paddingTop: SPACE.gap },
  aboveFooter: { paddingBottom: SPACE.gap },
  end: { flexGrow: 1, paddingTop: SPACE.gap },
  main: { flexGrow: 1 },
});
