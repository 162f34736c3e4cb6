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
  if (answer.cards.length === 0) return answer;
  return { ...answer, text: joinSentences([answer.text, advice], lang) };
}

/** The Sentosa Express has no published timetable, so a question with a deadline gets the bus. */
function allowsSentosaExpress({ mode, timeMode, firstOrLast }: ParsedQuery): boolean {
  return mode !== 'bus' && mode !== 'walk' && timeMode !== 'arriveBy' && !firstOrLast;
}

export async function answerRoute(query: ParsedQuery, context: AnswerContext): Promise<Answer> {
  const { from, to } = query;
  if (!from || !to) return answerWithDirections(query, context);

  const replies = ROUTE_REPLIES[context.lang];
  const enteredArea = findEnteredResortArea(from, to);
  if (enteredArea === 'sentosa' && allowsSentosaExpress(query)) {
    if (getDistanceMeters(from, HARBOURFRONT) <= AT_HARBOURFRONT_METERS) {
      const walk = await answerWithDirections({ ...query, mode: 'walk' }, context);
      return addAdvice(walk, replies.sentosaExpressInstead, context);
    }
    const { name, nameZh, lat, lng } = HARBOURFRONT;
    const ride = await answerWithDirections({ ...query, to: { name, nameZh, lat, lng } }, context);
    return addAdvice(ride, replies.sentosaExpressOnward, context);
  }

  const answer = await answerWithDirections(query, context);
  const area = enteredArea ?? findEnteredResortArea(to, from);
  return area ? addAdvice(answer, replies.resortLink[area], context) : answer;
}
