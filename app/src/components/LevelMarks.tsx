import type { Level } from '@scanner/core/model';
import { useTranslation } from 'react-i18next';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Tag } from './Tag';

export const LEVEL_ICONS: Record<Level, IconName> = {
  suitable: 'checkmark-circle',
  caution: 'warning',
  conflict: 'hand-left',
};

/** A level as colour, icon and word together. */
export function LevelTag({ level }: { level: Level }) {
  const { t } = useTranslation();
  return <Tag label={t(`level.${level}`)} tone={level} icon={LEVEL_ICONS[level]} />;
}

/** The ringed icon that leads a list row, whose text must still name the level. Grey when there is none. */
export function LevelRing({ level }: { level: Level | undefined }) {
  return <IconTile round icon={level ? LEVEL_ICONS[level] : 'help'} tone={level} />;
}
