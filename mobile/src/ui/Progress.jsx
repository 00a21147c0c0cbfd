import { useEffect } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from './theme';
import { durationsMs, easingCurve, radii } from './tokens';

const RING_SIZE = 58;
const RING_STROKE_WIDTH = 6;
const RING_RADIUS = (RING_SIZE - RING_STROKE_WIDTH) / 2;
const RING_CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const RING_GEOMETRY = {
  cx: RING_SIZE / 2,
  cy: RING_SIZE / 2,
  r: RING_RADIUS,
  strokeWidth: RING_STROKE_WIDTH,
  fill: 'none',
};

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export function Spinner({ label = 'Loading' }) {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={label} color={colors.primary} />;
}

/** `fraction` runs from 0 to 1. */
export function ProgressBar({ label, fraction }) {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, fraction) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.border }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primary }]} />
    </View>
  );
}

/** A ring for a gradient header, with `children` at its centre. */
export function ProgressRing({ fraction, children }) {
  const { colors } = useTheme();
  const animatedFraction = useSharedValue(0);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: RING_CIRCUMFERENCE * (1 - animatedFraction.get()),
  }));

  useEffect(() => {
    const config = { duration: durationsMs.fill, easing: Easing.bezier(...easingCurve) };
    animatedFraction.set(withTiming(fraction, config));
  }, [animatedFraction, fraction]);

  return (
    <View aria-hidden style={styles.ring}>
      <View style={styles.arcs}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...RING_GEOMETRY} stroke={colors.gradientOverlay} />
          {fraction > 0 && (
            <AnimatedCircle
              {...RING_GEOMETRY}
              animatedProps={arcProps}
              stroke={colors.onGradient}
              strokeDasharray={RING_CIRCUMFERENCE}
              strokeLinecap="round"
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 5, borderRadius: radii.full },
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
