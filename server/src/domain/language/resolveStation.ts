import { hasPosition, type Mention } from '../../nlu/entities/mentions.ts';
import { hasConcept } from '../../nlu/matching/span.ts';
import { hasFeature, type Question } from '../../nlu/parseQuestion.ts';
import type { Coordinates, RailLine } from '../../schemas/common.ts';
import type { ParsedQuery } from '../../schemas/query.ts';
import { findNearestStation } from '../rail/stations.ts';
import type { UserContext } from './interpretation.ts';
import { findLocation } from './resolveLocations.ts';
import { splitMention } from './resolveTrip.ts';

const MAX_STATION_DISTANCE_METERS = 5000;

export function findStationSlot(
  point: Coordinates | undefined,
  line?: RailLine,
): ParsedQuery['station'] {
  const station = point && findNearestStation(point, MAX_STATION_DISTANCE_METERS, line);
  return station && { code: station.code, name: station.name };
}

function isStation({ matches }: Mention): boolean {
  return matches[0]?.entry.kind === 'station';
}

function isDirection({ role }: Mention): boolean {
  return role === 'to' || role === 'towards';
}

/** The mention with the highest score is the station. Another is a direction or a landmark. */
function scoreAsStation(mention: Mention): number {
  const { role, parts } = mention;
  const signs = [
    isStation(mention),
    isStation(mention) && (role === 'at' || role === 'from'),
    parts.some((part) => hasConcept(part, 'station') || part.text.endsWith('station')),
    !isDirection(mention),
  ];
  return signs.filter(Boolean).length;
}

/** Finds the line of "the LRT at Sengkang". */
function findLrtLine({ spans }: Question, mention: Mention | undefined): RailLine | undefined {
  if (!spans.some((span) => hasConcept(span, 'lrt'))) return undefined;
  return mention?.matches[0]?.entry.lines?.find((line) => line.endsWith('LRT'));
}

/** In "which exit for VivoCity", one name gives both the station and the landmark. */
function findLandmark([first, second]: (Mention | undefined)[]): Mention | undefined {
  const isLandmark = first && !isStation(first) && !first.matches[0]?.entry.name.includes('Stn');
  return second ?? (isLandmark ? first : undefined);
}

export function resolveStation(
  query: ParsedQuery,
  question: Question,
  context: UserContext,
): ParsedQuery {
  const located = question.mentions
    .flatMap(splitMention)
    .filter(hasPosition)
    .sort((left, right) => scoreAsStation(right) - scoreAsStation(left));
  const defaultStation = query.station ?? findStationSlot(context.location, query.line);
  // "Last train to Pasir Ris" leaves from where the user is.
  const isDirectionOnly = query.intent === 'trainFirstLast' && located.every(isDirection);
  const [stationMention, other] =
    isDirectionOnly && defaultStation ? [undefined, ...located] : located;
  const station = stationMention
    ? findStationSlot(findLocation(stationMention, context))
    : defaultStation;

  if (query.intent === 'stationExits') {
    const landmark = findLandmark(located);
    const searchTerm = landmark?.parts.find(({ places }) => places)?.typedText ?? query.searchTerm;
    return { ...query, station, to: landmark && findLocation(landmark, context), searchTerm };
  }
  const direction = query.intent === 'trainFirstLast' ? other : undefined;
  return {
    ...query,
    station,
    line: query.line ?? findLrtLine(question, stationMention),
    to: direction ? findLocation(direction, context) : query.to,
  };
}

/** Fills `station` for "any breakdown at Bishan?". The user's position selects no line. */
export function resolveLineStation(query: ParsedQuery, question: Question): ParsedQuery {
  const [mention] = question.mentions;
  if (!mention || !isStation(mention) || hasFeature(question, 'railLine')) return query;
  const line = findLrtLine(question, mention);
  const station = line ? undefined : findStationSlot(mention.matches[0]?.entry);
  return { intent: query.intent, line, station };
}
