import type { EntryFilter } from '@scanner/core/journal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, ChipGroup, Column, IconButton, Inline } from '../../../components';
import { LevelFilter, SearchField } from '../../../components/list';
import { useFamily } from '../../../hooks/data';
import { SPACE } from '../../../theme';
import { FilterSheet } from './FilterSheet';

interface Props {
  typed: string;
  onType: (typed: string) => void;
  filter: EntryFilter;
  onFilter: (filter: EntryFilter) => void;
}

/** The search field and the filters. Each filter that is on shows as a pill, so none can be forgotten. */
export function FindBar({ typed, onType, filter, onFilter }: Props) {
  const { t } = useTranslation(['journal', 'common']);
  const [choosing, setChoosing] = useState(false);
  const member = useFamily().profiles.find(({ id }) => id === filter.memberId);
  const { category } = filter;

  return (
    <Column gap={0} style={styles.bar}>
      <Inline style={styles.search}>
        <Column grow>
          <SearchField label={t('search.label')} value={typed} onChange={onType} />
        </Column>
        <IconButton icon="options-outline" label={t('filter.open')} onPress={() => setChoosing(true)} />
      </Inline>
      <LevelFilter value={filter.level} onChange={(level) => onFilter({ ...filter, level })} />
      {(member ?? category) && (
        <ChipGroup scrolls label={t('filter.open')}>
          {member && <Chip selected label={member.name} onPress={() => onFilter({ ...filter, memberId: undefined })} />}
          {category && (
            <Chip
              selected
              label={t(`common:category.${category}`)}
              onPress={() => onFilter({ ...filter, category: undefined })}
            />
          )}
        </ChipGroup>
      )}
      {choosing && <FilterSheet filter={filter} onChange={onFilter} onClose={() => setChoosing(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACE.screen, paddingBottom: 4 },
  search: { marginBottom: 4 },
});
