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
