import type { AnswerCard, ParsedQuery } from './apiSchema.generated';
import type { KeptReadingCard } from './cardReading';

/** Any card that a chat message can hold. */
export type ChatCard = AnswerCard | KeptReadingCard;

export type CardType = ChatCard['type'];

export type CardOf<Type extends CardType> = Extract<ChatCard, { type: Type }>;

export interface CardProps<Type extends CardType> {
  card: CardOf<Type>;
  /** The question that the card answers, which decides what it emphasizes. */
  query?: ParsedQuery;
  /** Opens the card's detail screen. */
  onPress: () => void;
}
