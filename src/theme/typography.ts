import type { TextStyle } from 'react-native';

export const fontFamilies = { regular: 'Inter_400Regular', medium: 'Inter_500Medium' } as const;

export const typography = {
  display: { fontFamily: fontFamilies.medium, fontSize: 34, lineHeight: 40, letterSpacing: -0.8 },
  title: { fontFamily: fontFamilies.medium, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: fontFamilies.medium, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 2;

/** The largest font scale of text in an area that does not scroll. */
export const FIXED_AREA_FONT_SCALE = 1.3;

/** As in the type scales of iOS and Android, text that is already large grows less. */
export const maxFontScales: Record<TextVariant, number> = {
  display: 1.5,
  title: 1.7,
  heading: 1.85,
  body: MAX_FONT_SCALE,
  label: MAX_FONT_SCALE,
  caption: MAX_FONT_SCALE,
};
