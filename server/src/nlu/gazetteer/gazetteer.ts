import { groupBy, uniqueBy } from '../../lib/collections.ts';
import { getDistanceMeters } from '../../lib/geo.ts';
import type { Coordinates, NamedLocation } from '../../schemas/common.ts';
import { tokenize } from '../text/normalize.ts';
import { buildKey } from '../text/token.ts';
import { splitPhrases } from '../vocabulary/phrases.ts';
import { PLACE_ALIASES } from '../vocabulary/placeAliases.ts';
import { createName, listLandmarkNames, listNames } from './names.ts';
import { NameSearch } from './nameSearch.ts';
import { MAX_WEIGHT, type GazetteerEntry, type IndexedName, type PlaceMatch } from './types.ts';

const WEIGHT_LOSS_PER_METER = 0.1 / 20_000;
const SERVED_PLACE_METERS = 500;
const MAX_RESULT_COUNT = 10;

interface SearchOptions {
  /** The last word may be incomplete. */
  prefix?: boolean;
}

export interface BusService {
  serviceNo: string;
  stopNames: IndexedName[];
}

/** Sorts by weight, reduced by the distance from `near`, and keeps each entry once. */
export function rankMatches(matches: readonly PlaceMatch[], near?: Coordinates): PlaceMatch[] {
  const rankedMatches = matches
    .map((match) => {
      const distanceMeters = near ? getDistanceMeters(near, match.entry) : 0;
      return { match, score: match.weight - distanceMeters * WEIGHT_LOSS_PER_METER };
    })
    .sort((left, right) => right.score - left.score)
    .map(({ match }) => match);
  return uniqueBy(rankedMatches, ({ entry }) => entry);
}

function groupByKey(names: readonly IndexedName[]): Map<string, IndexedName[]> {
  return groupBy(
    names.toSorted((left, right) => right.weight - left.weight),
    ({ key }) => key,
  );
}

function listAliases(names: readonly IndexedName[]): IndexedName[] {
  const namesByKey = groupByKey(names);
  return PLACE_ALIASES.map(splitPhrases).flatMap((texts) => {
    const [known] = texts.flatMap((text) => namesByKey.get(buildKey(tokenize(text))) ?? []);
    return known ? texts.map((text) => createName(text, known.entry, MAX_WEIGHT)) : [];
  });
}

/** Every stop, station and named place, under each name that people use for it. */
export class Gazetteer {
  /** Each list starts with the heaviest name. */
  readonly namesByKey: ReadonlyMap<string, readonly IndexedName[]>;
  private readonly servicesByKey = new Map<string, BusService>();
  private readonly nameSearch: NameSearch;

  constructor(
    entries: readonly GazetteerEntry[],
    readonly findAddress: (text: string) => NamedLocation | undefined,
  ) {
    const entryNames = entries.flatMap(listNames);
    const names = [...entryNames, ...listAliases(entryNames)];
    const keys = new Set(names.map(({ key }) => key));
    const landmarkNames = entryNames.flatMap(listLandmarkNames).filter(({ key }) => !keys.has(key));
    this.namesByKey = groupByKey([...names, ...landmarkNames]);
    this.nameSearch = new NameSearch(names);
    for (const name of entryNames) {
      for (const serviceNo of name.entry.serviceNos ?? []) {
        const service = this.findService(serviceNo) ?? { serviceNo, stopNames: [] };
        service.stopNames.push(name);
        this.servicesByKey.set(serviceNo.toLowerCase(), service);
      }
    }
  }

  findService(serviceNo: string): BusService | undefined {
    return this.servicesByKey.get(serviceNo.toLowerCase());
  }

  /** Whether the service calls at one of `matches` that is a stop, or near the best of them. */
  isServed(serviceNo: string, matches: readonly PlaceMatch[] = []): boolean {
    if (matches.some(({ entry }) => entry.serviceNos?.includes(serviceNo))) return true;
    const place = matches[0]?.entry;
    if (!place || place.kind === 'stop') return false;
    const stopNames = this.findService(serviceNo)?.stopNames ?? [];
    return stopNames.some(({ entry }) => getDistanceMeters(entry, place) <= SERVED_PLACE_METERS);
  }

  /** Lists the best places for a whole, partial or mistyped name, best first. */
  listMatches(text: string, { prefix = false }: SearchOptions = {}): PlaceMatch[] {
    const matches = this.nameSearch.listMatches(tokenize(text), prefix);
    return rankMatches(matches).slice(0, MAX_RESULT_COUNT);
  }

  search(text: string, options?: SearchOptions): GazetteerEntry[] {
    return this.listMatches(text, options).map(({ entry }) => entry);
  }
}
