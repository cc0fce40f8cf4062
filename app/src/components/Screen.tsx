import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE, themedStyles, TOUCH_TARGET } from '../theme';
import { IconButton } from './IconButton';
import { Column, Inline } from './Layout';
import { Text } from './Text';

interface Props {
  title?: string;
  /** Shows a back button. */
  onBack?: () => void;
  /** Buttons at the end of the title line. */
  actions?: ReactNode;
  /** Pinned at the foot, above the keyboard and the tab bar. */
  footer?: ReactNode;
  /** False when the child is a list, which scrolls by itself with `useListPadding`. */
  scrolls?: boolean;
  children: ReactNode;
}

/** How much of a screen's foot the floating tab bar or the home bar covers. */
export function useBottomClearance(): number {
  const { bottom } = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) ?? bottom;
}

/** The `contentContainerStyle` of a list that fills a screen. */
export function useListPadding() {
  return { flexGrow: 1, paddingHorizontal: SPACE.screen, paddingBottom: useBottomClearance() + SPACE.screen };
}

export function Screen({ title, onBack, actions, footer, scrolls = true, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const clearance = useBottomClearance();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: top }]}>
      {(title ?? onBack) && (
        <Inline style={styles.header}>
          {onBack && <IconButton icon="chevron-back" label={t('back')} onPress={onBack} />}
          <Column grow>
            {title !== undefined && (
              <Text variant="title" role="heading">
                {title}
              </Text>
            )}
          </Column>
          {actions}
        </Inline>
      )}
      {scrolls ? (
        <ScrollView
          // Lets a keyboard scroll a page that holds no control.
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: (footer ? 0 : clearance) + SPACE.screen }]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && <Column style={[styles.footer, { paddingBottom: clearance + 12 }]}>{footer}</Column>}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ background, hairline }) => ({
  screen: { flex: 1, backgroundColor: background },
  fill: { flex: 1 },
  header: { minHeight: TOUCH_TARGET + 24, paddingHorizontal: SPACE.screen, paddingVertical: 12 },
  content: { flexGrow: 1, gap: 12, paddingHorizontal: SPACE.screen },
  footer: { paddingHorizontal: SPACE.screen, paddingTop: 12, borderTopWidth: 1, borderTopColor: hairline },
}));
