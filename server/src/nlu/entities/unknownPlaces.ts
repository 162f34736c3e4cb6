import { addConcept, hasConcept, type Span } from '../matching/span.ts';
import { joinTokens } from '../text/token.ts';
import { listRuns } from './runs.ts';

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
  // "I'm at work" and "just got off from work" describe the user, whose position is the center.
  return hasConcept(preposition, 'near') || !hasConcept(subject, 'self', 'from', 'filler');
}

function isUnknownPlace(span: Span, index: number, spans: readonly Span[]): boolean {
  if (hasConcept(span, 'personalName') && hasConcept(spans[index + 1], 'placePostposition')) {
    return true;
  }
  return hasConcept(span, 'personalName', 'unknownName') && followsPlacePreposition(spans, index);
}

/** Adds `unknownPlace` to a word that stands where a place name does: "food near home". */
export function markUnknownPlaces(spans: readonly Span[]): Span[] {
  return spans.map((span, index) =>
    isUnknownPlace(span, index, spans) ? addConcept(span, 'unknownPlace') : span,
  );
}

export function findUnknownPlaceName(spans: readonly Span[]): string | undefined {
  for (const { parts } of listRuns(spans)) {
    const start = parts.findIndex((part) => hasConcept(part, 'unknownPlace'));
    if (start >= 0) return joinTokens(parts.slice(start)).typedText;
  }
  return undefined;
}
