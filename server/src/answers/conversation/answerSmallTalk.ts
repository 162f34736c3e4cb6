import type { ParsedQuery } from '../../schemas/query.ts';
import type { Answer, AnswerContext } from '../answer.ts';
import { CONVERSATION_REPLIES } from './conversationReplies.ts';

const SMALL_TALK_INTENTS = ['greeting', 'thanks', 'help', 'rude'] as const;

/** The replies are fixed text, so that they never repeat rude input. */
export function answerSmallTalk(query: ParsedQuery, { lang }: AnswerContext): Answer {
  const intent = SMALL_TALK_INTENTS.find((candidate) => candidate === query.intent);
  return { text: CONVERSATION_REPLIES[lang][intent ?? 'outOfScope'], cards: [] };
}
