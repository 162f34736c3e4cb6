import polyline from '@mapbox/polyline';
import type { Coordinates } from '../schemas/common.ts';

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
