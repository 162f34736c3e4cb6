// STARTER: replace this file.
import type { ParsedQuery } from '../../schemas/query.ts';
import type { Answer, AnswerContext } from '../answer.ts';

export function answerSmallTalk(query: ParsedQuery, _context: AnswerContext): Answer {
  return { text: query.intent, cards: [] };
}
