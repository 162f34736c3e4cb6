import type { IconName } from '../../components/ui';
import { findPlaceByName } from '../../lib/savedNames/phrases';
import type { SavedPlace } from '../../lib/savedPlace';

/** The places that the Saved screen suggests until they exist. */
export const STANDARD_PLACES = [
  { name: 'home', icon: 'home-outline' },
  { name: 'office', icon: 'briefcase-outline' },
] as const;

export function getPlaceIcon(place: SavedPlace): IconName {
  const standardPlace = STANDARD_PLACES.find(({ name }) => findPlaceByName([place], name));
  return standardPlace?.icon ?? 'location-outline';
}
