import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '../theme';

interface Props extends ViewProps {
  gap?: number;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap = SPACE.gap, grow, style, ...props }: Props) {
  return <View {...props} style={[{ gap }, grow && styles.grow, style]} />;
}

export function Inline({ wrap, style, ...props }: Props & { wrap?: boolean }) {
  return <Column {...props} style={[styles.inline, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1, minWidth: 0 },
});
