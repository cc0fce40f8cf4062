import { createContext, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/Swipeable';
import { NATIVE_DRIVER } from '../../hooks/useSpring';
import { RADIUS, SPACE, themedStyles } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';

const DELETING_DISTANCE = 96;

/** In a browser, a swipe with the mouse ends in a click, which the row must not take for a press. */
export const SwipingContext = createContext(false);

interface Props {
  /** If the row is still there once this has ended, it slides back. */
  onDelete: () => unknown;
  disabled?: boolean;
  children: ReactNode;
}

/** Not everyone can swipe, so the row's menu must offer to delete as well. */
export function SwipeToDelete({ onDelete, disabled, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const swipeable = useRef<Swipeable>(null);
  const [swiping, setSwiping] = useState(false);

  async function deleteRow() {
    try {
      await onDelete();
    } finally {
      swipeable.current?.close();
    }
  }

  return (
    <Swipeable
      ref={swipeable}
      enabled={!disabled}
      useNativeAnimations={NATIVE_DRIVER}
      rightThreshold={DELETING_DISTANCE}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setSwiping(true)}
      onSwipeableClose={() => setSwiping(false)}
      onSwipeableWillOpen={deleteRow}
      renderRightActions={() => (
        <View aria-hidden style={styles.ground}>
          <Icon name="trash-outline" color="onFill" />
          <Text variant="label" color="onFill">
            {t('delete')}
          </Text>
        </View>
      )}
    >
      <SwipingContext value={swiping}>{children}</SwipingContext>
    </Swipeable>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  ground: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.tight,
    margin: 1,
    paddingHorizontal: SPACE.screen,
    borderRadius: RADIUS.row,
    backgroundColor: tones.conflict.fill,
  },
}));
