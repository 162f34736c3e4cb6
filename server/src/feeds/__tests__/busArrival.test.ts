import { describe, expect, it } from 'vitest';
import { buildArrivalSlot } from '../../../test/builders/bus.ts';
import { fetchReportedBuses } from '../dataMall/busArrival.ts';

function parseServices(Services) {
  return fetchReportedBuses({ fetchBody: async () => ({ Services }) }, '10001');
}

function parseSlot(overrides) {
  return parseServices([{ ServiceNo: '14', NextBus: buildArrivalSlot(overrides) }]);
}

describe('fetchReportedBuses', () => {
  it('skips an unused slot', async () => {
    expect(await parseSlot({ EstimatedArrival: '' })).toEqual([]);
  });

  it('gives no position to a bus at "0.0"', async () => {
    const [bus] = await parseSlot({ Latitude: '0.0', Longitude: '0.0' });

    expect(bus).not.toHaveProperty('lat');
  });

  it('keeps an estimate whose load is an unknown value', async () => {
    expect(await parseSlot({ Load: 'FULL' })).toMatchObject([{ load: null, deck: 'DD' }]);
  });

  it('keeps the other services when one row is malformed', async () => {
    const buses = await parseServices([
      { ServiceNo: 7 },
      { ServiceNo: '14', NextBus: buildArrivalSlot() },
    ]);

    expect(buses).toMatchObject([{ serviceNo: '14' }]);
  });
});
