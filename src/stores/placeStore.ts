import { create } from 'zustand';

import { isNameTaken, type SavedPlace } from '../lib/savedPlace';

interface PlaceState {
  places: SavedPlace[];
  /** The number of placeholders allocated so far. */
  placeholderCount: number;
  /** The last name of each deleted place by placeholder, for the answers that mention it. */
  deletedNames: Record<string, string>;
}

export const usePlaceStore = create<PlaceState>()(() => ({
  places: [],
  placeholderCount: 0,
  deletedNames: {},
}));

/** Skips the placeholders in use, because an invalid stored `placeholderCount` loads as 0. */
export function allocatePlaceholder(): string {
  const { places, placeholderCount } = usePlaceStore.getState();
  const usedPlaceholders = new Set(places.map(({ placeholder }) => placeholder));
  let index = placeholderCount;
  while (usedPlaceholders.has(`{${index}}`)) index += 1;
  usePlaceStore.setState({ placeholderCount: index + 1 });
  return `{${index}}`;
}

/** Adds `place` or replaces the one with its id. Does nothing when another place has its name. */
export function upsertPlace(place: SavedPlace): void {
  const { places } = usePlaceStore.getState();
  if (isNameTaken(places, place.name, place.id)) return;
  usePlaceStore.setState({
    places: [...places.filter(({ id }) => id !== place.id), place].sort((left, right) =>
      left.name.localeCompare(right.name),
    ),
  });
}

export function removePlace({ id, placeholder, name }: SavedPlace): void {
  usePlaceStore.setState(({ places, deletedNames }) => ({
    places: places.filter((place) => place.id !== id),
    deletedNames: { ...deletedNames, [placeholder]: name },
  }));
}

export function clearDeletedNames(): void {
  usePlaceStore.setState({ deletedNames: {} });
}
