import { findStationAt } from '../../domain/journey/endpointFinder.ts';
import type { ParsedQuery } from '../../schemas/query.ts';
import type { Answer, AnswerContext } from '../answer.ts';
import { joinSentences } from '../phrases.ts';
import { answerWithRoute } from './answerWithRoute.ts';
import { formatFare } from './optionPhrases.ts';
import { ROUTE_REPLIES } from './routeReplies.ts';

/** The fare between two stations is the train fare, unless the question names another mode. */
function getMode({ from, to, mode }: ParsedQuery): ParsedQuery['mode'] {
  const isStationPair = from && to && findStationAt(from) && findStationAt(to);
  return mode ?? (isStationPair ? 'mrt' : undefined);
}

export function answerFare(query: ParsedQuery, context: AnswerContext): Promise<Answer> {
  const replies = ROUTE_REPLIES[context.lang];
  const mode = getMode(query);
  return answerWithRoute({ ...query, mode }, context, (phrases, { from }, option) => {
    const { fareCents, prePeakDiscountCents, transfers } = option;
    const describeFare = from.isUserLocation ? replies.fareFromHere : replies.fare;
    const describeTime =
      mode === 'mrt' && transfers > 0 ? replies.shortestRideTime : replies.rideTime;
    const standardFare = formatFare(fareCents + prePeakDiscountCents);
    const discountSentence = prePeakDiscountCents > 0 && replies.prePeakFare(standardFare);
    return joinSentences(
      [describeFare(phrases), discountSentence, describeTime(phrases)],
      context.lang,
    );
  });
}
