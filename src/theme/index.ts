export { darkColors, lightColors, tones, type ColorName, type Colors, type Tone } from './colors';
export { lineColors } from './lineColors';
export { FIXED_AREA_FONT_SCALE, MIN_TOUCH_SIZE, radius, spacing } from './metrics';
export { fontFamilies, typography, type TextVariant } from './typography';
export { createStylesHook, useColors, useIsDarkTheme } from './useColors';
