import type { Lang } from './apiSchema.generated';

export type Language = Lang;
export type LanguageSetting = Language | 'auto';

const CJK_PATTERN = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}]/u;

/** Returns the language in which `questionText` is answered. */
export function getAnswerLanguage(setting: LanguageSetting, questionText: string): Language {
  if (setting !== 'auto') return setting;
  return CJK_PATTERN.test(questionText) ? 'zh' : 'en';
}
