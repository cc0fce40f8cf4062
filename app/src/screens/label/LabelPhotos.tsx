import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, View } from 'react-native';
import { Icon, Inline, Sheet, Touchable } from '../../components';
import { RADIUS, SPACE, themedStyles } from '../../theme';

const ENLARGED_SIDE = 900;

function EnlargedPhoto({ uri }: { uri: string }) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  useEffect(() => {
    Image.getSize(uri, (width, height) => {
      const scale = ENLARGED_SIDE / Math.max(width, height);
      setSize({ width: width * scale, height: height * scale });
    });
  }, [uri]);
  return (
    <ScrollView horizontal tabIndex={0}>
      <Image source={{ uri }} aria-hidden style={size} />
    </ScrollView>
  );
}

/** The photos beside their text. Pressing one opens it large enough to read the small print. */
export function LabelPhotos({ uris }: { uris: string[] }) {
  const { t } = useTranslation('label');
  const styles = useStyles();
  const [enlarged, setEnlarged] = useState<number>();
  return (
    <Inline wrap>
      {uris.map((uri, index) => (
        <Touchable
          key={index}
          aria-label={t('enlargePhoto', { number: index + 1 })}
          onPress={() => setEnlarged(index)}
          style={styles.frame}
        >
          <Image source={{ uri }} resizeMode="contain" aria-hidden style={styles.photo} />
          <View style={styles.corner}>
            <Icon name="expand-outline" size={16} />
          </View>
        </Touchable>
      ))}
      {enlarged !== undefined && (
        <Sheet title={t('photo', { number: enlarged + 1 })} onClose={() => setEnlarged(undefined)}>
          <EnlargedPhoto uri={uris[enlarged]!} />
        </Sheet>
      )}
    </Inline>
  );
}

const useStyles = themedStyles(({ card, hairline, frost }) => ({
  frame: {
    flexGrow: 1,
    flexBasis: '40%',
    height: 170,
    borderWidth: 1,
    borderColor: hairline,
    borderRadius: RADIUS.card,
    backgroundColor: card,
    overflow: 'hidden',
  },
  photo: { flex: 1 },
  corner: {
    position: 'absolute',
    right: SPACE.gap,
    bottom: SPACE.gap,
    padding: SPACE.tight,
    borderRadius: RADIUS.pill,
    backgroundColor: frost,
  },
}));
