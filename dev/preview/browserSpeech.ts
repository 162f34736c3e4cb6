import type {
  ModelDownloadStatus,
  Speech,
  SpeechErrorKind,
} from '../../src/services/speech/speech';
import { findPreviewParameter } from './previewParameters';
import { simulateDelay } from './simulateDelay';

const WORD_DELAY_MS = 700;
const INTERIM_TEXTS = {
  en: ['', 'Bus', 'Bus 30', 'Bus 30 at Dakota'],
  zh: ['', '达科达', '达科达的30号', '达科达的30号巴士'],
};
const ERROR_BY_SCENARIO: Record<string, SpeechErrorKind> = {
  unsupported: 'unsupported',
  permissionDenied: 'permissionDenied',
  modelMissing: 'modelMissing',
  downloadFailed: 'modelMissing',
  dictationUnavailable: 'dictationUnavailable',
  noSpeech: 'noSpeech',
  interrupted: 'interrupted',
};

let isStopRequested = false;

/**
 * Dictates a fixed question, because a browser's own recognizer uploads the audio. `?speech=`
 * selects a key of `ERROR_BY_SCENARIO`.
 */
export const browserSpeech: Speech = {
  async recognizeSpeech({ language, signal, onInterimText }) {
    const errorKind = ERROR_BY_SCENARIO[findPreviewParameter('speech') ?? ''];
    if (errorKind) return { status: errorKind };

    isStopRequested = false;
    await simulateDelay(WORD_DELAY_MS);
    let text = '';
    for (const interimText of INTERIM_TEXTS[language]) {
      if (isStopRequested || signal.aborted) break;
      text = interimText;
      onInterimText(text);
      await simulateDelay(WORD_DELAY_MS);
    }
    if (signal.aborted) return { status: 'interrupted' };
    return text ? { status: 'success', text } : { status: 'noSpeech' };
  },
  stopListening() {
    isStopRequested = true;
  },
  async downloadModel(): Promise<ModelDownloadStatus> {
    await simulateDelay(2000);
    return findPreviewParameter('speech') === 'downloadFailed' ? 'downloadFailed' : 'downloaded';
  },
};
