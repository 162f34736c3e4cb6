import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, RenderGuard } from '../../components/ui';
import { useLanguageOverride } from '../../hooks/useUiLanguage';
import { LanguageProvider } from '../../i18n';
import type { ChatMessage } from '../../lib/chatMessage';

import { BotMessage, type MessageHandlers } from './BotMessage';
import { GreetingBubble, TypingBubble, UserBubble } from './Bubbles';

export type ChatRow = ChatMessage | 'greeting' | 'typing';

/** Memoized, so that a new message or the keyboard does not render the other rows again. */
export const ChatRowView = memo(function ChatRowView({
  row,
  ...handlers
}: MessageHandlers & { row: ChatRow }): ReactElement {
  const { t } = useTranslation('chat');
  const languageOverride = useLanguageOverride();

  if (row === 'greeting') return <GreetingBubble />;
  if (row === 'typing') return <TypingBubble />;
  if (row.role === 'user') return <UserBubble text={row.text} />;
  // A stored card that cannot render would otherwise crash the app at every launch.
  return (
    <RenderGuard
      resetKey={row.id}
      fallback={<Banner tone="neutral" message={t('unreadableMessage')} />}
    >
      <LanguageProvider language={languageOverride ?? row.lang}>
        <BotMessage message={row} {...handlers} />
      </LanguageProvider>
    </RenderGuard>
  );
});
