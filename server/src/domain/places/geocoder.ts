import { getDistanceMeters } from '../../lib/geo.ts';
import type { Gazetteer } from '../../nlu/gazetteer/gazetteer.ts';
import type { GazetteerEntry } from '../../nlu/gazetteer/types.ts';
import { normalizeText, tokenize } from '../../nlu/text/normalize.ts';
import { buildKey } from '../../nlu/text/token.ts';
import type { GeocodeResult } from '../../schemas/places.ts';
import type { AddressIndex } from './addressIndex.ts';
import type { BuildingIndex } from './buildingIndex.ts';

const MAX_RESULT_COUNT = 8;
const MIN_SHORTENED_WORD_COUNT = 3;

/** Results with one name within this distance are one place, such as a town and its station. */
const SAME_PLACE_RADIUS_METERS = 1000;

function formatEntryAddress({ kind, name, code, address }: GazetteerEntry): string {
  if (kind === 'station') return `${name} Station (${code})`;
  if (kind === 'stop') return `${address} (${code})`;
  return address ?? 'Singapore';
}

function toResult(entry: GazetteerEntry): GeocodeResult {
  const { name, nameZh, lat, lng } = entry;
  return { name, nameZh, address: formatEntryAddress(entry), lat, lng };
}

function isSamePlace(left: GeocodeResult, right: GeocodeResult): boolean {
  return (
    getDistanceMeters(left, right) <= SAME_PLACE_RADIUS_METERS &&
    normalizeText(left.name) === normalizeText(right.name)
  );
}

function listDistinct(candidates: Iterable<GeocodeResult>): GeocodeResult[] {
  const results: GeocodeResult[] = [];
  for (const candidate of candidates) {
    if (!results.some((result) => isSamePlace(result, candidate))) results.push(candidate);
    if (results.length === MAX_RESULT_COUNT) break;
  }
  return results;
}

function isStop({ kind }: GazetteerEntry): boolean {
  return kind === 'stop' || kind === 'shuttleStop';
}

/** Searches addresses and named places as the user types. */
export class Geocoder {
  constructor(
    private readonly gazetteer: Gazetteer,
    private readonly addresses: AddressIndex,
    private readonly buildings: BuildingIndex,
  ) {}

  /** People add the town to a name, so text that matches nothing is tried without an end word. */
  search(text: string): GeocodeResult[] {
    const results = listDistinct(this.generateCandidates(text));
    const words = text.split(/\s+/);
    if (results.length > 0 || words.length < MIN_SHORTENED_WORD_COUNT) return results;
    return listDistinct([
      ...this.generateCandidates(words.slice(0, -1).join(' ')),
      ...this.generateCandidates(words.slice(1).join(' ')),
    ]);
  }

  /**
   * Yields in rank order, so that a full result list skips the later searches. Stops are last,
   * because most borrow the name of a place beside them.
   */
  private *generateCandidates(text: string): Generator<GeocodeResult> {
    const wholeNames = this.gazetteer.namesByKey.get(buildKey(tokenize(text))) ?? [];
    yield* wholeNames.filter(({ entry }) => !isStop(entry)).map(({ entry }) => toResult(entry));
    const building = this.buildings.find(text);
    if (building) yield building;
    yield* this.addresses.search(text);

    const entries = this.gazetteer.search(text, { prefix: true });
    yield* entries.filter((entry) => !isStop(entry)).map(toResult);
    yield* this.buildings.search(text);
    yield* entries.filter(isStop).map(toResult);
  }
}
