import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import type { Language } from '../lib/language';
import * as namespaces from './strings';

type Namespaces = typeof namespaces;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof Namespaces]: Namespaces[Name]['en'] };
  }
}

function createLanguageInstance(language: Language): i18n {
  const entries = Object.entries(namespaces).map(([name, strings]) => [name, strings[language]]);
  const instance = createInstance({
    lng: language,
    resources: { [language]: Object.fromEntries(entries) },
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  void instance.init();
  return instance;
}

/** One fixed instance per language, because the chat shows both languages at the same time. */
export const instances: Record<Language, i18n> = {
  en: createLanguageInstance('en'),
  zh: createLanguageInstance('zh'),
};
