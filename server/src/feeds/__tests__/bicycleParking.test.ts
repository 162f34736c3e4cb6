import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { getDistanceMeters, SERVICE_AREA } from '../../lib/geo.ts';
import { RACK_COVERAGE_RADIUS_METERS, readBicycleParkingFeed } from '../dataMall/bicycleParking.ts';
import { UpstreamError } from '../upstream.ts';

const ROW = {
  Description: 'LIBRARY',
  Latitude: 1.3,
  Longitude: 103.8,
  RackType: 'NLB_RACKS',
  RackCount: 10,
  ShelterIndicator: 'Y',
};

function readRacks(fetchRows, point = { lat: 1.3, lng: 103.8 }) {
  const cache = { read: ({ fetchValue }) => fetchValue() };
  return readBicycleParkingFeed({ cache, dataMall: { fetchRows } }, point);
}

describe('readBicycleParkingFeed', () => {
  it('falls back to the v2 endpoint when v3 is not found', async () => {
    const fetchRows = vi
      .fn()
      .mockRejectedValueOnce(new UpstreamError('notFound', 'status 404'))
      .mockResolvedValue([ROW]);

    expect(await readRacks(fetchRows)).toHaveLength(1);
    expect(fetchRows.mock.lastCall[0]).toBe('BicycleParkingv2');
  });

  it('continues after a full page', async () => {
    const fetchRows = vi.fn().mockResolvedValueOnce(Array(500).fill(ROW)).mockResolvedValue([ROW]);

    expect(await readRacks(fetchRows)).toHaveLength(501);
  });

  it('queries a circle that contains the coverage radius of any point', async () => {
    const points = fc.record({
      lat: fc.double({ min: SERVICE_AREA.south, max: SERVICE_AREA.north, noNaN: true }),
      lng: fc.double({ min: SERVICE_AREA.west, max: SERVICE_AREA.east, noNaN: true }),
    });
    const property = fc.asyncProperty(points, async (point) => {
      const fetchRows = vi.fn().mockResolvedValue([]);
      await readRacks(fetchRows, point);
      const { Lat, Long, Dist } = fetchRows.mock.lastCall[1];
      const offsetMeters = getDistanceMeters(point, { lat: Number(Lat), lng: Number(Long) });

      expect(offsetMeters + RACK_COVERAGE_RADIUS_METERS).toBeLessThanOrEqual(Number(Dist) * 1000);
    });
    await fc.assert(property, { seed: 1 });
  });
});
