import { filterOrKeepAll, groupBy } from '../../lib/collections.ts';
import type { Lang } from '../../schemas/common.ts';
import type { ParsedQuery } from '../../schemas/query.ts';
import type { PlatformCrowd, StationDetail } from '../../schemas/station.ts';
import type { Answer, AnswerContext } from '../answer.ts';
import { formatTimeOfDay, getLocalName } from '../phrases.ts';
import { getAskedServiceDate } from '../times.ts';
import { answerAtStation } from './answerAtStation.ts';
import { formatLineNames, joinClauses } from './railPhrases.ts';
import { STATION_REPLIES } from './stationReplies.ts';

/** One level stands for the station only when all `platformCount` of its platforms have it. */
function describeLevels(platforms: PlatformCrowd[], platformCount: number, lang: Lang): string {
  const replies = STATION_REPLIES[lang];
  const clauses = [...groupBy(platforms, ({ level }) => level)].flatMap(([level, group]) => {
    if (level === 'unknown') return [];
    const phrase = replies.crowdLevels[level];
    return group.length === platformCount
      ? phrase
      : replies.levelOnLine(phrase, formatLineNames(group, lang));
  });
  return joinClauses(clauses, lang);
}

function describeCrowd(detail: StationDetail, { line, time }: ParsedQuery, lang: Lang): string {
  const replies = STATION_REPLIES[lang];
  const name = getLocalName(detail, lang);
  const platforms = filterOrKeepAll(detail.platforms, (platform) => platform.line === line);
  const isClosed = platforms.every(({ level }) => level === 'closed');
  const reading = platforms.find(({ level, timeIso }) => level !== 'unknown' && timeIso);
  const levels = describeLevels(platforms, detail.platforms.length, lang);

  if (time) {
    const askedTime = formatTimeOfDay(new Date(time));
    if (isClosed) return replies.closedAt(name, askedTime);
    return reading ? replies.forecastCrowd(name, levels, askedTime) : replies.forecastUnknown(name);
  }
  if (isClosed) return replies.closedNow(name);
  if (!reading?.timeIso) return replies.crowdUnknown(name);
  return replies.measuredCrowd(name, levels, formatTimeOfDay(new Date(reading.timeIso)));
}

export function answerStationCrowd(query: ParsedQuery, context: AnswerContext): Promise<Answer> {
  const { services, now, lang } = context;
  return answerAtStation(query, context, async (station) => {
    const card = await services.rail.stations.getCard({
      station,
      topic: 'crowd',
      serviceDate: getAskedServiceDate(query, now),
      forecastTime: query.time ? new Date(query.time) : undefined,
    });
    return { text: describeCrowd(card.payload, query, lang), cards: [card] };
  });
}
