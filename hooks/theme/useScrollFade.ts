import { useMemo, useState } from 'react';
import { Animated } from 'react-native';

/** Returns an opacity that rises from 0 to 1 between two offsets of an `Animated.ScrollView`. */
export function useScrollFade(startOffset: number, endOffset: number) {
  const [scrollOffset] = useState(() => new Animated.Value(0));
  return useMemo(
    () => ({
      onScroll: Animated.event([{ nativeEvent: { contentOffset: { y: scrollOffset } } }], {
        useNativeDriver: true,
      }),
      opacity: scrollOffset.interpolate({
        inputRange: [startOffset, endOffset],
        outputRange: [0, 1],
        extrapolate: 'clamp',
      }),
    }),
    [scrollOffset, startOffset, endOffset],
  );
}
