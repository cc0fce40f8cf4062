import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { Button, Column, Text } from '../../components';
import { RADIUS, SPACE, themedStyles } from '../../theme';

interface Props {
  uri: string | undefined;
  share: number;
  onCancel: () => void;
}

export function ReadingProgress({ uri, share, onCancel }: Props) {
  const { t } = useTranslation(['label', 'common']);
  const styles = useStyles();
  const percent = Math.round(share * 100);
  return (
    <Column grow gap={SPACE.section} style={styles.centred}>
      <View style={styles.frame}>
        {uri && <Image source={{ uri }} resizeMode="contain" aria-hidden style={styles.photo} />}
      </View>
      <Text variant="heading" centered aria-live="polite">
        {t('reading')}
      </Text>
      <View
        role="progressbar"
        aria-label={t('reading')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
      <Text variant="small" color="muted" centered>
        {t('privacy')}
      </Text>
      <Button kind="outline" label={t('common:cancel')} onPress={onCancel} />
    </Column>
  );
}

const useStyles = themedStyles(({ card, hairline, tones }) => ({
  centred: { justifyContent: 'center' },
  frame: { height: 260, borderRadius: RADIUS.card, backgroundColor: card, overflow: 'hidden' },
  photo: { flex: 1 },
  track: { height: 8, borderRadius: RADIUS.pill, backgroundColor: hairline, overflow: 'hidden' },
  done: { flex: 1, minWidth: 8, borderRadius: RADIUS.pill, backgroundColor: tones.selected.fill },
}));
