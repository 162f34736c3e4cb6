import { getDistanceMeters } from '../../lib/geo.ts';
import { hasConcept, type Span } from '../matching/span.ts';
import type { Concept } from '../vocabulary/concepts.ts';
import { isBlock } from './placeMatches.ts';

/** Adjacent names this close describe one place: "lucky plaza orchard". */
const SAME_PLACE_METERS = 2000;

// prettier-ignore
const NAME_CONCEPTS: Concept[] = [
  'place', 'commonWordPlace', 'personalName', 'unknown', 'unknownPlace', 'number', 'category',
];

/** Consecutive spans that can be one name. */
export interface Run {
  start: number;
  parts: Span[];
}

function describesSamePlace(first: Span, second: Span): boolean {
  if (isBlock(first) !== isBlock(second)) return true;
  const [firstEntry, secondEntry] = [first, second].map(({ places }) => places?.[0]?.entry);
  if (!firstEntry || !secondEntry || firstEntry.kind === secondEntry.kind) return false;
  return getDistanceMeters(firstEntry, secondEntry) <= SAME_PLACE_METERS;
}

function continuesRun({ parts }: Run, span: Span): boolean {
  if (!hasConcept(parts[0], ...NAME_CONCEPTS)) return false;
  const place = parts.findLast((part) => hasConcept(part, 'place'));
  if (place && hasConcept(span, 'place', 'commonWordPlace')) {
    return describesSamePlace(place, span) && (!span.startsClause || isBlock(place));
  }
  return (
    !span.startsClause &&
    hasConcept(span, ...NAME_CONCEPTS, 'station', 'interchange', 'nameWord', 'nameSuffix')
  );
}

export function listRuns(spans: readonly Span[]): Run[] {
  const runs: Run[] = [];
  for (const [index, span] of spans.entries()) {
    const run = runs.at(-1);
    if (run && run.start + run.parts.length === index && continuesRun(run, span)) {
      run.parts.push(span);
    } else if (hasConcept(span, ...NAME_CONCEPTS, 'placeholder', 'here')) {
      runs.push({ start: index, parts: [span] });
    }
  }
  return runs;
}
