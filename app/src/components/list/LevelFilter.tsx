import { LEVELS, type Level } from '@scanner/core/model';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../Chip';
import { ChipGroup } from '../ChipGroup';
import { LEVEL_ICONS } from '../LevelMarks';

interface Props {
  /** Undefined lets every level through. */
  value: Level | undefined;
  onChange: (level: Level | undefined) => void;
  /** More chips for the same line. */
  children?: ReactNode;
}

/** One level at a time; pressing the chosen pill again drops the filter. */
export function LevelFilter({ value, onChange, children }: Props) {
  const { t } = useTranslation(['journal', 'common']);
  return (
    <ChipGroup scrolls label={t('list.filters')}>
      {LEVELS.map((level) => (
        <Chip
          key={level}
          tone={level}
          icon={LEVEL_ICONS[level]}
          label={t(`common:level.${level}`)}
          selected={level === value}
          onPress={() => onChange(level === value ? undefined : level)}
        />
      ))}
      {children}
    </ChipGroup>
  );
}
