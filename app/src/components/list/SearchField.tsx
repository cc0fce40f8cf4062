import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { scaleText, SPACE, TOUCH_TARGET, usePalette } from '../../theme';
import { useSurfaces } from '../Card';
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
  const surfaces = useSurfaces();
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
        style={scaleText([surfaces.field, styles.input])}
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

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: { paddingLeft: 40, paddingRight: TOUCH_TARGET },
  icon: { position: 'absolute', left: SPACE.section, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
