import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ICON_FONT, ToastHost } from './src/components';
import { queryClient } from './src/hooks/data';
import './src/i18n';
import { Navigation } from './src/navigation/Navigation';
import { SessionGate } from './src/screens/onboarding/SessionGate';
import { DialogHost } from './src/services/dialogs';
import { usePreferencesLoaded } from './src/stores/preferences';
import { startSession } from './src/stores/session';
import { FONT_FILES, MAX_CONTENT_WIDTH, PaletteContext } from './src/theme';
import { useChosenPalette } from './src/theme/useChosenPalette';

export function App() {
  const palette = useChosenPalette();
  const preferencesLoaded = usePreferencesLoaded();
  const [fontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...ICON_FONT });
  useEffect(() => void startSession(), []);

  // Without its fonts the app is still usable, in the system's.
  if (!preferencesLoaded || !(fontsLoaded || fontError)) return null;
  return (
    <GestureHandlerRootView style={styles.app}>
      <SafeAreaProvider>
        <PaletteContext value={palette}>
          <QueryClientProvider client={queryClient}>
            <View role="main" style={styles.main}>
              <SessionGate>{(signedIn) => <Navigation signedIn={signedIn} />}</SessionGate>
            </View>
            <ToastHost />
            <DialogHost />
            <StatusBar style={palette.scheme === 'dark' ? 'light' : 'dark'} />
          </QueryClientProvider>
        </PaletteContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  main: { flex: 1 },
  app: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, marginHorizontal: 'auto' },
});
