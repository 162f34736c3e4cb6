import { countTypos } from '../../nlu/text/spelling.ts';
import { startsWithDigit } from '../../nlu/text/token.ts';

/** The words that tell the numbered roads of one town apart. */
const ROAD_TYPES = new Set('avenue street drive lorong road jalan 道 街 巷 路'.split(' '));

const MIN_MISTYPED_WORD_LENGTH = 3;

/** From the best match to the worst. */
export const ROAD_MATCHES = [
  'exact',
  'partial',
  'prefix',
  'mistyped',
  // The text adds words to the road, such as the name of a building.
  'extended',
  // The text has the right town and the wrong road.
  'town',
  // The text has no name yet, so that any road can complete it.
  'unnamed',
] as const;
export type RoadMatch = (typeof ROAD_MATCHES)[number];

function isMistypedWord(word: string, roadWord: string): boolean {
  return (
    roadWord.length >= MIN_MISTYPED_WORD_LENGTH &&
    Math.abs(word.length - roadWord.length) <= 1 &&
    !startsWithDigit(word) &&
    countTypos(word, roadWord) === 1
  );
}

/** Compares normalized `words`, in any order, with those of a road's name. */
export function matchRoad(words: string[], roadWords: string[]): RoadMatch | undefined {
  const isInRoad = (word: string): boolean => roadWords.includes(word);
  const nameWords = words.filter((word) => !ROAD_TYPES.has(word) && !startsWithDigit(word));
  const [unmatchedWord, ...otherUnmatchedWords] = words.filter((word) => !isInRoad(word));
  if (nameWords.length === 0) return unmatchedWord ? undefined : 'unnamed';
  if (!unmatchedWord) return words.length === roadWords.length ? 'exact' : 'partial';

  if (otherUnmatchedWords.length === 0) {
    const isCompleted = roadWords.some((roadWord) => roadWord.startsWith(unmatchedWord));
    if (isCompleted && unmatchedWord === words.at(-1)) return 'prefix';
    if (roadWords.some((roadWord) => isMistypedWord(unmatchedWord, roadWord))) return 'mistyped';
  }
  if (roadWords.every((roadWord) => words.includes(roadWord))) return 'extended';
  return nameWords.every(isInRoad) ? 'town' : undefined;
}
