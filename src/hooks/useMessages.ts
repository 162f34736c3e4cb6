import { randomUUID } from 'expo-crypto';
import { useCallback } from 'react';

import type { ChatMessage } from '../lib/chatMessage';
import { appendMessage, useChatStore } from '../stores/chatStore';
import { useAdapters } from './useAdapters';

export function useMessages(): ChatMessage[] {
  return useChatStore(({ messages }) => messages);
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
