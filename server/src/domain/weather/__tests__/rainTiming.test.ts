import { expect, it } from 'vitest';
import { findRainTiming } from '../rainTiming.ts';

it.each([
  ['Afternoon showers', { name: 'Afternoon', nameZh: '下午' }],
  ['Early morning and night showers', { name: 'Early morning and night', nameZh: '清晨和夜间' }],
  ['Showers', undefined],
  ['Pre-dawn and morning showers', undefined],
  ['', undefined],
])('reads the summary "%s" as %j', (summary, expectedTiming) => {
  expect(findRainTiming(summary, 'Showers')).toEqual(expectedTiming);
});
