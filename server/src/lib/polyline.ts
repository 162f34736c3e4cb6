import polyline from '@mapbox/polyline';
import type { Coordinates } from '../schemas/common.ts';
import { getDistanceMeters } from './geo.ts';

export function encodePolyline(points: readonly Coordinates[]): string {
  return polyline.encode(points.map(({ lat, lng }) => [lat, lng]));
}

export function decodePolyline(encodedPolyline: string): Coordinates[] {
  return polyline.decode(encodedPolyline).map(([lat, lng]) => ({ lat, lng }));
}

/** Returns the position `fraction` of the way along the straight segment between two points. */
export function interpolatePosition(
  from: Coordinates,
  to: Coordinates,
  fraction: number,
): Coordinates {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lng: from.lng + (to.lng - from.lng) * fraction,
  };
}

/** Returns the position `distanceMeters` along `path`, or `undefined` beyond either end. */
export function findPositionAlong(
  path: readonly Coordinates[],
  distanceMeters: number,
): Coordinates | undefined {
  if (distanceMeters < 0) return undefined;
  let remainingMeters = distanceMeters;
  for (const [index, to] of path.entries()) {
    const from = path[index - 1] ?? to;
    const segmentMeters = getDistanceMeters(from, to);
    if (remainingMeters < segmentMeters) {
      return interpolatePosition(from, to, remainingMeters / segmentMeters);
    }
    remainingMeters -= segmentMeters;
  }
  return undefined;
}

export function getPathMeters(path: readonly Coordinates[]): number {
  return path.reduce((sum, to, index) => sum + getDistanceMeters(path[index - 1] ?? to, to), 0);
}
