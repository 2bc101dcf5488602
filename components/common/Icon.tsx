import Ionicons from '@expo/vector-icons/Ionicons';

import type { ColorName } from '@/constants/theme';
import { useAppTheme } from '@/hooks/theme/useAppTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ColorName;
}

/** Decorative: the control or text beside the icon carries the accessible name. */
export function Icon({ name, size = 20, tone = 'text' }: IconProps) {
  const { colors } = useAppTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[tone]} />;
}
