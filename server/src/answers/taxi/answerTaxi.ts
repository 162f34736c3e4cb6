import { STAND_RADIUS_METERS } from '../../domain/taxi/taxiService.ts';
import { isInSingapore } from '../../lib/singaporeBorder.ts';
import type { ParsedQuery } from '../../schemas/query.ts';
import type { Answer, AnswerContext } from '../answer.ts';
import { describeDistance } from '../describeDistance.ts';
import { formatDistance } from '../formatDistance.ts';
import { requestLocation } from '../locationRequest.ts';
import { declineOutsideSingapore } from '../outsideSingapore.ts';
import { joinSentences } from '../phrases.ts';
import { TAXI_REPLIES } from './taxiReplies.ts';

export async function answerTaxi(
  { near }: ParsedQuery,
  { services, lang }: AnswerContext,
): Promise<Answer> {
  if (!near) return requestLocation(lang);
  if (!isInSingapore(near)) return declineOutsideSingapore(lang);
  const replies = TAXI_REPLIES[lang];
  const card = await services.taxis.getCard(near);
  const { feedStatus, stands, vacantTaxiCount, vacantTaxiRadiusM } = card.payload;

  const [nearest] = stands;
  const lead = nearest
    ? replies.nearestStand(nearest, describeDistance(nearest.distanceM, near, lang))
    : replies.noStand(formatDistance(STAND_RADIUS_METERS, lang));
  const vacancy =
    feedStatus === 'live' && vacantTaxiCount !== null
      ? replies.vacantTaxis(vacantTaxiCount, formatDistance(vacantTaxiRadiusM, lang))
      : replies.vacancyUnknown;
  return { text: joinSentences([lead, vacancy], lang), cards: nearest ? [card] : [] };
}
