import type { TFunction } from 'i18next';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Screen } from '../components/ui';
import { ReaderActions } from '../features/travelCard/ReaderActions';
import { ReaderNotes } from '../features/travelCard/ReaderNotes';
import { ReaderPanel } from '../features/travelCard/ReaderPanel';
import { ReadingDetails } from '../features/travelCard/ReadingDetails';
import { useCardReader, type CardReaderState } from '../hooks/useCardReader';
import { useAppendMessage } from '../hooks/useMessages';
import { useLanguage } from '../i18n';
import type { CardReading } from '../lib/cardReading';
import { formatFare } from '../lib/format';
import type { StackScreenProps } from '../lib/routes';

function summarizeState(state: CardReaderState, t: TFunction<'travelCard'>): string {
  if (state.status !== 'success') return t(`status.${state.status}.title`);
  const { cardKind, balanceCents } = state.reading;
  return t('summary', { cardKind: t(`cardKinds.${cardKind}`), balance: formatFare(balanceCents) });
}

export function CardReaderScreen({
  navigation,
  route,
}: StackScreenProps<'CardReader'>): ReactElement {
  const { t } = useTranslation('travelCard');
  const language = useLanguage();
  const appendMessage = useAppendMessage();
  const [keptReading, setKeptReading] = useState(route.params?.card?.payload);
  const { state, startRead, openSettings } = useCardReader(keptReading);
  const summary = summarizeState(state, t);
  const canKeep = state.status === 'success' && state.reading !== keptReading;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(summary);
  }, [summary]);

  /** The message has no `query`, which is the only part of an answer that a follow-up sends. */
  function keepReading(payload: CardReading): void {
    setKeptReading(payload);
    navigation.goBack();
    // The chat can measure a new message, and scroll to it, only once it is visible again.
    requestAnimationFrame(() =>
      appendMessage({
        role: 'bot',
        text: summary,
        lang: language,
        cards: [{ type: 'cardReading', payload, sourceTime: payload.readAt, isEstimate: false }],
      }),
    );
  }

  const actions = state.status !== 'waiting' && state.status !== 'unsupported' && (
    <ReaderActions
      status={state.status}
      onRead={startRead}
      onOpenSettings={openSettings}
      onKeep={canKeep ? () => keepReading(state.reading) : undefined}
    />
  );

  return (
    <Screen title={t('title')} onBack={navigation.goBack} footer={actions}>
      {state.status === 'success' ? (
        <ReadingDetails reading={state.reading} />
      ) : (
        <>
          <ReaderPanel status={state.status} />
          <ReaderNotes />
        </>
      )}
    </Screen>
  );
}
