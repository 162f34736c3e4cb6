import { listNearestStations, listNearestStops } from '../../domain/places/nearbyTransit.ts';
import { isInServiceArea } from '../../lib/geo.ts';
import type { Lang, NamedLocation } from '../../schemas/common.ts';
import type { NearbyPlace } from '../../schemas/places.ts';
import type { ParsedQuery } from '../../schemas/query.ts';
import type { Answer, AnswerContext } from '../answer.ts';
import { describeDistance, findOriginName } from '../describeDistance.ts';
import { requestLocation } from '../locationRequest.ts';
import { declineOutsideSingapore } from '../outsideSingapore.ts';
import { formatList, getLocalName } from '../phrases.ts';
import { CATEGORY_NOUNS, PLACE_REPLIES } from './placeReplies.ts';
import { buildPlacesAnswer } from './placesAnswer.ts';

const MAX_LISTED_SERVICE_COUNT = 6;

function describeStops([stop]: NearbyPlace[], near: NamedLocation, lang: Lang): string[] {
  const replies = PLACE_REPLIES[lang];
  const noun = CATEGORY_NOUNS[stop?.category ?? 'busStop'][lang];
  if (!stop) return [replies.categoryNotFound(noun, findOriginName(near, lang))];
  const { serviceNos } = stop;
  const howFar = describeDistance(stop.distanceM, near, lang);
  const lead = replies.nearest(noun, getLocalName(stop, lang), howFar);
  if (!serviceNos) return [lead];
  return [
    lead,
    serviceNos.length > MAX_LISTED_SERVICE_COUNT
      ? replies.serviceCount(serviceNos.length)
      : replies.services(formatList(serviceNos, lang)),
  ];
}

export function answerNearbyStops(query: ParsedQuery, context: AnswerContext): Answer {
  const { near } = query;
  const { services, lang } = context;
  if (!near) return requestLocation(lang);
  if (!isInServiceArea(near)) return declineOutsideSingapore(lang);

  const category = query.category === 'station' ? 'station' : 'busStop';
  const places =
    category === 'station'
      ? listNearestStations(near)
      : listNearestStops(services.busNetwork, near);
  return buildPlacesAnswer(describeStops(places, near, lang), { near, category, places }, context);
}
