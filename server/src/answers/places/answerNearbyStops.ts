import { listNearestStops } from '../../domain/places/nearbyTransit.ts';
import { isInServiceArea } from '../../lib/geo.ts';
import type { Lang, NamedLocation } from '../../schemas/common.ts';
import type { NearbyPlace } from '../../schemas/places.ts';
import type { ParsedQuery } from '../../schemas/query.ts';
import type { Answer, AnswerContext } from '../answer.ts';
import { requestLocation } from '../locationRequest.ts';
import { declineOutsideSingapore } from '../outsideSingapore.ts';
import { formatList } from '../phrases.ts';
import { CATEGORY_NOUNS, PLACE_REPLIES } from './placeReplies.ts';
import { buildPlacesAnswer, describeDistance, findOriginName } from './placesAnswer.ts';

const MAX_LISTED_SERVICE_COUNT = 6;

function describeStops([stop]: NearbyPlace[], near: NamedLocation, lang: Lang): string[] {
  const replies = PLACE_REPLIES[lang];
  const noun = CATEGORY_NOUNS.busStop[lang];
  if (!stop) return [replies.categoryNotFound(noun, findOriginName(near, lang))];
  const { name, serviceNos = [] } = stop;
  return [
    replies.nearest(noun, name, describeDistance(stop, near, lang)),
    serviceNos.length > MAX_LISTED_SERVICE_COUNT
      ? replies.serviceCount(serviceNos.length)
      : replies.services(formatList(serviceNos, lang)),
  ];
}

export function answerNearbyStops({ near }: ParsedQuery, context: AnswerContext): Answer {
  const { services, lang } = context;
  if (!near) return requestLocation(lang);
  if (!isInServiceArea(near)) return declineOutsideSingapore(lang);

  const places = listNearestStops(services.busNetwork, near);
  return buildPlacesAnswer(
    describeStops(places, near, lang),
    { near, category: 'busStop', places },
    context,
  );
}
