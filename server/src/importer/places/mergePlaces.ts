import type { Place, PlaceKind } from '../../domain/places/types.ts';
import { groupBy, uniqueBy } from '../../lib/collections.ts';
import { getDistanceMeters } from '../../lib/geo.ts';
import { getNameKey, listNameWords } from './names.ts';

/** Sources put one shop anywhere within its building. */
const SAME_SHOP_RADIUS_METERS = 100;

/** How far apart two records of one named place can be. */
const SAME_PLACE_RADIUS_METERS: Record<PlaceKind, number> = {
  town: 4000,
  park: 3000,
  road: 1000,
  school: 1000,
  landmark: 1000,
  hospital: 600,
  mall: 500,
  building: 500,
  hawker: 300,
};

/** "Starbucks" may be "Starbucks Coffee", but "Ya" is too short to stand for "Ya Kun". */
const MIN_SHARED_KEY_LENGTH = 3;

/** A name that is this prominent in one place means that place alone. */
const DOMINANT_PROMINENCE = 0.5;
const MAX_SAME_NAME_COUNT = 2;

interface KeyedPlace {
  place: Place;
  words: string[];
  key: string;
}

/** Adds to `place` the names, keywords and address that only `duplicate` has. */
export function mergeDuplicate(place: Place, duplicate: Place): Place {
  const nameZh = place.nameZh ?? duplicate.nameZh;
  const mainNames = [place.name, nameZh ?? []].flat();
  const names = [
    mainNames,
    place.altNames,
    duplicate.name,
    duplicate.nameZh ?? [],
    duplicate.altNames,
  ];
  const isSameBuilding = getDistanceMeters(place, duplicate) <= SAME_SHOP_RADIUS_METERS;
  return {
    ...place,
    nameZh,
    altNames: uniqueBy(names.flat(), getNameKey).filter((name) => !mainNames.includes(name)),
    keywords: [...new Set([...place.keywords, ...duplicate.keywords])],
    address: place.address ?? (isSameBuilding ? duplicate.address : undefined),
  };
}

/** Sources disagree on whether a shop is a cafe, a restaurant or a hawker centre. */
function getCategoryGroup({ category }: Place): Place['category'] {
  return category === 'cafe' || category === 'hawker' ? 'food' : category;
}

/** True when the name of `longer` adds words to the end or the middle of that of `shorter`. */
function extendsName(longer: KeyedPlace, shorter: KeyedPlace): boolean {
  return (
    longer.key.startsWith(shorter.key) || shorter.words.every((word) => longer.words.includes(word))
  );
}

function isDuplicate(original: KeyedPlace, candidate: KeyedPlace): boolean {
  if (!extendsName(original, candidate) && !extendsName(candidate, original)) return false;
  const { place, key } = candidate;
  const distanceMeters = getDistanceMeters(original.place, place);
  const isSameGroup = getCategoryGroup(original.place) === getCategoryGroup(place);
  if (!original.place.kind || !place.kind) {
    return isSameGroup && distanceMeters <= SAME_SHOP_RADIUS_METERS;
  }
  return (
    key === original.key &&
    (isSameGroup || !place.category) &&
    distanceMeters <= SAME_PLACE_RADIUS_METERS[original.place.kind]
  );
}

function mergeCandidates(candidates: KeyedPlace[]): KeyedPlace[] {
  const originals: KeyedPlace[] = [];
  for (const candidate of candidates) {
    const original = originals.find((other) => isDuplicate(other, candidate));
    if (original) original.place = mergeDuplicate(original.place, candidate.place);
    else originals.push(candidate);
  }
  return originals;
}

/** Lists the named places that a question could not mean by their name. */
function listAmbiguousPlaces(namedPlaces: KeyedPlace[]): Place[] {
  const placesByKey = groupBy(namedPlaces, ({ key }) => key);
  return [...placesByKey.values()]
    .flatMap((sameNamePlaces) => {
      if (sameNamePlaces[0].place.prominence >= DOMINANT_PROMINENCE) return sameNamePlaces.slice(1);
      return sameNamePlaces.length > MAX_SAME_NAME_COUNT ? sameNamePlaces : [];
    })
    .map(({ place }) => place);
}

/**
 * Merges the records of each place into the most prominent one. A place whose name does not
 * identify it, such as one hotel of a chain, loses its `kind` and remains for nearby searches.
 */
export function mergePlaces(records: Place[]): Place[] {
  const keyedRecords = records
    .toSorted((left, right) => right.prominence - left.prominence)
    .map((place) => {
      const words = listNameWords(place.name);
      return { place, words, key: words.join('') };
    });
  const candidateGroups = groupBy(keyedRecords, ({ key }) => key.slice(0, MIN_SHARED_KEY_LENGTH));
  const places = [...candidateGroups.values()].flatMap(mergeCandidates);
  const ambiguousPlaces = new Set(listAmbiguousPlaces(places.filter(({ place }) => place.kind)));
  return places
    .map(({ place }) => (ambiguousPlaces.has(place) ? { ...place, kind: undefined } : place))
    .filter(({ kind, category }) => kind ?? category);
}
