import { RADIUS, themedStyles } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => unknown;
  /** Without its round ground, for use inside a row or field. */
  bare?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, bare, disabled }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, !bare && styles.ground]}
    >
      <Icon name={icon} color={bare ? 'muted' : undefined} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ card, hairline }) => ({
  button: { alignItems: 'center', borderRadius: RADIUS.pill },
  ground: { backgroundColor: card, borderWidth: 1, borderColor: hairline },
}));
