import { METERS_PER_DEGREE } from '../../lib/geo.ts';
import type { Coordinates } from '../../schemas/common.ts';

/** Meters east and north of the island's center. */
export interface Point {
  x: number;
  y: number;
}

const ORIGIN = { lat: 1.35, lng: 103.82 };

export function toPoint({ lat, lng }: Coordinates): Point {
  return { x: (lng - ORIGIN.lng) * METERS_PER_DEGREE, y: (lat - ORIGIN.lat) * METERS_PER_DEGREE };
}

export function toCoordinates({ x, y }: Point): Coordinates {
  return { lat: ORIGIN.lat + y / METERS_PER_DEGREE, lng: ORIGIN.lng + x / METERS_PER_DEGREE };
}

export function getStraightMeters(from: Point, to: Point): number {
  return Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

/** Returns how far along the segment, from 0 to 1, its nearest point to `point` lies. */
export function projectOntoSegment(point: Point, from: Point, to: Point): number {
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  const dotProduct = (point.x - from.x) * deltaX + (point.y - from.y) * deltaY;
  return dotProduct <= 0 ? 0 : Math.min(1, dotProduct / (deltaX ** 2 + deltaY ** 2));
}
