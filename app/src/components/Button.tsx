import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, themedStyles } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text, useInk } from './Text';
import { Touchable } from './Touchable';

const INKS = {
  action: 'onFill',
  premium: 'onFill',
  outline: undefined,
  danger: 'conflict',
  plain: 'selected',
} as const;

interface Props {
  label: string;
  onPress: () => unknown;
  kind?: keyof typeof INKS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, onPress, kind = 'action', icon, busy, disabled, style }: Props) {
  const styles = useStyles();
  const color = INKS[kind];
  const ink = useInk(color);
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, styles[kind], style]}
    >
      {busy ? <ActivityIndicator color={ink} aria-hidden /> : icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="label" color={color} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ tones, outline }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 48,
    paddingHorizontal: 18,
    paddingVertical: 8,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
  action: { backgroundColor: tones.action.fill },
  premium: { backgroundColor: tones.premium.fill },
  outline: { borderWidth: 1, borderColor: outline },
  danger: { borderWidth: 1, borderColor: tones.conflict.edge },
  plain: { minHeight: 44, paddingHorizontal: 10 },
}));
