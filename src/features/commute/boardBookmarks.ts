import type { Coordinates } from '../../lib/apiSchema.generated';
import type { Bookmark } from '../../lib/bookmark';

/** Each stop on the board is polled, so the count also limits the request rate. */
const BOARD_BOOKMARK_COUNT = 4;

/** Returns the nearest bookmarks, or the first ones without a position. */
export function listBoardBookmarks(
  bookmarks: Bookmark[],
  position: Coordinates | undefined,
): Bookmark[] {
  // At Singapore's latitude a degree has the same length on both axes.
  const getDistanceDegrees = ({ lat, lng }: Bookmark): number =>
    position ? Math.hypot(lat - position.lat, lng - position.lng) : 0;

  return [...bookmarks]
    .sort(
      (left, right) =>
        getDistanceDegrees(left) - getDistanceDegrees(right) || left.order - right.order,
    )
    .slice(0, BOARD_BOOKMARK_COUNT);
}
