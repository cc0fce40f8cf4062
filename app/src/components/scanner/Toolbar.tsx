import { StyleSheet } from 'react-native';
import { RADIUS } from '../../theme';
import { Frosted } from '../Frosted';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface Tool {
  icon: IconName;
  label: string;
  /** What a screen reader says, where the label is shortened. */
  fullLabel?: string;
  /** Set for a tool that switches on and off. */
  on?: boolean;
  onPress: () => void;
}

export function Toolbar({ tools }: { tools: Tool[] }) {
  return (
    <Frosted style={styles.toolbar}>
      {tools.map(({ icon, label, fullLabel, on, onPress }) => (
        <Touchable
          key={label}
          role={on === undefined ? 'button' : 'switch'}
          aria-checked={on}
          aria-label={fullLabel}
          onPress={() => onPress()}
          style={styles.tool}
        >
          <Icon name={icon} size={22} color={on ? 'selected' : undefined} />
          <Text
            variant="label"
            color={on ? 'selected' : undefined}
            centered
            maxFontSizeMultiplier={1.1}
            style={styles.label}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </Frosted>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', paddingHorizontal: 4, borderRadius: RADIUS.card },
  tool: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 10 },
  label: { fontSize: 12, lineHeight: 16 },
});
