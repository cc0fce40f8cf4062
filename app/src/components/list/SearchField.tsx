import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { RADIUS, scaleText, SPACE, themedStyles, TOUCH_TARGET, usePalette } from '../../theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';

interface Props {
  /** What a screen reader says. */
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchField({ label, value, onChange }: Props) {
  const { t } = useTranslation('journal');
  const styles = useStyles();
  const { mutedText, scheme } = usePalette();
  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={t('list.search')}
        placeholderTextColor={mutedText}
        keyboardAppearance={scheme}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        value={value}
        onChangeText={onChange}
        style={scaleText(styles.input)}
      />
      <View style={styles.icon}>
        <Icon name="search" size={18} color="muted" />
      </View>
      {value !== '' && (
        <View style={styles.clear}>
          <IconButton bare icon="close-circle" label={t('list.clearSearch')} onPress={() => onChange('')} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ card, outline, text }) => ({
  field: { justifyContent: 'center' },
  input: {
    minHeight: 48,
    paddingLeft: 40,
    paddingRight: TOUCH_TARGET,
    borderWidth: 1,
    borderColor: outline,
    borderRadius: RADIUS.field,
    backgroundColor: card,
    color: text,
    fontSize: 16,
  },
  icon: { position: 'absolute', left: SPACE.section, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
}));
