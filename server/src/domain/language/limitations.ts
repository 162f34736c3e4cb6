import { hasFeature, type Question } from '../../nlu/parseQuestion.ts';
import { OTHER_SIDE_CONCEPTS } from '../../nlu/vocabulary/followUpCues.ts';
import type { ParsedQuery } from '../../schemas/query.ts';

/** Something that the question asks for and that the answer to its query does not give. */
export type Limitation =
  'noOppositeStop' | 'noLaterArrivals' | 'noTrainArrivals' | 'noTaxiFares' | 'noParkingRates';

export function findLimitation(
  question: Question,
  { intent, stopCode }: ParsedQuery,
  previous: ParsedQuery | undefined,
): Limitation | undefined {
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
  if (!hasFeature(question, 'price')) return undefined;
  if (intent === 'carPark') return 'noParkingRates';
  const asksAboutTaxi =
    hasFeature(question, 'taxi', 'rideHail') && !hasFeature(question, 'ruledOut');
  return asksAboutTaxi && intent !== 'outOfScope' ? 'noTaxiFares' : undefined;
}
