import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CountBadge } from './Badge';
import { Icon } from './Icon';
import { useMovement } from './motion';
import { Text } from './Text';
import { createStylesHook } from './theme';
import { radii, shadows, spacing } from './tokens';
import { Touchable } from './Touchable';

const BAR_HEIGHT = 68;
const PILL = { width: 56, height: 32 };
const PILL_TOP = 9;
const ACTION_SIZE = 52;

function ActivePill({ layout }) {
  const styles = useStyles();
  const translateX = useMovement(layout.x + (layout.width - PILL.width) / 2);
  return <Animated.View style={[styles.pill, { transform: [{ translateX }] }]} />;
}

/** A bar of `{name, label, icon, badgeCount}` tabs, with an action button at its centre. */
export function BottomBar({ tabs, activeName, onSelect, actionLabel, onAction }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [layoutsByName, setLayoutsByName] = useState({});
  const centreIndex = tabs.length / 2;

  function renderTab({ name, label, icon, badgeCount }) {
    const color = name === activeName ? 'primary' : 'muted';
    return (
      <Touchable
        key={name}
        role="tab"
        aria-label={badgeCount ? `${label}, ${badgeCount} new` : label}
        aria-selected={name === activeName}
        onPress={() => onSelect(name)}
        onLayout={({ nativeEvent }) =>
          setLayoutsByName((layouts) => ({ ...layouts, [name]: nativeEvent.layout }))
        }
        style={styles.tab}
      >
        <View style={styles.tabIcon}>
          <Icon icon={icon} size={22} color={color} />
          <CountBadge count={badgeCount} style={styles.badge} />
        </View>
        <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          height: BAR_HEIGHT + insets.bottom,
          paddingBottom: insets.bottom,
          paddingLeft: spacing.sm + insets.left,
          paddingRight: spacing.sm + insets.right,
        },
      ]}
    >
      {layoutsByName[activeName] && <ActivePill layout={layoutsByName[activeName]} />}
      {tabs.slice(0, centreIndex).map(renderTab)}
      <Touchable aria-label={actionLabel} onPress={() => onAction()} style={styles.action}>
        <Icon icon={Plus} size={26} color="onPrimary" />
      </Touchable>
      {tabs.slice(centreIndex).map(renderTab)}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopLeftRadius: radii.bar,
    borderTopRightRadius: radii.bar,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingTop: PILL_TOP },
  tabIcon: { ...PILL, alignItems: 'center', justifyContent: 'center' },
  badge: { position: 'absolute', top: -2, left: 32 },
  pill: {
    ...PILL,
    position: 'absolute',
    top: PILL_TOP,
    left: 0,
    borderRadius: radii.full,
    backgroundColor: colors.primaryTint,
  },
  action: {
    width: ACTION_SIZE,
    height: ACTION_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: '1%',
    borderRadius: radii.full,
    backgroundColor: colors.primary,
    boxShadow: shadows.raised,
  },
}));
