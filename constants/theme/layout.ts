export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radius = { badge: 8, input: 12, card: 16, banner: 20, sheet: 24, pill: 999 };

export const MIN_TOUCH_SIZE = 44;

export const DISABLED_OPACITY = 0.45;

/** Returns the `hitSlop` that extends a control of `size` to the minimum touch target. */
export function getHitSlop(size: number): number {
  return Math.max(0, (MIN_TOUCH_SIZE - size) / 2);
}
