import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  FONT_FAMILIES,
  typography,
  type ColorName,
  type FontWeightName,
  type TextVariant,
} from '@/constants/theme';
import { useAppTheme } from '@/hooks/theme/useAppTheme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: ColorName;
  weight?: FontWeightName;
  align?: 'left' | 'center' | 'right';
}

const MUTED_VARIANTS: TextVariant[] = ['secondary', 'caption'];
/** Titles scale less than body text, as the system's own text styles do. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.4,
  pageTitle: 1.4,
  title: 1.4,
  section: 1.6,
  heading: 1.75,
};

export function Text({ variant = 'body', tone, weight, align, style, ...textProps }: TextProps) {
  const { colors } = useAppTheme();
  const defaultTone = MUTED_VARIANTS.includes(variant) ? 'secondaryText' : 'text';

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[tone ?? defaultTone] },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        align && { textAlign: align },
        style,
      ]}
    />
  );
}
