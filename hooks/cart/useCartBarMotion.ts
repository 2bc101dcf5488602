import { useEffect, useRef, useState } from 'react';
import { Animated } from 'react-native';

import { useReducedMotion } from '@/hooks/theme/useReducedMotion';

const ENTRY_DISTANCE = 96;
const ENTRY_SPRING = { toValue: 0, damping: 18, stiffness: 220, useNativeDriver: true };
const PULSE_SCALE = 1.05;
const PULSE_STEP = { duration: 120, useNativeDriver: true };

/** A transform that springs in on mount, and pulses once each time `unitCount` rises. */
export function useCartBarMotion(unitCount: number) {
  const isReducedMotion = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(isReducedMotion ? 0 : ENTRY_DISTANCE));
  const [scale] = useState(() => new Animated.Value(1));
  const previousCount = useRef(unitCount);

  useEffect(() => {
    const entry = Animated.spring(translateY, ENTRY_SPRING);
    entry.start();
    return () => entry.stop();
  }, [translateY]);

  useEffect(() => {
    if (unitCount > previousCount.current && !isReducedMotion) {
      Animated.sequence([
        Animated.timing(scale, { ...PULSE_STEP, toValue: PULSE_SCALE }),
        Animated.timing(scale, { ...PULSE_STEP, toValue: 1 }),
      ]).start();
    }
    previousCount.current = unitCount;
  }, [isReducedMotion, scale, unitCount]);

  return [{ translateY }, { scale }];
}
