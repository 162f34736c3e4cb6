import { getCalendarDate } from '../lib/singaporeTime.ts';
import type { FeedStatus } from '../schemas/common.ts';
import type { AnswerContext, Localized } from './answer.ts';
import { formatTimeOfDay } from './phrases.ts';

const FROM_TODAY: Localized<(time: string) => string> = {
  en: (time) => `That's as of ${time}, the latest I can get right now.`,
  zh: (time) => `这是 ${time} 的资料，暂时拿不到更新的。`,
};

const FROM_EARLIER_DAY: Localized<string> = {
  en: "That's from before today, the latest I can get right now.",
  zh: '这是今天以前的资料，暂时拿不到更新的。',
};

/** Returns the sentence that dates a stale card, or `undefined` for any other card. */
export function describeStaleness(
  card: { payload: { feedStatus: FeedStatus }; sourceTime: string },
  { lang, now }: AnswerContext,
): string | undefined {
  if (card.payload.feedStatus !== 'stale') return undefined;
  const sourceTime = new Date(card.sourceTime);
  if (getCalendarDate(sourceTime) !== getCalendarDate(now)) return FROM_EARLIER_DAY[lang];
  return FROM_TODAY[lang](formatTimeOfDay(sourceTime));
}
