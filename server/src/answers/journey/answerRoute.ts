import { MINUTE_MS } from '../../lib/singaporeTime.ts';
import type { ParsedQuery } from '../../schemas/query.ts';
import type { Answer, AnswerContext } from '../answer.ts';
import { answerWithRoute } from './answerWithRoute.ts';
import { ROUTE_REPLIES } from './routeReplies.ts';

const MAX_IMMEDIATE_DELAY_MS = 2 * MINUTE_MS;

export function answerRoute(query: ParsedQuery, context: AnswerContext): Promise<Answer> {
  return answerWithRoute(query, context, (phrases, { departureIso }, { timing }) => {
    // The planner postpones a departure that would be followed by a long wait.
    const isPostponed = Date.parse(departureIso) - context.now.getTime() > MAX_IMMEDIATE_DELAY_MS;
    return ROUTE_REPLIES[context.lang][timing === 'now' && isPostponed ? 'departAt' : timing](
      phrases,
    );
  });
}
