import { indexFootpaths, type FootpathIndex } from '../../planner/timetable.ts';
import { NO_WALK, type Footpath, type StopIndex, type Walk } from '../../planner/types.ts';
import { getInterchangeSeconds } from '../rail/interchanges.ts';
import type { StationExits } from '../rail/railRepository.ts';
import { findStation, STATIONS } from '../rail/stations.ts';
import { listWalkExits } from './stopFinder.ts';
import type { StopTable } from './stopTable.ts';
import type { TransferRow } from './transferRepository.ts';
import { createWalk } from './walking.ts';

function toWalk(row: TransferRow, exits: StationExits): Walk {
  const station = findStation(row.to_code);
  const exit = station && listWalkExits(station, exits).find(({ name }) => name === row.exit_name);
  return createWalk({ meters: row.distance_meters, isStation: station !== undefined, exit });
}

/** Indexes the changes at one bus stop, along the streets and inside a station. */
export function buildTransfers(
  stopTable: StopTable,
  transfers: TransferRow[],
  exits: StationExits,
): FootpathIndex {
  const footpaths = Array.from({ length: stopTable.stopCount }, (): Footpath[] => []);
  const addFootpath = (from: StopIndex, to: StopIndex, walk: Walk): void => {
    footpaths[from]?.push({ stop: to, ...walk });
  };

  for (const { code } of stopTable.busStops) {
    const stop = stopTable.getIndex(code);
    addFootpath(stop, stop, NO_WALK);
  }

  for (const row of transfers) {
    const walk = toWalk(row, exits);
    const from = stopTable.getIndex(row.from_stop_code);
    for (const to of stopTable.listIndexes(row.to_code)) {
      addFootpath(from, to, walk);
      addFootpath(to, from, walk);
    }
  }

  for (const { codes } of STATIONS) {
    for (const fromCode of codes) {
      for (const toCode of codes) {
        const walk = { seconds: getInterchangeSeconds(fromCode, toCode), meters: 0 };
        addFootpath(stopTable.getIndex(fromCode), stopTable.getIndex(toCode), walk);
      }
    }
  }
  return indexFootpaths(footpaths);
}
