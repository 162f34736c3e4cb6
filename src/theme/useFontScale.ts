import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from './typography';

const LARGE_TEXT_FONT_SCALE = 1.5;

/** Returns the scale of body text, which stops below the largest system setting of iOS. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** Under large text a row has room for one column of text, so layouts stack and omit decoration. */
export function useIsTextLarge(): boolean {
  return useFontScale() >= LARGE_TEXT_FONT_SCALE;
}
