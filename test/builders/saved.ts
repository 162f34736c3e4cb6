import { randomUUID } from 'node:crypto';

import type { Bookmark } from '../../src/lib/bookmark';
import type { SavedPlace } from '../../src/lib/savedPlace';
import { useBookmarkStore } from '../../src/stores/bookmarkStore';
import { usePlaceStore } from '../../src/stores/placeStore';
import { getIsoTime } from '../time';

/** Builds one place per name, each at its own address, with the placeholders {0}, {1} and so on. */
export function buildSavedPlaces(...names: string[]): SavedPlace[] {
  return names.map((name, index) => ({
    id: randomUUID(),
    name,
    address: `${52 + index} Cassia Crescent, Singapore 3900${52 + index}`,
    lat: 1.31 + index / 100,
    lng: 103.88,
    placeholder: `{${index}}`,
    updatedAt: getIsoTime(-60),
  }));
}

/** Puts places in the store before the app is rendered. */
export function seedPlaces(...names: string[]): SavedPlace[] {
  const places = buildSavedPlaces(...names);
  usePlaceStore.setState({ places, placeholderCount: places.length });
  return places;
}

/** Puts bookmarks in the store before the app is rendered. The default is service 30 at 81189. */
export function seedBookmarks(...overrides: Partial<Bookmark>[]): void {
  const bookmarks = overrides.map((fields, order) => ({
    id: randomUUID(),
    stopCode: '81189',
    stopName: 'Dakota Stn Exit B/Blk 60',
    lat: 1.3085,
    lng: 103.8889,
    serviceNo: '30',
    label: 'To work',
    order,
    createdAt: getIsoTime(),
    ...fields,
  }));
  useBookmarkStore.setState({ bookmarks });
}
