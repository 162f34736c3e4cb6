import { joinAddressParts } from '../../domain/places/formatAddress.ts';
import type { Place } from '../../domain/places/types.ts';
import { sumBy } from '../../lib/aggregates.ts';
import { groupBy } from '../../lib/collections.ts';
import { SpatialIndex } from '../../lib/geo.ts';
import { toSimplified } from '../../nlu/text/normalize.ts';
import type { OsmTags } from '../osm/osmSource.ts';
import { isGenericName, parseShopName, type PlaceNames } from './names.ts';
import type { OsmFeature } from './osmFeatures.ts';
import { findOsmPlaceRule } from './osmPlaceRules.ts';

/** A Wikidata item is the best sign in OpenStreetMap that a place is widely known. */
const WIKIDATA_PROMINENCE_BONUS = 0.15;

const ALT_NAME_KEYS = ['alt_name', 'short_name', 'loc_name', 'official_name'].flatMap((key) => [
  key,
  `${key}:zh`,
]);
const KEYWORD_KEYS = ['amenity', 'shop', 'tourism', 'cuisine', 'brand', 'brand:zh', 'religion'];
const DIETS = ['halal', 'vegetarian', 'vegan'];
const RESTRICTED_ACCESS_VALUES = ['private', 'no', 'permit'];

const ROAD_PROMINENCE: Partial<Record<string, number>> = {
  trunk: 0.4,
  primary: 0.4,
  secondary: 0.35,
  tertiary: 0.3,
  pedestrian: 0.25,
  residential: 0.22,
  unclassified: 0.22,
  living_street: 0.22,
  service: 0.1,
};

function listTagValues(tags: OsmTags, keys: string[]): string[] {
  return keys
    .flatMap((key) => tags[key]?.split(';') ?? [])
    .map((value) => value.trim())
    .filter(Boolean);
}

/** Amenities that are useful without a name get a descriptive one. */
const DESCRIPTIVE_NAMES: Partial<Record<string, Omit<PlaceNames, 'altNames'>>> = {
  toilets: { name: 'Public toilet', nameZh: '公共厕所' },
  atm: { name: 'ATM', nameZh: '提款机' },
  charging_station: { name: 'EV charger', nameZh: '电动车充电站' },
};

function findDefaultNames({ amenity = '', brand, operator }: OsmTags): PlaceNames | undefined {
  const bank = amenity === 'atm' && (brand ?? operator);
  const names = bank ? { name: bank } : DESCRIPTIVE_NAMES[amenity];
  return names && { ...names, altNames: [] };
}

function findNames(tags: OsmTags): PlaceNames | undefined {
  const [name, ...otherNames] = listTagValues(tags, ['name:en', 'name']);
  if (!name) return findDefaultNames(tags);
  const [nameZh] = listTagValues(tags, ['name:zh-Hans', 'name:zh']).map(toSimplified);
  const altNames = [...otherNames, ...listTagValues(tags, ALT_NAME_KEYS)];
  return { name, nameZh, altNames: altNames.filter((altName) => altName !== name) };
}

function toShopNames({ name, nameZh, altNames }: PlaceNames): PlaceNames {
  const sign = parseShopName(name);
  return {
    name: sign.name,
    nameZh: nameZh ?? sign.nameZh,
    altNames: [...altNames, ...sign.altNames],
  };
}

function findAddress(tags: OsmTags): string | undefined {
  if (!tags['addr:housenumber'] || !tags['addr:street']) return undefined;
  const street = listTagValues(tags, ['addr:housenumber', 'addr:street']).join(' ');
  const unit = tags['addr:unit']?.match(/\w+-.+/)?.[0];
  return joinAddressParts([street, unit && `#${unit}`], tags['addr:postcode']);
}

function listKeywords(tags: OsmTags): string[] {
  const diets = DIETS.filter((diet) => ['yes', 'only'].includes(tags[`diet:${diet}`] ?? ''));
  return [...listTagValues(tags, KEYWORD_KEYS), ...diets];
}

function findPlace({ tags, lat, lng }: OsmFeature): Place | undefined {
  const names = findNames(tags);
  const rule = names && findOsmPlaceRule(tags);
  if (!rule) return undefined;
  const kind = isGenericName(names.name) ? undefined : rule.kind;
  if (!kind && (!rule.category || RESTRICTED_ACCESS_VALUES.includes(tags.access ?? ''))) {
    return undefined;
  }
  // A town's node marks its center, and must not be outranked by its boundary relation.
  const isWidelyKnown = kind && kind !== 'town' && tags.wikidata;
  return {
    ...(rule.kind ? names : toShopNames(names)),
    kind,
    category: rule.category,
    keywords: listKeywords(tags),
    address: findAddress(tags),
    lat,
    lng,
    prominence: rule.prominence + (isWidelyKnown ? WIKIDATA_PROMINENCE_BONUS : 0),
  };
}

function findRoadSegment({ tags, lat, lng }: OsmFeature): Place | undefined {
  const prominence = ROAD_PROMINENCE[tags.highway ?? ''];
  if (!prominence) return undefined;
  const names = findNames(tags);
  return names && { ...names, kind: 'road', keywords: [], lat, lng, prominence };
}

/** Represents a road by the segment nearest to the mean position of all its segments. */
function mergeRoadSegments(segments: [Place, ...Place[]]): Place {
  const center = {
    lat: sumBy(segments, ({ lat }) => lat) / segments.length,
    lng: sumBy(segments, ({ lng }) => lng) / segments.length,
  };
  const [middle] = new SpatialIndex(segments).listNearest(center, { maxCount: 1 });
  return {
    ...(middle?.item ?? segments[0]),
    nameZh: segments.find(({ nameZh }) => nameZh)?.nameZh,
    prominence: Math.max(...segments.map(({ prominence }) => prominence)),
  };
}

export function listOsmPlaces(features: OsmFeature[]): Place[] {
  const segments = features.flatMap((feature) => findRoadSegment(feature) ?? []);
  const roads = Array.from(groupBy(segments, ({ name }) => name).values(), mergeRoadSegments);
  return [
    ...features.flatMap((feature) => findPlace(feature) ?? []),
    ...roads.filter(({ name }) => !isGenericName(name)),
  ];
}
