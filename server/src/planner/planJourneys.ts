import { minBy } from '../lib/aggregates.ts';
import type { RoutePreference } from '../schemas/journey.ts';
import { countTransfers, getTravelSeconds, getWalkMeters } from './journeyCost.ts';
import { createPathSearch } from './pathSearch.ts';
import type { SearchOptions, SearchProfile } from './raptor.ts';
import { getMarginSeconds, schedulePath } from './schedulePath.ts';
import { ALTERNATIVE_PROFILES, EARLIEST_ARRIVAL_PROFILE } from './searchProfiles.ts';
import { getMaxExtraCostSeconds, selectOptions } from './selectOptions.ts';
import type { Timetable } from './timetable.ts';
import {
  HOUR_SECONDS,
  MINUTE_SECONDS,
  hasDeadline,
  type DeadlineTiming,
  type Endpoints,
  type Journey,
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

/** Where the search for the latest departure starts. Any time gives the same result, more slowly. */
const TYPICAL_JOURNEY_SECONDS = HOUR_SECONDS;
const LATE_EVENING_TIME = 23 * HOUR_SECONDS;

const FLEXIBLE_DELAYS_MINUTES = [0, 2, 4, 6, 8, 10];

/** Finds paths and times them. `timing` defaults to that of the request. */
type JourneySearch<P extends Pattern> = (options: SearchOptions, timing?: Timing) => Journey<P>[];

function createJourneySearch<P extends Pattern>(
  timetable: Timetable<P>,
  request: PlanRequest,
): JourneySearch<P> {
  const searchPaths = createPathSearch(timetable, request);
  return (options, timing = request.timing) =>
    searchPaths({ mode: request.mode, ...options }).flatMap(
      (path) => schedulePath(timetable, path, timing) ?? [],
    );
}

function findShortestJourney<P extends Pattern>(
  searchJourneys: JourneySearch<P>,
  timing: Timing,
): Journey<P> | undefined {
  const journeys = FLEXIBLE_DELAYS_MINUTES.flatMap((delayMinutes) => {
    const departureTime = timing.earliestTime + delayMinutes * MINUTE_SECONDS;
    return searchJourneys(
      { ...EARLIEST_ARRIVAL_PROFILE, departureTime },
      { ...timing, earliestTime: departureTime },
    );
  });
  return minBy(journeys, getTravelSeconds);
}

/** Searches again just after the latest departure found so far, until that is too late. */
function listLatestJourneys<P extends Pattern>(
  searchJourneys: JourneySearch<P>,
  timing: DeadlineTiming,
): Journey<P>[] {
  const { earliestTime, deadline } = timing;
  const searchFrom = (departureTime: ServiceTime): Journey<P>[] =>
    searchJourneys({ ...EARLIEST_ARRIVAL_PROFILE, departureTime });
  const guessTime = Math.min(deadline - TYPICAL_JOURNEY_SECONDS, LATE_EVENING_TIME);
  let newJourneys = guessTime > earliestTime ? searchFrom(guessTime) : [];
  if (newJourneys.length === 0) newJourneys = searchFrom(earliestTime);

  const journeys: Journey<P>[] = [];
  let departureTime = earliestTime;
  while (newJourneys.length > 0) {
    journeys.push(...newJourneys);
    const latestTimes = newJourneys.map(
      (journey) => journey.departureTime + getMarginSeconds(journey, timing),
    );
    departureTime = Math.max(departureTime, ...latestTimes) + MINUTE_SECONDS;
    newJourneys = searchJourneys({ ...EARLIEST_ARRIVAL_PROFILE, departureTime, deadline });
  }
  return journeys;
}

/** The last journey of the result arrives earliest or, under a deadline, leaves latest. */
function listOptimalJourneys<P extends Pattern>(
  searchJourneys: JourneySearch<P>,
  timing: Timing,
): Journey<P>[] {
  return hasDeadline(timing)
    ? listLatestJourneys(searchJourneys, timing)
    : searchJourneys({ ...EARLIEST_ARRIVAL_PROFILE, departureTime: timing.earliestTime });
}

function getPenalizedArrivalTime(journey: Journey<Pattern>, profile: SearchProfile): ServiceTime {
  return (
    journey.arrivalTime +
    profile.transferPenaltySeconds * countTransfers(journey) +
    Math.round(profile.walkPenaltySecondsPerMeter * getWalkMeters(journey))
  );
}

/** Each search has a deadline that prunes the paths which are too slow to be offered. */
function listAlternativeJourneys<P extends Pattern>(
  searchJourneys: JourneySearch<P>,
  optimalJourney: Journey<P>,
  { mode, preference }: PlanRequest,
): Journey<P>[] {
  const { departureTime } = optimalJourney;
  const allowanceSeconds = getMaxExtraCostSeconds(optimalJourney, preference);
  const alternatives: Journey<P>[] = [];
  for (const profile of ALTERNATIVE_PROFILES) {
    if (mode && profile.mode) continue;
    const arrivalTimes = [optimalJourney, ...alternatives].map((journey) =>
      getPenalizedArrivalTime(journey, profile),
    );
    const deadline =
      Math.min(...arrivalTimes) + Math.round(allowanceSeconds * profile.allowanceRatio);
    alternatives.push(...searchJourneys({ ...profile, departureTime, deadline }));
  }
  return alternatives;
}

function listWalkingJourneys<P extends Pattern>(
  timetable: Timetable<P>,
  { directWalk, timing }: PlanRequest,
): Journey<P>[] {
  const walk = directWalk && schedulePath(timetable, { rides: [], finalWalk: directWalk }, timing);
  return walk ? [walk] : [];
}

/** The planner's entry point. Returns up to three journeys, the best answer to `request` first. */
export function planJourneys<P extends Pattern>(
  timetable: Timetable<P>,
  request: PlanRequest,
): Journey<P>[] {
  const { timing, preference, isDepartureFlexible } = request;
  const searchJourneys = createJourneySearch(timetable, request);
  const shortestJourney = isDepartureFlexible && findShortestJourney(searchJourneys, timing);
  if (shortestJourney) return [shortestJourney];

  const walks = listWalkingJourneys(timetable, request);
  const optimalJourneys = listOptimalJourneys(searchJourneys, timing);
  const best = optimalJourneys.at(-1);
  const alternatives = best ? listAlternativeJourneys(searchJourneys, best, request) : [];
  return selectOptions([...walks, ...optimalJourneys, ...alternatives], timing, preference);
}
