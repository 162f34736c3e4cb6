import { listStepFreeExits, MAX_EXIT_WALK_METERS } from '../../domain/rail/exitSuggestion.ts';
import { findNearestStation } from '../../domain/rail/stations.ts';
import { getServiceDate } from '../../lib/singaporeTime.ts';
import type { Lang } from '../../schemas/common.ts';
import type { ParsedQuery } from '../../schemas/query.ts';
import type { StationDetail } from '../../schemas/station.ts';
import type { Answer, AnswerContext } from '../answer.ts';
import { formatList, getLocalName, joinSentences } from '../phrases.ts';
import { answerAtStation } from './answerAtStation.ts';
import { STATION_REPLIES } from './stationReplies.ts';

/** "Exits A and B", "the Terminal 2 exit", "A、B 出口" or "3 号出口". */
function formatExits(exitNames: string[], lang: Lang): string {
  if (lang === 'zh') {
    const isNumbered = exitNames.every((name) => /^\d+$/.test(name));
    return `${exitNames.join('、')} ${isNumbered ? '号出口' : '出口'}`;
  }
  const noun = exitNames.length === 1 ? 'Exit' : 'Exits';
  const nameList = formatList(exitNames, lang);
  return exitNames.some((name) => name.includes(' '))
    ? `the ${nameList} ${noun.toLowerCase()}`
    : `${noun} ${nameList}`;
}

function describeSuggestion(detail: StationDetail, lang: Lang): string | undefined {
  if (!detail.exitSuggestion) return undefined;
  const { exitName, destination } = detail.exitSuggestion;
  const describe =
    STATION_REPLIES[lang][detail.topic === 'lifts' ? 'takeStepFreeExit' : 'takeExit'];
  return describe(
    getLocalName(detail, lang),
    formatExits([exitName], lang),
    getLocalName(destination, lang),
  );
}

function describeExits(detail: StationDetail, { to, searchTerm }: ParsedQuery, lang: Lang): string {
  const replies = STATION_REPLIES[lang];
  const name = getLocalName(detail, lang);
  const nearestStation = to && findNearestStation(to, MAX_EXIT_WALK_METERS);
  if (nearestStation && nearestStation.code !== detail.code) {
    return replies.closerStation(getLocalName(to, lang), getLocalName(nearestStation, lang), name);
  }
  if (detail.exits.length === 0) return replies.exitsUnknown(name);
  const unmatchedNotice = (to ?? searchTerm) && replies.landmarkUnknown;
  return joinSentences([unmatchedNotice, replies.exitCount(name, detail.exits.length)], lang);
}

function describeStepFreeExits(detail: StationDetail, lang: Lang): string {
  const replies = STATION_REPLIES[lang];
  const name = getLocalName(detail, lang);
  const exits = listStepFreeExits(detail.exits, detail.liftOutages);
  if (exits.length === 0) return replies.liftsUnknown(name);
  const describe = exits.every(({ hasLift }) => hasLift)
    ? replies.liftExits
    : replies.stepFreeExits;
  const exitNames = exits.map((exit) => exit.name);
  return describe(name, formatExits(exitNames, lang));
}

function describeLiftOutages({ liftOutages, liftFeedStatus }: StationDetail, lang: Lang): string {
  const replies = STATION_REPLIES[lang];
  const [outage, ...otherOutages] = liftOutages;
  if (!outage) {
    return liftFeedStatus === 'live' ? replies.noLiftOutages : replies.liftOutagesUnknown;
  }
  return outage.exitName && otherOutages.length === 0
    ? replies.exitLiftOutage(formatExits([outage.exitName], lang))
    : replies.liftOutages(liftOutages.length);
}

function describeDetail(detail: StationDetail, query: ParsedQuery, lang: Lang): string {
  const suggestion = describeSuggestion(detail, lang);
  if (detail.topic === 'exits') return suggestion ?? describeExits(detail, query, lang);
  const lead = suggestion ?? describeStepFreeExits(detail, lang);
  return joinSentences([lead, describeLiftOutages(detail, lang)], lang);
}

export function answerStationExits(query: ParsedQuery, context: AnswerContext): Promise<Answer> {
  const { services, now, lang } = context;
  const topic = query.topic === 'lift' ? 'lifts' : 'exits';

  return answerAtStation(query, context, async (station) => {
    const card = await services.rail.stations.getCard({
      station,
      topic,
      serviceDate: getServiceDate(now),
      destination: query.to,
      searchTerm: query.searchTerm,
    });
    return { text: describeDetail(card.payload, query, lang), cards: [card] };
  });
}
