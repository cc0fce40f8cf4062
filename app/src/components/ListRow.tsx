import type { ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';
import type { Tone } from '../theme';
import { useSurfaces } from './Card';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps extends Pick<PressableProps, 'role' | 'aria-checked' | 'disabled'> {
  title: string;
  detail?: string;
  /** The current choice, at the row's end. */
  value?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Takes the place of the chevron. */
  trailing?: ReactNode;
  onPress?: () => unknown;
}

export function ListRow({ title, detail, value, icon, tone, leading, trailing, onPress, ...control }: ListRowProps) {
  const { row } = useSurfaces();
  const content = (
    <>
      {icon ? <Icon name={icon} color={tone ?? 'muted'} /> : leading}
      <Column grow gap={2}>
        <Text variant="label" color={tone}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        )}
      </Column>
      {value !== undefined && (
        <Text color="muted" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing ?? (onPress && <Icon name="chevron-forward" size={16} color="muted" />)}
    </>
  );
  return onPress ? (
    <Touchable {...control} onPress={() => onPress()} style={row}>
      {content}
    </Touchable>
  ) : (
    <View style={row}>{content}</View>
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '45%', textAlign: 'right' } });
