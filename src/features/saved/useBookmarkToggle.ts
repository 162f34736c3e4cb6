import { useTranslation } from 'react-i18next';

import type { IconName } from '../../components/ui';
import { useBookmarkActions, useBookmarks } from '../../hooks/useBookmarks';
import { findBookmark, type BookmarkStop } from '../../lib/bookmark';

interface BookmarkToggle {
  icon: IconName;
  label: string;
  selected: boolean;
  onPress: () => void;
}

/** Returns the props of the star that bookmarks `serviceNo` at `stop`, or else the whole stop. */
export function useBookmarkToggle(stop: BookmarkStop, serviceNo?: string): BookmarkToggle {
  const { t } = useTranslation('saved');
  const { addBookmark, deleteBookmark } = useBookmarkActions();
  const bookmark = findBookmark(useBookmarks(), { stopCode: stop.stopCode, serviceNo });

  return {
    icon: bookmark ? 'star' : 'star-outline',
    label: serviceNo ? t('bookmarkService', { serviceNo }) : t('bookmarkStop'),
    selected: bookmark !== undefined,
    onPress: () => (bookmark ? deleteBookmark(bookmark) : addBookmark(stop, serviceNo)),
  };
}
