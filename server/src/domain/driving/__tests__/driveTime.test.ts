import { describe, expect, it } from 'vitest';
import { getBaselineMinutes, getTrafficFactor } from '../driveTime.ts';

describe('getBaselineMinutes', () => {
  it('grows with distance even on an expressway, where the junction delay falls', () => {
    const road = { costPerMeter: 0.05 };
    const minutes = Array.from({ length: 50 }, (_, kilometers) =>
      getBaselineMinutes([{ road, distanceMeters: kilometers * 1000 }]),
    );

    expect(minutes).toEqual(minutes.toSorted((left, right) => left - right));
  });
});

describe('getTrafficFactor', () => {
  it('is 1 at Saturday noon, the time of the calibration', () => {
    expect(getTrafficFactor('saturday', 12 * 60)).toBe(1);
  });

  it.each([
    ['weekday', 'weekday'],
    ['weekday', 'saturday'],
    ['saturday', 'sunday'],
    ['sunday', 'weekday'],
  ])('is continuous at the midnight from %s to %s', (dayType, nextDayType) => {
    expect(getTrafficFactor(dayType, 24 * 60 - 1)).toBeCloseTo(getTrafficFactor(nextDayType, 0));
  });
});
