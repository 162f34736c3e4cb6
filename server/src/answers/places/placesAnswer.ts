import { formatIsoTime } from '../../lib/singaporeTime.ts';
import { isUserLocation } from '../../lib/userLocation.ts';
import type { Lang, NamedLocation } from '../../schemas/common.ts';
import type { NearbyPlace, PlacesPayload } from '../../schemas/places.ts';
import type { Answer, AnswerContext } from '../answer.ts';
import { formatDistance } from '../formatDistance.ts';
import { getLocalName, joinSentences } from '../phrases.ts';
import { PLACE_REPLIES } from './placeReplies.ts';

/** A shorter distance is within the error of the two positions. */
const MIN_STATED_DISTANCE_METERS = 15;

/** Most names are in English, and Chinese text sets a Latin word off with spaces. */
const SCRIPT_BOUNDARY = /(?<=\p{Script=Han})(?=[a-z])|(?<=[a-z])(?=\p{Script=Han})/giu;

/** Returns undefined for the user's own position, which a reply calls "you". */
export function findOriginName(near: NamedLocation, lang: Lang): string | undefined {
  return isUserLocation(near) ? undefined : getLocalName(near, lang);
}

/** "120 m from Bedok", "120 m away" or "right at Bedok". */
export function describeDistance(
  { distanceM }: NearbyPlace,
  near: NamedLocation,
  lang: Lang,
): string {
  const replies = PLACE_REPLIES[lang];
  const origin = findOriginName(near, lang);
  if (distanceM < MIN_STATED_DISTANCE_METERS) return replies.rightAt(origin);
  return replies.distanceFrom(formatDistance(distanceM, lang), origin);
}

/** An answer without places has no card. */
export function buildPlacesAnswer(
  sentences: string[],
  payload: PlacesPayload,
  { lang, now }: AnswerContext,
): Answer {
  const text = joinSentences(sentences, lang).replaceAll(SCRIPT_BOUNDARY, ' ');
  if (payload.places.length === 0) return { text, cards: [] };
  return {
    text,
    cards: [{ type: 'places', payload, sourceTime: formatIsoTime(now), isEstimate: false }],
  };
}
