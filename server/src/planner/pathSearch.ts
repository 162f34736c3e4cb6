import { RaptorSearch, type FoundPath, type SearchOptions } from './raptor.ts';
import type { Timetable } from './timetable.ts';
import { DAYTIME_TICKS_PER_SECOND } from './traffic.ts';
import { MINUTE_SECONDS, NEVER, type Endpoints, type Pattern, type ServiceTime } from './types.ts';

/**
 * Lists, in order of ride count, each path that arrives earlier than all paths with fewer rides.
 * The last one has the earliest arrival. A path has at least one ride and no two walks in a row.
 */
type PathSearch<P extends Pattern> = (options: SearchOptions) => FoundPath<P>[];

// Nearly all daytime journeys take no longer than their lower bound with these allowances.
const LIKELY_DURATION_FACTOR = 1.15;
const LIKELY_WAIT_SECONDS = 15 * MINUTE_SECONDS;

/**
 * Does the work that all searches between `endpoints` share. A deadline prunes from the first round
 * on, so a search with `omitsSlowPaths` tries a likely one first.
 */
export function createPathSearch<P extends Pattern>(
  timetable: Timetable<P>,
  endpoints: Endpoints,
): PathSearch<P> {
  if (endpoints.access.length === 0 || endpoints.egress.length === 0) return () => [];

  const remainingTicks = timetable.lowerBounds.listRemainingTicks(endpoints);
  const minSeconds = Math.min(
    ...endpoints.access.map(
      ({ stop, seconds }) => seconds + remainingTicks[stop]! / DAYTIME_TICKS_PER_SECOND,
    ),
  );
  const likelySeconds = Math.round(minSeconds * LIKELY_DURATION_FACTOR) + LIKELY_WAIT_SECONDS;

  return (options) => {
    const { departureTime, deadline, omitsSlowPaths } = options;
    const searchUntil = (time: ServiceTime | undefined): FoundPath<P>[] =>
      new RaptorSearch(timetable, endpoints, remainingTicks, {
        ...options,
        deadline: time,
      }).listPaths();
    const likelyTime = departureTime + likelySeconds;
    const paths = omitsSlowPaths && likelyTime < (deadline ?? NEVER) ? searchUntil(likelyTime) : [];
    return paths.length > 0 ? paths : searchUntil(deadline);
  };
}
