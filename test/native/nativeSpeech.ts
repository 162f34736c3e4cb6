import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';

import type * as DeviceSpeechModule from '../../src/services/speech/deviceSpeech';
import type { Speech } from '../../src/services/speech/speech';
import { loadOnPlatform, type PhonePlatform } from './loadOnPlatform';

interface NativeSpeech {
  speech: Speech;
  /** The native functions of expo-speech-recognition. */
  recognizer: Record<string, jest.Mock>;
  /** Emits the native events. */
  events: EventEmitter;
}

/** Returns the production adapter, over stand-ins for the two native modules that it calls. */
export function setUpNativeSpeech(
  platform: PhonePlatform,
  { installedLocales = ['en-SG'], apiLevel = 34, hasLocaleModule = true } = {},
): NativeSpeech {
  const events = new EventEmitter();
  const recognizer = {
    addListener: jest.fn((eventName: string, listener: () => void) => {
      events.on(eventName, listener);
      return { remove: () => events.off(eventName, listener) };
    }),
    start: jest.fn(),
    stop: jest.fn(),
    abort: jest.fn(),
    // On iOS this describes only the default locale, and on Android 12 it promises nothing.
    supportsOnDeviceRecognition: jest.fn(() => true),
    getSupportedLocales: jest.fn(async () => {
      const locales = ['cmn-Hans-CN', 'en-GB', 'en-US', 'zh-CN', ...installedLocales];
      return { locales, installedLocales: platform === 'ios' ? locales : installedLocales };
    }),
    requestMicrophonePermissionsAsync: jest.fn(async () => ({ granted: true })),
    androidTriggerOfflineModelDownload: jest.fn(async () => ({ status: 'download_success' })),
    setAudioSessionActiveIOS: jest.fn(),
  };
  const localeModule = { supportsLocale: (locale: string) => installedLocales.includes(locale) };

  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(platform === 'ios' ? '18.0' : apiLevel);
  jest.doMock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: recognizer }));
  jest.doMock('expo', () => ({
    requireOptionalNativeModule: () =>
      platform === 'ios' && hasLocaleModule ? localeModule : null,
  }));
  const { createDeviceSpeech } = loadOnPlatform<typeof DeviceSpeechModule>(
    platform,
    'services/speech/deviceSpeech',
  );
  return { speech: createDeviceSpeech(), recognizer, events };
}
