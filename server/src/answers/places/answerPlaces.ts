import { isFoodCategory } from '../../domain/places/nearbySearch.ts';
import { isDish } from '../../domain/places/searchTerm.ts';
import { isInServiceArea } from '../../lib/geo.ts';
import type { Lang, NamedLocation } from '../../schemas/common.ts';
import type { NearbyPlace, PlaceCategory, PlacesPayload } from '../../schemas/places.ts';
import type { ParsedQuery } from '../../schemas/query.ts';
import type { Answer, AnswerContext, Sentences } from '../answer.ts';
import { describeDistance, findOriginName } from '../describeDistance.ts';
import { requestLocation } from '../locationRequest.ts';
import { declineOutsideSingapore } from '../outsideSingapore.ts';
import { getLocalName } from '../phrases.ts';
import { answerNearbyStops } from './answerNearbyStops.ts';
import { CATEGORY_NOUNS, PLACE_REPLIES } from './placeReplies.ts';
import { buildPlacesAnswer } from './placesAnswer.ts';

/** People choose among these, and want the nearest of any other category. */
const BROWSED_CATEGORIES: PlaceCategory[] = ['food', 'attraction'];

/** Most stalls are unlisted, so beyond this distance a nearer hawker centre is worth a mention. */
const NEAR_DISH_METERS = 800;

function listCategory(
  near: NamedLocation,
  category: PlaceCategory,
  { services }: AnswerContext,
): NearbyPlace[] {
  if (category === 'food') return services.places.nearby.listEateries(near);
  const places = services.places.nearby.listByCategory(near, category);
  // Sentosa is not an answer to "things to do at Sentosa".
  return category === 'attraction' ? places.filter(({ name }) => name !== near.name) : places;
}

function describePlaces(
  { near, category = 'food', searchTerm, places }: PlacesPayload,
  lang: Lang,
): Sentences {
  const replies = PLACE_REPLIES[lang];
  const noun = CATEGORY_NOUNS[category][lang];
  const [first, ...others] = places;
  if (!first) return [replies.categoryNotFound(noun, findOriginName(near, lang))];

  const name = getLocalName(first, lang);
  const howFar = describeDistance(first.distanceM, near, lang);
  if (searchTerm ? isDish(searchTerm) : BROWSED_CATEGORIES.includes(category)) {
    const suggestion = replies.suggestion(name, howFar);
    return others.length > 0 ? [suggestion, replies.moreChoices(others.length)] : [suggestion];
  }
  if (searchTerm) return [replies.nearestMatch(name, howFar)];
  if (first.category === 'toilet' || first.category === 'atm') {
    return [replies.nearestUnnamed(noun, howFar)];
  }
  if (category === 'toilet') return [replies.suggestion(name, howFar), replies.toiletsInside];
  return [replies.nearest(noun, name, howFar)];
}

function describeNearerHawker(
  { near, searchTerm, places: [match] }: PlacesPayload,
  context: AnswerContext,
): string | undefined {
  const { lang } = context;
  if (!searchTerm || !isDish(searchTerm)) return undefined;
  if (!match || match.distanceM <= NEAR_DISH_METERS) return undefined;
  const [hawker] = listCategory(near, 'hawker', context);
  if (!hawker || hawker.distanceM > NEAR_DISH_METERS) return undefined;
  const howFar = describeDistance(hawker.distanceM, near, lang);
  return PLACE_REPLIES[lang].nearerHawker(getLocalName(hawker, lang), howFar);
}

/** Offers hawker centres in place of a dish, or the rest of the category in place of a brand. */
function answerWithoutMatch(
  near: NamedLocation,
  searchTerm: string,
  requestedCategory: PlaceCategory | undefined,
  context: AnswerContext,
): Answer {
  const { lang } = context;
  const replies = PLACE_REPLIES[lang];
  const isFood = requestedCategory ? isFoodCategory(requestedCategory) : isDish(searchTerm);
  const category = isFood ? 'hawker' : requestedCategory;
  const places = category ? listCategory(near, category, context) : [];
  const payload = { near, category, places };
  const origin = findOriginName(near, lang);
  const notFound = replies.termNotFound(searchTerm, origin);
  if (places.length === 0) {
    return buildPlacesAnswer([notFound, replies.tryAnotherSearch], payload, context);
  }

  const lead = isFood ? replies.hawkerFallback(searchTerm, origin) : notFound;
  return buildPlacesAnswer([lead, ...describePlaces(payload, lang)], payload, context);
}

function searchPlaces(
  near: NamedLocation,
  query: ParsedQuery,
  context: AnswerContext,
): PlacesPayload {
  if (!query.searchTerm) {
    const { category = 'food' } = query;
    return { near, category, places: listCategory(near, category, context) };
  }
  const { category, searchTerm } = query;
  const places = context.services.places.nearby.listByTerm(near, searchTerm, category);
  return { near, category, searchTerm, places };
}

export function answerPlaces(query: ParsedQuery, context: AnswerContext): Answer {
  const { near, searchTerm, category } = query;
  const { lang } = context;
  if (category === 'busStop' || category === 'station') return answerNearbyStops(query, context);
  if (!near) return requestLocation(lang);
  if (!isInServiceArea(near)) return declineOutsideSingapore(lang);

  const payload = searchPlaces(near, query, context);
  if (searchTerm && payload.places.length === 0) {
    return answerWithoutMatch(near, searchTerm, category, context);
  }
  const [lead, detail] = describePlaces(payload, lang);
  const nearerHawker = describeNearerHawker(payload, context);
  return buildPlacesAnswer([lead, nearerHawker ?? detail], payload, context);
}
