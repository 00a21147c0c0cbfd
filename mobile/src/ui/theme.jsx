import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { themes } from './tokens';

const ThemeContext = createContext(themes.light);

/** Applies a reading theme to every design system component inside it. */
export function ThemeProvider({ themeName, children }) {
  return <ThemeContext value={themes[themeName]}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that yields the style sheet that `createStyles(colors)` gives for the theme. */
export function createStylesHook(createStyles) {
  const stylesByTheme = new Map();

  function getStyles(theme) {
    if (!stylesByTheme.has(theme)) {
      stylesByTheme.set(theme, StyleSheet.create(createStyles(theme.colors)));
    }
    return stylesByTheme.get(theme);
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}
