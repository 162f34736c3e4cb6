import { getDistanceMeters } from '../../lib/geo.ts';
import { hasPosition, splitMention, type Mention } from '../../nlu/entities/mentions.ts';
import { hasConcept, includesConcept } from '../../nlu/matching/span.ts';
import { hasFeature, type Question } from '../../nlu/parseQuestion.ts';
import type { Coordinates, RailLine } from '../../schemas/common.ts';
import type { ParsedQuery } from '../../schemas/query.ts';
import { findNearestStation, findStation } from '../rail/stations.ts';
import type { UserContext } from './interpretation.ts';
import { findLocation } from './resolveLocations.ts';

const MAX_STATION_DISTANCE_METERS = 5000;
const EXIT_WALK_METERS = 500;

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
  if (!includesConcept(spans, 'lrt')) return undefined;
  return mention?.matches[0]?.entry.lines?.find((line) => line.endsWith('LRT'));
}

/** In "which exit for VivoCity", one name gives both the station and the landmark. */
function findLandmark([first, second]: (Mention | undefined)[]): Mention | undefined {
  const isLandmark = first && !isStation(first) && !first.matches[0]?.entry.name.includes('Stn');
  return second ?? (isLandmark ? first : undefined);
}

function isWithinWalk(slot: ParsedQuery['station'], point: Coordinates | undefined): boolean {
  const station = findStation(slot?.code ?? '');
  return Boolean(station && point && getDistanceMeters(station, point) <= EXIT_WALK_METERS);
}

function resolveExit(query: ParsedQuery, mentions: Mention[], context: UserContext): ParsedQuery {
  const [stationMention] = mentions;
  const landmark = findLandmark(mentions);
  const to = landmark && findLocation(landmark, context);
  // The user's own station is meant, even when another is nearer to the landmark.
  const keepsStation =
    !stationMention || (stationMention === landmark && isWithinWalk(query.station, to));
  return {
    ...query,
    station: keepsStation ? query.station : findStationSlot(findLocation(stationMention, context)),
    to,
    searchTerm: landmark?.parts.find(({ places }) => places)?.typedText ?? query.searchTerm,
  };
}

export function resolveStation(
  baseQuery: ParsedQuery,
  question: Question,
  context: UserContext,
): ParsedQuery {
  const query = {
    ...baseQuery,
    station: baseQuery.station ?? findStationSlot(context.location, baseQuery.line),
  };
  const mentions = question.mentions
    .flatMap(splitMention)
    .filter(hasPosition)
    .sort((left, right) => scoreAsStation(right) - scoreAsStation(left));
  if (query.intent === 'stationExits') return resolveExit(query, mentions, context);

  // "Last train to Pasir Ris" leaves from where the user is.
  const isDirectionOnly = query.intent === 'trainFirstLast' && mentions.every(isDirection);
  const [stationMention, other] =
    isDirectionOnly && query.station ? [undefined, ...mentions] : mentions;
  const direction = query.intent === 'trainFirstLast' ? other : undefined;
  return {
    ...query,
    station: stationMention
      ? findStationSlot(findLocation(stationMention, context))
      : query.station,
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
