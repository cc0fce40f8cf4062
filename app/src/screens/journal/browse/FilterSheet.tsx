import type { EntryFilter } from '@scanner/core/journal';
import { useTranslation } from 'react-i18next';
import { Button, CategoryPicker, Chip, ChipGroup, Section, Sheet } from '../../../components';
import { useFamily } from '../../../hooks/data';

interface Props {
  filter: EntryFilter;
  onChange: (filter: EntryFilter) => void;
  onClose: () => void;
}

const unlessSame = <Value,>(chosen: Value, before: Value) => (chosen === before ? undefined : chosen);

/** The member and the category. Pressing the chosen one again drops it. */
export function FilterSheet({ filter, onChange, onClose }: Props) {
  const { t } = useTranslation(['journal', 'common']);
  const { profiles } = useFamily();
  return (
    <Sheet title={t('list.filters')} onClose={onClose} footer={<Button label={t('filter.done')} onPress={onClose} />}>
      <Section title={t('form.members')}>
        <ChipGroup role="radiogroup" label={t('form.members')}>
          {profiles.map(({ id, name }) => (
            <Chip
              key={id}
              role="radio"
              icon="person-outline"
              label={name}
              selected={id === filter.memberId}
              onPress={() => onChange({ ...filter, memberId: unlessSame(id, filter.memberId) })}
            />
          ))}
        </ChipGroup>
      </Section>
      <Section title={t('common:categoryPicker')}>
        <CategoryPicker
          value={filter.category}
          onChange={(category) => onChange({ ...filter, category: unlessSame(category, filter.category) })}
        />
      </Section>
    </Sheet>
  );
}
