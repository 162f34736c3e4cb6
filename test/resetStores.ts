import type { StoreApi } from 'zustand';

import { useBookmarkStore } from '../src/stores/bookmarkStore';
import { useChatStore } from '../src/stores/chatStore';
import { useDraftStore } from '../src/stores/draftStore';
import { useStorageFailureStore } from '../src/stores/persistence';
import { usePlaceStore } from '../src/stores/placeStore';
import { useSettingsStore } from '../src/stores/settingsStore';
import { useSnackbarStore } from '../src/stores/snackbarStore';

function resetStore<State>(store: StoreApi<State>): void {
  store.setState(store.getInitialState(), true);
}

/** Restores the in-memory state of a new process. */
export function resetStores(): void {
  resetStore(useBookmarkStore);
  resetStore(useChatStore);
  resetStore(useDraftStore);
  resetStore(usePlaceStore);
  resetStore(useSettingsStore);
  resetStore(useSnackbarStore);
  resetStore(useStorageFailureStore);
}
