import type { PlaceKind } from '../../domain/places/types.ts';
import type { PlaceCategory } from '../../schemas/places.ts';
import type { OsmTags } from '../osm/osmSource.ts';

interface OsmPlaceRule {
  /** Every tag must be present and match its pattern. */
  tags: Record<string, RegExp>;
  kind?: PlaceKind;
  category?: PlaceCategory;
  prominence: number;
}

const ANY = /./;
const SEVERAL_WORDS = /\S\s+\S/;
const PUBLIC_LIBRARY_NAME = /(public|regional|national) library|^library ?@/i;
const HAWKER_CENTRE_NAME = /(food|hawker) (centre|center|village)|lau pa sat/i;

/** The first rule that matches an element classifies it. */
// prettier-ignore
const OSM_PLACE_RULES: OsmPlaceRule[] = [
  { tags: { amenity: /^(food_court|marketplace)$/, name: HAWKER_CENTRE_NAME }, kind: 'hawker', category: 'hawker', prominence: 0.35 },
  { tags: { building: ANY, name: HAWKER_CENTRE_NAME }, kind: 'hawker', category: 'hawker', prominence: 0.35 },
  { tags: { shop: /^mall$/ }, kind: 'mall', category: 'mall', prominence: 0.6 },
  // Whoever asks for the nearest hospital must not be sent to one that takes no emergencies.
  { tags: { amenity: /^hospital$/, emergency: /^yes$/ }, kind: 'hospital', category: 'hospital', prominence: 0.65 },
  { tags: { amenity: /^hospital$/, name: /hospital$|mental health$/i }, kind: 'hospital', prominence: 0.65 },
  { tags: { amenity: /^(hospital|clinic|doctors)$/, name: /polyclinic/i }, kind: 'hospital', category: 'clinic', prominence: 0.5 },
  { tags: { amenity: /^hospital$/ }, kind: 'building', prominence: 0.3 },
  { tags: { amenity: /^(university|college)$/, name: /university|polytechnic|^ITE /i }, kind: 'school', category: 'school', prominence: 0.6 },
  { tags: { amenity: /^(university|college|school)$/ }, kind: 'school', category: 'school', prominence: 0.4 },
  { tags: { amenity: /^(kindergarten|childcare)$/ }, category: 'school', prominence: 0.15 },
  { tags: { amenity: /^(restaurant|fast_food|food_court|bar|pub|ice_cream)$/ }, category: 'food', prominence: 0.15 },
  { tags: { amenity: /^cafe$/ }, category: 'cafe', prominence: 0.15 },
  { tags: { shop: /^(bakery|pastry|beverages)$/ }, category: 'food', prominence: 0.15 },
  { tags: { amenity: /^atm$/ }, category: 'atm', prominence: 0.15 },
  { tags: { amenity: /^bank$/ }, category: 'bank', prominence: 0.15 },
  { tags: { amenity: /^toilets$/ }, category: 'toilet', prominence: 0.15 },
  { tags: { amenity: /^pharmacy$/ }, category: 'pharmacy', prominence: 0.15 },
  { tags: { shop: /^chemist$/ }, category: 'pharmacy', prominence: 0.15 },
  { tags: { amenity: /^(clinic|doctors|dentist|veterinary)$/ }, category: 'clinic', prominence: 0.15 },
  { tags: { amenity: /^(fuel|charging_station)$/ }, category: 'petrol', prominence: 0.15 },
  { tags: { amenity: /^post_office$/ }, category: 'postOffice', prominence: 0.15 },
  { tags: { shop: /^supermarket$/ }, category: 'supermarket', prominence: 0.15 },
  { tags: { shop: /^convenience$/ }, category: 'convenience', prominence: 0.15 },
  { tags: { leisure: /^fitness_centre$/ }, category: 'gym', prominence: 0.15 },
  { tags: { leisure: ANY, name: /swimming complex$/i }, kind: 'landmark', category: 'gym', prominence: 0.35 },
  { tags: { amenity: /^library$/, name: PUBLIC_LIBRARY_NAME }, kind: 'landmark', category: 'library', prominence: 0.4 },
  { tags: { amenity: /^library$/, operator: /National Library|NLB/ }, kind: 'landmark', category: 'library', prominence: 0.4 },
  { tags: { amenity: /^library$/ }, kind: 'building', prominence: 0.25 },
  { tags: { amenity: /^police$/ }, kind: 'building', category: 'police', prominence: 0.25 },
  { tags: { amenity: /^place_of_worship$/ }, kind: 'landmark', category: 'worship', prominence: 0.3 },
  { tags: { tourism: /^(hotel|hostel|guest_house)$/ }, kind: 'building', category: 'hotel', prominence: 0.3 },
  { tags: { tourism: /zoo|theme_park|aquarium|museum/ }, kind: 'landmark', category: 'attraction', prominence: 0.5 },
  // Most attractions without a Wikidata item are zoo exhibits and rides.
  { tags: { tourism: /attraction|gallery/, wikidata: ANY }, kind: 'landmark', category: 'attraction', prominence: 0.45 },
  { tags: { aeroway: /^(terminal|aerodrome)$/ }, kind: 'landmark', prominence: 0.5 },
  { tags: { amenity: /^ferry_terminal$/, name: /terminal|pier|cruise centre/i }, kind: 'landmark', prominence: 0.5 },
  { tags: { amenity: /^community_centre$/, name: /community (club|centre)$| CC$/i }, kind: 'landmark', category: 'communityClub', prominence: 0.35 },
  { tags: { amenity: /^(community_centre|marketplace|theatre|arts_centre|conference_centre|courthouse)$/ }, kind: 'landmark', prominence: 0.35 },
  { tags: { leisure: /^(stadium|sports_centre|golf_course|water_park|marina)$/, name: SEVERAL_WORDS }, kind: 'landmark', prominence: 0.35 },
  { tags: { place: /^(town|suburb)$/ }, kind: 'town', prominence: 0.8 },
  { tags: { place: /^(quarter|island)$/ }, kind: 'town', prominence: 0.55 },
  { tags: { place: /^(neighbourhood|village)$/ }, kind: 'town', prominence: 0.4 },
  { tags: { leisure: /^(park|nature_reserve)$/ }, kind: 'park', category: 'park', prominence: 0.35 },
  { tags: { natural: /^(beach|water)$/, name: /(beach|reservoir)$/i }, kind: 'park', prominence: 0.35 },
  { tags: { office: /^(government|diplomatic)$/, name: SEVERAL_WORDS }, kind: 'building', prominence: 0.25 },
  { tags: { shop: ANY }, category: 'shop', prominence: 0.15 },
  { tags: { amenity: /^(cinema|bureau_de_change)$/ }, category: 'shop', prominence: 0.15 },
  { tags: { landuse: /^(residential|commercial|retail|industrial|military)$/, name: SEVERAL_WORDS }, kind: 'building', prominence: 0.25 },
  { tags: { landuse: /^(commercial|retail)$/, wikidata: ANY }, kind: 'building', prominence: 0.25 },
  { tags: { residential: /^condominium$/ }, kind: 'building', prominence: 0.2 },
  { tags: { building: ANY, wikidata: ANY }, kind: 'building', prominence: 0.25 },
  { tags: { building: ANY, name: SEVERAL_WORDS }, kind: 'building', prominence: 0.2 },
];

/** Stops and stations come from LTA, and a car park or shelter borrows the name of its neighbor. */
const EXCLUDED_TAGS: Record<string, RegExp> = {
  highway: ANY,
  railway: ANY,
  landuse: /^construction$/,
  amenity: /^(parking|parking_entrance|bus_station|taxi|shelter)$/,
  building: /^(train_station|parking|garage|construction)$/,
  name: /\b(exit \w|mscp|car ?park)$|^(former|blk|block) /i,
};

export function findOsmPlaceRule(tags: OsmTags): OsmPlaceRule | undefined {
  const hasTag = ([key, pattern]: [string, RegExp]): boolean => pattern.test(tags[key] ?? '');
  if (Object.entries(EXCLUDED_TAGS).some(hasTag)) return undefined;
  return OSM_PLACE_RULES.find((rule) => Object.entries(rule.tags).every(hasTag));
}
