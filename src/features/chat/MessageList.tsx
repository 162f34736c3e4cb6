import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LanguageProvider } from '../../i18n';
import type { ChatMessage } from '../../lib/chatMessage';
import { spacing } from '../../theme';
import { BotMessage, type MessageHandlers } from './BotMessage';
import { TypingBubble, UserBubble } from './Bubbles';

interface MessageListProps extends MessageHandlers {
  messages: ChatMessage[];
  isAwaitingAnswer: boolean;
}

const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

export function MessageList({
  messages,
  isAwaitingAnswer,
  ...handlers
}: MessageListProps): ReactElement {
  const listRef = useRef<FlashListRef<ChatMessage>>(null);
  const lastMessageId = messages.at(-1)?.id;

  useEffect(() => {
    listRef.current?.scrollToEnd({ animated: true });
  }, [lastMessageId, isAwaitingAnswer]);

  return (
    <FlashList
      ref={listRef}
      data={messages}
      keyExtractor={({ id }) => id}
      getItemType={({ role, cards }) => cards[0]?.type ?? role}
      renderItem={({ item: message }) => (
        <View style={styles.row}>
          <LanguageProvider language={message.lang}>
            {message.role === 'user' ? (
              <UserBubble text={message.text} />
            ) : (
              <BotMessage message={message} {...handlers} />
            )}
          </LanguageProvider>
        </View>
      )}
      ListFooterComponent={<View style={styles.row}>{isAwaitingAnswer && <TypingBubble />}</View>}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
