import { ScrollView } from 'react-native';

import { Icon } from './Icon';
import { layoutStyles, Row } from './Layout';
import { Text } from './Text';
import { createStylesHook } from './theme';
import { radii, spacing } from './tokens';
import { Touchable } from './Touchable';

export function Chip({ label, isActive = false, trailingIcon, ...touchableProps }) {
  const styles = useStyles();
  const color = isActive ? 'primary' : 'body';
  return (
    <Touchable {...touchableProps} style={styles.touchTarget}>
      <Row gap="xs" style={[styles.chip, isActive && styles.activeChip]}>
        <Text variant="smallStrong" color={color} numberOfLines={1} style={layoutStyles.shrink}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={16} color={color} />}
      </Row>
    </Touchable>
  );
}

/** A horizontally scrolling row of chips, for a top bar. */
export function ChipRow({ children }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  touchTarget: { maxWidth: 280, paddingVertical: spacing.xs },
  chip: {
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  activeChip: { borderColor: colors.primaryTintBorder, backgroundColor: colors.primaryTint },
  row: { flexGrow: 0 },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));
