import { groupBy } from '../../lib/collections.ts';
import { getServiceDate } from '../../lib/singaporeTime.ts';
import type { Lang } from '../../schemas/common.ts';
import type { ParsedQuery } from '../../schemas/query.ts';
import type { PlatformCrowd, StationDetail } from '../../schemas/station.ts';
import type { Answer, AnswerContext } from '../answer.ts';
import { formatTimeOfDay, getLocalName } from '../phrases.ts';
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

export function answerStationCrowd(query: ParsedQuery, context: AnswerContext): Promise<Answer> {
  const { services, now, lang } = context;
  const replies = STATION_REPLIES[lang];
  const forecastTime = query.time ? new Date(query.time) : undefined;
  const time = forecastTime ?? now;

  function describeCrowd(detail: StationDetail): string {
    const name = getLocalName(detail, lang);
    const linePlatforms = detail.platforms.filter(({ line }) => line === query.line);
    const platforms = linePlatforms.length > 0 ? linePlatforms : detail.platforms;
    if (platforms.every(({ level }) => level === 'closed'))
      return replies.stationClosed(name, formatTimeOfDay(time));

    const readingTime = platforms.find(
      ({ level, timeIso }) => level !== 'unknown' && timeIso,
    )?.timeIso;
    if (!readingTime)
      return forecastTime ? replies.forecastUnknown(name) : replies.crowdUnknown(name);
    const levels = describeLevels(platforms, detail.platforms.length, lang);
    return forecastTime
      ? replies.forecastCrowd(name, levels, formatTimeOfDay(time))
      : replies.measuredCrowd(name, levels, formatTimeOfDay(new Date(readingTime)));
  }

  return answerAtStation(query, context, async (station) => {
    const serviceDate = getServiceDate(time);
    const card = await services.rail.stations.getCard({
      station,
      serviceDate,
      topic: 'crowd',
      forecastTime,
    });
    return { text: describeCrowd(card.payload), cards: [card] };
  });
}
