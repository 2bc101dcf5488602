import { useEffect, useRef, type RefObject } from 'react';
import {
  Keyboard,
  TextInput,
  type ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';

/** Room for the hint or error below a field. */
const FIELD_MARGIN = 40;

/**
 * Returns the props that make a scroll view reveal its focused field once the keyboard has shrunk
 * it. Android does this itself; iOS leaves a multiline field covered.
 */
export function useScrollToFocusedInput(scrollRef: RefObject<ScrollView | null>) {
  const contentRef = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    function scrollToField(_x: number, y: number, _width: number, height: number) {
      const minOffset = y + height + FIELD_MARGIN - viewport.current.height;
      if (minOffset > viewport.current.offset) scrollRef.current?.scrollTo({ y: minOffset });
    }

    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      // The measurement fails, with no effect, for a field outside this scroll view.
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, scrollToField);
    });
    return () => subscription.remove();
  }, [scrollRef]);

  return {
    innerViewRef: contentRef as RefObject<View>,
    onLayout({ nativeEvent }) {
      viewport.current.height = nativeEvent.layout.height;
    },
    onScroll({ nativeEvent }) {
      viewport.current.offset = nativeEvent.contentOffset.y;
    },
    scrollEventThrottle: 100,
  } satisfies ScrollViewProps;
}
