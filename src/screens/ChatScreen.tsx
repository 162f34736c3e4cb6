import { CommonActions } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, KeyboardAvoidingView, View } from 'react-native';

import { Banner } from '../components/ui';
import { getCardRoute } from '../features/chat/cardRoute';
import { ChatHeader } from '../features/chat/ChatHeader';
import { ChatMenu } from '../features/chat/ChatMenu';
import { Composer } from '../features/chat/Composer';
import { MessageList } from '../features/chat/MessageList';
import { SuggestionChips } from '../features/chat/SuggestionChips';
import { Welcome } from '../features/chat/Welcome';
import { useAdapters } from '../hooks/useAdapters';
import { useAsk, useIsAwaitingAnswer } from '../hooks/useAsk';
import { useIsOnline } from '../hooks/useIsOnline';
import { useMessages } from '../hooks/useMessages';
import { usePlaceName } from '../hooks/usePlaceName';
import type { AskResponse } from '../lib/apiSchema.generated';
import type { ChatCard } from '../lib/chatCard';
import type { MessageParams, TabScreenProps } from '../lib/routes';
import { createStylesHook, spacing } from '../theme';

export function ChatScreen({ navigation }: TabScreenProps<'Chat'>): ReactElement {
  const { t } = useTranslation('chat');
  const { AdSlot } = useAdapters();
  const styles = useStyles();
  const messages = useMessages();
  const isAwaitingAnswer = useIsAwaitingAnswer();
  const isOnline = useIsOnline();
  const getPlaceName = usePlaceName();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function openCard(card: ChatCard, message: MessageParams): void {
    const { name, params } = getCardRoute(card, message);
    navigation.dispatch(CommonActions.navigate(name, params));
  }

  function handleAnswer(answer: AskResponse): void {
    if (!navigation.isFocused()) return;
    AccessibilityInfo.announceForAccessibility(getPlaceName(answer.text));
    const readerCard = answer.cards.find(({ type }) => type === 'card');
    if (readerCard) openCard(readerCard, answer);
  }

  const { askText, retryMessage } = useAsk(handleAnswer);

  function sendText(text: string): void {
    // An open keyboard leaves too little height for an answer card.
    Keyboard.dismiss();
    askText(text);
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ChatHeader onOpenMenu={() => setIsMenuOpen(true)} />
      <AdSlot />
      {!isOnline && (
        <View style={styles.banner}>
          <Banner icon="cloud-offline-outline" message={t('offline')} />
        </View>
      )}
      {messages.length === 0 ? (
        <Welcome>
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
          <SuggestionChips layout="scroll" disabled={!isOnline} onSelect={sendText} />
        </>
      )}
      <Composer disabled={!isOnline} onSend={sendText} />
      <ChatMenu
        visible={isMenuOpen}
        onSelect={(destination) => navigation.navigate(destination)}
        onClose={() => setIsMenuOpen(false)}
      />
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  banner: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));
