import { minBy } from '../lib/aggregates.ts';
import type { RoutePreference } from '../schemas/journey.ts';
import { getTravelSeconds } from './journeyCost.ts';
import { createPathSearch } from './pathSearch.ts';
import type { SearchOptions, SearchProfile } from './raptor.ts';
import { DEPARTURE_MARGIN_SECONDS, schedulePath } from './schedulePath.ts';
import { selectOptions } from './selectOptions.ts';
import type { Timetable } from './timetable.ts';
import {
  HOUR_SECONDS,
  MINUTE_SECONDS,
  type Endpoints,
  type Journey,
  type Path,
  type Pattern,
  type ServiceTime,
  type Timing,
  type Walk,
} from './types.ts';

export interface PlanRequest extends Endpoints {
  timing: Timing;
  /** The walk from the origin to the destination, when it is short enough to offer. */
  directWalk?: Walk;
  mode?: Pattern['mode'];
  preference?: RoutePreference;
  /** Asks for the one shortest journey, whichever vehicle happens to leave first. */
  isDepartureFlexible?: boolean;
}

export const EARLIEST_ARRIVAL_PROFILE: SearchProfile = {
  maxRideCount: 6,
  transferPenaltySeconds: 0,
  walkPenaltySecondsPerMeter: 0,
  omitsSlowPaths: true,
};

const BALANCED_PROFILE: SearchProfile = {
  maxRideCount: 4,
  transferPenaltySeconds: 210,
  walkPenaltySecondsPerMeter: 0.6,
  avoidsSurcharge: true,
};

/** Each profile favors another kind of path. Their paths are timed again without the penalties. */
const ALTERNATIVE_PROFILES: SearchProfile[] = [
  BALANCED_PROFILE,
  { ...BALANCED_PROFILE, transferPenaltySeconds: 300, walkPenaltySecondsPerMeter: 3 },
  { ...BALANCED_PROFILE, mode: 'mrt' },
  { ...BALANCED_PROFILE, mode: 'bus', maxRideCount: 2 },
];

/** Where the search for the latest departure starts. Any time gives the same result, more slowly. */
const TYPICAL_JOURNEY_SECONDS = HOUR_SECONDS;
const LATE_EVENING_TIME = 23 * HOUR_SECONDS;

const FLEXIBLE_DELAYS_MINUTES = [0, 2, 4, 6, 8, 10];

type Search<P extends Pattern> = (options: SearchOptions) => Journey<P>[];

/** Searches again just after the latest departure found so far, until that is too late. */
function listLatestJourneys<P extends Pattern>(
  search: Search<P>,
  earliestTime: ServiceTime,
  deadline: ServiceTime,
): Journey<P>[] {
  const searchFrom = (departureTime: ServiceTime): Journey<P>[] =>
    search({ ...EARLIEST_ARRIVAL_PROFILE, departureTime });
  const guessTime = Math.min(deadline - TYPICAL_JOURNEY_SECONDS, LATE_EVENING_TIME);
  let found = guessTime > earliestTime ? searchFrom(guessTime) : [];
  if (found.length === 0) found = searchFrom(earliestTime);

  const journeys: Journey<P>[] = [];
  let departureTime = earliestTime;
  while (found.length > 0) {
    journeys.push(...found);
    const latestTimes = found.map((journey) => journey.departureTime + DEPARTURE_MARGIN_SECONDS);
    departureTime = Math.max(departureTime, ...latestTimes) + MINUTE_SECONDS;
    found = search({ ...EARLIEST_ARRIVAL_PROFILE, departureTime, deadline });
  }
  return journeys;
}

function listCandidates<P extends Pattern>(
  timetable: Timetable<P>,
  request: PlanRequest,
): Journey<P>[] {
  const { mode, timing, directWalk } = request;
  const schedulePaths = (paths: Path<P>[]): Journey<P>[] =>
    paths.flatMap((path) => schedulePath(timetable, path, timing) ?? []);
  const searchPaths = createPathSearch(timetable, request);
  const search: Search<P> = (options) => schedulePaths(searchPaths({ mode, ...options }));

  const walks = schedulePaths(directWalk ? [{ rides: [], finalWalk: directWalk }] : []);
  const optimal =
    timing.kind === 'departAt'
      ? search({ ...EARLIEST_ARRIVAL_PROFILE, departureTime: timing.earliestTime })
      : listLatestJourneys(search, timing.earliestTime, timing.deadline);
  const departureTime = optimal.at(-1)?.departureTime;
  if (departureTime === undefined) return walks;

  const profiles = ALTERNATIVE_PROFILES.filter((profile) => !mode || !profile.mode);
  const alternatives = profiles.flatMap((profile) => search({ ...profile, departureTime }));
  return [...walks, ...optimal, ...alternatives];
}

function findShortestJourney<P extends Pattern>(
  timetable: Timetable<P>,
  request: PlanRequest,
): Journey<P> | undefined {
  const { mode, timing } = request;
  const searchPaths = createPathSearch(timetable, request);
  const journeys = FLEXIBLE_DELAYS_MINUTES.flatMap((delayMinutes) => {
    const earliestTime = timing.earliestTime + delayMinutes * MINUTE_SECONDS;
    const paths = searchPaths({ ...EARLIEST_ARRIVAL_PROFILE, mode, departureTime: earliestTime });
    return paths.flatMap(
      (path) => schedulePath(timetable, path, { ...timing, earliestTime }) ?? [],
    );
  });
  return minBy(journeys, getTravelSeconds);
}

/** The planner's entry point. Returns up to three journeys, the best answer to `request` first. */
export function planJourneys<P extends Pattern>(
  timetable: Timetable<P>,
  request: PlanRequest,
): Journey<P>[] {
  const shortest = request.isDepartureFlexible && findShortestJourney(timetable, request);
  if (shortest) return [shortest];
  return selectOptions(listCandidates(timetable, request), request.timing, request.preference);
}
