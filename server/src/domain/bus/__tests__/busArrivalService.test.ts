import { describe, expect, it } from 'vitest';
import { buildArrivalSlot, buildBusContext, HOLIDAY_DATE } from '../../../../test/builders/bus.ts';

const stopCodes = ['10001', '20001', '30001'];
const loop = { stopCodes: ['10001', '20001', '30001', '20001', '10001'], loopName: 'Road 30001' };

function getArrivals(stopCode, options) {
  return buildBusContext(options).services.busArrivals.getArrivals(stopCode);
}

describe('service status', () => {
  it('is noEstimate for a running service that the feed omits', async () => {
    const { services } = await getArrivals('20001', { patterns: [{ stopCodes }] });

    expect(services[0].status).toBe('noEstimate');
  });

  it('is operating when there is an estimate outside the published hours', async () => {
    const { services } = await getArrivals('20001', {
      patterns: [{ stopCodes, weekday: ['06:00', '09:00'] }],
      feedServices: [{ ServiceNo: '14', NextBus: buildArrivalSlot() }],
    });

    expect(services[0].status).toBe('operating');
  });

  it('uses the previous service day after midnight', async () => {
    const { services } = await getArrivals('20001', {
      patterns: [{ stopCodes, weekday: ['05:05', '24:40'], saturday: null }],
      time: '2027-01-09T00:20:00+08:00',
    });

    expect(services[0]).toMatchObject({ status: 'noEstimate', lastBus: '0040' });
  });

  it('names the next day of operation of a Sunday-only service', async () => {
    const { services } = await getArrivals('20001', {
      patterns: [{ stopCodes, weekday: null, sunday: ['08:04', '16:35'] }],
    });

    expect(services[0]).toMatchObject({
      status: 'notOperating',
      nextFirstBusIso: '2027-01-10T08:04:00+08:00',
    });
  });

  it('has no next first bus for a service with no times on any day', async () => {
    const { services } = await getArrivals('20001', { patterns: [{ stopCodes, weekday: null }] });

    expect(services[0].nextFirstBusIso).toBeNull();
  });
});

describe('first and last bus', () => {
  it('uses Sunday times on a public holiday', async () => {
    const { services } = await getArrivals('20001', {
      patterns: [{ stopCodes, sunday: ['07:00', '22:00'] }],
      time: `${HOLIDAY_DATE}T12:00:00+08:00`,
    });

    expect(services[0]).toMatchObject({ firstBus: '0700', lastBus: '2200' });
  });

  it('ignores the times of a terminating arrival', async () => {
    const { services } = await getArrivals('10001', {
      patterns: [
        { stopCodes, weekday: ['05:30', '23:45'] },
        { direction: 2, stopCodes: stopCodes.toReversed(), weekday: ['06:41', '25:15'] },
      ],
    });

    expect(services[0].lastBus).toBe('2345');
  });

  it('marks a service that only sets down', async () => {
    const { services } = await getArrivals('30001', { patterns: [{ stopCodes }] });

    expect(services[0].endsHere).toBe(true);
  });
});

describe('estimates', () => {
  const firstVisit = buildArrivalSlot({ DestinationCode: '10001' });
  const secondVisit = buildArrivalSlot({ DestinationCode: '10001', VisitNumber: '2' });
  const feedServices = [{ ServiceNo: '14', NextBus: firstVisit, NextBus2: secondVisit }];

  it('give the two visits of a loop different destinations', async () => {
    const { next } = await getArrivals('20001', { patterns: [loop], feedServices });

    expect(next.map(({ destinationName }) => destinationName)).toEqual([
      'Road 30001',
      'Stop 10001',
    ]);
  });

  it('omit a bus that ends its loop at the stop', async () => {
    const { next } = await getArrivals('10001', { patterns: [loop], feedServices });

    expect(next.map(({ visitNumber }) => visitNumber)).toEqual([1]);
  });

  it('include a service that is newer than the imported routes', async () => {
    const { next } = await getArrivals('20001', {
      patterns: [{ stopCodes }],
      feedServices: [{ ServiceNo: '999', NextBus: buildArrivalSlot() }],
    });

    expect(next).toMatchObject([{ serviceNo: '999', destinationName: 'Stop 30001' }]);
  });
});
