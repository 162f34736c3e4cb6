import { randomUUID } from 'node:crypto';

import type { AskResponse } from '../../src/lib/apiSchema.generated';
import type { ChatMessage } from '../../src/lib/chatMessage';
import { getIsoTime } from '../time';

export function buildAnswer(overrides: Partial<AskResponse> = {}): AskResponse {
  return { text: 'Here you go.', lang: 'en', cards: [], query: { intent: 'help' }, ...overrides };
}

export function buildMessage(overrides: Partial<ChatMessage> = {}): ChatMessage {
  return {
    id: randomUUID(),
    role: 'bot',
    text: 'Here you go.',
    lang: 'en',
    cards: [],
    createdAt: getIsoTime(),
    ...overrides,
  };
}
