import { CommonActions } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { Keyboard, KeyboardAvoidingView, useWindowDimensions } from 'react-native';

import { useIsKeyboardVisible } from '../components/ui';
import { getCardRoute } from '../features/chat/cardRoute';
import { ChatBanners } from '../features/chat/ChatBanners';
import { ChatHeader } from '../features/chat/ChatHeader';
import { Composer } from '../features/chat/Composer';
import { MessageList } from '../features/chat/MessageList';
import { SuggestionChips } from '../features/chat/SuggestionChips';
import { useReplyAnnouncement } from '../features/chat/useReplyAnnouncement';
import { Welcome } from '../features/chat/Welcome';
import { CommuteBoard } from '../features/commute/CommuteBoard';
import { Snackbars } from '../features/saved/Snackbars';
import { useAsk, useIsAwaitingAnswer } from '../hooks/useAsk';
import { useBookmarks } from '../hooks/useBookmarks';
import { useIsOnline } from '../hooks/useIsOnline';
import { useMessages } from '../hooks/useMessages';
import type { AskResponse } from '../lib/apiSchema.generated';
import type { ChatCard } from '../lib/chatCard';
import type { MessageParams, TabScreenProps } from '../lib/routes';
import { createStylesHook, useIsTextLarge } from '../theme';

// A short window drops the optional parts, so that the conversation keeps its height.
const CHIPS_MIN_HEIGHT = 640;
const AD_MIN_HEIGHT = 540;
const BOARD_HEIGHT = 76;

export function ChatScreen({ navigation }: TabScreenProps<'Chat'>): ReactElement {
  const styles = useStyles();
  const messages = useMessages();
  const isAwaitingAnswer = useIsAwaitingAnswer();
  const isOnline = useIsOnline();
  const isTextLarge = useIsTextLarge();
  const bookmarks = useBookmarks();
  const isKeyboardVisible = useIsKeyboardVisible();
  const showsBoard = bookmarks.length > 0 && !isKeyboardVisible;
  const availableHeight = useWindowDimensions().height - (showsBoard ? BOARD_HEIGHT : 0);

  useReplyAnnouncement(messages);

  const openCard = useCallback(
    (card: ChatCard, message: MessageParams): void => {
      const { name, params } = getCardRoute(card, message);
      navigation.dispatch(CommonActions.navigate(name, params));
    },
    [navigation],
  );

  function openRequestedReader(answer: AskResponse): void {
    const readerCard = answer.cards.find(({ type }) => type === 'card');
    if (readerCard && navigation.isFocused()) openCard(readerCard, answer);
  }

  const { askText, retryMessage } = useAsk(openRequestedReader);

  function sendText(text: string): void {
    // An open keyboard leaves too little height for an answer card.
    Keyboard.dismiss();
    askText(text);
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ChatHeader>{showsBoard && <CommuteBoard bookmarks={bookmarks} />}</ChatHeader>
      <ChatBanners showsAd={!isKeyboardVisible && availableHeight >= AD_MIN_HEIGHT} />
      {messages.length === 0 ? (
        <Welcome availableHeight={availableHeight}>
          <SuggestionChips layout="wrap" disabled={!isOnline} onSelect={sendText} />
        </Welcome>
      ) : (
        <>
          <MessageList
            messages={messages}
            isAwaitingAnswer={isAwaitingAnswer}
            onOpenCard={openCard}
            onRetry={retryMessage}
          />
          {availableHeight >= CHIPS_MIN_HEIGHT && !isTextLarge && (
            <SuggestionChips layout="scroll" disabled={!isOnline} onSelect={sendText} />
          )}
        </>
      )}
      <Snackbars />
      <Composer disabled={!isOnline} onSend={sendText} />
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
}));
