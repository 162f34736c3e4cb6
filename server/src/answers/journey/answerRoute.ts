import type { ParsedQuery } from '../../schemas/query.ts';
import type { Answer, AnswerContext } from '../answer.ts';
import { joinSentences } from '../phrases.ts';
import { answerWithRoute } from './answerWithRoute.ts';
import { ROUTE_REPLIES } from './routeReplies.ts';

export function answerRoute(query: ParsedQuery, context: AnswerContext): Promise<Answer> {
  const replies = ROUTE_REPLIES[context.lang];
  return answerWithRoute(query, context, (phrases, { timing, disruption }) => {
    const detourSentence = disruption && timing !== 'nextMorning' && replies.detour;
    return joinSentences([detourSentence, replies[timing](phrases)], context.lang);
  });
}
