import type { Lang } from '../schemas/common.ts';
import type { Answer, Localized } from './answer.ts';

const PROMPT: Localized<string> = {
  en: 'Where would you like to go? Tell me a place, a station or an address.',
  zh: '你想去哪里？告诉我地点、地铁站或地址就可以。',
};

/** The answer to a question that needs a destination and has none. */
export function requestDestination(lang: Lang): Answer {
  return { text: PROMPT[lang], cards: [] };
}
