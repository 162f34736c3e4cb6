import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { getSpeechErrorKind, runRecognitionSession } from './recognitionSession';
import type { RecognitionOptions, Speech, SpeechResult } from './speech';
import { downloadAndroidModel, findInstalledLocale, hasOnDeviceRecognizer } from './speechModels';

/** Lets an aborted session stop its audio engine first. */
const AUDIO_RELEASE_DELAY_MS = 500;

/** The library leaves the iOS audio session active, which keeps the user's music paused. */
function releaseAudioSession(): void {
  if (Platform.OS !== 'ios') return;
  try {
    recognizer.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true });
  } catch {
    // iOS refuses while the audio hardware is busy. The only effect is that the music stays paused.
  }
}

export function createDeviceSpeech(): Speech {
  let audioReleaseTimer: NodeJS.Timeout | undefined;

  async function recognizeOnDevice(options: RecognitionOptions): Promise<SpeechResult> {
    if (!hasOnDeviceRecognizer()) return { status: 'unsupported' };
    const locale = await findInstalledLocale(options.language);
    if (!locale) return { status: getSpeechErrorKind('language-not-supported') };
    if (options.signal.aborted) return { status: 'interrupted' };

    // iOS has a second permission for network recognition, which the app never requests.
    const { granted } = await recognizer.requestMicrophonePermissionsAsync();
    if (!granted) return { status: 'permissionDenied' };
    if (options.signal.aborted) return { status: 'interrupted' };

    clearTimeout(audioReleaseTimer);
    const result = await runRecognitionSession(locale, options);
    audioReleaseTimer = setTimeout(releaseAudioSession, AUDIO_RELEASE_DELAY_MS);
    return result;
  }

  return {
    recognizeSpeech: (options) =>
      recognizeOnDevice(options).catch(() => ({ status: 'interrupted' })),
    stopListening: () => recognizer.stop(),
    downloadModel: downloadAndroidModel,
  };
}
