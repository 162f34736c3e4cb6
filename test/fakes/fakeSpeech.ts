import { act } from '@testing-library/react-native';

import type { Language } from '../../src/lib/language';
import type {
  ModelDownloadStatus,
  RecognitionOptions,
  Speech,
  SpeechResult,
} from '../../src/services/speech/speech';

export interface FakeSpeech extends Speech {
  /** Returns undefined while no recognition is running. */
  findActiveLanguage(): Language | undefined;
  emitInterimText(text: string): Promise<void>;
  emitResult(result: SpeechResult): Promise<void>;
}

interface Session extends RecognitionOptions {
  text: string;
  resolve: (result: SpeechResult) => void;
}

export function createFakeSpeech(downloadStatus: ModelDownloadStatus = 'downloaded'): FakeSpeech {
  let session: Session | undefined;

  function finishSession(result: SpeechResult): void {
    session?.resolve(result);
    session = undefined;
  }

  return {
    recognizeSpeech: (options) =>
      new Promise((resolve) => {
        session = { ...options, text: '', resolve };
        options.signal.addEventListener('abort', () => finishSession({ status: 'interrupted' }));
      }),
    stopListening: () =>
      finishSession(
        session?.text ? { status: 'success', text: session.text } : { status: 'noSpeech' },
      ),
    downloadModel: jest.fn(async () => downloadStatus),
    findActiveLanguage: () => session?.language,
    emitInterimText: (text) =>
      act(async () => {
        if (!session) throw new Error(`No recognition is running to receive text="${text}"`);
        session.text = text;
        session.onInterimText(text);
      }),
    emitResult: (result) => act(async () => finishSession(result)),
  };
}
