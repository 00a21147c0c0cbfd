import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { layoutStyles, Row } from './Layout';
import { Text } from './Text';
import { useTheme } from './theme';
import { radii, spacing } from './tokens';

const MAX_DISPLAYED_COUNT = 99;

export function Badge({ label, icon, tone = 'primary' }) {
  const { colors } = useTheme();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
      {icon && <Icon icon={icon} size={13} color={tone} />}
      <Text variant="caption" color={tone} numberOfLines={1} style={layoutStyles.shrink}>
        {label}
      </Text>
    </Row>
  );
}

/** Shows the number of new items, and nothing when `count` is zero or unknown. */
export function CountBadge({ count, style }) {
  const { colors } = useTheme();
  if (!count) {
    return null;
  }
  return (
    <View style={[styles.count, { backgroundColor: colors.error }, style]}>
      <Text variant="caption" color="onPrimary" maxFontSizeMultiplier={1.2}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.badge,
  },
  count: {
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radii.full,
  },
});
