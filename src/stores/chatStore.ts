import { create } from 'zustand';

import type { ChatMessage } from '../lib/chatMessage';

export const MAX_MESSAGE_COUNT = 2000;

interface ChatState {
  /** Oldest first. */
  messages: ChatMessage[];
  appendMessage: (message: ChatMessage) => void;
  removeMessage: (messageId: string) => void;
}

export const useChatStore = create<ChatState>()((set) => ({
  messages: [],
  appendMessage: (message) =>
    set(({ messages }) => ({ messages: [...messages, message].slice(-MAX_MESSAGE_COUNT) })),
  removeMessage: (messageId) =>
    set(({ messages }) => ({ messages: messages.filter(({ id }) => id !== messageId) })),
}));
