import { StyleSheet, View } from 'react-native';

import { useTheme } from './theme';
import { spacing } from './tokens';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});

/** `gap` is a key of `spacing`. */
export function Column({ gap, style, ...viewProps }) {
  return <View {...viewProps} style={[{ gap: spacing[gap] }, style]} />;
}

export function Row({ gap, justify, isWrapping = false, style, ...viewProps }) {
  return (
    <View
      {...viewProps}
      style={[
        layoutStyles.row,
        isWrapping && layoutStyles.wrap,
        { gap: spacing[gap], justifyContent: justify },
        style,
      ]}
    />
  );
}

export function Divider() {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors.divider }} />;
}
