import { z } from 'zod';

import type { Clarification, ParsedQuery } from './apiSchema.generated';
import type { ChatCard } from './chatCard';

export const MAX_MESSAGE_COUNT = 2000;

/** Checks only the outer fields of a server-defined value, and keeps the value as it is. */
function createOuterSchema<Value>(outerFields: z.ZodRawShape): z.ZodType<Value> {
  const schema = z.object(outerFields);
  return z.custom<Value>((value) => schema.safeParse(value).success);
}

const languageSchema = z.enum(['en', 'zh']);

const querySchema = createOuterSchema<ParsedQuery>({ intent: z.string() });

const cardSchema = createOuterSchema<ChatCard>({
  type: z.string(),
  payload: z.object({}),
  sourceTime: z.string(),
  isEstimate: z.boolean(),
});

const questionSchema = z.object({
  /** The text of the user's message, with saved names intact. */
  text: z.string(),
  lang: languageSchema,
  /** When set, the server answers it and `text` is not sent. */
  selectedQuery: querySchema.optional(),
});

export const chatMessageSchema = z.object({
  id: z.string(),
  role: z.enum(['user', 'bot']),
  text: z.string(),
  lang: languageSchema,
  cards: z.array(cardSchema),
  createdAt: z.string(),
  /** The server's interpretation of the question that this message answers. */
  query: querySchema.optional(),
  clarification: createOuterSchema<Clarification>({ kind: z.string() }).optional(),
  /** On a failure message, the question that a retry sends again. */
  failedQuestion: questionSchema.optional(),
  /** On an offer to save a place, the question to ask again once it is saved. */
  pendingQuestion: questionSchema.optional(),
  joke: z.string().optional(),
});

export type Question = z.infer<typeof questionSchema>;

export type ChatMessage = z.infer<typeof chatMessageSchema>;
