import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, type StyleProp, type ViewStyle } from 'react-native';

import { useReducedMotion } from '@/hooks/theme/useReducedMotion';

interface SkeletonGroupProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SkeletonGroup({ children, style }: SkeletonGroupProps) {
  const { t } = useTranslation();
  const isReducedMotion = useReducedMotion();
  const [phase] = useState(() => new Animated.Value(0));
  const opacity = phase.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.45, 1] });

  useEffect(() => {
    if (isReducedMotion) return undefined;
    const pulse = Animated.loop(
      Animated.timing(phase, { toValue: 1, duration: 1600, useNativeDriver: true }),
    );
    pulse.start();
    return () => pulse.stop();
  }, [isReducedMotion, phase]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      aria-busy
      style={[style, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}
