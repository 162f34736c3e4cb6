import { hasFeature, type Question } from '../../nlu/parseQuestion.ts';
import { PERIOD_TOPICS } from '../../nlu/slots/slotValues.ts';
import { OTHER_SIDE_CONCEPTS } from '../../nlu/vocabulary/followUpCues.ts';
import type { Intent, ParsedQuery } from '../../schemas/query.ts';
import { findOppositeStop } from '../bus/oppositeStop.ts';
import { continuesQuery } from './continuesQuery.ts';
import { inheritLocation } from './inheritLocation.ts';
import { SUBJECTS, type ResolutionContext } from './interpretation.ts';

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
  if (hasFeature(question, 'price')) return 'fare';
  if (hasFeature(question, 'noOwnVehicle')) return 'route';
  if (hasFeature(question, 'drive', 'car')) return 'drive';
  const asksForRoute =
    previousIntent === 'drive'
      ? hasFeature(question, 'bus', 'train', 'walk', 'publicTransport')
      : hasFeature(question, 'howToGo', 'howLong', 'transfer');
  return asksForRoute ? 'route' : previousIntent;
}

function amendTripQuery(question: Question, previous: ParsedQuery): ParsedQuery {
  const intent = getTripIntent(question, previous.intent);
  if (!hasFeature(question, 'reverse')) return { ...previous, intent };
  const { from, to, mode, preference, avoidLine } = previous;
  return { intent, from: to, to: from, mode, preference, avoidLine };
}

/** Returns the slots of `previous` that still hold after the fragment `question`. */
function amendQuery(
  question: Question,
  previous: ParsedQuery,
  context: ResolutionContext,
): ParsedQuery {
  const { intent, near } = previous;
  if (SUBJECTS[intent] === 'stop') return amendStopQuery(question, previous, context);
  if (SUBJECTS[intent] === 'trip') return amendTripQuery(question, previous);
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
