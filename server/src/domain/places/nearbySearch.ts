import { uniqueBy } from '../../lib/collections.ts';
import { SpatialIndex } from '../../lib/geo.ts';
import type { Coordinates } from '../../schemas/common.ts';
import type { NearbyPlace, PlaceCategory } from '../../schemas/places.ts';
import { findConcept, toSearchText } from './searchTerm.ts';
import type { Place } from './types.ts';

const MAX_RESULT_COUNT = 10;
const MAX_RADIUS_METERS = 15_000;

/** Most stalls are unlisted, so a nearer hawker centre beats a match that is farther than this. */
const DISH_RADIUS_METERS = 1500;

const FEATURED_HAWKER_CENTRES = { maxCount: 2, radiusMeters: 600 };

/** The categories that satisfy a request for another. Malls and hawker centres have toilets. */
const ACCEPTED_CATEGORIES: Partial<Record<PlaceCategory, PlaceCategory[]>> = {
  food: ['food', 'cafe', 'hawker'],
  toilet: ['toilet', 'mall', 'hawker'],
};

interface Entry extends Coordinates {
  place: Place;
  category: PlaceCategory;
  searchText: string;
}

interface Limits {
  maxCount?: number;
  radiusMeters?: number;
}

function isInCategory(category: PlaceCategory, requestedCategory: PlaceCategory): boolean {
  return (
    ACCEPTED_CATEGORIES[requestedCategory]?.includes(category) ?? category === requestedCategory
  );
}

export function isFoodCategory(category: PlaceCategory): boolean {
  return isInCategory(category, 'food');
}

/** Finds the places of a category, or with a dish or brand, around a point. */
export class NearbySearch {
  private readonly index: SpatialIndex<Entry>;

  constructor(places: Place[]) {
    const entries = places.flatMap((place) => {
      const { name, nameZh, altNames, keywords, category, lat, lng } = place;
      if (!category) return [];
      const searchText = toSearchText([name, nameZh, ...altNames, ...keywords].join(' '));
      return { place, category, searchText, lat, lng };
    });
    this.index = new SpatialIndex(entries);
  }

  listByCategory(center: Coordinates, category: PlaceCategory): NearbyPlace[] {
    return this.listNearest(center, (entry) => isInCategory(entry.category, category));
  }

  /** Lists the hawker centres within a short walk, and then other eateries, each name once. */
  listEateries(center: Coordinates): NearbyPlace[] {
    const eateries = [
      ...this.listNearest(center, ({ category }) => category === 'hawker', FEATURED_HAWKER_CENTRES),
      ...this.listNearest(
        center,
        ({ category, place }) => isFoodCategory(category) && place.prominence > 0,
      ),
    ];
    return uniqueBy(eateries, ({ name }) => name).slice(0, MAX_RESULT_COUNT);
  }

  /** Lists the places that match `searchTerm` as typed or, failing that, the dish or brand in it. */
  listByTerm(center: Coordinates, searchTerm: string, category?: PlaceCategory): NearbyPlace[] {
    const searchText = toSearchText(searchTerm);
    const concept = findConcept(searchText);
    if (!concept?.phrases.includes(searchText)) {
      const places = this.listByPhrases(center, [searchText], category);
      const isNearby = places.some(({ distanceM }) => distanceM <= DISH_RADIUS_METERS);
      if (!concept || isNearby) return places;
    }
    return concept.isDish
      ? this.listByPhrases(center, concept.phrases, 'food', { radiusMeters: DISH_RADIUS_METERS })
      : this.listByPhrases(center, concept.phrases, category);
  }

  private listByPhrases(
    center: Coordinates,
    phrases: string[],
    category?: PlaceCategory,
    limits?: Limits,
  ): NearbyPlace[] {
    // Sources disagree on whether a brand is a cafe or a restaurant.
    const broadCategory = category && isFoodCategory(category) ? 'food' : category;
    const isMatch = (entry: Entry): boolean =>
      (!broadCategory || isInCategory(entry.category, broadCategory)) &&
      phrases.some((phrase) => entry.searchText.includes(phrase));
    return this.listNearest(center, isMatch, limits);
  }

  private listNearest(
    center: Coordinates,
    filter: (entry: Entry) => boolean,
    limits?: Limits,
  ): NearbyPlace[] {
    const options = {
      maxCount: MAX_RESULT_COUNT,
      radiusMeters: MAX_RADIUS_METERS,
      ...limits,
      filter,
    };
    return this.index.listNearest(center, options).map(({ item, distanceMeters }) => {
      const { name, nameZh, address, isAddressApproximate, lat, lng } = item.place;
      return {
        name,
        nameZh,
        category: item.category,
        distanceM: distanceMeters,
        address,
        isAddressApproximate,
        lat,
        lng,
      };
    });
  }
}
