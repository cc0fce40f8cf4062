import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps } from 'react';
import { useInk, type Text } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

export const ICON_FONT = Ionicons.font;

interface Props {
  name: IconName;
  size?: number;
  color?: ComponentProps<typeof Text>['color'];
}

/** Decoration only: the control or text beside it carries the meaning for a screen reader. */
export function Icon({ name, size = 20, color }: Props) {
  return <Ionicons name={name} size={size} color={useInk(color)} aria-hidden />;
}
