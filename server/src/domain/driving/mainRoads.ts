import { groupBy } from '../../lib/collections.ts';
import type { RoadSection } from '../../routing/streets/driveNetwork.ts';
import type { MainRoad } from '../../schemas/driving.ts';
import { getTotalMeters } from './driveTime.ts';

const MAX_ROAD_COUNT = 4;
const MIN_ROAD_METERS = 200;

/** Lists the named roads that carry most of a drive, in the order driven. */
export function listMainRoads(sections: RoadSection[]): MainRoad[] {
  const roads = [...groupBy(sections, ({ road }) => road.name)].flatMap(([name, roadSections]) => {
    const distanceM = Math.round(getTotalMeters(roadSections));
    if (!name || distanceM < MIN_ROAD_METERS) return [];
    // Only some ways of a road carry its Chinese name.
    const nameZh = roadSections.map(({ road }) => road.nameZh).find(Boolean);
    return { name, nameZh, distanceM };
  });
  const longestRoads = roads
    .toSorted((left, right) => right.distanceM - left.distanceM)
    .slice(0, MAX_ROAD_COUNT);
  return roads.filter((road) => longestRoads.includes(road));
}
