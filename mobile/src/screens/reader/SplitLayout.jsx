import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook, radii, sizes } from '../../ui';

const DIVIDER_HEIGHT = 18;
const DIVIDER_SLOP = (sizes.touchTarget - DIVIDER_HEIGHT) / 2;
// Android reads the gesture's hit slop, and iOS also needs the view's.
const DIVIDER_HIT_SLOP = { top: DIVIDER_SLOP, bottom: DIVIDER_SLOP };
const MIN_FRACTION = 0.2;
const FRACTION_STEPS_BY_ACTION = { increment: 0.1, decrement: -0.1 };
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Two panes and a draggable divider. A swap reverses the layout, so neither pane is remounted. */
export function SplitLayout({ firstPane, secondPane, isSwapped }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  const [topFraction, setTopFraction] = useState(0.5);
  const firstFraction = isSwapped ? 1 - topFraction : topFraction;

  function moveDivider(fractionChange) {
    setTopFraction((fraction) =>
      Math.min(Math.max(fraction + fractionChange, MIN_FRACTION), 1 - MIN_FRACTION),
    );
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .hitSlop(DIVIDER_HIT_SLOP)
    .onChange(({ changeY }) => moveDivider(changeY / (height - DIVIDER_HEIGHT)));

  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={{
        flex: 1,
        flexDirection: isSwapped ? 'column-reverse' : 'column',
        marginBottom: insets.bottom,
      }}
    >
      <View style={[styles.pane, { flex: firstFraction }]}>{firstPane}</View>
      <GestureDetector gesture={dragGesture}>
        <View
          accessible
          role="slider"
          aria-label="Height of the top pane"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(100 * topFraction)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            moveDivider(FRACTION_STEPS_BY_ACTION[nativeEvent.actionName])
          }
          hitSlop={DIVIDER_HIT_SLOP}
          style={styles.divider}
        >
          <View style={styles.handle} />
        </View>
      </GestureDetector>
      <View style={[styles.pane, { flex: 1 - firstFraction }]}>{secondPane}</View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  pane: { overflow: 'hidden' },
  divider: {
    height: DIVIDER_HEIGHT,
    zIndex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.paneDivider,
  },
  handle: { width: 44, height: 4, borderRadius: radii.full, backgroundColor: colors.onGradient },
}));
