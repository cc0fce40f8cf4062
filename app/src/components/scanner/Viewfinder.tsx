import { useEffect, useState } from 'react';
import { Animated, Easing, View } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { NATIVE_DRIVER } from '../../hooks/useSpring';
import { themedStyles } from '../../theme';
import { Frosted } from '../Frosted';
import { Text } from '../Text';

const HEIGHT = 140;
const SWEEP = HEIGHT / 2 - 18;

export function Viewfinder({ status }: { status: string }) {
  const styles = useStyles();
  const reducedMotion = useReducedMotion();
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (reducedMotion) return;
    const timing = { toValue: 1, duration: 3200, easing: Easing.linear, useNativeDriver: NATIVE_DRIVER };
    const sweep = Animated.loop(Animated.timing(phase, timing));
    sweep.start();
    return () => sweep.stop();
  }, [phase, reducedMotion]);

  const translateY = phase.interpolate({ inputRange: [0, 0.25, 0.75, 1], outputRange: [0, SWEEP, -SWEEP, 0] });
  return (
    <View style={styles.place}>
      <View style={styles.frame}>
        <Animated.View style={[styles.line, { transform: [{ translateY }] }]} />
      </View>
      <Frosted style={styles.status}>
        <View style={styles.dot} />
        <Text variant="caps" aria-live="polite" style={styles.statusText}>
          {status}
        </Text>
      </Frosted>
    </View>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  place: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 16, overflow: 'hidden' },
  frame: {
    width: 240,
    height: HEIGHT,
    flexShrink: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 3,
    borderColor: tones.selected.fill,
    borderRadius: 22,
  },
  line: { height: 3, marginHorizontal: 14, borderRadius: 2, backgroundColor: tones.action.fill },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    maxWidth: '100%',
    paddingHorizontal: 16,
    paddingVertical: 9,
  },
  statusText: { flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: tones.selected.text },
}));
