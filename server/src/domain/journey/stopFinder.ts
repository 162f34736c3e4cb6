import { uniqueBy } from '../../lib/collections.ts';
import { getDistanceMeters } from '../../lib/geo.ts';
import type { WalkExit } from '../../planner/types.ts';
import type { WalkNetwork, WalkTargets } from '../../routing/streets/walkNetwork.ts';
import type { Coordinates } from '../../schemas/common.ts';
import type { BusStop } from '../bus/types.ts';
import type { StationExits } from '../rail/railRepository.ts';
import { STATIONS, type Station } from '../rail/stations.ts';

/** A walk to a bus stop, or through an exit to a station's platforms. */
export interface StopWalk {
  code: string;
  isStation: boolean;
  meters: number;
  exit?: WalkExit;
}

/** Where a stop meets the street. `meters` is the rest of the way, inside the station. */
type Entrance = StopWalk & Coordinates;

export function listWalkExits(station: Station, exits: StationExits): WalkExit[] {
  return (exits.get(station.code) ?? []).flatMap(({ name, coordinates }) =>
    coordinates ? { ...coordinates, name, station } : [],
  );
}

function listStationEntrances(station: Station, exits: StationExits): Entrance[] {
  const { code, lat, lng } = station;
  const entrances = listWalkExits(station, exits).map((exit) => {
    const meters = Math.round(getDistanceMeters(exit, station));
    return { lat: exit.lat, lng: exit.lng, code, isStation: true, meters, exit };
  });
  return entrances.length > 0 ? entrances : [{ lat, lng, code, isStation: true, meters: 0 }];
}

/** Finds the bus stops and stations around a point by following footpaths. */
export class StopFinder {
  private readonly entrances: WalkTargets<Entrance>;

  constructor(
    private readonly walkNetwork: WalkNetwork,
    busStops: readonly BusStop[],
    exits: StationExits,
  ) {
    this.entrances = walkNetwork.indexTargets([
      ...busStops.map(({ lat, lng, code }) => ({ lat, lng, code, isStation: false, meters: 0 })),
      ...STATIONS.flatMap((station) => listStationEntrances(station, exits)),
    ]);
  }

  /** Lists the shortest walk to each stop that has an entrance within `maxMeters`, nearest first. */
  listStopWalks(origin: Coordinates, maxMeters: number): StopWalk[] {
    const walks = this.walkNetwork
      .listReachable(origin, this.entrances, maxMeters)
      .map(({ item: { code, isStation, meters, exit }, distanceMeters }) => ({
        code,
        isStation,
        meters: distanceMeters + meters,
        exit,
      }))
      .sort((left, right) => left.meters - right.meters);
    return uniqueBy(walks, ({ code }) => code);
  }
}
