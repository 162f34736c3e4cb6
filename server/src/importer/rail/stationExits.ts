import type { Place } from '../../domain/places/types.ts';
import type { StationExitRow } from '../../domain/rail/railTables.ts';
import { STATIONS } from '../../domain/rail/stations.ts';
import { minBy } from '../../lib/aggregates.ts';
import { groupBy, uniqueBy } from '../../lib/collections.ts';
import { getDistanceMeters, SpatialIndex } from '../../lib/geo.ts';
import type { Coordinates } from '../../schemas/common.ts';
import type { ImportSources } from '../importContext.ts';
import {
  listGtfsExits,
  listOsmExits,
  readExitFile,
  readOsmEntrances,
  type OsmEntrance,
} from './exitSources.ts';
import type { GtfsStop } from './gtfsStops.ts';

const SAME_ENTRANCE_RADIUS_METERS = 60;
const LANDMARK_RADIUS_METERS = 350;
const MAX_LANDMARK_COUNT = 5;

type LocatedExit = StationExitRow & Coordinates;

function isLocated(exit: StationExitRow): exit is LocatedExit {
  return exit.lat !== null && exit.lng !== null;
}

function findStepFreeAccess(
  exit: StationExitRow,
  entrances: SpatialIndex<OsmEntrance>,
): boolean | undefined {
  if (exit.has_lift) return true;
  if (!isLocated(exit)) return undefined;
  const [entrance] = entrances.listNearest(exit, {
    maxCount: 1,
    radiusMeters: SAME_ENTRANCE_RADIUS_METERS,
    filter: ({ name }) => name === exit.name,
  });
  return entrance?.item.isStepFree;
}

/** Lists the most prominent nearby landmarks for which `exit` is the nearest of `stationExits`. */
function listExitLandmarks(
  exit: StationExitRow,
  stationExits: readonly StationExitRow[],
  landmarks: SpatialIndex<Place>,
): string[] {
  if (!isLocated(exit)) return [];
  const locatedExits = stationExits.filter(isLocated);
  const names = landmarks
    .listNearest(exit, { radiusMeters: LANDMARK_RADIUS_METERS })
    .map(({ item }) => item)
    .filter((place) => minBy(locatedExits, (other) => getDistanceMeters(other, place)) === exit)
    .sort((left, right) => right.prominence - left.prominence)
    .map(({ name }) => name);
  return [...new Set(names)].slice(0, MAX_LANDMARK_COUNT);
}

/**
 * Takes each station's exits from the first source that has any: the operator's file, the GTFS
 * entrances, then OpenStreetMap. A station without listed landmarks gets nearby places.
 */
export async function readStationExits(
  { dataDirectory, readOsmElements }: Pick<ImportSources, 'dataDirectory' | 'readOsmElements'>,
  stops: readonly GtfsStop[],
  landmarks: readonly Place[],
): Promise<StationExitRow[]> {
  const fileExits = await readExitFile(dataDirectory);
  const entrances = await readOsmEntrances(readOsmElements);
  const sources = [fileExits, listGtfsExits(stops), listOsmExits(entrances)].map((exits) =>
    groupBy(exits, (exit) => exit.station_code),
  );
  const entranceIndex = new SpatialIndex(entrances);
  const landmarkIndex = new SpatialIndex(landmarks);

  return STATIONS.flatMap(({ code }) => {
    const source = sources.find((exitsByStation) => exitsByStation.has(code));
    const exits = uniqueBy(source?.get(code) ?? [], ({ name }) => name);
    const hasLandmarks = exits.some((exit) => exit.landmarks.length > 0);
    return exits.map((exit) => ({
      ...exit,
      is_step_free: findStepFreeAccess(exit, entranceIndex) ?? null,
      landmarks: hasLandmarks ? exit.landmarks : listExitLandmarks(exit, exits, landmarkIndex),
    }));
  });
}
