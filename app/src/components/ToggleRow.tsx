import { Animated, View } from 'react-native';
import { useSpring } from '../hooks/useSpring';
import { RADIUS, themedStyles } from '../theme';
import { ListRow, type ListRowProps } from './ListRow';

interface Props extends Pick<ListRowProps, 'title' | 'detail' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** The whole row is the switch. The track is only drawn, since a control inside a control confuses screen readers. */
export function ToggleRow({ value, onChange, ...row }: Props) {
  const styles = useStyles();
  const translateX = useSpring(value ? 18 : 0);
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <Animated.View style={[styles.thumb, value && styles.thumbOn, { transform: [{ translateX }] }]} />
        </View>
      }
    />
  );
}

const useStyles = themedStyles(({ tones, hairline, outline, mutedText, onFill }) => ({
  track: {
    width: 48,
    padding: 4,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: outline,
    backgroundColor: hairline,
  },
  trackOn: { backgroundColor: tones.selected.fill, borderColor: tones.selected.fill },
  thumb: { width: 20, height: 20, borderRadius: RADIUS.pill, backgroundColor: mutedText },
  thumbOn: { backgroundColor: onFill },
}));
