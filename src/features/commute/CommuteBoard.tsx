import type { ReactElement } from 'react';

import { Carousel } from '../../components/ui';
import { useUserPosition } from '../../hooks/useUserPosition';
import type { Bookmark } from '../../lib/bookmark';

import { listBoardBookmarks } from './boardBookmarks';
import { CommuteTile } from './CommuteTile';

/** The live arrivals of the top bookmarks, on the Chat header. */
export function CommuteBoard({ bookmarks }: { bookmarks: Bookmark[] }): ReactElement {
  const position = useUserPosition();

  return (
    <Carousel testID="commute-board">
      {listBoardBookmarks(bookmarks, position).map((bookmark) => (
        <CommuteTile key={bookmark.id} bookmark={bookmark} />
      ))}
    </Carousel>
  );
}
