import type { Gazetteer } from '../gazetteer/gazetteer.ts';
import type { PlaceMatch } from '../gazetteer/types.ts';
import { hasConcept, includesConcept, isWellKnownPlace, type Span } from '../matching/span.ts';
import { joinTokens } from '../text/token.ts';
import type { Concept } from '../vocabulary/concepts.ts';
import {
  isBlock,
  isPostalCode,
  listCompoundMatches,
  listPartMatches,
  listShortenedStations,
} from './placeMatches.ts';
import { findRole, type Role } from './roles.ts';
import { listRuns, type Run } from './runs.ts';

/** One location that a question refers to. */
export interface Mention {
  /** `unknownName`: a name that only the user can locate, such as "home". */
  kind: 'place' | 'userLocation' | 'placeholder' | 'unknownName';
  role?: Role;
  /** As typed. */
  text: string;
  parts: Span[];
  /** Best first. */
  matches: readonly PlaceMatch[];
}

/** Bounds the number of searches for text that is a long list of names. */
const MAX_MENTION_COUNT = 5;

/** "Home" and "I'm at the office" need no other word to be an endpoint. */
function isBarePersonalName(spans: readonly Span[], [name]: Span[]): boolean {
  if (!hasConcept(name, 'personalName') || hasConcept(name, 'category', 'ability')) return false;
  return spans.every((span) => span === name || hasConcept(span, 'filler', 'self', 'at'));
}

function isLocation(span: Span | undefined): boolean {
  return hasConcept(
    span,
    'place',
    'commonWordPlace',
    'placeholder',
    'personalName',
    'here',
    'station',
  );
}

function precedesDestination(spans: readonly Span[], { start, parts }: Run): boolean {
  const end = start + parts.length;
  return hasConcept(spans[end], 'to') && spans.slice(end + 1, end + 3).some(isLocation);
}

/** Whether the run stands where only an endpoint can: after "go to", or before "to bedok". */
function isEndpoint(spans: readonly Span[], run: Run, role?: Role): boolean {
  const { start, parts } = run;
  const isName = parts.some(
    (part) => isLocation(part) || hasConcept(part, 'unknownName', 'number', 'nameSuffix'),
  );
  if (isName && precedesDestination(spans, run)) return true;
  if (hasConcept(spans[start - 1], 'howToGo')) return !parts[0]?.startsClause;
  if (isBarePersonalName(spans, parts)) return true;
  if (role === undefined || role === 'at') return false;
  // An ordinary word after "to" is usually a verb.
  const beforeMarker = spans[start - 2];
  return isName || isLocation(beforeMarker) || hasConcept(beforeMarker, 'to', 'howToGo');
}

/**
 * Whether a common word is a place although nothing around it says so. "Zoo" can be the second
 * place of a question; "seminar", for Seminar Centre, can only be its one place.
 */
function isImpliedPlace(spans: readonly Span[], parts: readonly Span[]): boolean {
  if (includesConcept(spans, 'unknown')) return false;
  const otherPlaceCount = spans.filter(
    (span) =>
      !parts.includes(span) && (hasConcept(span, 'place', 'placeholder') || isWellKnownPlace(span)),
  ).length;
  return otherPlaceCount <= (parts.some(isWellKnownPlace) ? 1 : 0);
}

function findMention(spans: readonly Span[], run: Run, gazetteer: Gazetteer): Mention | undefined {
  const { start, parts } = run;
  const hasPart = (concept: Concept): boolean => includesConcept(parts, concept);
  const role = findRole(spans, start, start + parts.length);
  const mention = { role, text: joinTokens(parts).typedText, parts, matches: [] };
  if (hasPart('placeholder')) return { ...mention, kind: 'placeholder' };
  if (hasPart('here')) return { ...mention, kind: 'userLocation' };

  const isRouteEnd = isEndpoint(spans, run, role);
  const isPersonal = parts.length === 1 && hasPart('personalName');
  const compoundMatches = isPersonal
    ? []
    : listCompoundMatches(parts, gazetteer, isRouteEnd ? 'endpoint' : role);
  if (compoundMatches.length > 0) return { ...mention, kind: 'place', matches: compoundMatches };

  // "Purple Dragon Village" is not The Village.
  const isHalfMatched = hasPart('unknown') && !parts.some(isWellKnownPlace);
  const isCommonWordPlace =
    hasPart('commonWordPlace') &&
    !isHalfMatched &&
    (role !== undefined || isRouteEnd || isImpliedPlace(spans, parts));
  if (hasPart('place') || isCommonWordPlace) {
    return { ...mention, kind: 'place', matches: listPartMatches(parts) };
  }
  if (parts.length === 1 && (isRouteEnd || precedesDestination(spans, run))) {
    const matches = parts.flatMap((part) => listShortenedStations(part, gazetteer));
    if (matches.length > 0) return { ...mention, kind: 'place', matches };
  }
  const isUnknown =
    hasPart('personalName') ||
    (hasPart('unknown') && !hasPart('category')) ||
    parts.some(isPostalCode);
  return isRouteEnd && isUnknown ? { ...mention, kind: 'unknownName' } : undefined;
}

/** "my office at Raffles Place" and "blk 123 in Bedok" are one location each. */
function mergeLocatedNames(
  mentions: Mention[],
  spans: readonly Span[],
  gazetteer: Gazetteer,
): Mention[] {
  const merged: Mention[] = [];
  for (const mention of mentions) {
    const name = merged.at(-1);
    const start = spans.findIndex((span) => span === mention.parts[0]);
    const isLinked = name?.parts.at(-1) === spans[start - 2] && hasConcept(spans[start - 1], 'at');
    const isVague = name?.kind === 'unknownName' || name?.parts.every(isBlock);
    if (!name || !isLinked || !isVague || mention.kind !== 'place') {
      merged.push(mention);
      continue;
    }
    const parts = [...name.parts, ...mention.parts];
    const compoundMatches = listCompoundMatches(parts, gazetteer, 'at');
    const matches = compoundMatches.length > 0 ? compoundMatches : listPartMatches(parts);
    merged.splice(-1, 1, { ...mention, role: name.role, parts, matches });
  }
  return merged;
}

/** Whether the mention is a gazetteer place, a block or a saved place. */
export function isLocated({ kind }: Mention): boolean {
  return kind === 'place' || kind === 'placeholder';
}

/** Unlike `isLocated`, false for a block that is in no known place. */
export function hasPosition({ kind, matches }: Mention): boolean {
  return kind === 'placeholder' || matches.length > 0;
}

/** Separates the place names of a mention: "bugis suntec" can be one place or two. */
export function splitMention(mention: Mention): Mention[] {
  const placeParts = mention.parts.filter(({ places }) => places);
  if (placeParts.length < 2 || mention.matches[0]?.entry.kind === 'address') return [mention];
  return placeParts.map((part) => ({
    ...mention,
    text: part.typedText,
    parts: [part],
    matches: part.places ?? [],
  }));
}

/** Leaves out the "MRT" of "Bedok MRT", which says nothing about the intent or the mode. */
export function listFreeSpans(spans: readonly Span[], mentions: readonly Mention[]): Span[] {
  const nameParts = mentions.filter(isLocated).flatMap(({ parts }) => parts);
  return spans.filter((span) => !(hasConcept(span, 'station') && nameParts.includes(span)));
}

export function listMentions(spans: readonly Span[], gazetteer: Gazetteer): Mention[] {
  const mentions: Mention[] = [];
  for (const run of listRuns(spans)) {
    const mention = mentions.length < MAX_MENTION_COUNT && findMention(spans, run, gazetteer);
    if (mention) mentions.push(mention);
  }
  return mergeLocatedNames(mentions, spans, gazetteer);
}
