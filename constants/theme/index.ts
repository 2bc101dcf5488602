import {
  darkColors,
  darkGradients,
  lightColors,
  lightGradients,
  type Colors,
  type Gradients,
} from './colors';

export type { ColorName, GradientName } from './colors';
export * from './layout';
export * from './typography';

/** Values for the `boxShadow` style. */
const shadows = {
  card: '0 2px 8px rgba(20, 20, 30, 0.06)',
  raised: '0 3px 10px rgba(20, 20, 30, 0.12)',
  floating: '0 6px 14px rgba(0, 0, 0, 0.25)',
  footer: '0 -4px 14px rgba(20, 20, 30, 0.06)',
};

export interface AppTheme {
  isDark: boolean;
  colors: Colors;
  gradients: Gradients;
  shadows: typeof shadows;
}

export const lightTheme: AppTheme = {
  isDark: false,
  colors: lightColors,
  gradients: lightGradients,
  shadows,
};

export const darkTheme: AppTheme = {
  isDark: true,
  colors: darkColors,
  gradients: darkGradients,
  shadows,
};
