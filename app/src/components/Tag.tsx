import { StyleSheet } from 'react-native';
import { RADIUS, usePalette, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';

/** A small tinted label that cannot be pressed. */
export function Tag({ label, tone = 'neutral', icon }: { label: string; tone?: Tone; icon?: IconName }) {
  const { tint, edge } = usePalette().tones[tone];
  return (
    <Inline gap={4} style={[styles.tag, { backgroundColor: tint, borderColor: edge }]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="caps" color={tone} style={styles.label}>
        {label}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  tag: { maxWidth: '100%', paddingHorizontal: 9, paddingVertical: 4, borderWidth: 1, borderRadius: RADIUS.pill },
  label: { flexShrink: 1 },
});
