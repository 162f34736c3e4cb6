import { describe, expect, it } from 'vitest';
import { createFeatureOsmSource } from '../../../../dev/sample/featureOsmSource.ts';
import { decodePolyline } from '../../../lib/polyline.ts';
import { findLegPolylines } from '../shuttleLegs.ts';
import { readShuttleRoads } from '../shuttleRoads.ts';

const START = { lat: 1.3, lng: 103.77 };
const CORNER = { lat: 1.3, lng: 103.775 };
const END = { lat: 1.305, lng: 103.775 };

async function findLegs({
  points = [START, CORNER, END],
  stops = [START, END],
  network = 'NUS ISB',
}) {
  const feature = {
    geometry: { type: 'LineString', coordinates: points.map(({ lat, lng }) => [lng, lat]) },
    properties: { route: 'bus', ref: 'A1', network },
  };
  const roadsByRouteId = await readShuttleRoads(createFeatureOsmSource([feature]));
  return findLegPolylines(roadsByRouteId.get('A1'), stops)?.map(decodePolyline);
}

describe('shuttle legs', () => {
  it('follows the roads in calling order when the relation is reversed', async () => {
    expect(await findLegs({ points: [END, CORNER, START] })).toEqual([[START, CORNER, END]]);
  });

  it('ignores a route with the same ref in another network', async () => {
    expect(await findLegs({ network: 'Causeway Link' })).toBeUndefined();
  });

  it('rejects a relation that is far from a stop', async () => {
    expect(await findLegs({ stops: [START, { lat: 1.35, lng: 103.7 }] })).toBeUndefined();
  });
});
