import { z } from 'zod';
import { create, type StoreApi } from 'zustand';

import { bookmarkSchema } from '../lib/bookmark';
import { savedPlaceSchema } from '../lib/savedPlace';
import { settingsSchema } from '../lib/settings';
import type { KeyValueStorage } from '../services/storage/keyValueStorage';
import { createStoredHistory } from '../services/storage/storedHistory';
import {
  createListSchema,
  createStoredValue,
  type StoredValue,
} from '../services/storage/storedValue';
import { useBookmarkStore } from './bookmarkStore';
import { useChatStore } from './chatStore';
import { useDraftStore } from './draftStore';
import { usePlaceStore } from './placeStore';
import { updateSettings, useSettingsStore } from './settingsStore';

export type StorageFailure = { kind: 'read' } | { kind: 'write'; retryWrite: () => void };

type StoreName = 'messages' | 'draft' | 'bookmarks' | 'places' | 'settings';
type Unsubscribe = () => void;

const draftStateSchema = z.object({ text: z.string() });
const bookmarkStateSchema = z.object({ bookmarks: createListSchema(bookmarkSchema) });
const placeStateSchema = z.object({
  places: createListSchema(savedPlaceSchema),
  placeholderCount: z.int().nonnegative().catch(0),
  deletedNames: z.record(z.string(), z.string()).catch({}),
});

export const useStorageFailureStore = create<Partial<Record<StoreName, StorageFailure>>>()(
  () => ({}),
);

function retryFailedWrites(): void {
  for (const failure of Object.values(useStorageFailureStore.getState())) {
    if (failure?.kind === 'write') failure.retryWrite();
  }
}

/**
 * Loads `store`, then writes each change. After a failed read it writes nothing, because that
 * would replace data that may be intact. zustand's `persist` middleware would write.
 */
async function persistStore<State>(
  name: StoreName,
  store: StoreApi<State>,
  storedValue: StoredValue<State>,
): Promise<Unsubscribe | undefined> {
  const setFailure = (failure: StorageFailure | undefined): void =>
    useStorageFailureStore.setState({ [name]: failure });

  try {
    const state = await storedValue.read();
    if (state) store.setState(state);
  } catch {
    setFailure({ kind: 'read' });
    return undefined;
  }

  let writeQueue = Promise.resolve();
  function enqueueWrite(): void {
    writeQueue = writeQueue
      .then(() => storedValue.write(store.getState()))
      .then(
        () => {
          setFailure(undefined);
          // Storage works again, for example because clearing the chat has freed space.
          retryFailedWrites();
        },
        () => setFailure({ kind: 'write', retryWrite: enqueueWrite }),
      );
  }
  return store.subscribe(enqueueWrite);
}

/** Loads every store from `storage` and keeps it saved until the returned function is called. */
export async function persistStores(storage: KeyValueStorage): Promise<Unsubscribe> {
  function persistAsJson<State>(
    name: StoreName,
    store: StoreApi<State>,
    schema: z.ZodType<State>,
  ): Promise<Unsubscribe | undefined> {
    return persistStore(name, store, createStoredValue(storage, name, schema));
  }

  const subscriptions = await Promise.all([
    persistAsJson('settings', useSettingsStore, settingsSchema),
    persistAsJson('bookmarks', useBookmarkStore, bookmarkStateSchema),
    persistAsJson('places', usePlaceStore, placeStateSchema),
    persistAsJson('draft', useDraftStore, draftStateSchema),
    persistStore('messages', useChatStore, createStoredHistory(storage)),
  ]);
  // The unreadable settings may have locationOn=false, which the default must not override.
  if (useStorageFailureStore.getState().settings) updateSettings({ locationOn: false });

  return () => subscriptions.forEach((unsubscribe) => unsubscribe?.());
}
