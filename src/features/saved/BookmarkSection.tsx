import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Chip, EmptyView, ListGroup, Section, Text, ValueRow } from '../../components/ui';
import { useBookmarks } from '../../hooks/useBookmarks';
import { MAX_BOOKMARK_COUNT } from '../../lib/bookmark';
import type { StackNavigation } from '../../lib/routes';

import { AddButton } from './AddButton';
import { BookmarkRow } from './BookmarkRow';

export function BookmarkSection(): ReactElement {
  const { t } = useTranslation('saved');
  const navigation = useNavigation<StackNavigation>();
  const bookmarks = useBookmarks();
  const [isReordering, setIsReordering] = useState(false);
  const isFull = bookmarks.length >= MAX_BOOKMARK_COUNT;
  const addButton = (
    <AddButton
      label={t('addBookmark')}
      disabled={isFull}
      onPress={() => navigation.navigate('BookmarkEditor')}
    />
  );

  if (bookmarks.length === 0) {
    return (
      <Section title={t('bookmarks')} action={addButton}>
        <Card padded={false}>
          <EmptyView icon="star-outline" title={t('noBookmarks')} message={t('noBookmarksHint')} />
        </Card>
      </Section>
    );
  }

  const isReorderable = bookmarks.length > 1;
  const reorderChip = isReorderable && (
    <Chip
      icon={isReordering ? 'checkmark' : 'swap-vertical'}
      label={t(isReordering ? 'done' : 'reorder')}
      selected={isReordering}
      onPress={() => setIsReordering(!isReordering)}
    />
  );

  return (
    <Section title={t('bookmarks')} action={addButton}>
      <ListGroup>
        {bookmarks.map((bookmark, order) => (
          <BookmarkRow
            key={bookmark.id}
            bookmark={{ ...bookmark, order }}
            isLast={order === bookmarks.length - 1}
            isReordering={isReordering && isReorderable}
          />
        ))}
      </ListGroup>
      <ValueRow value={reorderChip}>
        <Text variant="caption" color="textSecondary">
          {isFull ? t('limitReached', { maxCount: MAX_BOOKMARK_COUNT }) : t('bookmarksHint')}
        </Text>
      </ValueRow>
    </Section>
  );
}
