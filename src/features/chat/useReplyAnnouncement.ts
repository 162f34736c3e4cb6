import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { usePlaceName } from '../../hooks/usePlaceName';
import type { ChatMessage } from '../../lib/chatMessage';

/** Has the screen reader read each reply that is appended while the screen is focused. */
export function useReplyAnnouncement(messages: ChatMessage[]): void {
  const navigation = useNavigation();
  const getPlaceName = usePlaceName();
  const previousMessagesRef = useRef(messages);

  useEffect(() => {
    const message = messages.at(-1);
    const isNewReply = message?.role === 'bot' && !previousMessagesRef.current.includes(message);
    previousMessagesRef.current = messages;
    if (isNewReply && navigation.isFocused()) {
      AccessibilityInfo.announceForAccessibility(getPlaceName(message.text));
    }
  }, [messages, navigation, getPlaceName]);
}
