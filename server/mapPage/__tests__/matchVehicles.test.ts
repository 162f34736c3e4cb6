import { describe, expect, it } from 'vitest';
import { matchVehicles } from '../matchVehicles.ts';

function buildVehicle(northMeters, matchKey = '30') {
  return { matchKey, lat: 1.3 + northMeters / 111_000, lng: 103.8 };
}

describe('matchVehicles', () => {
  it('continues the second bus when the first has left the stop', () => {
    const [firstBus, secondBus, movedBus] = [buildVehicle(0), buildVehicle(900), buildVehicle(750)];

    expect(matchVehicles([firstBus, secondBus], [movedBus]).get(movedBus)).toBe(secondBus);
  });

  it('continues each vehicle at most once', () => {
    expect(matchVehicles([buildVehicle(0)], [buildVehicle(50), buildVehicle(100)]).size).toBe(1);
  });

  it('does not continue a vehicle of another service', () => {
    expect(matchVehicles([buildVehicle(0, '10')], [buildVehicle(0)]).size).toBe(0);
  });

  it('treats a distant vehicle as a new one', () => {
    expect(matchVehicles([buildVehicle(0)], [buildVehicle(5000)]).size).toBe(0);
  });
});
