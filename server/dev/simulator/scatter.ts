import type { Coordinates } from '../../src/schemas/common.ts';
import { getSeededFraction } from './seededValues.ts';

/** Returns DataMall position fields up to `spreadDegrees` from `center` along each axis. */
export function scatterPosition(
  center: Coordinates,
  spreadDegrees: number,
  seed: string,
): { Latitude: number; Longitude: number } {
  const getOffset = (axis: string): number =>
    (2 * getSeededFraction(`${seed}:${axis}`) - 1) * spreadDegrees;
  return { Latitude: center.lat + getOffset('lat'), Longitude: center.lng + getOffset('lng') };
}
