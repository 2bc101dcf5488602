import { useState, type ReactNode } from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useReducedMotion } from '@/hooks/theme/useReducedMotion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_SCALE = 0.96;
const PRESSED_OPACITY = 0.7;

interface ScalePressableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Shrinks while pressed, or dims when the system asks for reduced motion. */
export function ScalePressable({ style, ...pressableProps }: ScalePressableProps) {
  const isReducedMotion = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(1));
  const [isDimmed, setIsDimmed] = useState(false);

  function showPressedState(isPressed: boolean) {
    if (isReducedMotion) {
      setIsDimmed(isPressed);
      return;
    }
    const toValue = isPressed ? PRESSED_SCALE : 1;
    Animated.timing(scale, { toValue, duration: 110, useNativeDriver: true }).start();
  }

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={() => showPressedState(true)}
      onPressOut={() => showPressedState(false)}
      style={[style, { transform: [{ scale }] }, isDimmed && { opacity: PRESSED_OPACITY }]}
    />
  );
}
