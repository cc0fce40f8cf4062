import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACE } from '../theme';

interface Props {
  /** What a screen reader calls the group. */
  label: string;
  role?: 'group' | 'radiogroup';
  /** Keeps to one line that scrolls out to the screen's edges, instead of wrapping. */
  scrolls?: boolean;
  children: ReactNode;
}

export function ChipGroup({ label, role = 'group', scrolls, children }: Props) {
  const chips = (
    <View role={role} aria-label={label} style={[styles.chips, scrolls ? styles.line : styles.wrapping]}>
      {children}
    </View>
  );
  if (!scrolls) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', columnGap: 8 },
  wrapping: { flexWrap: 'wrap' },
  line: { paddingHorizontal: SPACE.screen },
  bleed: { marginHorizontal: -SPACE.screen, flexGrow: 0, flexShrink: 0 },
});
