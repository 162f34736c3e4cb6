import type { StationDirection } from '../../domain/rail/stationDirections.ts';
import { getStationName } from '../../domain/rail/stations.ts';
import {
  hasTrainLeft,
  listAskedDirections,
  type TimesRequest,
} from '../../domain/rail/stationTimes.ts';
import { addDays, getTimeAtMinute } from '../../lib/singaporeTime.ts';
import type { Lang } from '../../schemas/common.ts';
import type { ParsedQuery } from '../../schemas/query.ts';
import type { TrainHeading } from '../../schemas/station.ts';
import type { AnswerContext } from '../answer.ts';
import {
  formatRelativeDay,
  formatRelativeNight,
  formatTimeAndDay,
  formatTimeOfDay,
  getLocalName,
  joinSentences,
} from '../phrases.ts';
import { formatHeading, joinClauses } from './railPhrases.ts';
import { STATION_REPLIES } from './stationReplies.ts';
import { STATUS_REPLIES } from './statusReplies.ts';

/** An interchange has up to six directions. The card lists them, and the reply gives their range. */
const MAX_LISTED_DEPARTURE_COUNT = 3;

interface Departure {
  minute: number;
  heading: TrainHeading;
}

function formatMinute({ serviceDate }: TimesRequest, minute: number): string {
  return formatTimeOfDay(getTimeAtMinute(serviceDate, minute));
}

function formatSpan(departures: Departure[], request: TimesRequest): [start: string, end: string] {
  const minutes = departures.map(({ minute }) => minute);
  return [formatMinute(request, Math.min(...minutes)), formatMinute(request, Math.max(...minutes))];
}

function formatDepartures(departures: Departure[], request: TimesRequest, lang: Lang): string {
  const sortedDepartures = departures.toSorted((left, right) => left.minute - right.minute);
  const clauses = sortedDepartures.map(({ minute, heading }) =>
    STATION_REPLIES[lang].departure(formatMinute(request, minute), formatHeading(heading, lang)),
  );
  return joinClauses(clauses, lang);
}

function summarizeDepartures(departures: Departure[], request: TimesRequest, lang: Lang): string {
  return departures.length > MAX_LISTED_DEPARTURE_COUNT
    ? STATION_REPLIES[lang].departureSpan(...formatSpan(departures, request))
    : formatDepartures(departures, request, lang);
}

function getFirstTrain({ firstMinute, heading }: StationDirection): Departure {
  return { minute: firstMinute, heading };
}

/** The last train that runs the whole line, then the later ones that end early. */
function listLastTrains(direction: StationDirection): [Departure, ...Departure[]] {
  const shortTrains = direction.laterTrains.map(({ minute, terminusCode }): Departure => ({
    minute,
    heading: { kind: 'towards', terminus: getStationName(terminusCode), via: null },
  }));
  return [{ minute: direction.lastMinute, heading: direction.heading }, ...shortTrains];
}

function describeNextStart(
  request: TimesRequest,
  { services, now, lang }: AnswerContext,
): string | undefined {
  const serviceDate = addDays(request.serviceDate, 1);
  const directions = listAskedDirections(services.rail.timetable, { ...request, serviceDate });
  if (directions.length === 0) return undefined;
  const startMinute = Math.min(...directions.map(({ firstMinute }) => firstMinute));
  const startTime = getTimeAtMinute(serviceDate, startMinute);
  return STATUS_REPLIES[lang].opening(formatTimeAndDay(startTime, now, lang));
}

function describeLastTrains(
  directions: StationDirection[],
  request: TimesRequest,
  context: AnswerContext,
): string {
  const { now, lang } = context;
  const { station, serviceDate } = request;
  const replies = STATION_REPLIES[lang];
  const name = getLocalName(station, lang);
  const isUpcoming = ({ minute }: Departure): boolean => !hasTrainLeft(serviceDate, minute, now);
  const trainsByDirection = directions.map(listLastTrains);
  const [, endTime] = formatSpan(trainsByDirection.flat(), request);

  const upcomingTrains = trainsByDirection.flatMap((trains) => trains.find(isUpcoming) ?? []);
  if (upcomingTrains.length === 0) {
    return joinSentences(
      [replies.lastTrainGone(name, endTime), describeNextStart(request, context)],
      lang,
    );
  }
  if (!trainsByDirection.every(([fullTrain]) => isUpcoming(fullTrain))) {
    return replies.remainingTrains(name, formatDepartures(upcomingTrains, request, lang));
  }

  const night = formatRelativeNight(serviceDate, now, lang);
  const departures = summarizeDepartures(upcomingTrains, request, lang);
  const [, lastFullTime] = formatSpan(upcomingTrains, request);
  return joinSentences(
    [
      replies.lastTrains(name, night, departures, directions.length),
      endTime !== lastFullTime && replies.shortTrains(endTime),
    ],
    lang,
  );
}

export function describeTrainTimes(
  request: TimesRequest,
  firstOrLast: ParsedQuery['firstOrLast'],
  context: AnswerContext,
): string {
  const { services, now, lang } = context;
  const replies = STATION_REPLIES[lang];
  const name = getLocalName(request.station, lang);
  const day = formatRelativeDay(request.serviceDate, now, lang);
  const directions = listAskedDirections(services.rail.timetable, request);
  if (directions.length === 0) return replies.noTrains(name, day);
  if (firstOrLast === 'last') return describeLastTrains(directions, request, context);

  const firstTrains = directions.map(getFirstTrain);
  if (firstOrLast === 'first') {
    return replies.firstTrains(
      name,
      day,
      summarizeDepartures(firstTrains, request, lang),
      directions.length,
    );
  }
  const trains = [...firstTrains, ...directions.flatMap(listLastTrains)];
  return replies.trainHours(name, day, ...formatSpan(trains, request));
}
