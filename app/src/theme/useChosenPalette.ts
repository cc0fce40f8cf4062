import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { usePreferences } from '../stores/preferences';
import { DARK, LIGHT, type Palette } from './palettes';

/** The system's theme, unless Settings overrides it. */
export function useChosenPalette(): Palette {
  const system = useColorScheme();
  const theme = usePreferences((preferences) => preferences.theme);
  const palette = (theme === 'system' ? system : theme) === 'light' ? LIGHT : DARK;
  // What lies behind the app shows during transitions, and beside it in a wide window.
  useEffect(() => void setBackgroundColorAsync(palette.background), [palette]);
  return palette;
}
