import { WELL_KNOWN_WEIGHT, type PlaceMatch } from '../gazetteer/types.ts';
import { joinTokens, type Token } from '../text/token.ts';
import type { Concept, Slots } from '../vocabulary/concepts.ts';

/** Everything that a phrase can stand for. Later stages decide by context. */
export interface Meaning {
  concepts: readonly Concept[];
  slots?: Slots;
  /** Best first. */
  places?: readonly PlaceMatch[];
  /** The day that the phrase names, in English. */
  dayPhrase?: string;
  dayPartHour?: number;
  /** A duration, or the offset from the hour in a clock time. */
  minutes?: number;
}

/** One or more consecutive tokens with one meaning. */
export interface Span extends Token, Meaning {}

/** The spans from `start` up to `end`. */
export interface SpanRange {
  start: number;
  end: number;
}

export function createSpan(tokens: readonly Token[], meaning: Meaning): Span {
  const { text, typedText, startsClause } = joinTokens(tokens);
  const { concepts, slots, places, dayPhrase, dayPartHour, minutes } = meaning;
  return {
    text,
    typedText,
    startsClause,
    concepts,
    slots,
    places,
    dayPhrase,
    dayPartHour,
    minutes,
  };
}

export function hasConcept(span: Meaning | undefined, ...concepts: Concept[]): boolean {
  return span !== undefined && concepts.some((concept) => span.concepts.includes(concept));
}

export function includesConcept(
  spans: readonly (Span | undefined)[],
  ...concepts: Concept[]
): boolean {
  return spans.some((span) => hasConcept(span, ...concepts));
}

export function isWellKnownPlace({ places }: Meaning): boolean {
  return (places?.[0]?.weight ?? 0) >= WELL_KNOWN_WEIGHT;
}

export function addConcept(span: Span, concept: Concept): Span {
  return { ...span, concepts: [...span.concepts, concept] };
}

/** Replaces the spans from `start` up to `end` with one span. */
export function mergeSpans(
  spans: readonly Span[],
  start: number,
  end: number,
  meaning: Meaning,
): Span[] {
  return spans.toSpliced(start, end - start, createSpan(spans.slice(start, end), meaning));
}
