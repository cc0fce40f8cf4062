import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { DARK, LIGHT, type Palette } from './palettes';

export const PaletteContext = createContext(DARK);

export const usePalette = (): Palette => use(PaletteContext);

/** Builds a file's styles once for each theme, and gives the hook that picks the current set. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(build: (palette: Palette) => Styles) {
  const sheets = { dark: StyleSheet.create(build(DARK)), light: StyleSheet.create(build(LIGHT)) };
  return function useStyles(): Styles {
    return sheets[usePalette().scheme];
  };
}
