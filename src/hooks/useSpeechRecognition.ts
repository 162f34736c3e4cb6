import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import type { Language } from '../lib/language';
import type { ModelDownloadStatus, SpeechErrorKind } from '../services/speech/speech';
import { useAdapters } from './useAdapters';

/** A status in which the microphone is closed and the user chooses the next step. */
export type IdleStatus = SpeechErrorKind | ModelDownloadStatus;

interface SpeechRecognition {
  status: 'starting' | 'listening' | IdleStatus;
  interimText: string;
  stopListening: () => void;
  downloadModel: () => void;
}

/** Recognizes one utterance, from mount until it ends or the component unmounts. */
export function useSpeechRecognition(
  language: Language,
  onFinalText: (text: string) => void,
): SpeechRecognition {
  const { speech } = useAdapters();
  const [status, setStatus] = useState<SpeechRecognition['status']>('starting');
  const [interimText, setInterimText] = useState('');
  const reportFinalText = useEffectEvent(onFinalText);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    let isMicrophoneOpen = false;

    function handleInterimText(text: string): void {
      isMicrophoneOpen = true;
      setStatus('listening');
      setInterimText(text);
    }

    void speech
      .recognizeSpeech({ language, signal, onInterimText: handleInterimText })
      .then((result) => {
        if (result.status === 'success') reportFinalText(result.text);
        else setStatus(result.status);
      });
    // Android also reports `background` during the permission prompt, before the microphone opens.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background' && isMicrophoneOpen) controller.abort();
    });

    return () => {
      subscription.remove();
      controller.abort();
    };
  }, [language, speech]);

  function downloadModel(): void {
    setStatus('downloading');
    void speech.downloadModel(language).then(setStatus);
  }

  return { status, interimText, stopListening: () => speech.stopListening(), downloadModel };
}
