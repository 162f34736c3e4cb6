import { fillSlots } from '../../nlu/fillSlots.ts';
import { hasFeature, type Question } from '../../nlu/parseQuestion.ts';
import { COMPLETE_QUESTION_WEIGHT } from '../../nlu/vocabulary/intentCues.ts';
import type { NamedLocation } from '../../schemas/common.ts';
import type { Intent, ParsedQuery } from '../../schemas/query.ts';
import type { BusNetwork } from '../bus/busNetwork.ts';
import { findOppositeStop } from '../bus/oppositeStop.ts';
import { findStation } from '../rail/stations.ts';
import { SUBJECTS, type UserContext } from './interpretation.ts';
import { toNamedLocation } from './resolveLocations.ts';
import { findStationSlot } from './resolveStation.ts';

/** The intents that a bare place, service number or time gets when it stands alone. */
const DEFAULT_INTENTS: Intent[] = ['route', 'busArrival', 'outOfScope'];

interface FollowUpContext extends UserContext {
  busNetwork: BusNetwork;
}

function isFragment(question: Question): boolean {
  return (
    question.cueWeight < COMPLETE_QUESTION_WEIGHT &&
    DEFAULT_INTENTS.includes(question.intent) &&
    !hasFeature(question, 'manyUnknown', 'twoPlaces', 'howToGo')
  );
}

/** Whether the answer to `query` was a request for a location. */
function awaitsLocation({ intent, stopCode, from, to, station, near }: ParsedQuery): boolean {
  return SUBJECTS[intent] === 'trip' ? !from || !to : !stopCode && !station && !near;
}

function reverseQuery(query: ParsedQuery, { busNetwork }: FollowUpContext): ParsedQuery {
  if (SUBJECTS[query.intent] === 'trip') {
    const { intent, from, to, mode, preference } = query;
    return { intent, from: to, to: from, mode, preference };
  }
  const stop = busNetwork.findStop(query.stopCode ?? '');
  const oppositeStop = stop && findOppositeStop(busNetwork, stop);
  return oppositeStop ? { ...query, stopCode: oppositeStop.code } : query;
}

/** Applies a fragment such as "other side", "by bus" or "Bedok" to the previous query. */
function findAmendedQuery(
  question: Question,
  previous: ParsedQuery,
  context: FollowUpContext,
): ParsedQuery | undefined {
  const subject = SUBJECTS[previous.intent];
  if (question.mentions.length > 0) {
    const isNewQuestion =
      hasFeature(question, 'destination', 'stopPlace') || subject === 'trip' || subject === 'stop';
    const isContinued = awaitsLocation(previous) || hasFeature(question, 'followUp', 'origin');
    const isOtherSubject = hasFeature(question, 'destination') && subject !== 'trip';
    return (isContinued || !isNewQuestion) && !isOtherSubject ? previous : undefined;
  }
  if (hasFeature(question, 'reverse', 'otherSide', 'opposite'))
    return reverseQuery(previous, context);
  if (hasFeature(question, 'service')) return undefined;
  if (subject === 'stop' && hasFeature(question, 'first', 'last'))
    return { ...previous, intent: 'busFirstLast' };
  const intent =
    previous.intent === 'drive' && fillSlots('route', question).mode ? 'route' : previous.intent;
  return Object.keys(fillSlots(intent, question)).length > 0 ? { ...previous, intent } : undefined;
}

/** Finds the place that "there" refers to. */
function findSubjectPlace(
  query: ParsedQuery,
  { busNetwork }: FollowUpContext,
): NamedLocation | undefined {
  const place =
    findStation(query.station?.code ?? '') ??
    query.to ??
    query.near ??
    busNetwork.findStop(query.stopCode ?? '');
  return place && toNamedLocation(place);
}

function inheritStop(
  question: Question,
  previous: ParsedQuery,
  { busNetwork, location }: FollowUpContext,
): ParsedQuery {
  const { intent } = question;
  const { stopCode } = previous;
  if (SUBJECTS[previous.intent] !== 'stop') return { intent };
  if (hasFeature(question, 'anyPlace')) {
    // A stop code that answers "which stop?" is a complete question by its words alone.
    return stopCode || hasFeature(question, 'service', 'bus') ? { intent } : previous;
  }
  const { serviceNo } = fillSlots(intent, question);
  if (!serviceNo) return { intent, stopCode, serviceNo: previous.serviceNo };
  if (isFragment(question) && hasFeature(question, 'followUp')) return previous;
  const callsThere = busNetwork.listCalls(stopCode ?? '', serviceNo).length > 0;
  return callsThere && (isFragment(question) || !location) ? { intent, stopCode } : { intent };
}

/** Gives a question that names no place, such as "how much?", the place of the previous query. */
function inheritLocations(
  question: Question,
  previous: ParsedQuery,
  context: FollowUpContext,
): ParsedQuery {
  const { intent, mentions } = question;
  if (hasFeature(question, 'nearMe', 'here') && !hasFeature(question, 'there')) return { intent };
  if (SUBJECTS[intent] === 'stop') return inheritStop(question, previous, context);

  const place = findSubjectPlace(previous, context);
  if (mentions.length > 0) {
    return SUBJECTS[intent] === 'trip' && hasFeature(question, 'there')
      ? { intent, to: place }
      : { intent };
  }
  switch (SUBJECTS[intent]) {
    case 'trip': {
      const { from, time, timeMode, mode } = previous;
      if (SUBJECTS[previous.intent] !== 'trip') return { intent, to: place };
      return {
        intent,
        from,
        to: place,
        time,
        timeMode,
        mode: intent === 'fare' ? mode : undefined,
      };
    }
    case 'station': {
      const boardingPoint = intent === 'stationExits' ? undefined : previous.from;
      return { intent, station: findStationSlot(boardingPoint ?? place) };
    }
    case 'area': {
      const isAboutDestination = previous.intent === 'drive' && intent === 'carPark';
      return isAboutDestination || hasFeature(question, 'there', 'followUp')
        ? { intent, near: place }
        : { intent };
    }
    case 'campus':
      return previous.intent === intent &&
        hasFeature(question, 'followUp') &&
        !hasFeature(question, 'campusName')
        ? previous
        : { intent };
    default:
      return { intent };
  }
}

/** Returns the intent and the slots that the question takes over from the previous query. */
export function getBaseQuery(
  question: Question,
  previous: ParsedQuery | undefined,
  context: FollowUpContext,
): ParsedQuery {
  if (!previous || !SUBJECTS[previous.intent]) return { intent: question.intent };
  const amendedQuery = isFragment(question)
    ? findAmendedQuery(question, previous, context)
    : undefined;
  return amendedQuery ?? inheritLocations(question, previous, context);
}
