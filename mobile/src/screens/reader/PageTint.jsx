import { Platform, StyleSheet, View } from 'react-native';

import { themes, useTheme } from '../../ui';

const FILTERS_BY_THEME = {
  sepia: [{ brightness: 0.84 }, { sepia: 0.4 }],
  dark: [{ invert: 0.9 }],
};
const OVERLAYS_BY_THEME = {
  sepia: [{ mixBlendMode: 'multiply', backgroundColor: themes.sepia.colors.surface }],
  dark: [
    { mixBlendMode: 'difference', backgroundColor: themes.dark.colors.heading },
    { mixBlendMode: 'lighten', backgroundColor: themes.dark.colors.background },
  ],
};

/**
 * Recolours pages for the reading theme, because the PDF view has no night mode. iOS has no colour
 * filters, and Android has blend modes only from version 10.
 */
export function PageTint({ children }) {
  const { name } = useTheme();
  const isAndroid = Platform.OS === 'android';
  return (
    <View
      collapsable={false}
      style={[styles.container, isAndroid && { filter: FILTERS_BY_THEME[name] }]}
    >
      {children}
      {!isAndroid &&
        OVERLAYS_BY_THEME[name]?.map((overlay) => (
          <View
            key={overlay.mixBlendMode}
            style={[StyleSheet.absoluteFill, styles.overlay, overlay]}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden', isolation: 'isolate' },
  overlay: { pointerEvents: 'none' },
});
