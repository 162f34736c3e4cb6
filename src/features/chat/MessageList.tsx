import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '../../components/ui';
import { LanguageProvider } from '../../i18n';
import type { ChatMessage } from '../../lib/chatMessage';
import { spacing } from '../../theme';
import { BotMessage, type MessageHandlers } from './BotMessage';
import { GreetingBubble, TypingBubble, UserBubble } from './Bubbles';

interface MessageListProps extends MessageHandlers {
  messages: ChatMessage[];
  isAwaitingAnswer: boolean;
}

type ChatRow = ChatMessage | 'greeting' | 'typing';

const START_AT_BOTTOM = { startRenderingFromBottom: true };

function getRowKey(row: ChatRow): string {
  return typeof row === 'string' ? row : row.id;
}

function getRowType(row: ChatRow): string {
  return typeof row === 'string' ? row : (row.cards[0]?.type ?? row.role);
}

/**
 * Follows the last row until the user scrolls. It scrolls to the start of that row and not to the
 * end of the list, so that an answer taller than the viewport shows its first line.
 */
export function MessageList({
  messages,
  isAwaitingAnswer,
  ...handlers
}: MessageListProps): ReactElement {
  const listRef = useRef<FlashListRef<ChatRow>>(null);
  const isFollowingRef = useRef(true);
  const rows = useMemo(
    (): ChatRow[] =>
      isAwaitingAnswer ? ['greeting', ...messages, 'typing'] : ['greeting', ...messages],
    [messages, isAwaitingAnswer],
  );

  const followLastRow = useCallback(() => {
    if (!isFollowingRef.current) return;
    void listRef.current?.scrollToIndex({ index: rows.length - 1, animated: true });
  }, [rows]);

  useEffect(() => {
    isFollowingRef.current = true;
    // The native scroll view has its new content size one frame after the commit.
    const frame = requestAnimationFrame(followLastRow);
    return () => cancelAnimationFrame(frame);
  }, [followLastRow]);

  return (
    <Column fill onLayout={followLastRow}>
      <FlashList
        ref={listRef}
        testID="message-list"
        data={rows}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <RowContent row={item} {...handlers} />
          </View>
        )}
        maintainVisibleContentPosition={START_AT_BOTTOM}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={() => {
          isFollowingRef.current = false;
        }}
      />
    </Column>
  );
}

function RowContent({ row, ...handlers }: MessageHandlers & { row: ChatRow }): ReactElement {
  if (row === 'greeting') return <GreetingBubble />;
  if (row === 'typing') return <TypingBubble />;
  if (row.role === 'user') return <UserBubble text={row.text} />;
  return (
    <LanguageProvider language={row.lang}>
      <BotMessage message={row} {...handlers} />
    </LanguageProvider>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
