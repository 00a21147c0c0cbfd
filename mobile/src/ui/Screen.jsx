import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook, useTheme } from './theme';
import { spacing } from './tokens';
import { useFocusedInputScroll } from './useFocusedInputScroll';

/**
 * The root of a route, which starts at the top of the window. While focused, it shrinks above the
 * keyboard, so a `ScreenFooter` stays visible.
 */
export function Screen({ statusBarStyle, isKeyboardAvoiding = true, children }) {
  const styles = useStyles();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={isKeyboardAvoiding && isFocused}
      style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      {isFocused && <StatusBar style={statusBarStyle ?? theme.statusBarStyle} />}
      {children}
    </KeyboardAvoidingView>
  );
}

/** Returns the height of the bottom inset, which the keyboard covers while it is open. */
export function useBottomInset() {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return isKeyboardVisible ? 0 : insets.bottom;
}

/** Returns the gutters, keyboard behaviour and pull-to-refresh that scrolling screens share. */
export function useScrollProps(onRefresh) {
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: { padding: spacing.lg, paddingBottom: spacing.xl + bottomInset },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshContent}
        colors={[colors.primary]}
        tintColor={colors.primary}
      />
    ),
  };
}

/** Scrolling content with the screen's gutters and a gap between children. */
export function ScrollArea({ gap = 'md', onRefresh, children }) {
  const { contentContainerStyle, ...scrollProps } = useScrollProps(onRefresh);
  const focusedInputProps = useFocusedInputScroll();
  return (
    <ScrollView
      {...scrollProps}
      {...focusedInputProps}
      contentContainerStyle={[contentContainerStyle, { flexGrow: 1, gap: spacing[gap] }]}
    >
      {children}
    </ScrollView>
  );
}

/** A bar of actions fixed under the scrolling content. */
export function ScreenFooter({ children }) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return (
    <View style={[styles.footer, { paddingBottom: spacing.md + bottomInset }]}>{children}</View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
