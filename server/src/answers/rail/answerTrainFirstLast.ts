import {
  listStationDirections,
  type StationDirection,
} from '../../domain/rail/stationDirections.ts';
import { findNearestStation, getStation } from '../../domain/rail/stations.ts';
import { selectAskedDirections, type TimesRequest } from '../../domain/rail/stationTimes.ts';
import {
  addDays,
  getCalendarDate,
  getMinuteOfDate,
  getServiceDate,
  getTimeAtMinute,
  type IsoDate,
} from '../../lib/singaporeTime.ts';
import type { ParsedQuery } from '../../schemas/query.ts';
import type { Answer, AnswerContext } from '../answer.ts';
import { formatRelativeDay, formatTimeOfDay, getLocalName, joinSentences } from '../phrases.ts';
import { answerAtStation } from './answerAtStation.ts';
import { formatHeading, joinClauses } from './railPhrases.ts';
import { STATION_REPLIES } from './stationReplies.ts';
import { STATUS_REPLIES } from './statusReplies.ts';

const DESTINATION_RADIUS_METERS = 1000;

function listAskedDirections(
  request: TimesRequest,
  { services }: AnswerContext,
): StationDirection[] {
  const day = services.rail.timetable.getDayTimetable(request.serviceDate);
  return selectAskedDirections(listStationDirections(day, request.station), request);
}

function formatMinute({ serviceDate }: TimesRequest, minute: number): string {
  return formatTimeOfDay(getTimeAtMinute(serviceDate, minute));
}

function getEarliestMinute(directions: StationDirection[]): number {
  return Math.min(...directions.map(({ firstMinute }) => firstMinute));
}

function getLatestMinute(directions: StationDirection[]): number {
  return Math.max(
    ...directions.map(({ lastMinute, laterTrains }) => laterTrains.at(-1)?.minute ?? lastMinute),
  );
}

function describeNextStart(request: TimesRequest, context: AnswerContext): string | undefined {
  const serviceDate = addDays(request.serviceDate, 1);
  const directions = listAskedDirections({ ...request, serviceDate }, context);
  if (directions.length === 0) return undefined;
  const day = formatRelativeDay(serviceDate, context.now, context.lang);
  return STATUS_REPLIES[context.lang].opening(
    day,
    formatMinute(request, getEarliestMinute(directions)),
  );
}

function describeLastTrains(
  directions: StationDirection[],
  request: TimesRequest,
  context: AnswerContext,
): string {
  const { now, lang } = context;
  const replies = STATION_REPLIES[lang];
  const name = getLocalName(request.station, lang);
  const isTonight = request.serviceDate === getServiceDate(now);
  const currentMinute = Math.floor(getMinuteOfDate(request.serviceDate, now));
  const hasLeft = (minute: number): boolean => isTonight && minute < currentMinute;

  const latestMinute = getLatestMinute(directions);
  if (hasLeft(latestMinute)) {
    const lastTrainGone = replies.lastTrainGone(name, formatMinute(request, latestMinute));
    return joinSentences([lastTrainGone, describeNextStart(request, context)], lang);
  }

  const day = isTonight ? replies.tonight : formatRelativeDay(request.serviceDate, now, lang);
  const departures = directions.map(({ heading, lastMinute }) =>
    replies.departure(
      formatMinute(request, lastMinute),
      formatHeading(heading, lang),
      hasLeft(lastMinute),
    ),
  );
  const shortTrain = directions
    .flatMap(({ laterTrains }) => laterTrains)
    .sort((a, b) => b.minute - a.minute)
    .find(({ minute }) => !hasLeft(minute));
  const shortTrainSentence =
    shortTrain &&
    replies.shortTrain(
      formatMinute(request, shortTrain.minute),
      getLocalName(getStation(shortTrain.terminusCode), lang),
    );
  return joinSentences(
    [
      replies.lastTrains(name, day, joinClauses(departures, lang), departures.length),
      shortTrainSentence,
    ],
    lang,
  );
}

function describeTimes(
  request: TimesRequest,
  { firstOrLast }: ParsedQuery,
  context: AnswerContext,
): string {
  const { now, lang } = context;
  const replies = STATION_REPLIES[lang];
  const name = getLocalName(request.station, lang);
  const day = formatRelativeDay(request.serviceDate, now, lang);
  const directions = listAskedDirections(request, context);
  if (directions.length === 0) return replies.noTrains(name, day);
  if (firstOrLast === 'last') return describeLastTrains(directions, request, context);
  if (firstOrLast === 'first') {
    const departures = directions.map(({ heading, firstMinute }) =>
      replies.departure(formatMinute(request, firstMinute), formatHeading(heading, lang), false),
    );
    return replies.firstTrains(name, day, joinClauses(departures, lang), departures.length);
  }
  const firstTime = formatMinute(request, getEarliestMinute(directions));
  return replies.trainHours(
    name,
    day,
    firstTime,
    formatMinute(request, getLatestMinute(directions)),
  );
}

/** At 00:10, "last train" means the service day that is ending and "first train" the next one. */
function getAskedDate(
  filter: Omit<TimesRequest, 'serviceDate'>,
  query: ParsedQuery,
  context: AnswerContext,
): IsoDate {
  const time = query.time ? new Date(query.time) : context.now;
  if (query.firstOrLast !== 'first') return getServiceDate(time);
  const serviceDate = getCalendarDate(time);
  if (query.time) return serviceDate;
  const isUpcoming = listAskedDirections({ ...filter, serviceDate }, context).some(
    ({ firstMinute }) => firstMinute >= getMinuteOfDate(serviceDate, time),
  );
  return isUpcoming ? serviceDate : addDays(serviceDate, 1);
}

export function answerTrainFirstLast(query: ParsedQuery, context: AnswerContext): Promise<Answer> {
  const { services, lang } = context;
  const topic = query.firstOrLast ? (`${query.firstOrLast}Train` as const) : 'trainTimes';
  const towards = query.to && findNearestStation(query.to, DESTINATION_RADIUS_METERS);

  return answerAtStation(query, context, async (station) => {
    const filter = { station, line: query.line, towards };
    const request = { ...filter, serviceDate: getAskedDate(filter, query, context) };
    const card = await services.rail.stations.getCard({ ...request, topic });
    const expiryNotice = card.payload.times.isExpired && STATION_REPLIES[lang].expiredTimetable;
    return {
      text: joinSentences([describeTimes(request, query, context), expiryNotice], lang),
      cards: [card],
    };
  });
}
