import { isLastTrainPeriod } from '../../domain/rail/lineHours.ts';
import { findNearestStation, getStation } from '../../domain/rail/stations.ts';
import {
  hasTrainLeft,
  listAskedDirections,
  type TimesRequest,
} from '../../domain/rail/stationTimes.ts';
import { addDays, type IsoDate } from '../../lib/singaporeTime.ts';
import type { ParsedQuery } from '../../schemas/query.ts';
import type { Answer, AnswerContext } from '../answer.ts';
import { answerRoute } from '../journey/answerRoute.ts';
import { joinSentences } from '../phrases.ts';
import { getAskedServiceDate } from '../times.ts';
import { answerAtStation } from './answerAtStation.ts';
import { describeTrainTimes } from './describeTrainTimes.ts';
import { STATION_REPLIES } from './stationReplies.ts';

const DESTINATION_RADIUS_METERS = 1000;

/** Once today's first trains have left, "first train" means tomorrow's. */
function getTimetableDate(
  filter: Omit<TimesRequest, 'serviceDate'>,
  query: ParsedQuery,
  { services, now }: AnswerContext,
): IsoDate {
  const serviceDate = getAskedServiceDate(query, now);
  if (query.firstOrLast !== 'first' || query.time) return serviceDate;
  const directions = listAskedDirections(services.rail.timetable, { ...filter, serviceDate });
  const hasStarted = directions.every(({ firstMinute }) =>
    hasTrainLeft(serviceDate, firstMinute, now),
  );
  return hasStarted ? addDays(serviceDate, 1) : serviceDate;
}

/**
 * A terminus only selects a direction. The last train to any other destination can be one that
 * ends early or an earlier one that makes a connection, so the planner finds it.
 */
async function findConnection(
  request: TimesRequest,
  { to, firstOrLast, time }: ParsedQuery,
  context: AnswerContext,
): Promise<Answer | undefined> {
  if (!to || !firstOrLast) return undefined;
  const isTerminus = listAskedDirections(context.services.rail.timetable, request).some(
    ({ heading }) =>
      heading.kind === 'towards' && getStation(heading.terminus.code) === request.towards,
  );
  if (isTerminus) return undefined;
  const { name, nameZh, lat, lng } = request.station;
  const from = { name, nameZh, lat, lng };
  const answer = await answerRoute(
    { intent: 'route', mode: 'mrt', from, to, firstOrLast, time },
    context,
  );
  return answer.cards.length > 0 ? answer : undefined;
}

export function answerTrainFirstLast(query: ParsedQuery, context: AnswerContext): Promise<Answer> {
  const { services, now, lang } = context;
  const { line, to, time } = query;
  // Late at night, "still got train?" is about the last one.
  const firstOrLast = query.firstOrLast ?? (!time && isLastTrainPeriod(now) ? 'last' : undefined);
  const topic = firstOrLast ? (`${firstOrLast}Train` as const) : 'trainTimes';
  const towards = to && findNearestStation(to, DESTINATION_RADIUS_METERS);

  return answerAtStation(query, context, async (station) => {
    const filter = { station, line, towards };
    const request = { ...filter, serviceDate: getTimetableDate(filter, query, context) };
    const [card, connection] = await Promise.all([
      services.rail.stations.getCard({ ...request, topic }),
      findConnection(request, query, context),
    ]);
    const lead = connection?.text ?? describeTrainTimes(request, firstOrLast, context);
    const expiryNotice = card.payload.times.isExpired && STATION_REPLIES[lang].expiredTimetable;
    return {
      text: joinSentences([lead, expiryNotice], lang),
      cards: [...(connection?.cards ?? []), card],
    };
  });
}
