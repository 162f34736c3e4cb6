import { describe, expect, it } from 'vitest';
import { getDistanceMeters } from '../../../lib/geo.ts';
import { ServiceCalendar } from '../../calendar/serviceCalendar.ts';
import { ShuttleEstimates } from '../shuttleEstimates.ts';
import { buildRoutePath } from '../shuttlePath.ts';

const HOLIDAY = '2027-01-11';

/** Three stops 1 km apart, which is 4 minutes at the assumed speed. */
const stops = ['First', 'Second', 'Third'].map((name, index) => ({
  name,
  lat: 1.3 + index * 0.009,
  lng: 103.8,
}));

function buildPath(timetableOverrides = {}) {
  const headways = [
    ['0800', 10],
    ['0900', 25],
  ];
  const weekday = { firstBus: '0800', lastBus: '1000', headways, ...timetableOverrides };
  return buildRoutePath({ id: 'X', stops, timetables: { weekday } });
}

function createEstimates(clockTime, date = '2027-01-08') {
  return new ShuttleEstimates(
    new ServiceCalendar([{ date: HOLIDAY, name: 'Holiday' }]),
    new Date(`${date}T${clockTime}+08:00`),
  );
}

function describeSecondStop(clockTime, timetableOverrides) {
  return createEstimates(clockTime).describeCall(buildPath(timetableOverrides).calls[1]);
}

function listEtas(clockTime) {
  return describeSecondStop(clockTime).etaIsos.map((etaIso) => etaIso.slice(11, 16));
}

describe('ShuttleEstimates', () => {
  it('adds the running time to each departure', () => {
    expect(listEtas('08:05')).toEqual(['08:14', '08:24', '08:34']);
  });

  it('changes the headway when its band starts', () => {
    expect(listEtas('08:50')).toEqual(['08:54', '09:04', '09:29']);
  });

  it('ends with the published last bus', () => {
    expect(listEtas('09:50')).toEqual(['09:54', '10:04']);
  });

  it('resumes on the next day with service, which a holiday is not', () => {
    expect(describeSecondStop('10:05')).toMatchObject({
      status: 'notOperating',
      nextFirstBusIso: '2027-01-12T08:04:00+08:00',
    });
  });

  it('operates without estimates when the headway is not known', () => {
    expect(describeSecondStop('09:00', { headways: undefined })).toMatchObject({
      status: 'operating',
      headwayMin: null,
      etaIsos: [],
    });
  });

  it('stops estimating late at night when the last bus is not known', () => {
    expect(describeSecondStop('22:30', { lastBus: undefined })).toMatchObject({
      status: 'mayHaveEnded',
      lastBus: null,
      etaIsos: [],
    });
  });

  it('has an estimate for as long as it operates with a known headway', () => {
    const services = ['21:55', '22:00', '22:03', '22:10'].map((clockTime) =>
      describeSecondStop(clockTime, { lastBus: undefined }),
    );

    for (const { status, etaIsos } of services) {
      expect(etaIsos.length > 0).toBe(status === 'operating');
    }
  });

  it('places a vehicle along the path at the assumed speed', () => {
    const { route, path } = buildPath();
    const vehicles = createEstimates('08:12').listVehicles(route, path);

    expect(vehicles.map((vehicle) => Math.round(getDistanceMeters(stops[0], vehicle)))).toEqual([
      500,
    ]);
  });

  it('has no vehicle between the end of one trip and the start of the next', () => {
    const { route, path } = buildPath();

    expect(createEstimates('08:09').listVehicles(route, path)).toEqual([]);
  });
});
