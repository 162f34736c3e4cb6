import { uniqueBy } from '../../lib/collections.ts';
import { SpatialIndex } from '../../lib/geo.ts';
import type { Coordinates } from '../../schemas/common.ts';
import { placeCategorySchema, type NearbyPlace, type PlaceCategory } from '../../schemas/places.ts';
import { omitPostalCode } from './formatAddress.ts';
import { PhraseIndex } from './phraseIndex.ts';
import { findConcept, toSearchText } from './searchTerm.ts';
import type { Place } from './types.ts';

const MAX_RESULT_COUNT = 10;
const MAX_RADIUS_METERS = 20_000;

/** Most stalls are unlisted, so a nearer hawker centre beats a match that is farther than this. */
const DISH_RADIUS_METERS = 1500;

const FEATURED_HAWKER_CENTRES = { maxCount: 2, radiusMeters: 600 };

/** The categories that satisfy a request for another. Malls and hawker centres have toilets. */
const ACCEPTED_CATEGORIES: Partial<Record<PlaceCategory, PlaceCategory[]>> = {
  food: ['food', 'cafe', 'hawker'],
  toilet: ['toilet', 'mall', 'hawker'],
  shop: ['shop', 'supermarket'],
};

const SPECIALIST_KEYWORDS = [
  'dentist',
  'veterinary',
  'kindergarten',
  'childcare',
  'charging_station',
];

interface Venue extends Place {
  category: PlaceCategory;
}

interface SearchOptions {
  maxCount?: number;
  radiusMeters?: number;
  filter?: (venue: Venue) => boolean;
}

function isInCategory(category: PlaceCategory, requestedCategory: PlaceCategory): boolean {
  return (ACCEPTED_CATEGORIES[requestedCategory] ?? [requestedCategory]).includes(category);
}

export function isFoodCategory(category: PlaceCategory): boolean {
  return isInCategory(category, 'food');
}

/** Without a name of its own, a park is only a lawn, and a food centre a coffee shop of a chain. */
const NAMED_CATEGORIES: PlaceCategory[] = ['park', 'hawker'];

/** A stall known only from its licence, or a dentist among clinics, is listed only on request. */
function isListedByDefault({ kind, category, prominence, keywords }: Venue): boolean {
  if (!kind && NAMED_CATEGORIES.includes(category)) return false;
  return prominence > 0 && !keywords.some((keyword) => SPECIALIST_KEYWORDS.includes(keyword));
}

function getSearchText({ name, nameZh, altNames, keywords }: Venue): string {
  // The sources tag Starbucks as a "coffee shop", which in Singapore means a kopitiam.
  const localKeywords = keywords.map((keyword) => keyword.replace(/coffee.shop/, 'coffee'));
  return toSearchText([name, nameZh, ...altNames, ...localKeywords].join(' '));
}

function listNearest(
  index: SpatialIndex<Venue>,
  center: Coordinates,
  options: SearchOptions,
): NearbyPlace[] {
  const defaults = { maxCount: MAX_RESULT_COUNT, radiusMeters: MAX_RADIUS_METERS };
  return index
    .listNearest(center, { ...defaults, ...options })
    .map(({ item, distanceMeters: distanceM }) => {
      const { name, nameZh, category, isAddressApproximate, lat, lng } = item;
      const address = item.address && omitPostalCode(item.address);
      return { name, nameZh, category, address, isAddressApproximate, lat, lng, distanceM };
    });
}

/** Finds the places of a category, or with a dish or brand, around a point. */
export class NearbySearch {
  private readonly indexesByCategory = new Map<PlaceCategory, SpatialIndex<Venue>>();
  private readonly phraseIndex: PhraseIndex<Venue>;

  constructor(places: Place[]) {
    const venues = places.filter((place): place is Venue => place.category !== undefined);
    const listedVenues = venues.filter(isListedByDefault);
    for (const category of placeCategorySchema.options) {
      const categoryVenues = listedVenues.filter((venue) => isInCategory(venue.category, category));
      this.indexesByCategory.set(category, new SpatialIndex(categoryVenues));
    }
    this.phraseIndex = new PhraseIndex(venues, getSearchText);
  }

  listByCategory(
    center: Coordinates,
    category: PlaceCategory,
    options: SearchOptions = {},
  ): NearbyPlace[] {
    const index = this.indexesByCategory.get(category);
    return index ? listNearest(index, center, options) : [];
  }

  /** Lists the hawker centres within a short walk, and then other eateries, each name once. */
  listEateries(center: Coordinates): NearbyPlace[] {
    const eateries = [
      ...this.listByCategory(center, 'hawker', FEATURED_HAWKER_CENTRES),
      ...this.listByCategory(center, 'food'),
    ];
    return uniqueBy(eateries, ({ name }) => name).slice(0, MAX_RESULT_COUNT);
  }

  /** Lists the places that match `searchTerm` as typed or, failing that, the dish or brand in it. */
  listByTerm(center: Coordinates, searchTerm: string, category?: PlaceCategory): NearbyPlace[] {
    const searchText = toSearchText(searchTerm);
    const concept = findConcept(searchText);
    const termCategory = category ?? concept?.category;
    // Sources disagree on whether a shop is a cafe, a restaurant or a hawker stall.
    const requestedCategory = termCategory && isFoodCategory(termCategory) ? 'food' : termCategory;
    const listMatches = (phrases: string[]): NearbyPlace[] =>
      listNearest(new SpatialIndex(this.phraseIndex.listMatches(phrases)), center, {
        radiusMeters: concept?.isDish ? DISH_RADIUS_METERS : MAX_RADIUS_METERS,
        filter: (venue) => !requestedCategory || isInCategory(venue.category, requestedCategory),
      });

    if (concept?.phrases.includes(searchText)) return listMatches(concept.phrases);
    const literalMatches = listMatches([searchText]);
    return concept && literalMatches.length === 0 ? listMatches(concept.phrases) : literalMatches;
  }
}
