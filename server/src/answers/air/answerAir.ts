import { REGION_NAMES } from '../../domain/weather/regions.ts';
import { isInSingapore } from '../../lib/singaporeBorder.ts';
import type { ParsedQuery } from '../../schemas/query.ts';
import type { Answer, AnswerContext } from '../answer.ts';
import { declineOutsideSingapore } from '../outsideSingapore.ts';
import { getLocalName, joinSentences } from '../phrases.ts';
import { describeStaleness } from '../staleNotice.ts';
import { AIR_REPLIES } from './airReplies.ts';

export async function answerAir(
  { near, topic }: ParsedQuery,
  context: AnswerContext,
): Promise<Answer> {
  const { services, lang } = context;
  const replies = AIR_REPLIES[lang];
  if (near && !isInSingapore(near)) return declineOutsideSingapore(lang);
  const card = await services.air.findCard(topic === 'pm25' ? 'pm25' : 'psi', near);
  if (!card) return { text: replies.unavailable, cards: [] };

  const { region, primary, secondary, advice } = card.payload;
  const describeReading =
    primary.selected.region === region ? replies.inRegion : replies.islandHighest;
  const reading = describeReading(
    primary,
    getLocalName(REGION_NAMES[primary.selected.region], lang),
  );
  const lead = replies.readings(reading, secondary);
  const detail = describeStaleness(card, context) ?? replies.advice[advice];
  return { text: joinSentences([lead, detail], lang), cards: [card] };
}
