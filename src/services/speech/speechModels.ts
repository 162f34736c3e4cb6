import { requireOptionalNativeModule } from 'expo';
import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { Language } from '../../lib/language';
import type { ModelDownloadStatus } from './speech';

/** modules/on-device-speech, which exists only on iOS. */
interface OnDeviceSpeechModule {
  supportsLocale(locale: string): boolean;
}

interface AndroidLocales {
  locales: string[];
  installedLocales: string[];
}

/** In order of preference. Android names Mandarin `cmn-Hans-CN`, and iOS names it `zh-CN`. */
const LOCALES: Record<Language, [string, ...string[]]> = {
  en: ['en-SG', 'en-GB', 'en-US'],
  zh: ['cmn-Hans-CN', 'zh-CN'],
};
/** Before Android 13, `requiresOnDeviceRecognition` is only a hint to a network recognizer. */
const MIN_ANDROID_API_LEVEL = 33;
const LOCALE_QUERY_TIMEOUT_MS = 2000;

/** Resolves to undefined when the query rejects or hangs, as it does on some phones. */
function queryAndroidLocales(): Promise<AndroidLocales | undefined> {
  return Promise.race([
    recognizer.getSupportedLocales({}).catch(() => undefined),
    new Promise<undefined>((resolve) => setTimeout(resolve, LOCALE_QUERY_TIMEOUT_MS)),
  ]);
}

/** On iOS the answer depends on the locale, so `findInstalledLocale` decides. */
export function hasOnDeviceRecognizer(): boolean {
  if (Platform.OS !== 'android') return true;
  return Platform.Version >= MIN_ANDROID_API_LEVEL && recognizer.supportsOnDeviceRecognition();
}

/** Returns a locale of `language` that the phone recognizes without the network. */
export async function findInstalledLocale(language: Language): Promise<string | undefined> {
  const candidates = LOCALES[language];
  if (Platform.OS === 'ios') {
    const onDeviceSpeech = requireOptionalNativeModule<OnDeviceSpeechModule>('OnDeviceSpeech');
    return candidates.find((locale) => onDeviceSpeech?.supportsLocale(locale));
  }

  const androidLocales = await queryAndroidLocales();
  // Android's on-device recognizer has no network fallback: without the model it reports an error.
  if (!androidLocales) return candidates[0];
  return candidates.find((locale) => androidLocales.installedLocales.includes(locale));
}

export async function downloadAndroidModel(language: Language): Promise<ModelDownloadStatus> {
  const candidates = LOCALES[language];
  const androidLocales = await queryAndroidLocales();
  const locale =
    candidates.find((candidate) => androidLocales?.locales.includes(candidate)) ?? candidates[0];
  try {
    const { status } = await recognizer.androidTriggerOfflineModelDownload({ locale });
    return status === 'download_success' ? 'downloaded' : 'downloading';
  } catch {
    return 'downloadFailed';
  }
}
