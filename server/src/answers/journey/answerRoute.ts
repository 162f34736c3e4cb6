import type { RouteQuery } from '../../domain/journey/attempts.ts';
import { findEnteredResortArea } from '../../domain/journey/resortAreas.ts';
import { getStation } from '../../domain/rail/stations.ts';
import { getDistanceMeters } from '../../lib/geo.ts';
import type { ParsedQuery } from '../../schemas/query.ts';
import type { Answer, AnswerContext } from '../answer.ts';
import { joinSentences } from '../phrases.ts';
import { answerWithRoute } from './answerWithRoute.ts';
import { ROUTE_REPLIES } from './routeReplies.ts';

const HARBOURFRONT = getStation('NE1');
const AT_HARBOURFRONT_METERS = 400;

function answerWithDirections(query: ParsedQuery, context: AnswerContext): Promise<Answer> {
  const replies = ROUTE_REPLIES[context.lang];
  return answerWithRoute(query, context, (phrases, { timing, disruption }) => {
    const detourSentence = disruption && timing !== 'nextMorning' && replies.detour;
    return joinSentences([detourSentence, replies[timing](phrases)], context.lang);
  });
}

function addAdvice(answer: Answer, advice: string, { lang }: AnswerContext): Answer {
  return { ...answer, text: joinSentences([answer.text, advice], lang) };
}

/** There are no times for the Sentosa Express, so a question with a deadline gets the bus. */
function allowsSentosaExpress({ mode, timeMode, firstOrLast }: ParsedQuery): boolean {
  return mode !== 'bus' && mode !== 'walk' && timeMode !== 'arriveBy' && !firstOrLast;
}

async function answerRouteToSentosa(query: RouteQuery, context: AnswerContext): Promise<Answer> {
  const replies = ROUTE_REPLIES[context.lang];
  if (getDistanceMeters(query.from, HARBOURFRONT) <= AT_HARBOURFRONT_METERS) {
    const { cards } = await answerWithDirections(query, context);
    const cardSentence = cards.length > 0 && replies.otherRoutes;
    return { text: joinSentences([replies.sentosaExpress, cardSentence], context.lang), cards };
  }
  const { name, nameZh, lat, lng } = HARBOURFRONT;
  const ride = await answerWithDirections({ ...query, to: { name, nameZh, lat, lng } }, context);
  return ride.cards.length > 0 ? addAdvice(ride, replies.sentosaExpressOnward, context) : ride;
}

export async function answerRoute(query: ParsedQuery, context: AnswerContext): Promise<Answer> {
  const { from, to } = query;
  if (!from || !to) return answerWithDirections(query, context);

  const enteredArea = findEnteredResortArea(from, to);
  if (enteredArea === 'sentosa' && allowsSentosaExpress(query)) {
    return answerRouteToSentosa({ ...query, from, to }, context);
  }
  const answer = await answerWithDirections(query, context);
  const area = enteredArea ?? findEnteredResortArea(to, from);
  return area ? addAdvice(answer, ROUTE_REPLIES[context.lang].resortLink[area], context) : answer;
}
