import type { Gazetteer } from '../gazetteer/gazetteer.ts';
import type { PlaceMatch } from '../gazetteer/types.ts';
import { hasConcept, mergeSpans, type Span } from '../matching/span.ts';
import { buildKey, joinTokens } from '../text/token.ts';
import { toAddressMatch } from './placeMatches.ts';

const NAME_SPAN_COUNT = 2;

function findPlaces(parts: Span[], gazetteer: Gazetteer): readonly PlaceMatch[] | undefined {
  const names = gazetteer.namesByKey.get(buildKey(parts));
  if (names || !hasConcept(parts[0], 'commonWordPlace')) return names;
  const building = gazetteer.findAddress(joinTokens(parts).text);
  return building && [toAddressMatch(building)];
}

/**
 * The phrase index leaves out names that consist of ordinary words, such as "Hotel Boss" and "City
 * Gate". They are places only after a word that introduces one.
 */
export function markOrdinaryNames(spans: Span[], gazetteer: Gazetteer): Span[] {
  let marked = spans;
  for (let start = spans.length - NAME_SPAN_COUNT; start > 0; start--) {
    const startsName =
      hasConcept(spans[start - 1], 'from', 'to', 'placePreposition') &&
      hasConcept(spans[start], 'personalName', 'commonWordPlace');
    const end = start + NAME_SPAN_COUNT;
    const places = startsName && findPlaces(marked.slice(start, end), gazetteer);
    if (places) marked = mergeSpans(marked, start, end, { concepts: ['place'], places });
  }
  return marked;
}
