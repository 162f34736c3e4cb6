import { scheduleRide } from './scheduleRide.ts';
import type { Timetable } from './timetable.ts';
import {
  hasDeadline,
  MINUTE_SECONDS,
  type Journey,
  type Path,
  type Pattern,
  type ServiceTime,
  type TimedRide,
  type Timing,
} from './types.ts';

/** A rider who would wait longer than this for one vehicle is told to leave later. */
const MAX_WAIT_SECONDS = 20 * MINUTE_SECONDS;

/** Keeps the latest departure from reaching a platform as the doors close. */
const MIN_MARGIN_SECONDS = MINUTE_SECONDS;

/**
 * Returns how long before the latest possible departure a rider should leave. Bus waits are
 * averages, so a rider who must arrive on time allows for one wait of a whole headway.
 */
export function getMarginSeconds({ rides }: Journey<Pattern>, timing: Timing): number {
  if (timing.kind !== 'arriveBy') return MIN_MARGIN_SECONDS;
  const maxHeadwaySeconds = Math.max(0, ...rides.map(({ headwaySeconds }) => headwaySeconds ?? 0));
  const extraWaitMinutes = Math.round(maxHeadwaySeconds / 2 / MINUTE_SECONDS);
  return Math.max(MIN_MARGIN_SECONDS, extraWaitMinutes * MINUTE_SECONDS);
}

/**
 * Finds by bisection the last whole minute after `earliestTime`, up to `latestTime`, at which
 * `isFeasible` holds. Returns `earliestTime` when there is none.
 */
function findLatestTime(
  earliestTime: ServiceTime,
  latestTime: ServiceTime,
  isFeasible: (time: ServiceTime) => boolean,
): ServiceTime {
  let lowMinutes = 0;
  let highMinutes = Math.floor((latestTime - earliestTime) / MINUTE_SECONDS);
  while (lowMinutes < highMinutes) {
    const middleMinutes = Math.ceil((lowMinutes + highMinutes) / 2);
    if (isFeasible(earliestTime + middleMinutes * MINUTE_SECONDS)) lowMinutes = middleMinutes;
    else highMinutes = middleMinutes - 1;
  }
  return earliestTime + lowMinutes * MINUTE_SECONDS;
}

function scheduleForward<P extends Pattern>(
  timetable: Timetable<P>,
  { rides, finalWalk }: Path<P>,
  departureTime: ServiceTime,
): Journey<P> | undefined {
  const timedRides: TimedRide<P>[] = [];
  let time = departureTime;
  for (const ride of rides) {
    const timedRide = scheduleRide(timetable, ride, time + ride.approach.seconds);
    if (!timedRide) return undefined;
    timedRides.push(timedRide);
    time = timedRide.arrivalTime;
  }
  return { rides: timedRides, finalWalk, departureTime, arrivalTime: time + finalWalk.seconds };
}

function scheduleLatest<P extends Pattern>(
  timetable: Timetable<P>,
  path: Path<P>,
  timing: Timing,
  deadline: ServiceTime,
): Journey<P> | undefined {
  const { earliestTime } = timing;
  const scheduleInTime = (time: ServiceTime): Journey<P> | undefined => {
    const journey = scheduleForward(timetable, path, time);
    return journey && journey.arrivalTime <= deadline ? journey : undefined;
  };
  const latestTime = findLatestTime(earliestTime, deadline, (time) =>
    Boolean(scheduleInTime(time)),
  );
  const latestJourney = scheduleInTime(latestTime);
  if (!latestJourney) return undefined;
  const safeTime = Math.max(earliestTime, latestTime - getMarginSeconds(latestJourney, timing));
  return scheduleInTime(safeTime) ?? latestJourney;
}

/** Gives `path` the times that suit `timing`, or returns `undefined` when it cannot meet them. */
export function schedulePath<P extends Pattern>(
  timetable: Timetable<P>,
  path: Path<P>,
  timing: Timing,
): Journey<P> | undefined {
  if (hasDeadline(timing)) return scheduleLatest(timetable, path, timing, timing.deadline);
  const journey = scheduleForward(timetable, path, timing.earliestTime);
  return journey?.rides.some((ride) => ride.departureTime - ride.readyTime > MAX_WAIT_SECONDS)
    ? scheduleLatest(timetable, path, timing, journey.arrivalTime)
    : journey;
}
