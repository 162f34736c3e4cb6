import type { Language } from '../../lib/language';

export type SpeechErrorKind =
  /** The phone cannot guarantee that the audio stays on it. */
  | 'unsupported'
  | 'permissionDenied'
  /** Android: the language's model is not installed, and `downloadModel` can request it. */
  | 'modelMissing'
  /** iOS: the language's model is not installed. It comes with the system's Dictation setting. */
  | 'dictationUnavailable'
  | 'noSpeech'
  | 'interrupted';

export type SpeechResult = { status: 'success'; text: string } | { status: SpeechErrorKind };

export type ModelDownloadStatus = 'downloading' | 'downloaded' | 'downloadFailed';

export interface RecognitionOptions {
  language: Language;
  /** Closes the microphone and ends the recognition with the status `interrupted`. */
  signal: AbortSignal;
  /** Receives '' when the microphone opens, and then the whole text so far. */
  onInterimText: (text: string) => void;
}

/** On-device speech recognition. No implementation sends audio over the network. */
export interface Speech {
  /** Listens until the speaker pauses. A failure is a result, so the promise never rejects. */
  recognizeSpeech(options: RecognitionOptions): Promise<SpeechResult>;
  /** Ends the current recognition with the speech so far. */
  stopListening(): void;
  /** Resolves to `downloading` when the system continues the download without reporting its end. */
  downloadModel(language: Language): Promise<ModelDownloadStatus>;
}
