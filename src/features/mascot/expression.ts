import type { ChatCard } from '../../lib/chatCard';
import type { ChatMessage } from '../../lib/chatMessage';
import type { Expression } from './dingSvg';

function isOutOfHours(card: ChatCard): boolean {
  return (
    card.type === 'busArrival' &&
    card.payload.services.every(({ status }) => status === 'notOperating')
  );
}

export function getExpression(message: ChatMessage): Expression {
  const { failedQuestion, clarification, query, cards } = message;
  if (failedQuestion || query?.intent === 'outOfScope' || query?.intent === 'rude') return 'sorry';
  if (clarification) return 'thinking';
  if (query?.intent === 'thanks') return 'laughing';
  return cards.some(isOutOfHours) ? 'sleepy' : 'happy';
}
