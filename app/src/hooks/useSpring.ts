import { useEffect, useState } from 'react';
import { Animated, Platform } from 'react-native';
import { useReducedMotion } from './useReducedMotion';

export const NATIVE_DRIVER = Platform.OS !== 'web';

/** A value that springs to `target`, or jumps there if the user has asked for less motion. */
export function useSpring(target: number, from = target): Animated.Value {
  const reduced = useReducedMotion();
  const [value] = useState(() => new Animated.Value(reduced ? target : from));

  useEffect(() => {
    if (reduced) return value.setValue(target);
    const spring = Animated.spring(value, {
      toValue: target,
      speed: 20,
      bounciness: 4,
      useNativeDriver: NATIVE_DRIVER,
    });
    spring.start();
    return () => spring.stop();
  }, [value, target, reduced]);

  return value;
}
