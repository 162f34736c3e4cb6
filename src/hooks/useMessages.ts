import { randomUUID } from 'expo-crypto';
import { useCallback } from 'react';

import type { ChatMessage } from '../lib/chatMessage';
import { appendMessage, clearMessages, useChatStore } from '../stores/chatStore';
import { saveDraft, useDraftStore } from '../stores/draftStore';
import { clearDeletedNames } from '../stores/placeStore';
import { useAdapters } from './useAdapters';

export function useMessages(): ChatMessage[] {
  return useChatStore(({ messages }) => messages);
}

export function useIsLastMessage(messageId: string): boolean {
  return useChatStore(({ messages }) => messages.at(-1)?.id === messageId);
}

export function useDraft(): [string, (text: string) => void] {
  return [useDraftStore(({ text }) => text), saveDraft];
}

export function useClearChat(): () => void {
  return () => {
    clearMessages();
    clearDeletedNames();
  };
}

/** Returns a function that adds a message to the chat without sending a request. */
export function useAppendMessage(): (content: Omit<ChatMessage, 'id' | 'createdAt'>) => void {
  const { clock } = useAdapters();

  return useCallback(
    (content) =>
      appendMessage({
        ...content,
        id: randomUUID(),
        createdAt: new Date(clock.now()).toISOString(),
      }),
    [clock],
  );
}
