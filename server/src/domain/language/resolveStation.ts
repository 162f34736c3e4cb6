import type { Mention } from '../../nlu/entities/mentions.ts';
import { hasConcept } from '../../nlu/matching/span.ts';
import type { Question } from '../../nlu/parseQuestion.ts';
import type { Coordinates } from '../../schemas/common.ts';
import type { ParsedQuery } from '../../schemas/query.ts';
import { findNearestStation } from '../rail/stations.ts';
import type { UserContext } from './interpretation.ts';
import { findLocation } from './resolveLocations.ts';
import { splitMention } from './resolveTrip.ts';

const MAX_STATION_DISTANCE_METERS = 5000;

export function findStationSlot(point: Coordinates | undefined): ParsedQuery['station'] {
  const station = point && findNearestStation(point, MAX_STATION_DISTANCE_METERS);
  return station && { code: station.code, name: station.name };
}

/** The mention with the highest score is the station. Another is a direction or a landmark. */
function scoreAsStation({ role, parts, matches }: Mention): number {
  const signs = [
    matches[0]?.entry.kind === 'station',
    matches[0]?.entry.kind === 'station' && (role === 'at' || role === 'from'),
    parts.some((part) => hasConcept(part, 'station') || part.text.endsWith('station')),
    role !== 'to' && role !== 'towards',
  ];
  return signs.filter(Boolean).length;
}

export function resolveStation(
  query: ParsedQuery,
  { mentions }: Question,
  context: UserContext,
): ParsedQuery {
  const located = mentions
    .flatMap(splitMention)
    .filter(({ kind, matches }) => kind === 'placeholder' || matches.length > 0)
    .sort((left, right) => scoreAsStation(right) - scoreAsStation(left));
  const defaultStation = query.station ?? findStationSlot(context.location);
  // "Last train to Pasir Ris" leaves from where the user is.
  const isDirectionOnly =
    query.intent === 'trainFirstLast' &&
    located.every(({ role }) => role === 'to' || role === 'towards');
  const [stationMention, other] =
    isDirectionOnly && defaultStation ? [undefined, ...located] : located;

  const station = stationMention
    ? findStationSlot(findLocation(stationMention, context))
    : defaultStation;
  if (!other || query.intent === 'stationCrowd') return { ...query, station };
  const to = findLocation(other, context);
  const isExitQuery = query.intent === 'stationExits';
  return {
    ...query,
    station,
    to,
    searchTerm: isExitQuery ? other.parts.find(({ places }) => places)?.typedText : undefined,
  };
}

/** Fills `station` for "any breakdown at Bishan?". The user's position selects no line. */
export function resolveLineStation(query: ParsedQuery, { mentions, spans }: Question): ParsedQuery {
  const entry = mentions[0]?.matches[0]?.entry;
  if (entry?.kind !== 'station' || spans.some((span) => hasConcept(span, 'railLine'))) return query;
  const lrtLine = entry.lines?.find((line) => line.endsWith('LRT'));
  return lrtLine && spans.some((span) => hasConcept(span, 'lrt'))
    ? { intent: query.intent, line: lrtLine }
    : { intent: query.intent, station: findStationSlot(entry) };
}
