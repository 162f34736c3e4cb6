import { describe, expect, it } from 'vitest';
import {
  buildBusPattern,
  buildFootpaths,
  buildTestTimetable,
  buildTrainPattern,
  buildWalk,
  formatJourney,
  toServiceTime,
} from '../../../test/builders/timetable.ts';
import { planJourneys } from '../planJourneys.ts';

function buildTiming(kind, earliestTime, deadline = '28:00') {
  return { kind, earliestTime: toServiceTime(earliestTime), deadline: toServiceTime(deadline) };
}

function listOptions(patterns, { from = { A: 0 }, to = { D: 0 }, transfers, ...request } = {}) {
  return planJourneys(buildTestTimetable(patterns, transfers), {
    access: buildFootpaths(from),
    egress: buildFootpaths(to),
    timing: buildTiming('departAt', '08:00'),
    ...request,
  }).map(formatJourney);
}

describe('bus times', () => {
  const bus = buildBusPattern('10', 'ABCD');

  it('waits half a headway', () => {
    expect(listOptions([bus])).toEqual(['08:00 10:A-D 08:20']);
  });

  it('runs faster at night', () => {
    const timing = buildTiming('departAt', '23:00');

    expect(listOptions([bus], { timing })).toEqual(['23:00 10:A-D 23:18']);
  });

  it('catches the last bus at its published time', () => {
    const timing = buildTiming('departAt', '23:29');

    expect(listOptions([bus], { timing })).toEqual(['23:29 10:A-D 23:43']);
  });

  it('keeps the published arrival of a last bus that is quicker than the usual run', () => {
    const lastTimes = Int32Array.from(['23:30', '23:32', '23:34', '23:36'], toServiceTime);
    const quickBus = buildBusPattern('10', 'ABCD', { lastTimes });
    const timing = buildTiming('departAt', '23:30');

    expect(listOptions([quickBus], { timing })).toEqual(['23:30 10:A-D 23:36']);
  });

  it('finds nothing after the last bus', () => {
    expect(listOptions([bus], { timing: buildTiming('departAt', '23:31') })).toEqual([]);
  });

  it('leaves just in time for a first bus that is a long way off', () => {
    const timing = buildTiming('departAt', '04:00');

    expect(listOptions([bus], { from: { A: 4 }, timing })).toEqual(['05:25 10:A-D 05:45']);
  });

  it('does not ride beyond the stop at which late trips end', () => {
    const lastTimes = Int32Array.from(['23:30', '23:35', '23:40', '22:00'], toServiceTime);
    const timing = buildTiming('departAt', '23:00');

    expect(listOptions([buildBusPattern('10', 'ABCD', { lastTimes })], { timing })).toEqual([]);
  });

  it('merges services that share a ride, which shortens the wait', () => {
    const buses = ['10', '16', '33', '40'].map((line) => buildBusPattern(line, 'ABCD'));

    expect(listOptions(buses)).toEqual(['08:00 10/16/33/40:A-D 08:17']);
  });

  it.each([
    ['takes a long detour', buildBusPattern('16', 'AEFGHD')],
    ['has stopped running', buildBusPattern('16', 'ABCD', { hours: ['06:00', '07:30'] })],
    ['costs more', buildBusPattern('16', 'ABCD', { hasSurcharge: true })],
  ])('does not merge a service that %s', (_, otherBus) => {
    expect(listOptions([bus, otherBus])[0]).toBe('08:00 10:A-D 08:20');
  });
});

describe('options', () => {
  const directBus = buildBusPattern('10', 'ABCD', { hopMinutes: 4 });
  const trains = [
    buildTrainPattern('EW', 'AE', ['08:01']),
    buildTrainPattern('NS', 'ED', ['08:07']),
  ];

  it('offers the fastest journey and a slower one without transfers', () => {
    expect(listOptions([directBus, ...trains])).toEqual([
      '08:00 EW:A-E NS:E-D 08:09',
      '08:00 10:A-D 08:17',
    ]);
  });

  it('puts the preferred kind of option first', () => {
    const [first] = listOptions([directBus, ...trains], { preference: 'fewestTransfers' });

    expect(first).toBe('08:00 10:A-D 08:17');
  });

  it('keeps to the requested mode', () => {
    expect(listOptions([directBus, ...trains], { mode: 'bus' })).toEqual(['08:00 10:A-D 08:17']);
  });

  it('offers a slower journey with much less walking', () => {
    const train = buildTrainPattern('EW', 'ED', ['08:07', '08:30']);

    expect(listOptions([directBus, train], { from: { A: 0, E: 6 } })).toEqual([
      '08:00 EW:E-D 08:09',
      '08:00 10:A-D 08:17',
    ]);
  });

  it('does not offer one service twice from different stops', () => {
    expect(listOptions([directBus], { from: { A: 1, B: 4 } })).toHaveLength(1);
  });

  it('leaves out an alternative that takes far longer', () => {
    const slowBus = buildBusPattern('10', 'ABCD', { hopMinutes: 15 });

    expect(listOptions([slowBus, ...trains])).toEqual(['08:00 EW:A-E NS:E-D 08:09']);
  });

  it('leaves out an express bus that saves only a short walk', () => {
    const train = buildTrainPattern('EW', 'AE', ['08:00'], { hopMinutes: 40 });
    const express = buildBusPattern('502', 'ED', {
      hopMinutes: 1,
      headwayMinutes: 2,
      hasSurcharge: true,
    });

    expect(listOptions([train, express], { to: { D: 0, E: 4 } })).toEqual(['08:00 EW:A-E 08:44']);
  });

  it('leaves out an extra bus ride that saves only a short walk', () => {
    const feeder = buildBusPattern('307', 'AB', { hopMinutes: 1, headwayMinutes: 2 });
    const trunk = buildBusPattern('927', 'BD', { hopMinutes: 30 });

    expect(listOptions([feeder, trunk], { from: { A: 1, B: 4 } })).toEqual(['08:00 927:B-D 08:39']);
  });

  it('puts the earliest arrival first for a rider who is late', () => {
    const train = buildTrainPattern('EW', 'ED', ['08:12']);
    const request = { from: { A: 0, E: 12 }, timing: buildTiming('earliestArrival', '08:00') };

    expect(listOptions([directBus, train], request)[0]).toBe('08:00 EW:E-D 08:14');
  });

  it('puts walking first when it is best', () => {
    expect(listOptions([directBus], { directWalk: buildWalk(10) })[0]).toBe('08:00 08:10');
  });
});

describe('deadlines', () => {
  const trains = [
    buildTrainPattern('DT', 'AB', ['08:20', '08:40', '08:50', '23:30', '23:50']),
    buildTrainPattern('NE', 'CD', ['08:30', '08:50', '09:05', '23:40']),
  ];
  const transfers = { BC: 3 };

  it('leaves as late as the arrival time allows', () => {
    const timing = buildTiming('arriveBy', '06:00', '09:00');

    expect(listOptions(trains, { transfers, timing })).toEqual(['08:39 DT:A-B NE:C-D 08:52']);
  });

  it('allows for a bus wait of a whole headway', () => {
    const timing = buildTiming('arriveBy', '06:00', '09:00');

    expect(listOptions([buildBusPattern('10', 'ABCD')], { timing })).toEqual([
      '08:35 10:A-D 08:55',
    ]);
  });

  it('finds nothing when it is too late to arrive in time', () => {
    const timing = buildTiming('arriveBy', '08:45', '09:00');

    expect(listOptions(trains, { transfers, timing })).toEqual([]);
  });

  it('gives the last train that still connects, not the last train of the first line', () => {
    const timing = buildTiming('last', '12:00');

    expect(listOptions(trains, { transfers, timing })).toEqual(['23:29 DT:A-B NE:C-D 23:42']);
  });
});
