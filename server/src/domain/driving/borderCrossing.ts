import { minBy } from '../../lib/aggregates.ts';
import { getDistanceMeters } from '../../lib/geo.ts';
import { isInSingapore } from '../../lib/singaporeBorder.ts';
import type { NamedLocation } from '../../schemas/common.ts';
import { CHECKPOINTS } from '../checkpoint/checkpoints.ts';

const CROSSINGS: NamedLocation[] = [
  { ...CHECKPOINTS.woodlands, name: 'Woodlands Checkpoint', nameZh: '兀兰关卡' },
  { ...CHECKPOINTS.tuas, name: 'Tuas Checkpoint', nameZh: '大士关卡' },
].map(({ name, nameZh, lat, lng }) => ({ name, nameZh, lat, lng }));

/** The speed model covers Singapore only, so the nearer checkpoint replaces a place in Johor. */
export function limitToSingapore(location: NamedLocation): NamedLocation {
  if (isInSingapore(location)) return location;
  return minBy(CROSSINGS, (crossing) => getDistanceMeters(crossing, location)) ?? location;
}
