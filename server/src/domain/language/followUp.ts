import { getDistanceMeters } from '../../lib/geo.ts';
import { findServiceNo } from '../../nlu/entities/services.ts';
import { isFragment, listContentSpans } from '../../nlu/intents/fragments.ts';
import { hasConcept } from '../../nlu/matching/span.ts';
import { hasFeature, type Question } from '../../nlu/parseQuestion.ts';
import { COMPLETE_QUESTION_WEIGHT } from '../../nlu/vocabulary/intentCues.ts';
import type { Intent, ParsedQuery } from '../../schemas/query.ts';
import { findOppositeStop } from '../bus/oppositeStop.ts';
import { inheritLocation } from './inheritLocation.ts';
import { SUBJECTS, type ResolutionContext } from './interpretation.ts';

/** A stop this close to the previous one is a correction of it, or the answer to its picker. */
const SAME_SITE_METERS = 400;

/** Whether the answer to `query` was a request for a location. */
function awaitsLocation({ intent, stopCode, from, to, station, near }: ParsedQuery): boolean {
  return SUBJECTS[intent] === 'trip' ? !from || !to : !stopCode && !station && !near;
}

/** "10?" asks about the previous stop. "When is bus 10" is complete when the position is known. */
function continuesAtStop(
  question: Question,
  { stopCode = '' }: ParsedQuery,
  { busNetwork, location }: ResolutionContext,
): boolean {
  const serviceNo = findServiceNo(question.spans);
  if (!serviceNo) return true;
  const isComplete = location !== undefined && listContentSpans(question).length > 1;
  return !isComplete && busNetwork.listCalls(stopCode, serviceNo).length > 0;
}

/** Whether a fragment that names a place, with no word such as "and", gives `previous` that place. */
function relocatesQuery(
  question: Question,
  previous: ParsedQuery,
  { busNetwork }: ResolutionContext,
): boolean {
  if (hasFeature(question, 'trip') || question.mentions.length > 1) return false;
  const subject = SUBJECTS[previous.intent];
  if (subject === 'trip' && hasFeature(question, 'origin')) return true;
  const isBarePlace = listContentSpans(question).every((span) =>
    hasConcept(span, 'stop', 'opposite', 'exitName', 'to', 'towards'),
  );
  if (!isBarePlace) return false;
  if (awaitsLocation(previous) || hasFeature(question, 'towards')) return true;
  const stop = busNetwork.findStop(previous.stopCode ?? '');
  const place = question.mentions[0]?.matches[0]?.entry;
  if (stop && place) return getDistanceMeters(stop, place) <= SAME_SITE_METERS;
  return subject !== 'trip' && subject !== 'stop' && !hasFeature(question, 'stopPlace');
}

function continuesQuery(
  question: Question,
  previous: ParsedQuery,
  context: ResolutionContext,
): boolean {
  if (!isFragment(question, previous.intent)) return false;
  const isMarked = hasFeature(question, 'followUp');
  if (question.mentions.length === 0) {
    return (
      isMarked || (!hasFeature(question, 'near') && continuesAtStop(question, previous, context))
    );
  }
  if (isMarked && question.cueWeight < COMPLETE_QUESTION_WEIGHT) return true;
  return relocatesQuery(question, previous, context);
}

function amendStopQuery(
  question: Question,
  previous: ParsedQuery,
  { busNetwork }: ResolutionContext,
): ParsedQuery {
  const stop = busNetwork.findStop(previous.stopCode ?? '');
  const crossesRoad = stop && hasFeature(question, 'otherSide', 'opposite', 'reverse');
  const stopCode = (crossesRoad && findOppositeStop(busNetwork, stop)?.code) || previous.stopCode;
  const serviceNo = hasFeature(question, 'allServices') ? undefined : previous.serviceNo;
  if (hasFeature(question, 'first', 'last', 'hours')) {
    return { intent: 'busFirstLast', serviceNo, stopCode, time: previous.time };
  }
  return hasFeature(question, 'next', 'arrival', 'howLong')
    ? { intent: 'busArrival', serviceNo, stopCode }
    : { ...previous, serviceNo, stopCode };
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
