import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dismissToast, useToastMessage } from '../stores/toast';
import { RADIUS, SPACE, themedStyles } from '../theme';
import { Button } from './Button';
import { Inline } from './Layout';
import { Text } from './Text';

const READING_MS = 3000;
const DECIDING_MS = 7000;
/** Clears the tab bar and a screen's pinned footer. */
const LIFT = 88;

export function ToastHost() {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { toast } = useToastMessage();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, toast.actions.length > 0 ? DECIDING_MS : READING_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View role="status" style={[styles.place, { bottom: bottom + LIFT }]}>
      {toast && (
        <Inline wrap gap={0} style={styles.toast}>
          <Text variant="label" style={styles.message}>
            {toast.message}
          </Text>
          {toast.actions.map(({ label, onPress }) => (
            <Button
              key={label}
              kind="plain"
              label={label}
              onPress={() => {
                dismissToast();
                onPress();
              }}
            />
          ))}
        </Inline>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ card, outline }) => ({
  place: { position: 'absolute', left: SPACE.card, right: SPACE.card, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderWidth: 1,
    borderColor: outline,
    borderRadius: RADIUS.sheet,
    backgroundColor: card,
    boxShadow: '0 6px 20px #00000040',
  },
  message: { flexShrink: 1, paddingHorizontal: 10, paddingVertical: 12 },
}));
