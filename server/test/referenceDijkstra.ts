import FlatQueue from 'flatqueue';
import type { SearchOptions } from '../src/planner/raptor.ts';
import type { Timetable } from '../src/planner/timetable.ts';
import { DAYTIME_TICKS_PER_SECOND, fromTicks, toTicks } from '../src/planner/traffic.ts';
import type {
  Endpoints,
  FrequencyPattern,
  Pattern,
  ScheduledPattern,
} from '../src/planner/types.ts';

// The oracle for the planner. It shares only the traffic clock with it, and favors clarity over speed.

/** Returns a function from a position to the arrival time there, or `undefined` after the last trip. */
function boardTrain(pattern: ScheduledPattern, position: number, time: number) {
  const trip = pattern.departureTimes[position].findIndex((departure) => departure >= time);
  return trip === -1 ? undefined : (index) => pattern.arrivalTimes[index][trip];
}

function boardBus(pattern: FrequencyPattern, position: number, time: number) {
  const { runTicks, firstTimes, lastTimes, lastTrips, periods } = pattern;
  if (time > lastTimes[position]) return undefined;
  const offset = Math.floor(runTicks[position] / DAYTIME_TICKS_PER_SECOND);
  const departures = periods
    .filter(({ endTime }) => time < endTime + offset)
    .map(
      ({ startTime, headwaySeconds }) => Math.max(time, startTime + offset) + headwaySeconds / 2,
    );
  const departure =
    time <= firstTimes[position]
      ? firstTimes[position]
      : Math.floor(Math.min(lastTimes[position], ...departures));
  const trip = toTicks(departure) - runTicks[position];
  return (index) =>
    trip <= lastTrips[index]
      ? Math.max(fromTicks(trip + runTicks[index]), firstTimes[index])
      : Infinity;
}

/** Returns a time-dependent Dijkstra search over the states (stop, ride count, has walked). */
export function createReferenceSearch({ patterns, transfers }: Timetable<Pattern>) {
  const callsByStop = transfers.byStop.map(() => []);
  for (const pattern of patterns) {
    pattern.stops.forEach((stop, position) => callsByStop[stop].push({ pattern, position }));
  }

  return function findEarliestArrival(request: Endpoints & SearchOptions): number | undefined {
    const { access, egress, departureTime, maxRideCount } = request;
    const queue = new FlatQueue();
    // A state is dominated by one at the same stop that is no later and has no more rides.
    const bestTimesByRideCount = Array.from({ length: maxRideCount + 1 }, () =>
      new Float64Array(2 * callsByStop.length).fill(Infinity),
    );
    function addState(stop, rideCount, hasWalked, time) {
      const key = 2 * stop + Number(hasWalked);
      if (time >= bestTimesByRideCount[rideCount][key]) return;
      for (const bestTimes of bestTimesByRideCount.slice(rideCount)) {
        bestTimes[key] = Math.min(bestTimes[key], time);
      }
      queue.push({ key, stop, rideCount, hasWalked, time }, time);
    }

    function addRides({ stop, rideCount, time }) {
      for (const { pattern, position } of callsByStop[stop]) {
        const getArrivalTime = (pattern.mode === 'mrt' ? boardTrain : boardBus)(
          pattern,
          position,
          time,
        );
        if (!getArrivalTime) continue;
        for (let index = position + 1; index < pattern.stops.length; index += 1) {
          addState(pattern.stops[index], rideCount + 1, false, getArrivalTime(index));
        }
      }
    }

    let arrivalTime = Infinity;
    function addWalks({ stop, rideCount, time }) {
      for (const walk of transfers.byStop[stop])
        addState(walk.stop, rideCount, true, time + walk.seconds);
      for (const walk of egress) {
        if (walk.stop === stop) arrivalTime = Math.min(arrivalTime, time + walk.seconds);
      }
    }

    for (const { stop, seconds } of access) addState(stop, 0, true, departureTime + seconds);
    while (queue.peekValue() < arrivalTime) {
      const state = queue.pop();
      if (state.time > bestTimesByRideCount[state.rideCount][state.key]) continue;
      if (!state.hasWalked) addWalks(state);
      else if (state.rideCount < maxRideCount) addRides(state);
    }
    return arrivalTime === Infinity ? undefined : arrivalTime;
  };
}
