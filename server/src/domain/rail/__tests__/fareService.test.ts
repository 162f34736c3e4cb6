import { describe, expect, it } from 'vitest';
import { HOLIDAY_MONDAY, railCalendar } from '../../../../test/builders/rail.ts';
import { getTimeAtMinute } from '../../../lib/singaporeTime.ts';
import { FareDistances } from '../fareDistances.ts';
import { FareService } from '../fareService.ts';

const FRIDAY = '2027-01-08';
const NOON_MINUTE = 12 * 60;

const distanceRows = [
  ['EW8', 'EW12', 4800, 0],
  ['CC8', 'EW12', 3000, 0],
  ['EW11', 'EW10', 1100, 0],
  ['NS17', 'NS19', 2100, 4],
].map(([from_station_code, to_station_code, distance_meters, discount_cents]) => ({
  from_station_code,
  to_station_code,
  distance_meters,
  discount_cents,
}));
const fares = new FareService(new FareDistances(distanceRows), railCalendar);

/** Each ride takes ten minutes. */
function buildTimes({ minute = NOON_MINUTE, date = FRIDAY }) {
  return {
    boardTime: getTimeAtMinute(date, minute),
    alightTime: getTimeAtMinute(date, minute + 10),
  };
}

function buildTrainRide(fromCode, toCode, time = {}) {
  return { mode: 'mrt', fromCode, toCode, ...buildTimes(time) };
}

function buildBusRide(distanceMeters, { serviceNo = '30', category = 'TRUNK', ...time } = {}) {
  return { mode: 'bus', serviceNo, category, distanceMeters, ...buildTimes(time) };
}

function getFareCents(...rides) {
  return fares.priceJourney(rides).fareCents;
}

describe('station-pair fares', () => {
  it('are the same in either direction and by any station code', () => {
    expect(fares.priceStationPair('DT14', 'CC9', FRIDAY)).toMatchObject({
      fareCents: 162,
      isEstimate: false,
    });
  });

  it('change on the date of a revision', () => {
    expect(fares.priceStationPair('EW8', 'EW12', '2026-12-25').fareCents).toBe(149);
    expect(fares.priceStationPair('EW8', 'EW12', '2026-12-26').fareCents).toBe(162);
  });

  it("deduct the pair's discount", () => {
    expect(fares.priceStationPair('NS17', 'NS19', FRIDAY).fareCents).toBe(136);
    expect(getFareCents(buildTrainRide('NS17', 'NS19'))).toBe(136);
  });

  it('are estimated along the network for a pair without a distance', () => {
    expect(fares.priceStationPair('CG2', 'EW33', FRIDAY)).toMatchObject({
      fareCents: 270,
      isEstimate: true,
    });
  });
});

describe('bus fares', () => {
  it.each([
    ['TRUNK', 3200, 140],
    ['TRUNK', 3300, 151],
    ['TRUNK', 40_200, 269],
    ['TRUNK', 60_000, 270],
    ['FEEDER', 6000, 140],
    ['EXPRESS', 3300, 251],
    ['CITY_LINK', 3300, 251],
    [null, 3300, 151],
  ])('charge a %s ride of %i m %i cents', (category, distanceMeters, expectedCents) => {
    expect(getFareCents(buildBusRide(distanceMeters, { category }))).toBe(expectedCents);
  });
});

describe('the pre-peak discount', () => {
  it.each([
    ['at 07:44 on a weekday', { minute: 7 * 60 + 44 }, 112],
    ['at 07:45 on a weekday', { minute: 7 * 60 + 45 }, 162],
    ['at 07:00 on a public holiday', { minute: 7 * 60, date: HOLIDAY_MONDAY }, 162],
    ["at 00:10 on the previous day's last train", { minute: 10 }, 162],
  ])('prices a tap in %s', (_description, time, expectedCents) => {
    expect(getFareCents(buildTrainRide('EW8', 'EW12', time))).toBe(expectedCents);
  });

  it('is at most what the rail stage adds to the fare', () => {
    const rides = [
      buildBusRide(1000, { minute: 7 * 60 }),
      buildTrainRide('EW8', 'EW12', { minute: 7 * 60 + 15 }),
    ];

    expect(fares.priceJourney(rides)).toMatchObject({ fareCents: 140, prePeakDiscountCents: 32 });
  });
});

describe('transfers', () => {
  const getTimeAfterWait = (waitMinutes) => ({ minute: NOON_MINUTE + 10 + waitMinutes });
  const buildBusRides = (rideCount, intervalMinutes) =>
    Array.from({ length: rideCount }, (_, index) =>
      buildBusRide(100, {
        serviceNo: String(index),
        minute: NOON_MINUTE + index * intervalMinutes,
      }),
    );

  it('price a change of trains by the two end stations', () => {
    expect(
      getFareCents(
        buildTrainRide('CC8', 'CC9'),
        buildTrainRide('EW8', 'EW12', getTimeAfterWait(3)),
      ),
    ).toBe(140);
  });

  it.each([
    [45, 172],
    [46, 140 + 162],
  ])('price a train %i minutes after a bus at %i cents', (waitMinutes, expectedCents) => {
    const train = buildTrainRide('EW8', 'EW12', getTimeAfterWait(waitMinutes));

    expect(getFareCents(buildBusRide(1000), train)).toBe(expectedCents);
  });

  it.each([
    [15, 172],
    [16, 162 + 140],
  ])('price a %i-minute walk between stations at %i cents', (waitMinutes, expectedCents) => {
    const train = buildTrainRide('EW11', 'EW10', getTimeAfterWait(waitMinutes));

    expect(getFareCents(buildTrainRide('EW8', 'EW12'), train)).toBe(expectedCents);
  });

  it('start a new journey on reboarding the same service', () => {
    expect(getFareCents(buildBusRide(1000), buildBusRide(1000, getTimeAfterWait(5)))).toBe(280);
  });

  it('are limited to five in a journey', () => {
    expect(getFareCents(...buildBusRides(6, 15))).toBe(140);
    expect(getFareCents(...buildBusRides(7, 15))).toBe(280);
  });

  it('are limited to two hours from the first boarding', () => {
    expect(getFareCents(...buildBusRides(4, 40))).toBe(140);
    expect(getFareCents(...buildBusRides(4, 41))).toBe(280);
  });
});
