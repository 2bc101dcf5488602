import type { ColorName } from '@/constants/theme';

export const STATUS_TONES = {
  brand: { fill: 'tint', content: 'link' },
  neutral: { fill: 'surfaceMuted', content: 'secondaryText' },
  success: { fill: 'successTint', content: 'success' },
  warning: { fill: 'warningTint', content: 'warning' },
  error: { fill: 'errorTint', content: 'error' },
  inverse: { fill: 'inverseSurface', content: 'onInverse' },
  surface: { fill: 'surface', content: 'text' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

export type StatusTone = keyof typeof STATUS_TONES;
