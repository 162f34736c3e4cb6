import { hasConcept, includesConcept, type Span } from '../matching/span.ts';
import { TRAVEL_MODES } from '../vocabulary/concepts.ts';

/** `towards` is a direction of travel, and `at` locates something without making it an endpoint. */
export type Role = 'from' | 'to' | 'towards' | 'via' | 'at';

/** "I'm at" and "start at" give an origin; "alight at" and "meeting at" give a destination. */
function getRoleOfAt(spansBefore: readonly Span[]): Role {
  const words = spansBefore.filter(
    (span) => !hasConcept(span, 'filler', 'day', 'dayPart', 'at') || hasConcept(span, 'self'),
  );
  const subject = words.at(-1);
  if (hasConcept(subject, 'self', 'from')) return 'from';
  // The object of "collect passport at" and "meet Siti at" can be any word.
  const verb = words.findLast((span) => !hasConcept(span, 'unknown'));
  return hasConcept(subject, 'to') || hasConcept(verb, 'event') ? 'to' : 'at';
}

/** Whether the words lead up to the "to" of "nearest taxi stand to Orchard". */
function asksForNearest(spansBefore: readonly Span[]): boolean {
  const start = spansBefore.findLastIndex((span) => hasConcept(span, 'nearest'));
  const isFacilityName = (span: Span): boolean =>
    !span.places && !hasConcept(span, 'to', 'from', 'howToGo', 'exit', 'placeholder');
  return start >= 0 && spansBefore.slice(start).every(isFacilityName);
}

/** "Home" is a destination without a "to" in "drive home", but not in "drive home to Bedok". */
function isHomeward(spans: readonly Span[], index: number): boolean {
  return (
    spans[index]?.text === 'home' &&
    hasConcept(spans[index - 1], ...TRAVEL_MODES, 'homewardVerb') &&
    !hasConcept(spans[index + 1], 'to')
  );
}

function findRoleBefore(spans: readonly Span[], start: number): Role | undefined {
  const spansBefore = spans.slice(0, start);
  const markerIndex = spans[start]?.startsClause
    ? -1
    : spansBefore.findLastIndex((span) => !hasConcept(span, 'article', 'stop', 'opposite'));
  const marker = spans[markerIndex];
  if (hasConcept(marker, 'from')) return 'from';
  if (hasConcept(marker, 'to')) return asksForNearest(spans.slice(0, markerIndex)) ? 'at' : 'to';
  if (hasConcept(marker, 'towards')) return 'towards';
  if (hasConcept(marker, 'via')) return 'via';
  if (hasConcept(marker, 'passesBy') && includesConcept(spans, 'to')) return 'via';
  if (isHomeward(spans, start)) return 'to';
  if (!hasConcept(marker, 'at', 'near')) return undefined;
  return marker?.startsClause ? 'at' : getRoleOfAt(spans.slice(0, markerIndex));
}

/** Reads the words around the spans from `start` up to `end`. */
export function findRole(spans: readonly Span[], start: number, end: number): Role | undefined {
  const role = findRoleBefore(spans, start);
  const next = spans[end]?.startsClause ? undefined : spans[end];
  if (role === 'from' || hasConcept(next, 'departs')) return 'from';
  // In "A怎么去B" the phrase belongs to B.
  const endsClause = spans[end + 1]?.startsClause ?? true;
  return hasConcept(next, 'arrives') && endsClause ? 'to' : role;
}
