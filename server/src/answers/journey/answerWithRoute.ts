import { LINES } from '../../domain/rail/lines.ts';
import { getDistanceMeters, isInServiceArea } from '../../lib/geo.ts';
import { formatIsoTime } from '../../lib/singaporeTime.ts';
import type { Lang } from '../../schemas/common.ts';
import type { Route, RouteOption } from '../../schemas/journey.ts';
import type { ParsedQuery } from '../../schemas/query.ts';
import type { Answer, AnswerContext } from '../answer.ts';
import { requestDestination } from '../destinationRequest.ts';
import { requestLocation } from '../locationRequest.ts';
import { declineOutsideSingapore } from '../outsideSingapore.ts';
import { getLocalName, joinSentences } from '../phrases.ts';
import { getOptionPhrases } from './optionPhrases.ts';
import { ROUTE_REPLIES, type OptionPhrases } from './routeReplies.ts';

const SAME_PLACE_METERS = 20;

type DescribeRides = (phrases: OptionPhrases, route: Route, option: RouteOption) => string;

function addNotices(sentence: string, route: Route, lang: Lang): string {
  const replies = ROUTE_REPLIES[lang];
  const { unavailableMode, disruption, rainArea, timing } = route;
  const disruptionSentence =
    disruption &&
    replies.disruption(
      getLocalName(LINES[disruption.line], lang),
      getLocalName(disruption.from, lang),
      getLocalName(disruption.to, lang),
    );
  const modeSentence =
    unavailableMode === 'mrt' && timing === 'last'
      ? replies.noMoreTrains
      : unavailableMode && replies.unavailableMode[unavailableMode];
  const rainSentence = rainArea && replies.rain(getLocalName(rainArea, lang));
  return joinSentences([disruptionSentence, modeSentence, sentence, rainSentence], lang);
}

/** Plans the query's journey. `describeRides` words the reply unless the best option is a walk. */
export async function answerWithRoute(
  query: ParsedQuery,
  context: AnswerContext,
  describeRides: DescribeRides,
): Promise<Answer> {
  const { services, lang, now } = context;
  const { from, to } = query;
  const replies = ROUTE_REPLIES[lang];
  if (!to) return requestDestination(lang);
  if (!from) return requestLocation(lang);
  if (!isInServiceArea(from) || !isInServiceArea(to)) return declineOutsideSingapore(lang);
  if (getDistanceMeters(from, to) < SAME_PLACE_METERS) {
    return { text: replies.alreadyThere, cards: [] };
  }

  const route = await services.journeys.findRoute({ ...query, from, to });
  const option = route?.options[0];
  if (!option) {
    return { text: replies.noRoute(getLocalName(from, lang), getLocalName(to, lang)), cards: [] };
  }
  const phrases = getOptionPhrases(route, option, context);
  const isWalk = option.legs.every(({ mode }) => mode === 'walk');
  const sentence = isWalk ? replies.walk(phrases) : describeRides(phrases, route, option);
  return {
    text: addNotices(sentence, route, lang),
    cards: [{ type: 'route', payload: route, sourceTime: formatIsoTime(now), isEstimate: true }],
  };
}
