import { BlurView } from 'expo-blur';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, themedStyles, usePalette } from '../theme';

/** A frosted pill that floats over the camera or a list. */
export function Frosted({ style, children, ...props }: ViewProps) {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.pill, style]}>
      <BlurView intensity={40} tint={usePalette().scheme} style={StyleSheet.absoluteFill} />
      <View style={[StyleSheet.absoluteFill, styles.frost]} />
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ frost, hairline }) => ({
  pill: { overflow: 'hidden', borderWidth: 1, borderColor: hairline, borderRadius: RADIUS.pill },
  frost: { backgroundColor: frost },
}));
