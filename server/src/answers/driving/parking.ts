import { formatIsoTime } from '../../lib/singaporeTime.ts';
import type { Lang, NamedLocation } from '../../schemas/common.ts';
import type { Drive, DriveCard, Parking } from '../../schemas/driving.ts';
import type { AnswerContext } from '../answer.ts';
import { formatDistance } from '../formatDistance.ts';
import { joinSentences } from '../phrases.ts';
import { describeStaleness } from '../staleNotice.ts';
import { DRIVING_REPLIES } from './drivingReplies.ts';

/** Without `drive`, the card holds only the car parks near `to`. */
export async function buildDriveCard(
  to: NamedLocation,
  { services }: AnswerContext,
  drive?: Drive,
): Promise<DriveCard> {
  const { parking, sourceTime } = await services.driving.getParking(to);
  return {
    type: 'drive',
    payload: { ...drive, ...parking },
    sourceTime: formatIsoTime(sourceTime),
    isEstimate: true,
  };
}

function describeLots({ carParks, feedStatus }: Parking, lang: Lang): string {
  const replies = DRIVING_REPLIES[lang];
  if (feedStatus === 'unavailable') return replies.lotsUnavailable;
  if (carParks.length === 0) return replies.noCarParks;
  const carPark = carParks.find(({ availableLots }) => availableLots > 0);
  if (!carPark) return replies.allFull;
  const formatReply = carPark === carParks[0] ? replies.nearestCarPark : replies.alternativeCarPark;
  return formatReply(carPark.name, formatDistance(carPark.distanceM, lang), carPark.availableLots);
}

export function describeParking(card: DriveCard, context: AnswerContext): string {
  const { lang } = context;
  return joinSentences([describeLots(card.payload, lang), describeStaleness(card, context)], lang);
}
