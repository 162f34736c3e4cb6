import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';

import type { Language } from '../lib/language';
import { instances } from './instances';

interface LanguageProviderProps {
  language: Language;
  children: ReactNode;
}

/** Sets the language of a subtree. Providers nest, and the nearest one applies. */
export function LanguageProvider({ language, children }: LanguageProviderProps): ReactElement {
  return <I18nextProvider i18n={instances[language]}>{children}</I18nextProvider>;
}

/** Returns the language of the nearest `LanguageProvider`. */
export function useLanguage(): Language {
  return useTranslation().i18n.language === 'zh' ? 'zh' : 'en';
}
