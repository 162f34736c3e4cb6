import type { Coordinates } from '../../lib/apiSchema.generated';

/** Near the equator, this holds for longitude as well as latitude. */
const METERS_PER_DEGREE = 111_200;

/** Botanic Gardens station: near the middle of the island, and within reach of bus stops. */
export const ISLAND_CENTER: Coordinates = { lat: 1.3224, lng: 103.8161 };
const ISLAND_RADIUS_METERS = 30_000;

export function isWithin(radiusMeters: number, from: Coordinates, to: Coordinates): boolean {
  return Math.hypot(to.lat - from.lat, to.lng - from.lng) * METERS_PER_DEGREE <= radiusMeters;
}

export function isOnIsland(position: Coordinates): boolean {
  return isWithin(ISLAND_RADIUS_METERS, ISLAND_CENTER, position);
}

/** Returns the opposite corners of the square that encloses a circle. */
export function listCorners({ lat, lng }: Coordinates, radiusMeters: number): Coordinates[] {
  const degrees = radiusMeters / METERS_PER_DEGREE;
  return [-degrees, degrees].map((offset) => ({ lat: lat + offset, lng: lng + offset }));
}

/** Rounds to about 11 m, so that jitter in a position causes no new request. */
export function roundPosition({ lat, lng }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(4)), lng: Number(lng.toFixed(4)) };
}
