import { renderHook } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { useFocusedInputScroll } from '../../src/ui/useFocusedInputScroll';

/** Resizes a scroll view whose focused input spans 400 to 500, and lists its scroll offsets. */
function resizeScrollView({ viewportHeight, scrollOffset = 0, isKeyboardVisible = true }) {
  const input = { measureLayout: (_, onSuccess) => onSuccess(0, 400, 300, 100) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
  KeyboardController.isVisible.mockReturnValue(isKeyboardVisible);
  const scrollTo = jest.fn();
  const { ref, onScroll, onLayout } = renderHook(useFocusedInputScroll).result.current;
  ref.current = { scrollTo, getInnerViewRef: () => ({}) };

  onScroll({ nativeEvent: { contentOffset: { y: scrollOffset } } });
  onLayout({ nativeEvent: { layout: { height: viewportHeight } } });
  return scrollTo.mock.calls.map(([{ y }]) => y);
}

describe('useFocusedInputScroll', () => {
  it('scrolls a covered input and its hint into view', () => {
    expect(resizeScrollView({ viewportHeight: 300 })).toEqual([232]);
  });

  it('shows the top of an input that is taller than the viewport', () => {
    expect(resizeScrollView({ viewportHeight: 80 })).toEqual([400]);
  });

  it('does not scroll to an input that is visible', () => {
    expect(resizeScrollView({ viewportHeight: 300, scrollOffset: 350 })).toEqual([]);
  });

  it('does not scroll while the keyboard is closed', () => {
    expect(resizeScrollView({ viewportHeight: 300, isKeyboardVisible: false })).toEqual([]);
  });
});
