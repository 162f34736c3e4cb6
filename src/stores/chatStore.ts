import { create } from 'zustand';

import { MAX_MESSAGE_COUNT, type ChatMessage } from '../lib/chatMessage';

interface ChatState {
  /** Oldest first. */
  messages: ChatMessage[];
}

export const useChatStore = create<ChatState>()(() => ({ messages: [] }));

export function appendMessage(message: ChatMessage): void {
  useChatStore.setState(({ messages }) => ({
    messages: [...messages, message].slice(-MAX_MESSAGE_COUNT),
  }));
}

export function removeMessage(messageId: string): void {
  useChatStore.setState(({ messages }) => ({
    messages: messages.filter(({ id }) => id !== messageId),
  }));
}

export function clearMessages(): void {
  useChatStore.setState({ messages: [] });
}
