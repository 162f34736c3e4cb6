import { getDistanceMeters } from '../../lib/geo.ts';
import type { FareDistanceRow } from './railTables.ts';
import type { Station } from './stations.ts';
import { findTrackPath, TRACKS } from './tracks.ts';

/** The median ratio of LTA's fare distance to the straight lines between the stations passed. */
const TRACK_CURVATURE_FACTOR = 1.07;

export interface FareDistance {
  distanceMeters: number;
  discountCents: number;
  isEstimate: boolean;
}

export function getStationPairKey(stationCode: string, otherStationCode: string): string {
  return [stationCode, otherStationCode].sort().join('/');
}

function estimateDistanceMeters(from: Station, to: Station): number {
  const lengthMeters = findTrackPath(TRACKS, from, to)?.lengthMeters ?? getDistanceMeters(from, to);
  return Math.round(lengthMeters * TRACK_CURVATURE_FACTOR);
}

/** The distance that LTA charges between two stations, which does not depend on the route. */
export class FareDistances {
  private readonly rowsByPair: Map<string, FareDistanceRow>;

  constructor(rows: readonly FareDistanceRow[]) {
    this.rowsByPair = new Map(
      rows.map((row) => [getStationPairKey(row.from_station_code, row.to_station_code), row]),
    );
  }

  getDistance(from: Station, to: Station): FareDistance {
    const row = this.rowsByPair.get(getStationPairKey(from.code, to.code));
    return {
      distanceMeters: row?.distance_meters ?? estimateDistanceMeters(from, to),
      discountCents: row?.discount_cents ?? 0,
      isEstimate: !row,
    };
  }
}
