import { formatIsoTime, MINUTE_MS } from '../../lib/singaporeTime.ts';
import { hasFeature, type Question } from '../../nlu/parseQuestion.ts';
import { PERIOD_TOPICS } from '../../nlu/slots/slotValues.ts';
import { isUpcomingTime } from '../../nlu/slots/resolveTime.ts';
import { OTHER_SIDE_CONCEPTS } from '../../nlu/vocabulary/followUpCues.ts';
import type { Intent, ParsedQuery } from '../../schemas/query.ts';
import { findOppositeStop } from '../bus/oppositeStop.ts';
import { continuesQuery } from './continuesQuery.ts';
import { inheritLocation } from './inheritLocation.ts';
import { SUBJECTS, type ResolutionContext } from './interpretation.ts';

const TIME_SHIFT_MS = 15 * MINUTE_MS;

function amendStopQuery(
  question: Question,
  previous: ParsedQuery,
  { busNetwork }: ResolutionContext,
): ParsedQuery {
  const stop = busNetwork.findStop(previous.stopCode ?? '');
  const crossesRoad = stop && hasFeature(question, ...OTHER_SIDE_CONCEPTS);
  const stopCode = (crossesRoad && findOppositeStop(busNetwork, stop)?.code) || previous.stopCode;
  const keepsServices = !hasFeature(question, 'allServices', 'service');
  const slots = {
    stopCode,
    serviceNo: keepsServices ? previous.serviceNo : undefined,
    otherServiceNos: keepsServices ? previous.otherServiceNos : undefined,
  };
  if (hasFeature(question, 'first', 'last', 'hours')) {
    return { intent: 'busFirstLast', ...slots, time: previous.time };
  }
  if (hasFeature(question, 'otherDay')) return { ...previous, intent: 'busFirstLast', ...slots };
  return hasFeature(question, 'next', 'arrival', 'howLong')
    ? { intent: 'busArrival', ...slots }
    : { ...previous, ...slots };
}

function getTripIntent(question: Question, previousIntent: Intent): Intent {
  if (hasFeature(question, 'price', 'cheaper')) return 'fare';
  if (hasFeature(question, 'noOwnVehicle')) return 'route';
  if (hasFeature(question, 'drive', 'car')) return 'drive';
  const asksForRoute =
    previousIntent === 'drive'
      ? hasFeature(question, 'bus', 'train', 'walk', 'publicTransport')
      : hasFeature(question, 'howToGo', 'howLong', 'transfer');
  return asksForRoute ? 'route' : previousIntent;
}

/** Moves the time of a trip by `shiftMs`. A trip that would lie in the past leaves now. */
function shiftTrip(query: ParsedQuery, shiftMs: number, now: Date): ParsedQuery {
  const previousMs = Math.max(new Date(query.time ?? now).getTime(), now.getTime());
  const time = new Date(previousMs + shiftMs);
  const trip = { ...query, firstOrLast: undefined, time: undefined, timeMode: undefined };
  if (!isUpcomingTime(time, now)) return trip;
  return { ...trip, time: formatIsoTime(time), timeMode: query.timeMode ?? 'departAt' };
}

function amendTripQuery(question: Question, previous: ParsedQuery, now: Date): ParsedQuery {
  const intent = getTripIntent(question, previous.intent);
  if (hasFeature(question, 'reverse')) {
    const { from, to, mode, preference, avoidLine } = previous;
    return { intent, from: to, to: from, mode, preference, avoidLine };
  }
  const query = { ...previous, intent };
  if (hasFeature(question, 'later')) return shiftTrip(query, TIME_SHIFT_MS, now);
  return hasFeature(question, 'earlier') ? shiftTrip(query, -TIME_SHIFT_MS, now) : query;
}

/** Returns the slots of `previous` that still hold after the fragment `question`. */
function amendQuery(
  question: Question,
  previous: ParsedQuery,
  context: ResolutionContext,
): ParsedQuery {
  const { intent, near } = previous;
  if (SUBJECTS[intent] === 'stop') return amendStopQuery(question, previous, context);
  if (SUBJECTS[intent] === 'trip') return amendTripQuery(question, previous, context.now);
  if (intent === 'campusShuttle' && hasFeature(question, 'campusName')) return { intent };
  if (PERIOD_TOPICS.includes(previous.topic) && hasFeature(question, 'day', 'dayPart', 'now')) {
    return { intent, near };
  }
  return hasFeature(question, 'category') ? { intent, near } : previous;
}

/** Returns the intent and the slots that the question takes over from the previous query. */
export function getBaseQuery(
  question: Question,
  previous: ParsedQuery | undefined,
  context: ResolutionContext,
): ParsedQuery {
  if (!previous || !SUBJECTS[previous.intent]) return { intent: question.intent };
  if (!continuesQuery(question, previous, context)) {
    return inheritLocation(question, previous, context);
  }
  const query = amendQuery(question, previous, context);
  const isAboutNow = hasFeature(question, 'now') && question.mentions.length === 0;
  return isAboutNow ? { ...query, time: undefined, timeMode: undefined } : query;
}
