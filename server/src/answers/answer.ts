import type { Services } from '../domain/services.ts';
import type { AskResponse } from '../schemas/ask.ts';
import type { Coordinates, Lang } from '../schemas/common.ts';

export interface AnswerContext {
  services: Services;
  lang: Lang;
  now: Date;
  /** The user's position, when it was sent and lies in the service area. */
  location?: Coordinates;
}

/** What an intent's handler returns. */
export type Answer = Pick<AskResponse, 'text' | 'cards' | 'clarification'>;

/** A reply's first sentence, and a second that a more important one may replace. */
export type Sentences = [lead: string, detail?: string];

/** One value for each language, so that a missing translation fails compilation. */
export type Localized<Value> = Record<Lang, Value>;
