import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { KeyValueStorage } from '../services/storage/keyValueStorage';
import { persistStores, useStorageFailureStore, type StorageFailure } from '../stores/persistence';

/** Keeps the stores saved in `storage` while mounted. Returns whether they have loaded. */
export function usePersistence(storage: KeyValueStorage): boolean {
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    const subscription = persistStores(storage);
    void subscription.then(() => setIsLoaded(true));
    return () => void subscription.then((unsubscribe) => unsubscribe());
  }, [storage]);

  return isLoaded;
}

/** Returns the unresolved failure of each store that has one. */
export function useStorageFailures(): StorageFailure[] {
  return useStorageFailureStore(useShallow((failures) => Object.values(failures).filter(Boolean)));
}
