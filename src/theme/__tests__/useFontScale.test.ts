import { renderHook } from '@testing-library/react-native';

import { setFontScale } from '../../../test/fontScale';
import { useFontScale, useIsTextLarge } from '../useFontScale';

it('limits the largest iOS font scale to 200%', () => {
  setFontScale(3.571);

  expect(renderHook(useFontScale).result.current).toBe(2);
});

it.each([
  [1.3, false],
  [1.5, true],
])('classifies fontScale=%d as isTextLarge=%s', (fontScale, expected) => {
  setFontScale(fontScale);

  expect(renderHook(useIsTextLarge).result.current).toBe(expected);
});
