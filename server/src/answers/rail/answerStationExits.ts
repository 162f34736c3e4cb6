import { findExitSuggestion, MAX_EXIT_WALK_METERS } from '../../domain/rail/exitSuggestion.ts';
import { findNearestStation } from '../../domain/rail/stations.ts';
import { getServiceDate } from '../../lib/singaporeTime.ts';
import type { Lang } from '../../schemas/common.ts';
import type { ParsedQuery } from '../../schemas/query.ts';
import type { StationDetail, StationExit } from '../../schemas/station.ts';
import type { Answer, AnswerContext } from '../answer.ts';
import { formatList, getLocalName, joinSentences } from '../phrases.ts';
import { answerAtStation } from './answerAtStation.ts';
import { STATION_REPLIES } from './stationReplies.ts';

function formatExitNames(exits: StationExit[], lang: Lang): string {
  return formatList(
    exits.map(({ name }) => name),
    lang,
  );
}

function describeSuggestion(detail: StationDetail, lang: Lang): string | undefined {
  if (!detail.exitSuggestion) return undefined;
  const { exitName, destination } = detail.exitSuggestion;
  return STATION_REPLIES[lang].takeExit(
    getLocalName(detail, lang),
    exitName,
    getLocalName(destination, lang),
  );
}

function describeUnmatchedDestination(
  detail: StationDetail,
  { to, searchTerm }: ParsedQuery,
  lang: Lang,
): string | undefined {
  if (!to && !searchTerm) return undefined;
  const replies = STATION_REPLIES[lang];
  const nearestStation = to && findNearestStation(to, MAX_EXIT_WALK_METERS);
  return nearestStation
    ? replies.closerStation(getLocalName(to, lang), getLocalName(nearestStation, lang))
    : replies.landmarkUnknown(getLocalName(detail, lang));
}

function describeExits(detail: StationDetail, query: ParsedQuery, lang: Lang): string {
  const replies = STATION_REPLIES[lang];
  const name = getLocalName(detail, lang);
  const { exits } = detail;
  if (exits.length === 0) return replies.exitsUnknown(name);
  const exitList = replies.exitList(name, exits.length, formatExitNames(exits, lang));
  return (
    describeSuggestion(detail, lang) ??
    joinSentences([describeUnmatchedDestination(detail, query, lang), exitList], lang)
  );
}

function describeKnownLifts(detail: StationDetail, lang: Lang): string {
  const replies = STATION_REPLIES[lang];
  const name = getLocalName(detail, lang);
  const liftExits = detail.exits.filter(({ hasLift }) => hasLift);
  if (liftExits.length > 0)
    return replies.liftExits(name, formatExitNames(liftExits, lang), liftExits.length);
  const stepFreeExits = detail.exits.filter(({ isStepFree }) => isStepFree);
  if (stepFreeExits.length === 0) return replies.liftsUnknown(name);
  return replies.stepFreeExits(name, formatExitNames(stepFreeExits, lang), stepFreeExits.length);
}

function describeLiftOutages({ liftOutages, liftFeedStatus }: StationDetail, lang: Lang): string {
  const replies = STATION_REPLIES[lang];
  if (liftOutages.length > 0)
    return replies.liftOutages(liftOutages.map(({ description }) => description).join('; '));
  return liftFeedStatus === 'live' ? replies.noLiftOutages : replies.liftOutagesUnknown;
}

export function answerStationExits(query: ParsedQuery, context: AnswerContext): Promise<Answer> {
  const { services, now, lang } = context;
  const topic = query.topic === 'lift' ? 'lifts' : 'exits';

  return answerAtStation(query, context, async (station) => {
    const exits = services.rail.exits.get(station.code) ?? [];
    const card = await services.rail.stations.getCard({
      station,
      topic,
      serviceDate: getServiceDate(now),
      exitSuggestion: findExitSuggestion(exits, query.to, query.searchTerm),
    });
    const { payload } = card;
    const text =
      topic === 'lifts'
        ? joinSentences(
            [describeKnownLifts(payload, lang), describeLiftOutages(payload, lang)],
            lang,
          )
        : describeExits(payload, query, lang);
    return { text, cards: [card] };
  });
}
