import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useUserPosition } from '../../hooks/useUserPosition';
import type { Bookmark } from '../../lib/bookmark';
import { spacing } from '../../theme';
import { listBoardBookmarks } from './boardBookmarks';
import { CommuteTile } from './CommuteTile';

/** The live arrivals of the top bookmarks, on the Chat header. */
export function CommuteBoard({ bookmarks }: { bookmarks: Bookmark[] }): ReactElement {
  const position = useUserPosition();

  return (
    <ScrollView
      horizontal
      testID="commute-board"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.tiles}
    >
      {listBoardBookmarks(bookmarks, position).map((bookmark) => (
        <CommuteTile key={bookmark.id} bookmark={bookmark} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  tiles: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
});
