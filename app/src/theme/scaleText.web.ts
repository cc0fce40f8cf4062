import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

const DEFAULT_FONT_SIZE = 16;
const chosenScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE;

/** Styles are in pixels, which a browser's own text size would leave as they are. */
export function scaleText(style: StyleProp<TextStyle>, mostScale?: number | null): StyleProp<TextStyle> {
  if (chosenScale <= 1) return style;
  const scale = Math.min(chosenScale, mostScale ?? Infinity);
  const { fontSize = DEFAULT_FONT_SIZE, lineHeight } = StyleSheet.flatten(style) ?? {};
  return [style, { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale }];
}
