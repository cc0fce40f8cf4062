import type { ViewProps } from 'react-native';
import { RADIUS, SPACE, themedStyles, usePalette, type Tone } from '../theme';
import { Column } from './Layout';
import { Text } from './Text';

interface Props extends ViewProps {
  title?: string;
  /** Colours the border. */
  tone?: Tone;
}

export function Card({ title, tone, style, children, ...props }: Props) {
  const { tones } = usePalette();
  return (
    <Column {...props} style={[useSurfaces().card, tone && { borderColor: tones[tone].edge }, style]}>
      {title !== undefined && (
        <Text variant="heading" role="heading">
          {title}
        </Text>
      )}
      {children}
    </Column>
  );
}

/** The grounds of cards, list rows and text fields, for parts that need one on another element. */
export const useSurfaces = themedStyles(({ card, hairline, outline, text }) => {
  const surface = { backgroundColor: card, borderWidth: 1, borderColor: hairline };
  return {
    card: { ...surface, borderRadius: RADIUS.card, padding: SPACE.card },
    field: { ...surface, minHeight: 48, borderColor: outline, borderRadius: RADIUS.field, color: text, fontSize: 16 },
    row: {
      ...surface,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      borderRadius: RADIUS.row,
      paddingHorizontal: SPACE.section,
      paddingVertical: 12,
      minHeight: 52,
    },
  };
});
