import { hasConcept } from '../../nlu/matching/span.ts';
import { hasFeature, type Question } from '../../nlu/parseQuestion.ts';
import { OTHER_SIDE_CONCEPTS } from '../../nlu/vocabulary/followUpCues.ts';
import type { ParsedQuery } from '../../schemas/query.ts';
import { SUBJECTS } from './interpretation.ts';

/** Something that the question asks for and that the answer to its query does not give. */
export type Limitation =
  | 'noOppositeStop'
  | 'noLaterArrivals'
  | 'noTrainArrivals'
  | 'noTaxiFares'
  | 'noParkingRates'
  | 'noHolidayDate'
  | 'noVia'
  | 'noEarlierTrip'
  | 'noCheapestRoute';

/** Whether the question names a place, a line or a road to travel through. */
function hasVia({ spans, mentions }: Question): boolean {
  const words = spans.filter((span) => !hasConcept(span, 'article'));
  return (
    mentions.some(({ role }) => role === 'via') ||
    words.some(
      (span, index) =>
        hasConcept(span, 'via') && hasConcept(words[index + 1], 'railLine', 'roadWord'),
    )
  );
}

function findTripLimitation(
  question: Question,
  { intent, time }: ParsedQuery,
): Limitation | undefined {
  if (hasVia(question)) return 'noVia';
  if (hasFeature(question, 'earlier') && question.mentions.length === 0 && !time)
    return 'noEarlierTrip';
  return hasFeature(question, 'cheaper') && intent !== 'drive' ? 'noCheapestRoute' : undefined;
}

function findPriceLimitation(question: Question, { intent }: ParsedQuery): Limitation | undefined {
  if (!hasFeature(question, 'price')) return undefined;
  if (intent === 'carPark') return 'noParkingRates';
  const asksAboutTaxi =
    hasFeature(question, 'taxi', 'rideHail') && !hasFeature(question, 'ruledOut');
  return asksAboutTaxi && intent !== 'outOfScope' ? 'noTaxiFares' : undefined;
}

export function findLimitation(
  question: Question,
  query: ParsedQuery,
  previous: ParsedQuery | undefined,
): Limitation | undefined {
  const { intent, stopCode } = query;
  const isSameStop = stopCode !== undefined && stopCode === previous?.stopCode;
  if (
    isSameStop &&
    hasFeature(question, ...OTHER_SIDE_CONCEPTS) &&
    !hasFeature(question, 'anyPlace')
  ) {
    return 'noOppositeStop';
  }
  if (intent === 'busArrival' && question.time.clock) return 'noLaterArrivals';
  if (intent === 'trainFirstLast' && hasFeature(question, 'next')) return 'noTrainArrivals';
  const subject = SUBJECTS[intent];
  if (subject && hasFeature(question, 'holiday') && !question.time.dayPhrase)
    return 'noHolidayDate';
  const tripLimitation = subject === 'trip' ? findTripLimitation(question, query) : undefined;
  return findPriceLimitation(question, query) ?? tripLimitation;
}
