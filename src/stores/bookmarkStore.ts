import { create } from 'zustand';

import { findBookmark, MAX_BOOKMARK_COUNT, type Bookmark } from '../lib/bookmark';

interface BookmarkState {
  /** The `order` of each bookmark is its index. */
  bookmarks: Bookmark[];
}

type InsertResult = 'inserted' | 'duplicate' | 'limitReached';

export const useBookmarkStore = create<BookmarkState>()(() => ({ bookmarks: [] }));

function setBookmarks(bookmarks: Bookmark[]): void {
  useBookmarkStore.setState({
    bookmarks: bookmarks.map((bookmark, order) => ({ ...bookmark, order })),
  });
}

function listOtherBookmarks(bookmarkId: string): Bookmark[] {
  return useBookmarkStore.getState().bookmarks.filter(({ id }) => id !== bookmarkId);
}

/** Stores `bookmark` at the index `bookmark.order`, replacing the one with the same id. */
export function updateBookmark(bookmark: Bookmark): void {
  const others = listOtherBookmarks(bookmark.id);
  setBookmarks([...others.slice(0, bookmark.order), bookmark, ...others.slice(bookmark.order)]);
}

export function insertBookmark(bookmark: Bookmark): InsertResult {
  const { bookmarks } = useBookmarkStore.getState();
  if (findBookmark(bookmarks, bookmark)) return 'duplicate';
  if (bookmarks.length >= MAX_BOOKMARK_COUNT) return 'limitReached';
  updateBookmark(bookmark);
  return 'inserted';
}

export function removeBookmark(bookmarkId: string): void {
  setBookmarks(listOtherBookmarks(bookmarkId));
}
