import polyline from '@mapbox/polyline';
import type { Coordinates } from '../schemas/common.ts';

export function encodePolyline(points: readonly Coordinates[]): string {
  return polyline.encode(points.map(({ lat, lng }) => [lat, lng]));
}

export function decodePolyline(encodedPolyline: string): Coordinates[] {
  return polyline.decode(encodedPolyline).map(([lat, lng]) => ({ lat, lng }));
}
