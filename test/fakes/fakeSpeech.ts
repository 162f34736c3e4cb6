import type { Speech } from '../../src/services/speech/speech';

export function createFakeSpeech(): Speech {
  return { isAvailable: () => true };
}
