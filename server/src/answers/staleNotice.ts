import { DAY_MS } from '../lib/singaporeTime.ts';
import type { FeedStatus } from '../schemas/common.ts';
import type { AnswerContext, Localized } from './answer.ts';
import { formatTimeOfDay } from './phrases.ts';

const AS_OF_TIME: Localized<(time: string) => string> = {
  en: (time) => `That's as of ${time}, the latest I can get right now.`,
  zh: (time) => `这是 ${time} 的资料，暂时拿不到更新的。`,
};

const OLDER_THAN_A_DAY: Localized<string> = {
  en: "That's over a day old, but it's the latest I can get right now.",
  zh: '这份资料已经超过一天，暂时拿不到更新的。',
};

/** Returns the sentence that dates a stale card, or `undefined` for any other card. */
export function describeStaleness(
  card: { payload: { feedStatus: FeedStatus }; sourceTime: string },
  { lang, now }: AnswerContext,
): string | undefined {
  if (card.payload.feedStatus !== 'stale') return undefined;
  const sourceTime = new Date(card.sourceTime);
  if (now.getTime() - sourceTime.getTime() >= DAY_MS) return OLDER_THAN_A_DAY[lang];
  return AS_OF_TIME[lang](formatTimeOfDay(sourceTime));
}
