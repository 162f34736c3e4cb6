import { afterAll, describe, expect, it } from 'vitest';
import { getDistanceMeters } from '../../src/lib/geo.ts';
import { decodePolyline } from '../../src/lib/polyline.ts';
import { readReferenceJson } from '../islandFiles.ts';
import { startSharedTestServer } from '../testServer.ts';

const { services, close } = await startSharedTestServer();
afterAll(close);

const routes = services.campus.getNetworks().campuses.flatMap((campus) => campus.routes);

function getLengthMeters(polyline) {
  return decodePolyline(polyline).reduce(
    (sum, point, index, points) => sum + getDistanceMeters(points[index - 1] ?? point, point),
    0,
  );
}

describe.each(readReferenceJson('reference/campus-shuttles.json'))('shuttle $code', (expected) => {
  it('calls at the expected stops in order', () => {
    const { stops } = services.campus.routes.find(({ id }) => id === expected.code);
    const errors = expected.stops.map((stop, index) => getDistanceMeters(stop, stops[index]));

    expect(Math.max(...errors)).toBeLessThan(2);
  });

  it('has a path within 20% of the expected length', () => {
    const { polyline } = routes.find(({ routeId }) => routeId === expected.code);
    const ratio = getLengthMeters(polyline) / getLengthMeters(expected.polyline);
    console.info(`Shuttle ${expected.code}: path length ratio ${ratio.toFixed(2)}`);

    expect(Math.abs(ratio - 1)).toBeLessThan(0.2);
  });
});
