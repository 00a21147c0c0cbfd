import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from './theme';
import { radii, spacing } from './tokens';

/** Fills the status bar above a scrolling `GradientHeader`, so content never runs under it. */
export function StatusBarBackground() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return <View style={{ height: insets.top, backgroundColor: colors.gradientStart }} />;
}

/**
 * The first child of a `ScrollArea`. It extends over the gutters, and the next child covers its
 * last `overlap` points.
 */
export function GradientHeader({ overlap = 0, style, children }) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.gradientStart, colors.gradientEnd]}
      style={[
        styles.header,
        { paddingBottom: spacing.lg + spacing.xs + overlap },
        overlap > 0 && { marginBottom: -(overlap + spacing.md) },
        style,
      ]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.lg,
    marginTop: -spacing.lg,
    marginHorizontal: -spacing.lg,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.lg + spacing.xs,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
  },
});
