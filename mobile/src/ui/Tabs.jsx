import { useEffect, useRef, useState } from 'react';
import { Animated, ScrollView } from 'react-native';

import { useMovement } from './motion';
import { Text } from './Text';
import { createStylesHook } from './theme';
import { sizes, spacing } from './tokens';
import { Touchable } from './Touchable';

const UNDERLINE_WIDTH = 100;
const SCROLL_MARGIN = 64;

/** Scales a bar of fixed width, because the native driver animates transforms but not widths. */
function Underline({ layout }) {
  const styles = useStyles();
  const translateX = useMovement(layout.x + (layout.width - UNDERLINE_WIDTH) / 2);
  const scaleX = useMovement(layout.width / UNDERLINE_WIDTH);
  return <Animated.View style={[styles.underline, { transform: [{ translateX }, { scaleX }] }]} />;
}

/** A scrollable row of `{value, label}` tabs, for a top bar. */
export function Tabs({ tabs, value, onChange }) {
  const styles = useStyles();
  const scrollRef = useRef(null);
  const [layoutsByValue, setLayoutsByValue] = useState({});
  const activeLayout = layoutsByValue[value];

  useEffect(() => {
    if (activeLayout) {
      scrollRef.current.scrollTo({ x: Math.max(0, activeLayout.x - SCROLL_MARGIN) });
    }
  }, [activeLayout]);

  return (
    <ScrollView
      ref={scrollRef}
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.tabs}
      contentContainerStyle={styles.content}
    >
      {tabs.map((tab) => (
        <Touchable
          key={tab.value}
          role="tab"
          aria-selected={tab.value === value}
          onPress={() => onChange(tab.value)}
          onLayout={({ nativeEvent }) =>
            setLayoutsByValue((layouts) => ({ ...layouts, [tab.value]: nativeEvent.layout }))
          }
          style={styles.tab}
        >
          <Text
            variant="smallStrong"
            color={tab.value === value ? 'primary' : 'muted'}
            style={styles.label}
          >
            {tab.label}
          </Text>
        </Touchable>
      ))}
      {activeLayout && <Underline layout={activeLayout} />}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  tabs: { flexGrow: 0, backgroundColor: colors.surface },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  tab: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { fontSize: 14 },
  underline: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    width: UNDERLINE_WIDTH,
    height: 3,
    backgroundColor: colors.primary,
  },
}));
