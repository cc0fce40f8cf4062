import type { StyleProp, TextStyle } from 'react-native';

/** A phone applies the user's text size by itself. */
export const scaleText = (style: StyleProp<TextStyle>, _mostScale?: number | null): StyleProp<TextStyle> => style;
