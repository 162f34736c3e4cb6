import { getDistanceMeters } from '../../lib/geo.ts';
import type { NamedLocation } from '../../schemas/common.ts';
import type { Gazetteer } from '../gazetteer/gazetteer.ts';
import { WELL_KNOWN_WEIGHT, type GazetteerEntry, type PlaceMatch } from '../gazetteer/types.ts';
import { hasConcept, includesConcept, type Span } from '../matching/span.ts';
import { normalizeText } from '../text/normalize.ts';
import { joinTokens } from '../text/token.ts';
import type { Role } from './roles.ts';

/** How far a place can be from the town or road that qualifies it: "ikea tampines". */
const QUALIFIER_RADIUS_METERS = 3000;

const MIN_PREFIX_LENGTH = 4;

/** From the least precise kind to the most. Every other kind is a single site. */
const AREA_KINDS: GazetteerEntry['kind'][] = ['town', 'station', 'road'];

export function isBlock({ text }: Span): boolean {
  return /\bblock \d/.test(text);
}

export function isPostalCode({ text }: Span): boolean {
  return /^\d{6}$/.test(text);
}

function isNear({ entry }: PlaceMatch, qualifier: Span | undefined): boolean {
  const center = qualifier?.places?.[0]?.entry;
  return !center || getDistanceMeters(center, entry) <= QUALIFIER_RADIUS_METERS;
}

export function getPrecision(matches: readonly PlaceMatch[] = []): number {
  const areaIndex = AREA_KINDS.findIndex((kind) => kind === matches[0]?.entry.kind);
  return areaIndex < 0 ? AREA_KINDS.length : areaIndex;
}

function getPartPrecision(part: Span): number {
  return getPrecision(part.places) + (isBlock(part) ? 1 : 0);
}

/** Lists the places of the most precise part that lie in the area that the other parts name. */
export function listPartMatches(parts: readonly Span[]): readonly PlaceMatch[] {
  const placeParts = parts
    .filter(({ places }) => places)
    .sort((left, right) => getPartPrecision(left) - getPartPrecision(right));
  const [area, site] = [placeParts[0], placeParts.at(-1)];
  const siteMatches = site === area ? [] : site?.places?.filter((match) => isNear(match, area));
  const matches = siteMatches?.length ? siteMatches : (area?.places ?? []);
  const isStation = includesConcept(parts, 'station');
  const stationMatches = isStation ? matches.filter(({ entry }) => entry.kind === 'station') : [];
  return stationMatches.length > 0 ? stationMatches : matches;
}

export function toAddressMatch(address: NamedLocation): PlaceMatch {
  return { entry: { ...address, kind: 'address', altNames: [], prominence: 0 }, weight: 1 };
}

function listAddressMatches(parts: readonly Span[], gazetteer: Gazetteer): PlaceMatch[] {
  const address = gazetteer.findAddress(joinTokens(parts).text);
  return address ? [toAddressMatch(address)] : [];
}

/** A lone word can be the start of a well-known name or a typo for one, but of no obscure name. */
function listSearchMatches(parts: readonly Span[], gazetteer: Gazetteer): PlaceMatch[] {
  const { text } = joinTokens(parts);
  const isLoneWord = parts.length === 1 && hasConcept(parts[0], 'unknownName');
  const isLongWord = isLoneWord && text.length >= MIN_PREFIX_LENGTH;
  const isLikely = ({ name, prominence }: GazetteerEntry): boolean =>
    (isLongWord && prominence >= WELL_KNOWN_WEIGHT && name.length >= text.length) ||
    normalizeText(name).split(' ').includes(text);
  return gazetteer
    .listMatches(text, { prefix: isLongWord })
    .filter(({ entry }) => !isLoneWord || isLikely(entry));
}

/** Lists the stations whose name becomes the real word `span` by losing a letter: "bugs". */
export function listShortenedStations(span: Span, gazetteer: Gazetteer): PlaceMatch[] {
  const { text } = span;
  if (!hasConcept(span, 'unknown') || text.length < MIN_PREFIX_LENGTH) return [];
  return gazetteer.listMatches(text).filter(({ entry: { kind, name } }) => {
    const hasSameInitial = name.toLowerCase().startsWith(text.charAt(0));
    return kind === 'station' && hasSameInitial && name.length === text.length + 1;
  });
}

/**
 * Looks up the whole text of several spans, or of words that are no known name: an address, a
 * building or part of a name. The less the position suggests a place, the less is tried.
 */
export function listCompoundMatches(
  allParts: readonly Span[],
  gazetteer: Gazetteer,
  position: Role | 'endpoint' | undefined,
): PlaceMatch[] {
  const addressParts = allParts.filter((part) => hasConcept(part, 'place', 'number'));
  const hasHouseNumber = addressParts.some((part) => isBlock(part) || hasConcept(part, 'number'));
  if ((hasHouseNumber && addressParts.length > 1) || addressParts.some(isPostalCode)) {
    const addressMatches = listAddressMatches(addressParts, gazetteer);
    if (addressMatches.length > 0) return addressMatches;
  }
  if (!position || includesConcept(allParts, 'station', 'interchange')) return [];

  const isEndpoint = position === 'endpoint';
  const wordCount = allParts.filter((part) => !hasConcept(part, 'number')).length;
  const isPhrase = wordCount > 1 && (isEndpoint || includesConcept(allParts, 'unknown'));
  const isShop =
    hasConcept(allParts[0], 'searchTerm') &&
    (isEndpoint || hasConcept(allParts[0], 'unknownPlace'));
  if (!isPhrase && !isShop && !includesConcept(allParts, 'unknownName')) return [];

  const qualifier = allParts.find((part) => hasConcept(part, 'place') && !isBlock(part));
  const searchMatches = listSearchMatches(allParts, gazetteer);
  const matches =
    searchMatches.length > 0 ? searchMatches : listAddressMatches(allParts, gazetteer);
  return matches.filter((match) => isNear(match, qualifier));
}
