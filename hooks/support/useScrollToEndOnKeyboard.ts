import { useEffect, useRef } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

/** Returns the ref for a scroll view whose last child is a text field, which then stays visible. */
export function useScrollToEndOnKeyboard() {
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollRef.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);
  return scrollRef;
}
