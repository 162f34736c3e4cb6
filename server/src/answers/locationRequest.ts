import type { Lang } from '../schemas/common.ts';
import type { Answer, Localized } from './answer.ts';

const PROMPT: Localized<string> = {
  en: 'Where are you now? Tell me an area, a station or a bus stop.',
  zh: '你现在在哪里？告诉我地区、地铁站或巴士站就可以。',
};

/** The answer to a question that needs a starting point and has none. */
export function requestLocation(lang: Lang): Answer {
  return { text: PROMPT[lang], cards: [], clarification: { kind: 'location' } };
}
