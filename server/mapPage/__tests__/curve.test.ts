import { describe, expect, it } from 'vitest';
import { interpolateCurve } from '../curve.ts';

// prettier-ignore
const LONG_THEN_SHORT_SEGMENTS = [[0, 0], [100, 0], [100, 1], [99, 1]];

describe('interpolateCurve', () => {
  it('passes through every position', () => {
    expect(interpolateCurve(LONG_THEN_SHORT_SEGMENTS)).toEqual(
      expect.arrayContaining(LONG_THEN_SHORT_SEGMENTS),
    );
  });

  it('does not overshoot a short segment that follows a long one', () => {
    const xValues = interpolateCurve(LONG_THEN_SHORT_SEGMENTS).map(([x]) => x);

    expect(Math.max(...xValues)).toBeLessThan(100.2);
  });

  it('accepts a repeated position', () => {
    const [position] = LONG_THEN_SHORT_SEGMENTS;

    expect(interpolateCurve([position, position]).flat()).not.toContainEqual(NaN);
  });
});
