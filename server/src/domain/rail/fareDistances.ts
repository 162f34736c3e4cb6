import { getDistanceMeters } from '../../lib/geo.ts';
import type { FareDistanceRow } from './railTables.ts';
import type { Station } from './stations.ts';
import { findTrackPath, TRACKS } from './tracks.ts';

/** The median ratio of LTA's fare distance to the straight lines between the stations passed. */
const TRACK_CURVATURE_FACTOR = 1.06;

export interface FareDistance {
  distanceMeters: number;
  discountCents: number;
  isEstimate: boolean;
}

export function getStationPairKey(stationCode: string, otherStationCode: string): string {
  return [stationCode, otherStationCode].sort().join('/');
}

function estimateDistance(from: Station, to: Station): FareDistance {
  const path = findTrackPath(TRACKS, from, to, getDistanceMeters);
  if (!path) throw new RangeError(`No track connects from=${from.code} and to=${to.code}`);
  const distanceMeters = Math.round(path.cost * TRACK_CURVATURE_FACTOR);
  return { distanceMeters, discountCents: 0, isEstimate: true };
}

/** The distance that LTA charges between two stations, which does not depend on the route. */
export class FareDistances {
  private readonly distancesByPair: Map<string, FareDistance>;

  constructor(rows: readonly FareDistanceRow[]) {
    this.distancesByPair = new Map(
      rows.map((row) => [
        getStationPairKey(row.from_station_code, row.to_station_code),
        {
          distanceMeters: row.distance_meters,
          discountCents: row.discount_cents,
          isEstimate: false,
        },
      ]),
    );
  }

  getDistance(from: Station, to: Station): FareDistance {
    const key = getStationPairKey(from.code, to.code);
    const distance = this.distancesByPair.get(key) ?? estimateDistance(from, to);
    this.distancesByPair.set(key, distance);
    return distance;
  }
}
