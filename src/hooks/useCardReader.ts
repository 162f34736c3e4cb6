import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import type { CardReading, CardReadResult } from '../lib/cardReading';
import { useAdapters } from './useAdapters';

export type CardReaderState = { status: 'waiting' } | CardReadResult;

interface CardReaderControls {
  state: CardReaderState;
  startRead: () => void;
  openSettings: () => void;
}

/**
 * Reads a card while the screen is focused, unless there is a `keptReading` to show. The reading
 * is component state, so no copy of it outlives the screen.
 */
export function useCardReader(keptReading?: CardReading): CardReaderControls {
  const { t } = useTranslation('travelCard');
  const { cardReader } = useAdapters();
  const [state, setState] = useState<CardReaderState>(
    keptReading ? { status: 'success', reading: keptReading } : { status: 'waiting' },
  );
  const { status } = state;
  const startRead = useCallback(() => setState({ status: 'waiting' }), []);

  useFocusEffect(
    useCallback(() => {
      if (status !== 'waiting') return undefined;
      const controller = new AbortController();
      const sheetMessages = {
        waiting: t('sheetPrompt'),
        unrecognized: t('status.unrecognized.title'),
        timeout: t('status.timeout.title'),
      };
      void cardReader.readCard({ sheetMessages, signal: controller.signal }).then((result) => {
        if (!controller.signal.aborted) setState(result);
      });
      return () => controller.abort();
    }, [cardReader, status, t]),
  );

  // Retries when the user returns from the system settings.
  useEffect(() => {
    if (status !== 'disabled') return undefined;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') startRead();
    });
    return () => subscription.remove();
  }, [startRead, status]);

  return { state, startRead, openSettings: () => void cardReader.openSettings() };
}
