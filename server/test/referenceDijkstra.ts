import FlatQueue from 'flatqueue';
import type { SearchRequest } from '../src/planner/raptor.ts';
import { listFootpathsFrom, type Timetable } from '../src/planner/timetable.ts';
import { DAYTIME_TICKS_PER_SECOND, fromTicks, toTicks } from '../src/planner/traffic.ts';
import type { FrequencyPattern, Pattern, ScheduledPattern } from '../src/planner/types.ts';

// The oracle for the planner. It shares only the traffic clock with it, and favors clarity over speed.

function listTrainArrivals(pattern: ScheduledPattern, position: number, time: number) {
  const trip = pattern.departureTimes[position].findIndex((departure) => departure >= time);
  return trip === -1 ? [] : pattern.arrivalTimes.map((arrivalTimes) => arrivalTimes[trip]);
}

function listBusArrivals(pattern: FrequencyPattern, position: number, time: number) {
  const { runTicks, firstTimes, lastTimes, periods } = pattern;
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
  return Array.from(runTicks, (ticks, index) => {
    const arrival = Math.max(
      fromTicks(toTicks(departure) + ticks - runTicks[position]),
      firstTimes[index],
    );
    return arrival <= lastTimes[index] ? arrival : Infinity;
  });
}

/** Returns a time-dependent Dijkstra search over the states (stop, ride count, has walked). */
export function createReferenceSearch({ stopCount, patterns, transfers }: Timetable<Pattern>) {
  const footpaths = Array.from({ length: stopCount }, (_, stop) =>
    listFootpathsFrom(transfers, stop),
  );
  const callsByStop = footpaths.map(() => []);
  for (const pattern of patterns) {
    pattern.stops.forEach((stop, position) => callsByStop[stop].push({ pattern, position }));
  }

  return function findEarliestArrival(request: SearchRequest): number | undefined {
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
      if (rideCount === request.maxRideCount) continue;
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
