import { StyleSheet, View } from 'react-native';
import { RADIUS, usePalette, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  selected: boolean;
  onPress: () => unknown;
  /** `radio` where choosing one drops the others. */
  role?: 'checkbox' | 'radio';
  /** Tints the chip even while it is not selected, as a level filter is. */
  tone?: Tone;
  icon?: IconName;
  disabled?: boolean;
}

/** A pill that can be chosen. Its touch target is taller than it looks, so rows of chips need no vertical gap. */
export function Chip({ label, selected, onPress, role = 'checkbox', tone, icon, disabled }: Props) {
  const palette = usePalette();
  const { tint, edge, text } = palette.tones[tone ?? 'selected'];
  const color = tone ?? (selected ? 'selected' : 'muted');
  const shownIcon = selected && role === 'checkbox' ? 'checkmark' : icon;
  const ground = selected
    ? { backgroundColor: tint, borderColor: text }
    : { backgroundColor: palette.card, borderColor: tone ? edge : palette.outline };
  return (
    <Touchable role={role} aria-checked={selected} disabled={disabled} onPress={() => onPress()} style={styles.target}>
      <View style={[styles.chip, ground]}>
        {shownIcon && <Icon name={shownIcon} size={15} color={color} />}
        <Text variant="caps" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: 4 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 12,
    paddingVertical: 9,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1, letterSpacing: 0.3 },
});
