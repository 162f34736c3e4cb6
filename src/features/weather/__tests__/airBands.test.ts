import { getScalePosition } from '../airBands';

const BANDS = [{ minValue: 0 }, { minValue: 50 }, { minValue: 100 }, { minValue: 200 }];

it.each([
  [0, 0],
  [25, 0.125],
  [150, 0.625],
  [900, 1],
])('positions value=%d at %d of a scale with equally wide bands', (value, expected) => {
  expect(getScalePosition(BANDS, value)).toBe(expected);
});
