import { getDistanceMeters } from '../src/lib/geo.ts';
import type { MapVehicle } from '../src/schemas/mapProtocol.ts';

/** More than a bus travels between two position reports. */
const MAX_MOVE_METERS = 1500;

type Vehicle = Pick<MapVehicle, 'matchKey' | 'lat' | 'lng'>;

/**
 * Maps each of `current` to the one of `previous` that it continues, closest pairs first. The
 * arrival feed has no vehicle ids.
 */
export function matchVehicles<Item extends Vehicle>(
  previous: Item[],
  current: Item[],
): Map<Item, Item> {
  const pairs = current
    .flatMap((to) => previous.map((from) => ({ from, to, meters: getDistanceMeters(from, to) })))
    .filter(({ from, to, meters }) => from.matchKey === to.matchKey && meters <= MAX_MOVE_METERS)
    .sort((left, right) => left.meters - right.meters);
  const unmatched = new Set(previous);
  const matches = new Map<Item, Item>();
  for (const { from, to } of pairs) {
    if (!matches.has(to) && unmatched.delete(from)) matches.set(to, from);
  }
  return matches;
}
