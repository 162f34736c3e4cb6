import type { Clarification, ParsedQuery } from './apiSchema.generated';
import type { ChatCard } from './chatCard';
import type { Language } from './language';

export interface Question {
  /** The text of the user's message. */
  text: string;
  lang: Language;
  /** When set, the server answers it without parsing `text`. */
  selectedQuery?: ParsedQuery;
}

export interface ChatMessage {
  id: string;
  role: 'user' | 'bot';
  text: string;
  lang: Language;
  cards: ChatCard[];
  createdAt: string;
  /** The server's interpretation of the question that this message answers. */
  query?: ParsedQuery;
  clarification?: Clarification;
  /** On a failure message, the question that a retry sends again. */
  failedQuestion?: Question;
}
