import { SpatialIndex } from '../../lib/geo.ts';
import type { BilingualName, Coordinates } from '../../schemas/common.ts';
import type { Region } from '../../schemas/region.ts';

export const REGION_NAMES: Record<Region, BilingualName> = {
  north: { name: 'the north', nameZh: '北部' },
  south: { name: 'the south', nameZh: '南部' },
  east: { name: 'the east', nameZh: '东部' },
  west: { name: 'the west', nameZh: '西部' },
  central: { name: 'the central region', nameZh: '中部' },
};

/** The feeds give no region boundaries, so a point takes the region of the nearest town here. */
const TOWNS = new SpatialIndex<Coordinates & { name: string; region: Region }>([
  { name: 'Woodlands', region: 'north', lat: 1.437, lng: 103.786 },
  { name: 'Yishun', region: 'north', lat: 1.429, lng: 103.835 },
  { name: 'Seletar', region: 'north', lat: 1.4, lng: 103.88 },
  { name: 'Queenstown', region: 'south', lat: 1.295, lng: 103.8 },
  { name: 'Orchard', region: 'south', lat: 1.304, lng: 103.832 },
  { name: 'Marina Bay', region: 'south', lat: 1.281, lng: 103.855 },
  { name: 'Geylang', region: 'east', lat: 1.316, lng: 103.89 },
  { name: 'Hougang', region: 'east', lat: 1.366, lng: 103.892 },
  { name: 'Tampines', region: 'east', lat: 1.353, lng: 103.945 },
  { name: 'Clementi', region: 'west', lat: 1.315, lng: 103.765 },
  { name: 'Choa Chu Kang', region: 'west', lat: 1.385, lng: 103.744 },
  { name: 'Boon Lay', region: 'west', lat: 1.339, lng: 103.706 },
  { name: 'Ang Mo Kio', region: 'central', lat: 1.37, lng: 103.849 },
  { name: 'Toa Payoh', region: 'central', lat: 1.333, lng: 103.847 },
  { name: 'MacRitchie', region: 'central', lat: 1.345, lng: 103.82 },
]);

export function findRegion(point: Coordinates): Region | undefined {
  return TOWNS.listNearest(point, { maxCount: 1 })[0]?.item.region;
}
