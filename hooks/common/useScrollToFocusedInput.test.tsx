import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';

import { useScrollToFocusedInput } from './useScrollToFocusedInput';

const VIEWPORT_HEIGHT = 300;
const FIELD_HEIGHT = 100;

/** Opens the keyboard for a field at `fieldY`, and returns the scroll view's `scrollTo`. */
function showKeyboard({ fieldY, scrollOffset }) {
  const scrollTo = jest.fn();
  const { result } = renderHook(() => useScrollToFocusedInput({ current: { scrollTo } }));
  const { innerViewRef, onLayout, onScroll } = result.current;
  innerViewRef.current = {};
  onLayout({ nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
  onScroll({ nativeEvent: { contentOffset: { y: scrollOffset } } });
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_content, onSuccess) => onSuccess(0, fieldY, 200, FIELD_HEIGHT),
  });

  DeviceEventEmitter.emit('keyboardDidShow', {});
  return scrollTo;
}

test('a field below the viewport scrolls into view', () => {
  expect(showKeyboard({ fieldY: 500, scrollOffset: 0 })).toHaveBeenCalledWith({ y: 340 });
});

test('a visible field does not scroll', () => {
  expect(showKeyboard({ fieldY: 500, scrollOffset: 450 })).not.toHaveBeenCalled();
});
