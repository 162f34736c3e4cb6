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

function listTrainArrivals(pattern: ScheduledPattern, position: number, time: number) {
  const trip = pattern.departureTimes[position].findIndex((departure) => departure >= time);
  return trip === -1 ? [] : pattern.arrivalTimes.map((arrivalTimes) => arrivalTimes[trip]);
}

function listBusArrivals(pattern: FrequencyPattern, position: number, time: number) {
  const { runTicks, firstTimes, lastTimes, lastTrips, periods } = pattern;
  if (time > lastTimes[position]) return [];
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
  return Array.from(runTicks, (ticks, index) =>
    trip <= lastTrips[index] ? Math.max(fromTicks(trip + ticks), firstTimes[index]) : Infinity,
  );
}

/** Returns a time-dependent Dijkstra search over the states (stop, ride count, has walked). */
export function createReferenceSearch({ patterns, transfers }: Timetable<Pattern>) {
  const footpaths = transfers.byStop;
  const callsByStop = footpaths.map(() => []);
  for (const pattern of patterns) {
    pattern.stops.forEach((stop, position) => callsByStop[stop].push({ pattern, position }));
  }

  return function findEarliestArrival(request: Endpoints & SearchOptions): number | undefined {
    const queue = new FlatQueue();
    const addState = (state) => Number.isFinite(state.time) && queue.push(state, state.time);
    for (const { stop, seconds } of request.access) {
      addState({ stop, rideCount: 0, hasWalked: true, time: request.departureTime + seconds });
    }

    // A state is dominated by an earlier one at the same stop with no more rides.
    const minRideCounts = footpaths.map(() => [Infinity, Infinity]);
    while (queue.length > 0) {
      const { stop, rideCount, hasWalked, time, isDestination } = queue.pop();
      if (isDestination) return time;
      if (rideCount >= minRideCounts[stop][Number(hasWalked)]) continue;
      minRideCounts[stop][Number(hasWalked)] = rideCount;

      if (!hasWalked) {
        for (const footpath of footpaths[stop]) {
          addState({
            stop: footpath.stop,
            rideCount,
            hasWalked: true,
            time: time + footpath.seconds,
          });
        }
        for (const footpath of request.egress) {
          if (footpath.stop === stop)
            addState({ isDestination: true, time: time + footpath.seconds });
        }
      }
      if (!hasWalked || rideCount === request.maxRideCount) continue;
      for (const { pattern, position } of callsByStop[stop]) {
        const listArrivals = pattern.mode === 'mrt' ? listTrainArrivals : listBusArrivals;
        listArrivals(pattern, position, time).forEach((arrivalTime, index) => {
          if (index <= position) return;
          addState({
            stop: pattern.stops[index],
            rideCount: rideCount + 1,
            hasWalked: false,
            time: arrivalTime,
          });
        });
      }
    }
    return undefined;
  };
}
