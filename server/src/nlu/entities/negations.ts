import { addConcept, hasConcept, type Span } from '../matching/span.ts';
import { TRAVEL_MODES, type Concept } from '../vocabulary/concepts.ts';

/** The words between a negation and its mode: "don't (want to take the) bus". */
const LINKING_CONCEPTS: Concept[] = ['filler', 'find', 'travel', 'to', 'balance', 'clockPrefix'];
const MAX_LINKING_SPAN_COUNT = 4;

function isRuledOut(spans: readonly Span[], index: number): boolean {
  const previous = spans
    .slice(Math.max(index - MAX_LINKING_SPAN_COUNT - 1, 0), index)
    .findLast((span) => !hasConcept(span, ...LINKING_CONCEPTS));
  const next = spans.slice(index + 1).find((span) => !hasConcept(span, 'filler'));
  const isNegated = hasConcept(previous, 'negation') && !spans[index]?.startsClause;
  // "Drive down" and "walk down" are no disruptions.
  const isVerb = hasConcept(spans[index], 'drive', 'walk');
  return isNegated || (!isVerb && hasConcept(next, 'disruption', 'unavailable'));
}

/** Adds `ruledOut` to each way of travelling that the user excludes: "no bus", "EWL is down". */
export function markNegations(spans: readonly Span[]): Span[] {
  return spans.map((span, index) =>
    hasConcept(span, ...TRAVEL_MODES) && isRuledOut(spans, index)
      ? addConcept(span, 'ruledOut')
      : span,
  );
}
