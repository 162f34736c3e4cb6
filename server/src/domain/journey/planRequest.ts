import { getDistanceMeters } from '../../lib/geo.ts';
import type { PlanRequest } from '../../planner/planJourneys.ts';
import type { Walk } from '../../planner/types.ts';
import type { WalkNetwork } from '../../routing/streets/walkNetwork.ts';
import type { Attempt } from './attempts.ts';
import type { EndpointFinder } from './endpointFinder.ts';
import { createWalk } from './walking.ts';

const MAX_OFFERED_WALK_METERS = 2000;
const MAX_REQUESTED_WALK_METERS = 10_000;

function findDirectWalk(
  walkNetwork: WalkNetwork,
  { from, to }: Attempt,
  maxMeters: number,
): Walk | undefined {
  if (getDistanceMeters(from, to) > maxMeters) return undefined;
  const walk = walkNetwork.findWalk(from, to, maxMeters);
  return walk && createWalk({ meters: walk.distanceMeters });
}

export function createPlanRequest(
  attempt: Attempt,
  endpoints: EndpointFinder,
  walkNetwork: WalkNetwork,
): PlanRequest {
  const { intent, from, to, mode, preference, time, firstOrLast, maxWalkMeters } = attempt;
  const { timing } = attempt.window;
  if (mode === 'walk') {
    const directWalk = findDirectWalk(walkNetwork, attempt, MAX_REQUESTED_WALK_METERS);
    return { access: [], egress: [], timing, directWalk };
  }
  const needsRide = mode !== undefined || firstOrLast !== undefined;
  return {
    access: endpoints.listFootpaths(from, mode, maxWalkMeters),
    egress: endpoints.listFootpaths(to, mode, maxWalkMeters),
    directWalk: needsRide
      ? undefined
      : findDirectWalk(walkNetwork, attempt, MAX_OFFERED_WALK_METERS),
    timing,
    mode,
    preference,
    isDepartureFlexible: intent === 'fare' && mode === 'mrt' && !time && !firstOrLast,
  };
}
