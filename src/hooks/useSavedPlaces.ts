import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import type { PlaceLocation, SavedPlace } from '../lib/savedPlace';
import { allocatePlaceholder, removePlace, upsertPlace, usePlaceStore } from '../stores/placeStore';
import { showSnackbar } from '../stores/snackbarStore';
import { useAdapters } from './useAdapters';

interface PlaceActions {
  /** Updates `existingPlace`, or adds a place without one. */
  savePlace: (name: string, location: PlaceLocation, existingPlace?: SavedPlace) => SavedPlace;
  /** Deletes at once and offers an undo. */
  deletePlace: (place: SavedPlace) => void;
}

export function useSavedPlaces(): SavedPlace[] {
  return usePlaceStore(({ places }) => places);
}

export function usePlaceActions(): PlaceActions {
  const { t } = useTranslation('saved');
  const { clock } = useAdapters();

  return {
    savePlace(name, { address, lat, lng }, existingPlace) {
      const id = existingPlace?.id ?? randomUUID();
      const placeholder = existingPlace?.placeholder ?? allocatePlaceholder();
      const updatedAt = new Date(clock.now()).toISOString();
      const place = { id, name, address, lat, lng, placeholder, updatedAt };
      upsertPlace(place);
      return place;
    },
    deletePlace(place) {
      removePlace(place);
      showSnackbar({
        key: place.id,
        message: t('deleted', { name: place.name }),
        onUndo: () => upsertPlace(place),
      });
    },
  };
}
