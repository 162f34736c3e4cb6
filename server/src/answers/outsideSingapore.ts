import type { Lang } from '../schemas/common.ts';
import type { Answer, Localized } from './answer.ts';

const REPLY: Localized<string> = {
  en: 'I only cover Singapore. Tell me an area on the island.',
  zh: '我只有新加坡的资料。告诉我一个本地的地区吧。',
};

export function declineOutsideSingapore(lang: Lang): Answer {
  return { text: REPLY[lang], cards: [] };
}
