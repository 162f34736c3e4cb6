import { getLocales } from 'expo-localization';

import type { Language } from '../lib/language';

export function getDeviceLanguage(): Language {
  return getLocales()[0].languageCode === 'zh' ? 'zh' : 'en';
}
