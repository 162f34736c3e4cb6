import { uniqueBy } from '../../lib/collections.ts';
import { normalizeText, tokenize } from '../text/normalize.ts';
import { buildKey, buildTypedKey } from '../text/token.ts';
import { splitPhrases } from '../vocabulary/phrases.ts';
import {
  MOVABLE_NAME_PREFIXES,
  NAME_REWORDINGS,
  OPTIONAL_NAME_PREFIXES,
  OPTIONAL_NAME_SUFFIXES,
} from '../vocabulary/nameWords.ts';
import type { GazetteerEntry, IndexedName } from './types.ts';

/** A shortened name ranks below the same text as another place's whole name. */
const SHORT_NAME_WEIGHT_FACTOR = 0.7;

/** The slash of "P/G" and "Blks 12/13" separates no names. */
const STOP_NAME_SEPARATOR = /\/(?=\D{2}|\w+ )/;

const STOP_POSITIONS = new Set(['opposite', 'before', 'after']);

const PREFIXES = splitPhrases(OPTIONAL_NAME_PREFIXES).map((phrase) => `${normalizeText(phrase)} `);
const SUFFIXES = splitPhrases(OPTIONAL_NAME_SUFFIXES).map((phrase) => ` ${normalizeText(phrase)}`);

export function createName(text: string, entry: GazetteerEntry, weight: number): IndexedName {
  const tokens = tokenize(text);
  const words = tokens.map((token) => token.text);
  return { entry, weight, words, key: buildKey(tokens), typedKey: buildTypedKey(tokens) };
}

function listRewordings(text: string): string[] {
  return [
    ...NAME_REWORDINGS.filter(([published]) => text.endsWith(published)).map(
      ([published, spoken]) => text.slice(0, -published.length) + spoken,
    ),
    ...MOVABLE_NAME_PREFIXES.filter(([prefix]) => text.startsWith(prefix)).map(
      ([prefix, suffix]) => text.slice(prefix.length) + suffix,
    ),
  ];
}

function listShortNames(text: string): string[] {
  const prefix = PREFIXES.find((candidate) => text.startsWith(candidate)) ?? '';
  const stem = text.slice(prefix.length);
  const suffixes = SUFFIXES.filter((suffix) => stem.endsWith(suffix));
  return [...(prefix ? [stem] : []), ...suffixes.map((suffix) => stem.slice(0, -suffix.length))];
}

/** Lists the landmark in the name of a stop such as "Bef Sultan Mque". */
export function listLandmarkNames({ entry, words, weight }: IndexedName): IndexedName[] {
  const [position = '', ...landmarkWords] = words;
  if (entry.kind !== 'stop' || !STOP_POSITIONS.has(position) || landmarkWords.length < 2) return [];
  return [createName(landmarkWords.join(' '), entry, weight * SHORT_NAME_WEIGHT_FACTOR)];
}

/** Lists the published names, the parts of a compound stop name, and the forms that people say. */
export function listNames(entry: GazetteerEntry): IndexedName[] {
  const { name, nameZh, altNames, kind, prominence } = entry;
  const parts = kind === 'stop' ? name.split(STOP_NAME_SEPARATOR) : [];
  const publishedNames = [...new Set([name, nameZh ?? name, ...altNames, ...parts])].map((text) =>
    createName(text, entry, prominence),
  );
  const texts = publishedNames.map(({ words }) => words.join(' '));
  const shortTexts = kind === 'stop' || kind === 'road' ? [] : texts.flatMap(listShortNames);
  const names = [
    ...publishedNames,
    ...texts.flatMap(listRewordings).map((text) => createName(text, entry, prominence)),
    ...shortTexts.map((text) => createName(text, entry, prominence * SHORT_NAME_WEIGHT_FACTOR)),
  ];
  return uniqueBy(names, ({ key }) => key).filter(({ key }) => key !== '');
}
