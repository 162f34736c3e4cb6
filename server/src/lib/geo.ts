import { around, distance } from 'geokdbush';
import KDBush from 'kdbush';
import type { Coordinates } from '../schemas/common.ts';

export interface BoundingBox {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** Singapore and the Johor Bahru stops of its cross-border buses. */
export const SERVICE_AREA = { west: 103.56, south: 1.15, east: 104.13, north: 1.51 };

/** So near the equator, this holds for longitude as well as latitude, to within 0.1%. */
export const METERS_PER_DEGREE = 111_195;

export function isInBoundingBox({ lat, lng }: Coordinates, box: BoundingBox): boolean {
  return lat >= box.south && lat <= box.north && lng >= box.west && lng <= box.east;
}

export function isInServiceArea(point: Coordinates): boolean {
  return isInBoundingBox(point, SERVICE_AREA);
}

export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  return distance(from.lng, from.lat, to.lng, to.lat) * 1000;
}

export interface Neighbor<Item> {
  item: Item;
  distanceMeters: number;
}

interface NearestOptions<Item> {
  maxCount?: number;
  radiusMeters?: number;
  filter?: (item: Item) => boolean;
}

/** A static nearest-neighbor index by straight-line distance. */
export class SpatialIndex<Item extends Coordinates> {
  private readonly tree: KDBush;

  constructor(private readonly items: readonly Item[]) {
    this.tree = new KDBush(items.length);
    for (const { lat, lng } of items) this.tree.add(lng, lat);
    this.tree.finish();
  }

  listNearest(center: Coordinates, options: NearestOptions<Item>): Neighbor<Item>[] {
    const { maxCount, radiusMeters = Infinity, filter } = options;
    const getItem = (index: number): Item => this.items[index] as Item;
    const predicate = filter && ((index: number): boolean => filter(getItem(index)));
    return around(this.tree, center.lng, center.lat, maxCount, radiusMeters / 1000, predicate)
      .map(getItem)
      .map((item) => ({ item, distanceMeters: Math.round(getDistanceMeters(center, item)) }));
  }
}
