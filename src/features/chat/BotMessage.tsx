import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, Text } from '../../components/ui';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePlaceName } from '../../hooks/usePlaceName';
import type { ChatCard } from '../../lib/chatCard';
import type { ChatMessage } from '../../lib/chatMessage';
import { getExpression } from '../mascot/expression';

import { BotBubble, JokeBubble } from './Bubbles';
import { ChatCardView } from './ChatCardView';
import { ClarificationView } from './ClarificationView';

export interface MessageHandlers {
  onOpenCard: (card: ChatCard, message: ChatMessage) => void;
  onRetry: (message: ChatMessage) => void;
}

interface BotMessageProps extends MessageHandlers {
  message: ChatMessage;
}

/** Keeps "7 min" and "4.9 km" on one line. */
function preventUnitBreaks(text: string): string {
  return text.replace(/(\d) (min|km|m)\b/g, '$1\u00a0$2');
}

export function BotMessage({ message, onOpenCard, onRetry }: BotMessageProps): ReactElement {
  const { t } = useTranslation();
  const getPlaceName = usePlaceName();
  const isOnline = useIsOnline();
  const { id, text, cards, query, failedQuestion, joke } = message;

  return (
    <Column testID="bot-message" gap="sm">
      <BotBubble expression={getExpression(message)}>
        <Text selectable>{preventUnitBreaks(getPlaceName(text))}</Text>
        {failedQuestion && (
          <Button
            variant="secondary"
            icon="refresh"
            label={t('retry')}
            disabled={!isOnline}
            onPress={() => onRetry(message)}
          />
        )}
      </BotBubble>
      {cards.map((card, index) => (
        // The list recycles rows; the message id keeps one card's state from reaching another.
        <ChatCardView
          key={`${id}:${index}`}
          card={card}
          query={query}
          onPress={() => onOpenCard(card, message)}
        />
      ))}
      <ClarificationView message={message} />
      {joke !== undefined && <JokeBubble text={joke} />}
    </Column>
  );
}
