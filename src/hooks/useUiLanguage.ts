import type { Language } from '../lib/language';
import { useChatStore } from '../stores/chatStore';
import { useSettingsStore } from '../stores/settingsStore';

/** In auto mode the UI follows the last question, and `deviceLanguage` before the first one. */
export function useUiLanguage(deviceLanguage: Language): Language {
  const setting = useSettingsStore(({ lang }) => lang);
  const lastQuestionLanguage = useChatStore(
    ({ messages }) => messages.findLast(({ role }) => role === 'user')?.lang,
  );

  return setting === 'auto' ? (lastQuestionLanguage ?? deviceLanguage) : setting;
}
