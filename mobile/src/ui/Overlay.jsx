import { useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { Animated, Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { layoutStyles } from './Layout';
import { useTiming } from './motion';
import { useTheme } from './theme';

/** A layer above the screen that a tap outside, Android's back button or navigation closes. */
export function Overlay({ label, hasScrim = false, onClose, children }) {
  const { colors } = useTheme();
  const opacity = useTiming(1, { fromValue: 0 });
  const navigation = useNavigation();

  // A 401 or a deep link can open another screen, which an iOS modal would continue to cover.
  useEffect(() => navigation.addListener('blur', () => onClose()), [navigation, onClose]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      {/* An Android modal is a separate window, which needs its own gesture root. */}
      <GestureHandlerRootView style={layoutStyles.fill}>
        <Animated.View style={[layoutStyles.fill, { opacity }]} onAccessibilityEscape={onClose}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={() => onClose()}
            style={[StyleSheet.absoluteFill, hasScrim && { backgroundColor: colors.scrim }]}
          />
          {children}
        </Animated.View>
      </GestureHandlerRootView>
    </Modal>
  );
}
