import { expect, it } from 'vitest';
import { getBandName } from '../bands.ts';

it.each([
  ['psi', 50, 'good'],
  ['psi', 51, 'moderate'],
  ['psi', 100, 'moderate'],
  ['psi', 101, 'unhealthy'],
  ['psi', 201, 'veryUnhealthy'],
  ['psi', 300, 'veryUnhealthy'],
  ['psi', 301, 'hazardous'],
  ['pm25', 55, 'normal'],
  ['pm25', 56, 'elevated'],
  ['pm25', 151, 'high'],
  ['pm25', 251, 'veryHigh'],
])('classifies %s %i as %s', (measure, value, expected) => {
  expect(getBandName(measure, value)).toBe(expected);
});
