import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

import type { Speech } from './speech';

export const deviceSpeech: Speech = {
  isAvailable: () => ExpoSpeechRecognitionModule.supportsOnDeviceRecognition(),
};
