import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { Frosted, Icon, Text, Touchable } from '../components';
import { useSpring } from '../hooks/useSpring';
import { RADIUS, themedStyles } from '../theme';
import type { TabRoutes } from './types';

const TAB_ICONS = { Scan: 'scan', History: 'time', Journal: 'book', Family: 'people', Settings: 'settings' } as const;

export function FloatingTabs({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const [tabWidth, setTabWidth] = useState(0);
  const translateX = Animated.multiply(useSpring(state.index), tabWidth);

  return (
    <View
      style={[styles.dock, { paddingBottom: insets.bottom + 10 }]}
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
    >
      <Frosted>
        <Animated.View style={[styles.capsule, { width: tabWidth, transform: [{ translateX }] }]} />
        <View
          role="tablist"
          style={styles.tabs}
          onLayout={({ nativeEvent }) => setTabWidth(nativeEvent.layout.width / state.routes.length)}
        >
          {state.routes.map((route, index) => {
            const name = route.name as keyof TabRoutes;
            const chosen = index === state.index;
            const color = chosen ? 'selected' : 'muted';
            return (
              <Touchable
                key={name}
                role="tab"
                aria-selected={chosen}
                onPress={() => navigation.navigate(name)}
                style={styles.tab}
              >
                <Icon name={chosen ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`} size={22} color={color} />
                {/* Five labels cannot grow far in one line; the system's own tab bars stop growing too. */}
                <Text variant="label" color={color} maxFontSizeMultiplier={1.1} style={styles.label}>
                  {t(`tab.${name}`)}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </Frosted>
    </View>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  dock: { position: 'absolute', left: 12, right: 12, bottom: 0, pointerEvents: 'box-none' },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 10 },
  label: { fontSize: 12, lineHeight: 16 },
  capsule: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderWidth: 1,
    borderColor: tones.selected.edge,
    borderRadius: RADIUS.pill,
    backgroundColor: tones.selected.tint,
  },
}));
