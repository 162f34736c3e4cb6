import type { Gazetteer } from '../gazetteer/gazetteer.ts';
import { hasConcept, mergeSpans, type Span } from '../matching/span.ts';
import { buildKey } from '../text/token.ts';

const NAME_SPAN_COUNT = 2;

/**
 * The phrase index leaves out names that consist of vocabulary terms, such as "Hotel Boss". They
 * are places only after a word that introduces one.
 */
export function markOrdinaryNames(spans: Span[], gazetteer: Gazetteer): Span[] {
  let marked = spans;
  for (let start = spans.length - NAME_SPAN_COUNT; start > 0; start--) {
    const startsName =
      hasConcept(spans[start - 1], 'from', 'to', 'placePreposition') &&
      hasConcept(spans[start], 'personalName', 'commonWordPlace');
    const end = start + NAME_SPAN_COUNT;
    const places = startsName && gazetteer.namesByKey.get(buildKey(marked.slice(start, end)));
    if (places) marked = mergeSpans(marked, start, end, { concepts: ['place'], places });
  }
  return marked;
}
