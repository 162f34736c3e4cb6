import type { Language } from '../lib/language';
import { useChatStore } from '../stores/chatStore';
import { useSettingsStore } from '../stores/settingsStore';

/** Returns the language chosen in Settings, or undefined in auto mode. */
export function useLanguageOverride(): Language | undefined {
  return useSettingsStore(({ lang }) => (lang === 'auto' ? undefined : lang));
}

/** In auto mode the UI follows the last question, and `deviceLanguage` before the first one. */
export function useUiLanguage(deviceLanguage: Language): Language {
  const languageOverride = useLanguageOverride();
  const lastQuestionLanguage = useChatStore(
    ({ messages }) => messages.findLast(({ role }) => role === 'user')?.lang,
  );

  return languageOverride ?? lastQuestionLanguage ?? deviceLanguage;
}
