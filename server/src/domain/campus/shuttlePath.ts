import { findPositionAlong, getPathMeters } from '../../lib/polyline.ts';
import type { Coordinates } from '../../schemas/common.ts';
import type { ShuttleCall, ShuttleRoute } from './types.ts';

/** NTU's published first trips take 30 minutes for 6.9 km and 29 minutes for 9.0 km. */
export const ASSUMED_SPEED_KMH = 15;

const METERS_PER_MINUTE = (ASSUMED_SPEED_KMH * 1000) / 60;

export interface RoutePath {
  route: ShuttleRoute;
  path: Coordinates[];
  /** Leaves out the last stop, where passengers only alight. */
  calls: ShuttleCall[];
}

/** Times `route` along `legs`, or along straight lines when they do not match its stops. */
export function buildRoutePath(route: ShuttleRoute, legs: Coordinates[][] = []): RoutePath {
  const boardingStops = route.stops.slice(0, -1);
  const matchingLegs = legs.length === boardingStops.length ? legs : [];
  const path: Coordinates[] = [];
  const calls: ShuttleCall[] = [];
  for (const [index, stop] of boardingStops.entries()) {
    const runMinutes = getPathMeters(path) / METERS_PER_MINUTE;
    calls.push({ route, stop, laterStops: route.stops.slice(index + 1), runMinutes });
    path.push(...(matchingLegs[index] ?? route.stops.slice(index, index + 2)));
  }
  return { route, path, calls };
}

export function findPosition(
  path: readonly Coordinates[],
  runMinutes: number,
): Coordinates | undefined {
  return findPositionAlong(path, runMinutes * METERS_PER_MINUTE);
}
