import { getDistanceMeters } from '../../lib/geo.ts';
import { interpolatePosition } from '../../lib/polyline.ts';
import type { Coordinates } from '../../schemas/common.ts';
import type { ShuttleCall, ShuttleRoute } from './types.ts';

/** NTU's published first trips take 30 minutes for 6.9 km and 29 minutes for 9.0 km. */
export const ASSUMED_SPEED_KMH = 15;

const METERS_PER_MINUTE = (ASSUMED_SPEED_KMH * 1000) / 60;

export interface TimedPoint extends Coordinates {
  /** The running time from the start of the path. */
  runMinutes: number;
}

export interface RoutePath {
  route: ShuttleRoute;
  path: TimedPoint[];
  /** Leaves out the last stop, where passengers only alight. */
  calls: ShuttleCall[];
}

/** Times `route` along `legs`, or along straight lines when they do not match its stops. */
export function buildRoutePath(route: ShuttleRoute, legs: Coordinates[][] = []): RoutePath {
  const boardingStops = route.stops.slice(0, -1);
  const matchingLegs = legs.length === boardingStops.length ? legs : [];
  const path: TimedPoint[] = [];
  const calls: ShuttleCall[] = [];
  let runMinutes = 0;
  for (const [index, stop] of boardingStops.entries()) {
    calls.push({ route, stop, laterStops: route.stops.slice(index + 1), runMinutes });
    for (const point of matchingLegs[index] ?? route.stops.slice(index, index + 2)) {
      runMinutes += getDistanceMeters(path.at(-1) ?? point, point) / METERS_PER_MINUTE;
      path.push({ lat: point.lat, lng: point.lng, runMinutes });
    }
  }
  return { route, path, calls };
}

/** Returns `undefined` before the start and after the end of `path`. */
export function findPosition(
  path: readonly TimedPoint[],
  runMinutes: number,
): Coordinates | undefined {
  const nextIndex = path.findIndex((point) => point.runMinutes > runMinutes);
  const [previous, next] = [path[nextIndex - 1], path[nextIndex]];
  if (!previous || !next) return undefined;
  const fraction = (runMinutes - previous.runMinutes) / (next.runMinutes - previous.runMinutes);
  return interpolatePosition(previous, next, fraction);
}
