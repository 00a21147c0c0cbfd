import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { durationsMs, easingCurve } from './tokens';

const easing = Easing.bezier(...easingCurve);

/** Returns an `Animated.Value` that eases to `toValue` whenever it changes. */
export function useTiming(toValue, { fromValue = toValue, durationMs = durationsMs.fast } = {}) {
  const [value] = useState(() => new Animated.Value(fromValue));

  useEffect(() => {
    const config = { toValue, duration: durationMs, easing, useNativeDriver: true };
    const animation = Animated.timing(value, config);
    animation.start();
    return () => animation.stop();
  }, [value, toValue, durationMs]);

  return value;
}

/** Like `useTiming`, for a position: it jumps when the system asks for reduced motion. */
export function useMovement(toValue, { fromValue, durationMs = durationsMs.slow } = {}) {
  const isMotionReduced = useReducedMotion();
  return useTiming(toValue, isMotionReduced ? { durationMs: 0 } : { fromValue, durationMs });
}
