/** Android ignores `fontWeight` on a loaded font, so each weight is its own family. */
export const FONT_FAMILIES = {
  regular: 'PlusJakartaSans_400Regular',
  semiBold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
  extraBold: 'PlusJakartaSans_800ExtraBold',
} as const;

export type FontWeightName = keyof typeof FONT_FAMILIES;

const { regular, semiBold, bold, extraBold } = FONT_FAMILIES;

export const typography = {
  display: { fontFamily: extraBold, fontSize: 44, lineHeight: 54, letterSpacing: -1 },
  pageTitle: { fontFamily: extraBold, fontSize: 28, lineHeight: 36, letterSpacing: -0.6 },
  title: { fontFamily: extraBold, fontSize: 24, lineHeight: 31, letterSpacing: -0.5 },
  section: { fontFamily: extraBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontFamily: bold, fontSize: 18, lineHeight: 24 },
  cardTitle: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: semiBold, fontSize: 14, lineHeight: 20 },
  bodyLarge: { fontFamily: regular, fontSize: 16, lineHeight: 23 },
  body: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: bold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
};

export type TextVariant = keyof typeof typography;
