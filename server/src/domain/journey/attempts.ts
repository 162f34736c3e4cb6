import type { NamedLocation } from '../../schemas/common.ts';
import type { ParsedQuery } from '../../schemas/query.ts';
import { listSearchWindows, type SearchWindow } from './searchWindows.ts';

export interface RouteQuery extends ParsedQuery {
  from: NamedLocation;
  to: NamedLocation;
}

interface RelaxedQuery extends RouteQuery {
  maxWalkMeters?: number;
}

/** The query, possibly with another mode or longer walks, in one of its windows. */
export interface Attempt extends RelaxedQuery {
  window: SearchWindow;
}

/** How far to look for a stop when the nearer ones have no service at the time. */
const MAX_LONG_WALK_METERS = 2000;

function listRelaxedQueries(query: RouteQuery): RelaxedQuery[] {
  const anyModeQuery = { ...query, mode: undefined };
  const longWalkQuery = { ...anyModeQuery, maxWalkMeters: MAX_LONG_WALK_METERS };
  return query.mode ? [query, anyModeQuery, longWalkQuery] : [query, longWalkQuery];
}

/** A traveler prefers another mode to another time. A fare is about its mode, at any time. */
export function listAttempts(query: RouteQuery, now: Date): Attempt[] {
  const windows = listSearchWindows(query, now);
  const queries = listRelaxedQueries(query);
  return query.intent === 'fare'
    ? queries.flatMap((relaxed) => windows.map((window) => ({ ...relaxed, window })))
    : windows.flatMap((window) => queries.map((relaxed) => ({ ...relaxed, window })));
}
