import { getDistanceMeters } from '../../lib/geo.ts';
import { findServiceNo } from '../../nlu/entities/services.ts';
import {
  hasFollowUpMarker,
  isBareLocation,
  isFragment,
  listContentSpans,
} from '../../nlu/intents/fragments.ts';
import { hasFeature, type Question } from '../../nlu/parseQuestion.ts';
import { COMPLETE_QUESTION_WEIGHTS } from '../../nlu/vocabulary/followUpCues.ts';
import type { ParsedQuery } from '../../schemas/query.ts';
import { SUBJECTS, type ResolutionContext } from './interpretation.ts';

/** A stop this close to the previous one is a correction of it, or the answer to its picker. */
const SAME_SITE_METERS = 400;

/** Whether the answer to `query` was a request for a location. */
function awaitsLocation({ intent, stopCode, from, to, station, near }: ParsedQuery): boolean {
  switch (SUBJECTS[intent]) {
    case 'trip':
      return !from || !to;
    case 'stop':
      return !stopCode;
    case 'station':
      return !station;
    case 'area':
      return !near && intent !== 'weather' && intent !== 'air';
    default:
      return false;
  }
}

function changesSubject({ intent, cueWeight }: Question, previous: ParsedQuery): boolean {
  return (
    cueWeight >= COMPLETE_QUESTION_WEIGHTS.unmarked &&
    SUBJECTS[intent] !== SUBJECTS[previous.intent]
  );
}

function continuesWithoutPlace(
  question: Question,
  previous: ParsedQuery,
  { busNetwork, location }: ResolutionContext,
): boolean {
  if (hasFeature(question, 'near')) return false;
  if (changesSubject(question, previous) && !hasFeature(question, 'ruledOut')) return false;
  const serviceNo = findServiceNo(question.spans);
  if (!serviceNo) return true;
  // "10?" asks about the previous stop. "When is bus 10" is complete when the position is known.
  const isComplete = location !== undefined && listContentSpans(question).length > 1;
  return !isComplete && busNetwork.listCalls(previous.stopCode ?? '', serviceNo).length > 0;
}

function continuesWithPlace(
  question: Question,
  previous: ParsedQuery,
  { busNetwork }: ResolutionContext,
): boolean {
  const [mention, otherMention] = question.mentions;
  if (otherMention) return false;
  const subject = SUBJECTS[previous.intent];
  if (mention?.role === 'via') return subject === 'trip';
  if (mention?.role === (subject === 'trip' ? 'from' : 'towards')) {
    return isBareLocation(question) || !changesSubject(question, previous);
  }
  const givesAwaitedDestination = subject === 'trip' && !previous.to && mention?.role === 'to';
  if (givesAwaitedDestination) return !changesSubject(question, previous);
  if (!isBareLocation(question)) return false;
  const asksForStops = question.intent === 'nearbyStops' && hasFeature(question, 'near');
  if (awaitsLocation(previous)) return !asksForStops;
  const stop = busNetwork.findStop(previous.stopCode ?? '');
  const place = mention?.matches[0]?.entry;
  if (stop) return place !== undefined && getDistanceMeters(stop, place) <= SAME_SITE_METERS;
  return subject !== 'trip' && !changesSubject(question, previous);
}

/** Whether `question` changes `previous`, and is not a new question. */
export function continuesQuery(
  question: Question,
  previous: ParsedQuery,
  context: ResolutionContext,
): boolean {
  if (!isFragment(question, previous.intent)) return false;
  const isMarked = hasFollowUpMarker(question);
  if (question.mentions.length === 0) {
    return isMarked || continuesWithoutPlace(question, previous, context);
  }
  if (isMarked && question.cueWeight < COMPLETE_QUESTION_WEIGHTS.marked) return true;
  return continuesWithPlace(question, previous, context);
}
