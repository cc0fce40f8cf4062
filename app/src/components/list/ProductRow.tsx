import { isIdentified, type Level } from '@scanner/core/model';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProductName } from '../../i18n/useProductName';
import type { CachedProduct } from '../../services/account';
import { SPACE, themedStyles } from '../../theme';
import { useSurfaces } from '../Card';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Column } from '../Layout';
import { LevelRing } from '../LevelMarks';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { SwipingContext } from './SwipeToDelete';

interface Props {
  product: CachedProduct;
  level: Level | undefined;
  /** Takes the place of the product's name. */
  title?: string;
  detail?: string;
  note?: string;
  /** Shown when it is more than one. */
  quantity?: number;
  unsent?: boolean;
  /** Given only in select mode, where the row is a checkbox. */
  selected?: boolean;
  onPress: () => unknown;
  /** Shows the menu button. A long press opens the menu too. */
  onMenu?: () => unknown;
  /** Takes the place of the menu button. */
  trailing?: ReactNode;
}

function standingOf(product: CachedProduct) {
  if (isIdentified(product)) return 'noLevel';
  return product.awaitingLookup ? 'waiting' : 'notFound';
}

/** A product in a list, with its level as a ring and a word. */
export function ProductRow(props: Props) {
  const { product, level, detail, note, quantity = 1, unsent, selected, onPress, onMenu, trailing } = props;
  const { t } = useTranslation(['journal', 'common']);
  const styles = useStyles();
  const productName = useProductName();
  const title = props.title ?? productName(product);
  const swiping = use(SwipingContext);
  const selecting = selected !== undefined;
  const openMenu = selecting || !onMenu ? undefined : () => swiping || onMenu();

  return (
    <View role="group" aria-label={title} style={[useSurfaces().row, styles.row, selected && styles.selected]}>
      <Touchable
        role={selecting ? 'checkbox' : 'button'}
        aria-checked={selected}
        onPress={() => swiping || onPress()}
        onLongPress={openMenu}
        style={styles.body}
      >
        <LevelRing level={level} />
        <Column grow gap={2}>
          <Text variant="label">{title}</Text>
          <Text variant="small" color="muted">
            <Text variant="caps" color={level ?? 'muted'}>
              {level ? t(`common:level.${level}`) : t(`list.${standingOf(product)}`)}
            </Text>
            {detail ? ` · ${detail}` : null}
          </Text>
          {note ? (
            <Text variant="small" color="muted" style={styles.note}>
              {note}
            </Text>
          ) : null}
        </Column>
        <Column gap={2} style={styles.marks}>
          {unsent && (
            <View role="img" aria-label={t('list.unsent')}>
              <Icon name="cloud-upload-outline" size={18} color="muted" />
            </View>
          )}
          {quantity > 1 && <Text variant="heading" maxFontSizeMultiplier={1.2}>{`×${quantity}`}</Text>}
          {selecting && (
            <View style={styles.tick}>
              <Icon name={selected ? 'checkbox' : 'square-outline'} size={24} color={selected ? 'selected' : 'muted'} />
            </View>
          )}
        </Column>
      </Touchable>
      {trailing ??
        (openMenu && <IconButton bare icon="ellipsis-vertical" label={t('list.menu', { title })} onPress={openMenu} />)}
    </View>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  row: { gap: 0, paddingHorizontal: 2, paddingVertical: 0 },
  selected: { borderColor: tones.selected.text },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.gap, paddingLeft: 12, paddingVertical: 12 },
  note: { fontStyle: 'italic' },
  marks: { alignItems: 'center' },
  tick: { paddingHorizontal: 10 },
}));
