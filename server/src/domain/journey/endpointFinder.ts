import { uniqueBy } from '../../lib/collections.ts';
import type { FootpathIndex } from '../../planner/timetable.ts';
import { NO_WALK, type Footpath, type Pattern } from '../../planner/types.ts';
import type { Coordinates } from '../../schemas/common.ts';
import type { BusNetwork } from '../bus/busNetwork.ts';
import { findNearestStation, type Station } from '../rail/stations.ts';
import type { StopFinder } from './stopFinder.ts';
import type { StopTable } from './stopTable.ts';
import { createWalk } from './walking.ts';

/** A location this close to a stop is that stop, and needs no walk. */
const AT_STATION_METERS = 50;
const AT_BUS_STOP_METERS = 10;

const USUAL_MAX_WALK_METERS = 1200;
/** For a location with no stop within the requested distance. */
const MAX_REMOTE_WALK_METERS = 3000;

export function findStationAt(location: Coordinates): Station | undefined {
  return findNearestStation(location, AT_STATION_METERS);
}

/** Connects the origin or the destination of a journey to the planner's stops. */
export class EndpointFinder {
  constructor(
    private readonly busNetwork: BusNetwork,
    private readonly stopTable: StopTable,
    private readonly stopFinder: StopFinder,
    private readonly transfers: FootpathIndex,
  ) {}

  /** A journey by train alone from a station starts at that station, never at its neighbor. */
  listFootpaths(
    location: Coordinates,
    mode?: Pattern['mode'],
    maxMeters = USUAL_MAX_WALK_METERS,
  ): Footpath[] {
    const stationCodes = findStationAt(location)?.codes ?? [];
    const platforms = stationCodes.map((code) => this.createEmptyFootpath(code));
    if (mode === 'mrt' && platforms.length > 0) return platforms;

    const busStops = this.busNetwork.stopIndex
      .listNearest(location, { radiusMeters: AT_BUS_STOP_METERS })
      .map(({ item }) => this.createEmptyFootpath(item.code));
    const exitWalks = platforms.flatMap(({ stop }) => this.transfers.byStop[stop] ?? []);
    const footpaths = [
      ...platforms,
      ...busStops,
      ...exitWalks,
      ...this.listStreetWalks(location, maxMeters),
    ];
    return uniqueBy(footpaths, ({ stop }) => stop);
  }

  private createEmptyFootpath(code: string): Footpath {
    return { stop: this.stopTable.getIndex(code), ...NO_WALK };
  }

  private listStreetWalks(location: Coordinates, maxMeters: number): Footpath[] {
    const nearWalks = this.stopFinder.listStopWalks(location, maxMeters);
    const walks =
      nearWalks.length > 0
        ? nearWalks
        : this.stopFinder.listStopWalks(location, MAX_REMOTE_WALK_METERS);
    return walks.flatMap((walk) => {
      const { seconds, meters, exit } = createWalk(walk);
      return this.stopTable.listIndexes(walk.code).map((stop) => ({ stop, seconds, meters, exit }));
    });
  }
}
