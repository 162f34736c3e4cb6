import type { Speech } from '../../src/services/speech/speech';

export const browserSpeech: Speech = { isAvailable: () => false };
