import { addConcept, hasConcept, type Span } from '../matching/span.ts';
import { joinTokens } from '../text/token.ts';
import type { Concept } from '../vocabulary/concepts.ts';
import { listRuns, type Run } from './runs.ts';

const FACILITY_CONCEPTS: Concept[] = ['parking', 'lots', 'rack', 'taxi', 'stop', 'bus', 'service'];

/** "Grandma to Bedok" starts at her home. In "bring grandma to Bedok" she is a passenger. */
export function markPersonalNouns(spans: readonly Span[]): Span[] {
  return spans.map((span, index) => {
    if (!hasConcept(span, 'personalNoun')) return span;
    const [previous, next] = [spans[index - 1], spans[index + 1]];
    const isOrigin = next?.text === 'to' && (!previous || hasConcept(previous, 'from'));
    const isDestination = previous?.text === 'to' && !next;
    return isOrigin || isDestination ? { ...span, concepts: ['personalName'] } : span;
  });
}

function followsPlacePreposition(spans: readonly Span[], index: number): boolean {
  const spansBefore = spans.slice(0, index).filter((span) => !hasConcept(span, 'article'));
  const [subject, preposition] = [spansBefore.at(-2), spansBefore.at(-1)];
  if (!subject || !hasConcept(preposition, 'placePreposition')) return false;
  if (hasConcept(preposition, 'near')) return true;
  // "Eat at KFC" searches for the shop, whereas "parking at IKEA" is located by it.
  if (hasConcept(spans[index], 'searchTerm')) return hasConcept(subject, ...FACILITY_CONCEPTS);
  // "I'm at work" and "just got off from work" describe the user, whose position is the center.
  return !hasConcept(subject, 'self', 'from', 'filler');
}

function isPostposition(span: Span | undefined): boolean {
  return hasConcept(span, 'placePostposition') && !span?.startsClause;
}

function isUnknownPlace(span: Span, index: number, spans: readonly Span[]): boolean {
  if (hasConcept(span, 'personalName') && isPostposition(spans[index + 1])) return true;
  return (
    hasConcept(span, 'personalName', 'unknownName', 'searchTerm') &&
    followsPlacePreposition(spans, index)
  );
}

/** Ordinary words are a name when several stand beside "near": "near purple dragon", 紫龙村附近. */
function isNameBesideNear(spans: readonly Span[], { start, parts }: Run): boolean {
  const previous = spans.slice(0, start).findLast((span) => !hasConcept(span, 'article'));
  const next = spans[start + parts.length];
  const followsNear =
    hasConcept(previous, 'near') &&
    hasConcept(previous, 'placePreposition') &&
    !parts[0]?.startsClause;
  return (
    parts.length > 1 && hasConcept(parts[0], 'unknown') && (followsNear || isPostposition(next))
  );
}

/** Adds `unknownPlace` to a word that stands where a place name does: "food near home". */
export function markUnknownPlaces(spans: readonly Span[]): Span[] {
  const nameStarts = listRuns(spans)
    .filter((run) => isNameBesideNear(spans, run))
    .map(({ start }) => start);
  return spans.map((span, index) => {
    if (!nameStarts.includes(index) && !isUnknownPlace(span, index, spans)) return span;
    // "Food near school" asks for no school.
    const concepts = span.concepts.filter((concept) => concept !== 'category');
    return addConcept({ ...span, concepts }, 'unknownPlace');
  });
}

export function findUnknownPlaceName(spans: readonly Span[]): string | undefined {
  for (const { parts } of listRuns(spans)) {
    const start = parts.findIndex((part) => hasConcept(part, 'unknownPlace'));
    if (start >= 0) return joinTokens(parts.slice(start)).typedText;
  }
  return undefined;
}
