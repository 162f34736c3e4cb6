import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Text } from '../../components/ui';
import { useNow } from '../../hooks/useNow';
import { useLanguage } from '../../i18n';
import { CONVERSATION_TIMEOUT_MS } from '../../lib/askRequest';
import type { ChatMessage } from '../../lib/chatMessage';
import { formatTimestamp } from '../../lib/singaporeTime';
import { spacing } from '../../theme';

import type { MessageHandlers } from './BotMessage';
import { ChatRowView, type ChatRow } from './ChatRowView';

interface MessageListProps extends MessageHandlers {
  messages: ChatMessage[];
  isAwaitingAnswer: boolean;
}

const START_AT_BOTTOM = { startRenderingFromBottom: true };

function getRowKey(row: ChatRow): string {
  return typeof row === 'string' ? row : row.id;
}

function getRowType(row: ChatRow): string {
  return typeof row === 'string' ? row : (row.cards[0]?.type ?? row.role);
}

function isAfterPause(row: ChatRow, previousRow: ChatRow | undefined): row is ChatMessage {
  if (typeof row !== 'object' || typeof previousRow !== 'object') return false;
  return Date.parse(row.createdAt) - Date.parse(previousRow.createdAt) > CONVERSATION_TIMEOUT_MS;
}

/**
 * Follows the last message until the user scrolls. It scrolls to the start of that row and not to
 * the end of the list, so that an answer taller than the viewport shows its first line.
 */
export function MessageList({
  messages,
  isAwaitingAnswer,
  ...handlers
}: MessageListProps): ReactElement {
  const listRef = useRef<FlashListRef<ChatRow>>(null);
  const isFollowingRef = useRef(true);
  const pendingScrollRef = useRef(Promise.resolve());
  const rows = useMemo(
    (): ChatRow[] =>
      isAwaitingAnswer ? ['greeting', ...messages, 'typing'] : ['greeting', ...messages],
    [messages, isAwaitingAnswer],
  );

  const followLastMessage = useCallback(() => {
    async function scrollToLastMessage(): Promise<void> {
      const list = listRef.current;
      if (!isFollowingRef.current || list?.props.data !== rows) return;
      // The typing row is not a target: FlashList scrolls to the end when its target is removed.
      const index = rows.findLastIndex((row) => row !== 'typing');
      await list.scrollToIndex({ index, animated: true });
    }

    // A scroll takes several renders. Of two that overlap, the earlier one can finish last.
    pendingScrollRef.current = Promise.allSettled([pendingScrollRef.current]).then(
      scrollToLastMessage,
    );
  }, [rows]);

  useEffect(() => {
    isFollowingRef.current = true;
    // The native scroll view has its new content size one frame after the commit.
    const frame = requestAnimationFrame(followLastMessage);
    return () => cancelAnimationFrame(frame);
  }, [followLastMessage]);

  return (
    <Column fill onLayout={followLastMessage}>
      <FlashList
        ref={listRef}
        testID="message-list"
        data={rows}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        renderItem={({ item, index }) => (
          <View style={styles.row}>
            {isAfterPause(item, rows[index - 1]) && <Timestamp isoTime={item.createdAt} />}
            <ChatRowView row={item} {...handlers} />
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

function Timestamp({ isoTime }: { isoTime: string }): ReactElement {
  const language = useLanguage();
  const nowMs = useNow();

  return (
    <Text variant="caption" color="textSecondary" centered>
      {formatTimestamp(isoTime, nowMs, language)}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
