import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  addLastTrips,
  buildFootpaths,
  buildTestTimetable,
  buildTrainPattern,
  formatServiceTime,
  toServiceTime,
} from '../../../test/builders/timetable.ts';
import { createReferenceSearch } from '../../../test/referenceDijkstra.ts';
import { createPathSearch } from '../pathSearch.ts';
import { EARLIEST_ARRIVAL_PROFILE } from '../searchProfiles.ts';
import { buildTimetable, indexFootpaths } from '../timetable.ts';
import { toTicks } from '../traffic.ts';

const STOP_COUNT = 10;

/** Times straddle 06:00, when daytime traffic begins. */
function createTimeArbitrary(minSeconds, maxSeconds) {
  const baseTime = toServiceTime('05:30');
  return fc.integer({ min: baseTime + minSeconds, max: baseTime + maxSeconds });
}

// Stops are drawn with replacement, so about half of the patterns revisit a stop.
const stopArbitrary = fc.nat(STOP_COUNT - 1);
const footpathArbitrary = fc.record({
  stop: stopArbitrary,
  seconds: fc.nat(400),
  meters: fc.nat(500),
});
const callsArbitrary = fc.array(
  fc.record({
    stop: stopArbitrary,
    hopSeconds: fc.nat(300),
    firstTime: createTimeArbitrary(0, 1500),
    operatingSeconds: fc.nat(6000),
  }),
  { minLength: 2, maxLength: 6 },
);

function toRunSeconds(calls) {
  let totalSeconds = 0;
  return Int32Array.from(calls, ({ hopSeconds }) => (totalSeconds += hopSeconds));
}

const periodArbitrary = fc.record({
  startTime: createTimeArbitrary(0, 2000),
  endTime: createTimeArbitrary(2000, 4000),
  headwaySeconds: fc.integer({ min: 60, max: 900 }),
});

const busArbitrary = fc
  .tuple(callsArbitrary, fc.array(periodArbitrary, { maxLength: 3 }))
  .map(([calls, periods]) => ({
    mode: 'bus',
    stops: Int32Array.from(calls, ({ stop }) => stop),
    runTicks: toRunSeconds(calls).map(toTicks),
    firstTimes: Int32Array.from(calls, ({ firstTime }) => firstTime),
    lastTimes: Int32Array.from(calls, (call) => call.firstTime + call.operatingSeconds),
    periods,
  }))
  .map(addLastTrips);

const trainArbitrary = fc
  .tuple(callsArbitrary, fc.array(createTimeArbitrary(0, 5000), { minLength: 1 }), fc.nat(40))
  .map(([calls, startTimes, dwellSeconds]) => {
    const arrivalTimes = Array.from(toRunSeconds(calls), (seconds, position) =>
      Int32Array.from(startTimes)
        .sort()
        .map((time) => time + seconds + position * dwellSeconds),
    );
    return {
      mode: 'mrt',
      stops: Int32Array.from(calls, ({ stop }) => stop),
      arrivalTimes,
      departureTimes: arrivalTimes.map((times) => times.map((time) => time + dwellSeconds)),
    };
  });

function addChangeAtStop(footpaths, stop) {
  return [...footpaths, { stop, seconds: 0, meters: 0 }];
}

const timetableArbitrary = fc
  .tuple(
    fc.array(fc.oneof(busArbitrary, trainArbitrary), { minLength: 4, maxLength: 10 }),
    fc.array(fc.array(footpathArbitrary, { maxLength: 2 }), {
      minLength: STOP_COUNT,
      maxLength: STOP_COUNT,
    }),
  )
  .map(([patterns, footpaths]) =>
    buildTimetable(patterns, indexFootpaths(footpaths.map(addChangeAtStop))),
  );

const requestArbitrary = fc.record({
  access: fc.array(footpathArbitrary, { minLength: 1, maxLength: 2 }),
  egress: fc.array(footpathArbitrary, { minLength: 1, maxLength: 2 }),
  departureTime: createTimeArbitrary(0, 3000),
  maxRideCount: fc.integer({ min: 1, max: 6 }),
});

function searchPaths(timetable, request) {
  return createPathSearch(timetable, request)({ ...EARLIEST_ARRIVAL_PROFILE, ...request });
}

function listArrivalTimes(timetable, from, to) {
  return searchPaths(timetable, {
    access: buildFootpaths(from),
    egress: buildFootpaths(to),
    departureTime: toServiceTime('08:00'),
  }).map(({ arrivalTime }) => formatServiceTime(arrivalTime));
}

describe('searchPaths', () => {
  it('finds the same earliest arrival as Dijkstra on generated networks with loops', () => {
    const property = fc.property(timetableArbitrary, requestArbitrary, (timetable, request) => {
      const expectedTime = createReferenceSearch(timetable)(request);

      expect(searchPaths(timetable, request).at(-1)?.arrivalTime).toBe(expectedTime);
    });

    fc.assert(property, { seed: 20270108, numRuns: 1500 });
  });

  it('returns a path with more rides only when it arrives earlier', () => {
    const timetable = buildTestTimetable([
      buildTrainPattern('direct', 'AC', ['08:00'], { hopMinutes: 12 }),
      buildTrainPattern('first', 'AB', ['08:00']),
      buildTrainPattern('second', 'BC', ['08:05']),
    ]);

    expect(listArrivalTimes(timetable, { A: 0 }, { C: 0 })).toEqual(['08:12', '08:07']);
  });

  it('boards a loop at its second visit to a stop', () => {
    const timetable = buildTestTimetable([buildTrainPattern('loop', 'ABCBD', ['07:55'])]);

    expect(listArrivalTimes(timetable, { B: 0 }, { D: 0 })).toEqual(['08:03']);
  });

  it('walks on from a ride although an earlier walk reached the same stop', () => {
    const timetable = buildTestTimetable(
      [buildTrainPattern('first', 'AB', ['08:00']), buildTrainPattern('second', 'CD', ['08:10'])],
      { BC: 1 },
    );

    expect(listArrivalTimes(timetable, { A: 0, B: 1 }, { D: 0 })).toEqual(['08:12']);
  });
});
