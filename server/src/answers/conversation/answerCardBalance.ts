import { formatIsoTime } from '../../lib/singaporeTime.ts';
import type { ParsedQuery } from '../../schemas/query.ts';
import type { Answer, AnswerContext } from '../answer.ts';
import { CONVERSATION_REPLIES } from './conversationReplies.ts';

/** The card is empty because the phone reads the travel card itself. */
export function answerCardBalance(_query: ParsedQuery, { lang, now }: AnswerContext): Answer {
  return {
    text: CONVERSATION_REPLIES[lang].cardBalance,
    cards: [{ type: 'card', payload: {}, sourceTime: formatIsoTime(now), isEstimate: false }],
  };
}
