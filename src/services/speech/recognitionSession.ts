import {
  ExpoSpeechRecognitionModule as recognizer,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { RecognitionOptions, SpeechErrorKind, SpeechResult } from './speech';
import { listStationHints } from './stationHints';

export function getSpeechErrorKind(errorCode: ExpoSpeechRecognitionErrorCode): SpeechErrorKind {
  const isIos = Platform.OS === 'ios';
  switch (errorCode) {
    case 'no-speech':
    case 'speech-timeout':
      return 'noSpeech';
    case 'not-allowed':
      return 'permissionDenied';
    case 'service-not-allowed':
      return isIos ? 'dictationUnavailable' : 'permissionDenied';
    case 'language-not-supported':
      return isIos ? 'dictationUnavailable' : 'modelMissing';
    default:
      return 'interrupted';
  }
}

/** Opens the microphone. The caller has checked that `locale` is recognized on the device. */
export function runRecognitionSession(
  locale: string,
  { language, signal, onInterimText }: RecognitionOptions,
): Promise<SpeechResult> {
  return new Promise((resolve) => {
    // Events name no session. A `result` or `end` before `start` belongs to the previous one.
    let hasStarted = false;
    let text = '';

    function finishSession(result: SpeechResult): void {
      subscriptions.forEach((subscription) => subscription.remove());
      signal.removeEventListener('abort', abortSession);
      resolve(result);
    }

    function abortSession(): void {
      finishSession({ status: 'interrupted' });
      recognizer.abort();
    }

    const subscriptions = [
      recognizer.addListener('start', () => {
        hasStarted = true;
        onInterimText('');
      }),
      recognizer.addListener('result', ({ results }) => {
        const transcript = results[0]?.transcript.trim();
        if (!hasStarted || !transcript) return;
        text = transcript;
        onInterimText(text);
      }),
      recognizer.addListener('error', ({ error }) => {
        const status = getSpeechErrorKind(error);
        // Both platforms can report "no speech" after interim results, which are still usable.
        if (error === 'aborted' || (status === 'noSpeech' && text)) return;
        finishSession({ status });
      }),
      recognizer.addListener('end', () => {
        if (hasStarted) finishSession(text ? { status: 'success', text } : { status: 'noSpeech' });
      }),
    ];
    signal.addEventListener('abort', abortSession);

    recognizer.start({
      lang: locale,
      requiresOnDeviceRecognition: true,
      interimResults: true,
      maxAlternatives: 1,
      contextualStrings: listStationHints(language),
      iosTaskHint: 'search',
    });
  });
}
