import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSpring } from '../hooks/useSpring';
import { MAX_CONTENT_WIDTH, RADIUS, SPACE, themedStyles } from '../theme';
import { IconButton } from './IconButton';
import { Column, Inline } from './Layout';
import { MayOverlayContext, useSheetTurn } from './sheetTurns';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => unknown;
  /** Pinned under the content, which scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet. It is open for as long as it is rendered, so its content starts afresh each time. */
export function Sheet(props: Props) {
  const hasTurn = useSheetTurn();
  return <MayOverlayContext value>{hasTurn && <ShownSheet {...props} />}</MayOverlayContext>;
}

function ShownSheet({ title, onClose, footer, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const translateY = useSpring(0, 80);
  const close = () => void onClose();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={close} aria-label={title}>
      <KeyboardAvoidingView behavior="padding" style={[styles.backdrop, { paddingTop: top + SPACE.screen }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={close} style={StyleSheet.absoluteFill} />
        <Animated.View style={[styles.sheet, { paddingBottom: bottom + SPACE.card, transform: [{ translateY }] }]}>
          <Inline style={styles.header}>
            <Text variant="title" role="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('close')} onPress={close} />
          </Inline>
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && <Column style={styles.footer}>{footer}</Column>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles(({ background, hairline, scrim }) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: hairline,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: background,
  },
  header: { paddingHorizontal: SPACE.screen, paddingTop: SPACE.card, paddingBottom: SPACE.gap },
  title: { flex: 1 },
  content: { gap: 12, paddingHorizontal: SPACE.screen, paddingVertical: 2 },
  footer: { paddingHorizontal: SPACE.screen, paddingTop: SPACE.card },
}));
