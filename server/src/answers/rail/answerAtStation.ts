import { findStation, type Station } from '../../domain/rail/stations.ts';
import type { ParsedQuery } from '../../schemas/query.ts';
import type { Answer, AnswerContext } from '../answer.ts';
import { requestLocation } from '../locationRequest.ts';
import { getLocalName, joinSentences } from '../phrases.ts';
import { formatLineNames } from './railPhrases.ts';
import { STATION_REPLIES } from './stationReplies.ts';

/** Resolves the station of a station question, and points out a line that does not call there. */
export async function answerAtStation(
  query: ParsedQuery,
  { lang }: AnswerContext,
  buildAnswer: (station: Station) => Promise<Answer>,
): Promise<Answer> {
  const replies = STATION_REPLIES[lang];
  if (!query.station) return { ...requestLocation(lang), text: replies.whichStation };
  const station = findStation(query.station.code);
  if (!station) return { text: replies.unknownStation, cards: [] };

  const answer = await buildAnswer(station);
  const { line } = query;
  if (!line || station.lines.includes(line)) return answer;
  const correction = replies.lineNotAtStation(
    formatLineNames([{ line }], lang),
    getLocalName(station, lang),
  );
  return { ...answer, text: joinSentences([correction, answer.text], lang) };
}
