import type { Coordinates } from '../schemas/common.ts';

/** The middle of the Johor Strait as [lng, lat] from west to east, to about 500 m. */
// prettier-ignore
const NORTHERN_BORDER = [
  [103.57, 1.2], [103.605, 1.32], [103.63, 1.352], [103.65, 1.382], [103.665, 1.417],
  [103.68, 1.436], [103.7, 1.449], [103.715, 1.458], [103.73, 1.46], [103.745, 1.452],
  [103.76, 1.449], [103.769, 1.453], [103.79, 1.467], [103.81, 1.478], [103.835, 1.474],
  [103.86, 1.461], [103.885, 1.436], [103.9, 1.428], [103.94, 1.432], [103.97, 1.427],
  [104.0, 1.424], [104.03, 1.445], [104.07, 1.437], [104.095, 1.4], [104.1, 1.3],
] as const;

/** Singapore's southern islands are north of this latitude, and Batam is south of it. */
const SOUTHERN_LIMIT_DEGREES = 1.2;

/** Unlike `isInServiceArea`, this excludes Johor. */
export function isInSingapore({ lat, lng }: Coordinates): boolean {
  const eastIndex = NORTHERN_BORDER.findIndex(([borderLng]) => borderLng >= lng);
  const west = NORTHERN_BORDER[eastIndex - 1];
  const east = NORTHERN_BORDER[eastIndex];
  if (!west || !east) return false;
  const borderLat = west[1] + ((lng - west[0]) / (east[0] - west[0])) * (east[1] - west[1]);
  return lat >= SOUTHERN_LIMIT_DEGREES && lat <= borderLat;
}
