import { buildTimetable, indexFootpaths } from '../../src/planner/timetable.ts';
import { DAYTIME_TICKS_PER_SECOND } from '../../src/planner/traffic.ts';
import { listLastTrips } from '../../src/planner/trips.ts';

// A stop is a capital letter, so that "ABC" is a route and "AB" a footpath.
const STOP_NAMES = 'ABCDEFGHIJ';
const WALK_METERS_PER_MINUTE = 75;

/** Converts "05:30" or "24:40" to a time of the service day. */
export function toServiceTime(clockTime) {
  const [hour, minute] = clockTime.split(':').map(Number);
  return hour * 3600 + minute * 60;
}

export function formatServiceTime(time) {
  return new Date(time * 1000).toISOString().slice(11, 16);
}

function toStops(route) {
  return Int32Array.from(route, (name) => STOP_NAMES.indexOf(name));
}

export function addLastTrips(pattern) {
  return { ...pattern, lastTrips: listLastTrips(pattern.runTicks, pattern.lastTimes) };
}

export function buildBusPattern(line, route, options = {}) {
  const { hopMinutes = 5, headwayMinutes = 10, hours = ['05:30', '23:30'], ...overrides } = options;
  const runSeconds = Int32Array.from(route, (_, position) => position * hopMinutes * 60);
  return addLastTrips({
    mode: 'bus',
    line,
    stops: toStops(route),
    runTicks: runSeconds.map((seconds) => seconds * DAYTIME_TICKS_PER_SECOND),
    firstTimes: runSeconds.map((seconds) => toServiceTime(hours[0]) + seconds),
    lastTimes: runSeconds.map((seconds) => toServiceTime(hours[1]) + seconds),
    periods: [
      { startTime: 0, endTime: toServiceTime('28:00'), headwaySeconds: headwayMinutes * 60 },
    ],
    hasSurcharge: false,
    ...overrides,
  });
}

export function buildTrainPattern(line, route, startTimes, { hopMinutes = 2 } = {}) {
  const times = Array.from(route, (_, position) =>
    Int32Array.from(startTimes, (time) => toServiceTime(time) + position * hopMinutes * 60),
  );
  return { mode: 'mrt', line, stops: toStops(route), arrivalTimes: times, departureTimes: times };
}

export function buildWalk(minutes) {
  return { seconds: minutes * 60, meters: minutes * WALK_METERS_PER_MINUTE };
}

/** Builds footpaths from walking minutes by stop, such as `{ A: 2, B: 5 }`. */
export function buildFootpaths(minutesByStop) {
  return Object.entries(minutesByStop).map(([name, minutes]) => ({
    stop: STOP_NAMES.indexOf(name),
    ...buildWalk(minutes),
  }));
}

/** `transferMinutes` holds one-way footpaths, such as `{ BC: 3 }`. A change at one stop is instant. */
export function buildTestTimetable(patterns, transferMinutes = {}) {
  const footpaths = Array.from(STOP_NAMES, (name) =>
    Object.entries({ [name + name]: 0, ...transferMinutes }).flatMap(([[from, to], minutes]) =>
      from === name ? buildFootpaths({ [to]: minutes }) : [],
    ),
  );
  return buildTimetable(patterns, indexFootpaths(footpaths));
}

/** Formats a journey as "08:00 10/16:A-C EW:D-E 08:25". */
export function formatJourney({ departureTime, rides, arrivalTime }) {
  const rideTexts = rides.map(({ pattern: { stops }, sharedSegments, ...ride }) => {
    const lines = sharedSegments.map(({ pattern }) => pattern.line).join('/');
    return `${lines}:${STOP_NAMES[stops[ride.boardPosition]]}-${STOP_NAMES[stops[ride.alightPosition]]}`;
  });
  return [formatServiceTime(departureTime), ...rideTexts, formatServiceTime(arrivalTime)].join(' ');
}
