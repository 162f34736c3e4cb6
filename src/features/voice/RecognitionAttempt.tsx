import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { useSpeechRecognition } from '../../hooks/useSpeechRecognition';
import type { Language } from '../../lib/language';
import { ListeningView } from './ListeningView';
import { VoiceNotice } from './VoiceNotice';

interface RecognitionAttemptProps {
  language: Language;
  onFinalText: (text: string) => void;
  onRetry: () => void;
  onClose: () => void;
}

export function RecognitionAttempt({
  language,
  onFinalText,
  onRetry,
  onClose,
}: RecognitionAttemptProps): ReactElement {
  const { status, interimText, stopListening, downloadModel } = useSpeechRecognition(
    language,
    onFinalText,
  );

  function openSettings(): void {
    onClose();
    void Linking.openSettings();
  }

  if (status === 'starting' || status === 'listening') {
    return (
      <ListeningView
        status={status}
        language={language}
        interimText={interimText}
        onStop={stopListening}
      />
    );
  }

  return (
    <VoiceNotice
      status={status}
      language={language}
      handlers={{ retry: onRetry, download: downloadModel, openSettings }}
    />
  );
}
