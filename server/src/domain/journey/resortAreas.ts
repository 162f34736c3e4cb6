import { isInBoundingBox, type BoundingBox } from '../../lib/geo.ts';
import type { Coordinates } from '../../schemas/common.ts';

/** An area whose usual link to the MRT is privately run, and so is absent from LTA's data. */
export type ResortArea = 'sentosa' | 'mandai';

const AREA_BOXES: (BoundingBox & { area: ResortArea })[] = [
  { area: 'sentosa', west: 103.805, south: 1.236, east: 103.849, north: 1.2605 },
  { area: 'mandai', west: 103.778, south: 1.398, east: 103.798, north: 1.411 },
];

function findResortArea(point: Coordinates): ResortArea | undefined {
  return AREA_BOXES.find((box) => isInBoundingBox(point, box))?.area;
}

/** Finds the resort area that contains `to` but not `from`. */
export function findEnteredResortArea(from: Coordinates, to: Coordinates): ResortArea | undefined {
  const area = findResortArea(to);
  return area === findResortArea(from) ? undefined : area;
}
