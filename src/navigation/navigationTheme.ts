import type { Theme } from '@react-navigation/native';

import { darkColors, fontFamilies, lightColors, type Colors } from '../theme';

// Each Inter weight is its own font family, so `fontWeight` stays normal.
const REGULAR_FONT = { fontFamily: fontFamilies.regular, fontWeight: 'normal' } as const;
const MEDIUM_FONT = { fontFamily: fontFamilies.medium, fontWeight: 'normal' } as const;

function buildNavigationTheme(colors: Colors): Theme {
  return {
    dark: colors === darkColors,
    colors: {
      primary: colors.accent,
      background: colors.canvas,
      card: colors.card,
      text: colors.text,
      border: colors.hairline,
      notification: colors.critical,
    },
    fonts: { regular: REGULAR_FONT, medium: MEDIUM_FONT, bold: MEDIUM_FONT, heavy: MEDIUM_FONT },
  };
}

export const lightNavigationTheme = buildNavigationTheme(lightColors);
export const darkNavigationTheme = buildNavigationTheme(darkColors);
