import type { Road } from '../../routing/streets/streetGraph.ts';
import type { OsmTags } from '../osm/osmSource.ts';

/** How one mode of travel reads OpenStreetMap tags. */
export interface Profile {
  /** Returns `undefined` for a way that the mode cannot use. */
  findRoad: (wayTags: OsmTags) => Road | undefined;
  isBlocked: (barrierTags: OsmTags) => boolean;
}

/** Most specific first. */
const FOOT_ACCESS_KEYS = ['foot', 'access'];
const CAR_ACCESS_KEYS = ['motorcar', 'motor_vehicle', 'vehicle', 'access'];

// prettier-ignore
const DENIED_ACCESS_VALUES = new Set([
  'no', 'private', 'permit', 'restricted', 'military', 'emergency', 'delivery', 'employees',
  'use_sidepath',
]);

// prettier-ignore
const WALKABLE_HIGHWAYS = new Set([
  'footway', 'path', 'pedestrian', 'steps', 'corridor', 'elevator', 'cycleway', 'track',
  'living_street', 'service', 'residential', 'unclassified', 'tertiary', 'tertiary_link',
  'secondary', 'secondary_link', 'primary', 'primary_link', 'trunk', 'trunk_link',
]);

/** Moving speeds at Saturday noon by `highway` value. Waiting at junctions is added per trip. */
const SPEEDS_KMH = new Map(
  Object.entries({
    motorway: 70,
    motorway_link: 45,
    trunk: 50,
    trunk_link: 35,
    primary: 40,
    primary_link: 30,
    secondary: 35,
    secondary_link: 28,
    tertiary: 30,
    tertiary_link: 25,
    unclassified: 26,
    residential: 23,
    living_street: 12,
    service: 14,
  }),
);

/** Other barriers, such as gates, are open unless an access tag closes them. */
const FOOT_BARRIERS = new Set(['fence', 'wall']);
const CAR_BARRIERS = new Set([
  ...FOOT_BARRIERS,
  'bollard',
  'block',
  'chain',
  'jersey_barrier',
  'cycle_barrier',
]);

/** Returns `undefined` when none of `keys` is tagged. */
function findAccessDenial(tags: OsmTags, keys: string[]): boolean | undefined {
  const value = keys.map((key) => tags[key]).find(Boolean);
  return value ? DENIED_ACCESS_VALUES.has(value) : undefined;
}

function isOneWay({ oneway, junction, highway }: OsmTags): boolean {
  if (oneway) return oneway === 'yes' || oneway === '-1';
  return highway === 'motorway' || junction === 'roundabout' || junction === 'circular';
}

function isGradeSeparated({ highway = '', tunnel, bridge }: OsmTags): boolean {
  return highway.startsWith('motorway') || tunnel === 'yes' || bridge === 'viaduct';
}

function getRoadNames(tags: OsmTags): Pick<Road, 'name' | 'nameZh'> {
  // A ramp is often named after the road that it leads to or from.
  if (tags.highway?.endsWith('_link')) return {};
  // Signs, and drivers in either language, call an expressway by its initials.
  if (tags.highway === 'motorway' && tags.ref) return { name: tags.ref };
  return { name: tags.name, nameZh: tags['name:zh'] };
}

export const WALK_PROFILE: Profile = {
  findRoad(tags) {
    if (!WALKABLE_HIGHWAYS.has(tags.highway ?? '')) return undefined;
    const isClosed = findAccessDenial(tags, FOOT_ACCESS_KEYS) ?? tags.motorroad === 'yes';
    return isClosed ? undefined : { costPerMeter: 1 };
  },
  isBlocked: (tags) =>
    findAccessDenial(tags, FOOT_ACCESS_KEYS) ?? FOOT_BARRIERS.has(tags.barrier ?? ''),
};

export const DRIVE_PROFILE: Profile = {
  findRoad(tags) {
    const speedKmh = SPEEDS_KMH.get(tags.highway ?? '');
    if (!speedKmh || tags.area === 'yes') return undefined;
    const isClosed = findAccessDenial(tags, CAR_ACCESS_KEYS) ?? tags.service === 'emergency_access';
    if (isClosed) return undefined;
    return {
      costPerMeter: 3600 / (speedKmh * 1000),
      isOneWay: isOneWay(tags),
      isGradeSeparated: isGradeSeparated(tags),
      ...getRoadNames(tags),
    };
  },
  isBlocked: (tags) =>
    findAccessDenial(tags, CAR_ACCESS_KEYS) ?? CAR_BARRIERS.has(tags.barrier ?? ''),
};
