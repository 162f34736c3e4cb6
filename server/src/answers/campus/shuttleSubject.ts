import { findBoardingCall } from '../../domain/campus/boardingCall.ts';
import { ShuttleEstimates } from '../../domain/campus/shuttleEstimates.ts';
import type { ShuttleRoute, ShuttleStop } from '../../domain/campus/types.ts';
import type { CampusId } from '../../schemas/common.ts';
import type { ParsedQuery } from '../../schemas/query.ts';
import type { AnswerContext } from '../answer.ts';

/** People name a stop for either side of the road. */
const ACROSS_THE_ROAD_METERS = 220;
const MAX_WALK_METERS = 600;

/** What a shuttle question is about. Without a stop, it is the whole campus. */
export interface ShuttleSubject {
  campus: CampusId;
  stop?: ShuttleStop;
  route?: ShuttleRoute;
}

export function findShuttleSubject(
  query: ParsedQuery,
  { services, location, now }: AnswerContext,
): ShuttleSubject | undefined {
  const { routes, stops, calls } = services.campus;
  const route = routes.find(({ id }) => id === query.serviceNo?.toUpperCase());
  const namedStop = stops.find(({ id }) => id === query.shuttleStopId);
  const campus = namedStop?.campus ?? route?.campus ?? query.campus;
  const origin = namedStop ?? query.from ?? query.near ?? location;

  const candidates = calls.filter((call) =>
    route ? call.route === route : !campus || call.route.campus === campus,
  );
  const maxWalkMeters = namedStop ? ACROSS_THE_ROAD_METERS : MAX_WALK_METERS;
  const estimates = new ShuttleEstimates(services.calendar, new Date(query.time ?? now));
  const call =
    origin &&
    findBoardingCall(candidates, {
      origin,
      maxWalkMeters,
      destination: query.to,
      describeCall: (candidate) => estimates.describeCall(candidate),
    });
  if (call) {
    return { campus: call.stop.campus, stop: call.stop, route: query.to ? call.route : route };
  }
  return campus && { campus, stop: namedStop ?? route?.stops[0], route };
}
