import { useRef } from 'react';
import { TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { spacing } from './tokens';

/**
 * Returns the props that keep the focused input, and the hint under it, visible in a `ScrollView`
 * that the keyboard shrinks. iOS does not scroll after a resize.
 */
export function useFocusedInputScroll() {
  const scrollRef = useRef(null);
  const scrollOffsetRef = useRef(0);

  function scrollToFocusedInput(viewportHeight) {
    const contentView = scrollRef.current.getInnerViewRef();
    // The callback does not run for an input outside `contentView`.
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentView, (x, y, width, height) => {
      const minOffset = Math.min(y, y + height + spacing.xxl - viewportHeight);
      if (minOffset > scrollOffsetRef.current) {
        scrollRef.current.scrollTo({ y: minOffset, animated: false });
      }
    });
  }

  return {
    ref: scrollRef,
    scrollEventThrottle: 16,
    onScroll({ nativeEvent }) {
      scrollOffsetRef.current = nativeEvent.contentOffset.y;
    },
    onLayout({ nativeEvent }) {
      if (KeyboardController.isVisible()) {
        scrollToFocusedInput(nativeEvent.layout.height);
      }
    },
  };
}
