import type { Gazetteer } from '../gazetteer/gazetteer.ts';
import { createSpan, hasConcept, type Span } from '../matching/span.ts';
import { normalizeText, tokenize } from '../text/normalize.ts';
import { buildKey } from '../text/token.ts';
import { ROAD_TYPES } from '../vocabulary/nameWords.ts';

const ROAD_SPAN_COUNT = 3;
const ROAD_NUMBER_PATTERN = /^\d{1,2}[a-z]?$/;

function findRoad(parts: Span[], gazetteer: Gazetteer): Span | undefined {
  const type = parts.map(({ text }) => ROAD_TYPES.get(text)).find(Boolean);
  if (!type) return undefined;
  const number = parts.find(({ text }) => ROAD_NUMBER_PATTERN.test(text))?.text;
  const town = [parts[0], parts.at(-1)].find((part) => hasConcept(part, 'place'));
  const townName = town?.places?.[0]?.entry.name;
  if (!number || !townName) return undefined;
  // In "12 lor bedok", the number is a bus service and "lor" a particle.
  const typeIndex = parts.findIndex(({ text }) => text === type);
  if (typeIndex >= 0 && parts[typeIndex + 1]?.text !== number) return undefined;

  for (const name of [`${townName} ${type} ${number}`, `${type} ${number} ${townName}`]) {
    const places = gazetteer.namesByKey.get(buildKey(tokenize(name)));
    if (!places) continue;
    return { ...createSpan(parts, { concepts: ['place'], places }), text: normalizeText(name) };
  }
  return town;
}

/** Recognizes a numbered road in any order and language: "toa payoh lor 8", 宏茂桥10道. */
export function markNumberedRoads(spans: readonly Span[], gazetteer: Gazetteer): Span[] {
  const marked: Span[] = [];
  for (const [index, span] of spans.entries()) {
    if (span.text === '第' && ROAD_TYPES.has(spans[index + 2]?.text ?? '')) continue;
    marked.push(span);
    const road = findRoad(marked.slice(-ROAD_SPAN_COUNT), gazetteer);
    if (road) marked.splice(-ROAD_SPAN_COUNT, ROAD_SPAN_COUNT, road);
  }
  return marked;
}
