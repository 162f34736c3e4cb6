import { describe, expect, it } from 'vitest';
import { findExitSuggestion, listStepFreeExits } from '../exitSuggestion.ts';

const exits = [
  { name: 'A', coordinates: { lat: 1.301, lng: 103.85 }, landmarks: ['North Plaza Car Park'] },
  { name: 'B', coordinates: { lat: 1.3, lng: 103.85 }, landmarks: ['North Plaza', 'Old Station'] },
  { name: 'C', coordinates: null, landmarks: ['Harbour Hotel'] },
];

function buildPlace(name, lat = 1.302) {
  return { name, lat, lng: 103.85 };
}

describe('findExitSuggestion', () => {
  it('prefers the exit that lists the destination to the nearest one', () => {
    expect(findExitSuggestion(exits, buildPlace('North Plaza'))).toMatchObject({
      exitName: 'B',
      distanceM: 222,
    });
  });

  it('falls back to the nearest exit', () => {
    expect(findExitSuggestion(exits, buildPlace('New Tower')).exitName).toBe('A');
  });

  it('finds a listed landmark from part of its name', () => {
    expect(findExitSuggestion(exits, undefined, 'harbour')).toEqual({
      exitName: 'C',
      destination: { name: 'Harbour Hotel' },
      distanceM: null,
    });
  });

  it('matches whole words only', () => {
    expect(findExitSuggestion(exits, undefined, 'ion')).toBeUndefined();
  });

  it('suggests nothing for a place beyond walking distance', () => {
    expect(findExitSuggestion(exits, buildPlace('New Tower', 1.35))).toBeUndefined();
  });
});

describe('listStepFreeExits', () => {
  it('omits an exit whose access is unknown or whose lift is under maintenance', () => {
    const stationExits = [
      { name: 'A', isStepFree: true },
      { name: 'B', isStepFree: true },
      { name: 'C', isStepFree: null },
    ];

    expect(listStepFreeExits(stationExits, [{ exitName: 'A' }])).toMatchObject([{ name: 'B' }]);
  });
});
