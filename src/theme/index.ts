export { darkColors, lightColors, tones, type ColorName, type Colors, type Tone } from './colors';
export { lineColors } from './lineColors';
export { MIN_TOUCH_SIZE, radius, spacing } from './metrics';
export {
  FIXED_AREA_FONT_SCALE,
  fontFamilies,
  MAX_FONT_SCALE,
  maxFontScales,
  typography,
  type TextVariant,
} from './typography';
export { createStylesHook, useColors, useIsDarkTheme } from './useColors';
export { useFontScale, useIsTextLarge } from './useFontScale';
