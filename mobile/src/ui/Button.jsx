import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { layoutStyles } from './Layout';
import { Text } from './Text';
import { useTheme } from './theme';
import { radii, sizes, spacing } from './tokens';
import { Touchable } from './Touchable';

const COLORS_BY_VARIANT = {
  primary: { content: 'onPrimary', background: 'primary' },
  outlined: { content: 'heading', background: 'surface', border: 'fieldBorder' },
  tinted: { content: 'primary', background: 'primaryTint' },
  text: { content: 'primary' },
  destructive: { content: 'onPrimary', background: 'error' },
};
const HEIGHTS_BY_SIZE = { small: 44, medium: 46, large: 50 };

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'medium',
  isBusy = false,
  onPress,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { content, background, border } = COLORS_BY_VARIANT[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      {...touchableProps}
      onPress={isBusy ? undefined : () => onPress()}
      style={[
        styles.button,
        { minHeight: HEIGHTS_BY_SIZE[size], backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[content]} />}
      {!isBusy && icon && <Icon icon={icon} color={content} />}
      <Text variant="bodyStrong" color={content} align="center" style={layoutStyles.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A compact text action, such as "See all" beside a heading. */
export function LinkButton({ label, color = 'primary', onPress, style, ...touchableProps }) {
  return (
    <Touchable {...touchableProps} onPress={() => onPress()} style={[styles.touchTarget, style]}>
      <Text variant="smallStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  icon,
  label,
  color = 'body',
  isFilled,
  onPress,
  style,
  ...touchableProps
}) {
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      onPress={() => onPress()}
      style={[styles.touchTarget, style]}
    >
      <Icon icon={icon} size={22} color={color} isFilled={isFilled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  touchTarget: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
