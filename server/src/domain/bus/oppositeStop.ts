import { getDistanceMeters } from '../../lib/geo.ts';
import type { BusNetwork } from './busNetwork.ts';
import type { BusStop } from './types.ts';

const MAX_DISTANCE_METERS = 400;

/**
 * LTA gives the stops of a pair the same first four digits. The last digit is 1, 2 or 3 on one
 * side of the road and 9, 8 or 7 on the other.
 */
export function findOppositeStop(network: BusNetwork, stop: BusStop): BusStop | undefined {
  const lastDigit = Number(stop.code.at(-1));
  const otherSideDigits = lastDigit < 5 ? [9, 8, 7] : [1, 2, 3];
  for (const digit of [10 - lastDigit, ...otherSideDigits]) {
    const candidate = network.findStop(`${stop.code.slice(0, 4)}${digit}`);
    if (!candidate || candidate === stop) continue;
    if (getDistanceMeters(stop, candidate) <= MAX_DISTANCE_METERS) return candidate;
  }
  return undefined;
}
