import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, usePalette, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Column, Inline } from './Layout';
import { Text } from './Text';

interface Props {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** Buttons that deal with it. */
  children?: ReactNode;
}

/** A tinted strip. In the `conflict` tone it is an error, and a screen reader announces it. */
export function Notice({ message, tone = 'neutral', icon, children }: Props) {
  const { tint, edge } = usePalette().tones[tone];
  const isError = tone === 'conflict';
  return (
    <Column role={isError ? 'alert' : undefined} style={[styles.notice, { backgroundColor: tint, borderColor: edge }]}>
      <Inline>
        <Icon name={icon ?? (isError ? 'alert-circle' : 'information-circle-outline')} size={18} color={tone} />
        <Text variant="small" style={styles.message}>
          {message}
        </Text>
      </Inline>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 12, paddingVertical: 10, borderWidth: 1, borderRadius: RADIUS.field },
  message: { flex: 1 },
});
