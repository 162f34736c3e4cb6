import { RACK_COVERAGE_RADIUS_METERS } from '../../feeds/dataMall/bicycleParking.ts';
import { isInSingapore } from '../../lib/singaporeBorder.ts';
import type { ParsedQuery } from '../../schemas/query.ts';
import type { Answer, AnswerContext } from '../answer.ts';
import { describeDistance } from '../describeDistance.ts';
import { formatDistance } from '../formatDistance.ts';
import { requestLocation } from '../locationRequest.ts';
import { declineOutsideSingapore } from '../outsideSingapore.ts';
import { getLocalName, joinSentences } from '../phrases.ts';
import { BIKE_REPLIES } from './bikeReplies.ts';

export async function answerBike(
  { near }: ParsedQuery,
  { services, lang }: AnswerContext,
): Promise<Answer> {
  if (!near) return requestLocation(lang);
  if (!isInSingapore(near)) return declineOutsideSingapore(lang);
  const replies = BIKE_REPLIES[lang];
  const card = await services.bikes.findCard(near);
  if (!card) return { text: replies.unavailable, cards: [] };

  const [nearest] = card.payload.sites;
  if (!nearest) {
    return { text: replies.noSite(formatDistance(RACK_COVERAGE_RADIUS_METERS, lang)), cards: [] };
  }
  const howFar = describeDistance(nearest.distanceM, near, lang);
  const lead = replies.nearestSite(getLocalName(nearest, lang), howFar);
  return { text: joinSentences([lead, replies.capacity(nearest)], lang), cards: [card] };
}
