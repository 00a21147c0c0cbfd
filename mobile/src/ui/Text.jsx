import { Text as NativeText } from 'react-native';

import { useTheme } from './theme';
import { typography } from './tokens';

const DEFAULT_COLORS_BY_VARIANT = { body: 'body', small: 'muted', caption: 'muted' };

/** `variant` is a key of `typography`, and `color` is a key of the theme's colours. */
export function Text({ variant = 'body', color, align, style, ...textProps }) {
  const { colors } = useTheme();
  const colorName = color ?? DEFAULT_COLORS_BY_VARIANT[variant] ?? 'heading';
  return (
    <NativeText
      {...textProps}
      style={[
        typography[variant],
        { color: colors[colorName], textAlign: align, fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
