import type { ReactElement } from 'react';

import { NewBookmarkForm } from '../features/saved/NewBookmarkForm';
import { RenameBookmarkForm } from '../features/saved/RenameBookmarkForm';
import { useBookmarks } from '../hooks/useBookmarks';
import type { StackScreenProps } from '../lib/routes';

export function BookmarkEditorScreen({ route }: StackScreenProps<'BookmarkEditor'>): ReactElement {
  const bookmark = useBookmarks().find(({ id }) => id === route.params?.bookmarkId);
  return bookmark ? <RenameBookmarkForm bookmark={bookmark} /> : <NewBookmarkForm />;
}
