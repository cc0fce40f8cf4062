import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { useLanguage } from '../i18n';
import { displayTypeface, MONOSPACE, scaleText, usePalette, type Tone } from '../theme';

type Variant = keyof typeof styles;

interface Props extends TextProps {
  variant?: Variant;
  /** `onFill` is for text on a bright ground. */
  color?: Tone | 'muted' | 'onFill';
  centered?: boolean;
}

const DISPLAY_WEIGHTS: Partial<Record<Variant, 'bold' | 'semiBold'>> = {
  hero: 'bold',
  title: 'bold',
  heading: 'semiBold',
  label: 'semiBold',
};

export function useInk(color: Props['color']): string {
  const palette = usePalette();
  if (!color) return palette.text;
  if (color === 'muted') return palette.mutedText;
  return color === 'onFill' ? palette.onFill : palette.tones[color].text;
}

export function Text({ variant = 'body', color, centered, style, ...props }: Props) {
  const language = useLanguage();
  const weight = DISPLAY_WEIGHTS[variant];
  const fontFamily =
    weight && displayTypeface(language, typeof props.children === 'string' ? props.children : '')[weight];
  return (
    <NativeText
      {...props}
      style={scaleText(
        [
          styles[variant],
          { color: useInk(color) },
          fontFamily && { fontFamily },
          centered && alignment.centered,
          style,
        ],
        props.maxFontSizeMultiplier,
      )}
    />
  );
}

const styles = StyleSheet.create({
  hero: { fontSize: 28, lineHeight: 34 },
  title: { fontSize: 22, lineHeight: 28 },
  heading: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 15, lineHeight: 20 },
  body: { fontSize: 15, lineHeight: 21 },
  small: { fontSize: 13, lineHeight: 18 },
  caps: { fontSize: 12, lineHeight: 16, fontFamily: MONOSPACE, letterSpacing: 0.6, textTransform: 'uppercase' },
});

const alignment = StyleSheet.create({ centered: { textAlign: 'center' } });
