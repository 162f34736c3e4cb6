import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import {
  getDefaultLabel,
  MAX_BOOKMARK_COUNT,
  type Bookmark,
  type BookmarkStop,
} from '../lib/bookmark';
import {
  insertBookmark,
  removeBookmark,
  updateBookmark,
  useBookmarkStore,
} from '../stores/bookmarkStore';
import { showSnackbar } from '../stores/snackbarStore';
import { useAdapters } from './useAdapters';

interface BookmarkActions {
  /** Appends a bookmark, or shows why it cannot. */
  addBookmark: (stop: BookmarkStop, serviceNo: string | undefined, label?: string) => void;
  /** Applies a changed `label` or `order`. */
  updateBookmark: (bookmark: Bookmark) => void;
  /** Deletes at once and offers an undo. */
  deleteBookmark: (bookmark: Bookmark) => void;
}

export function useBookmarks(): Bookmark[] {
  return useBookmarkStore(({ bookmarks }) => bookmarks);
}

export function useBookmarkActions(): BookmarkActions {
  const { t } = useTranslation('saved');
  const { clock } = useAdapters();

  function insertOrReport(bookmark: Bookmark): void {
    const result = insertBookmark(bookmark);
    if (result === 'inserted') return;
    showSnackbar({ key: result, message: t(result, { maxCount: MAX_BOOKMARK_COUNT }) });
  }

  return {
    addBookmark(stop, serviceNo, label = getDefaultLabel(stop)) {
      const { stopCode, stopName, lat, lng } = stop;
      const id = randomUUID();
      const order = useBookmarkStore.getState().bookmarks.length;
      const createdAt = new Date(clock.now()).toISOString();
      insertOrReport({ id, stopCode, stopName, lat, lng, serviceNo, label, order, createdAt });
    },
    updateBookmark,
    deleteBookmark(bookmark) {
      removeBookmark(bookmark.id);
      showSnackbar({
        key: `${bookmark.stopCode}/${bookmark.serviceNo}`,
        message: t('deleted', { name: bookmark.label }),
        onUndo: () => insertOrReport(bookmark),
      });
    },
  };
}
