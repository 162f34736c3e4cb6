import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ServiceBadge } from '../../components/transit';
import { Column, IconButton, IconTile, ListItem, MenuButton } from '../../components/ui';
import { useBookmarkActions } from '../../hooks/useBookmarks';
import { getDefaultLabel, type Bookmark } from '../../lib/bookmark';
import { joinDetails } from '../../lib/format';
import type { StackNavigation } from '../../lib/routes';

interface BookmarkRowProps {
  bookmark: Bookmark;
  isLast: boolean;
  isReordering: boolean;
}

export function BookmarkRow({ bookmark, isLast, isReordering }: BookmarkRowProps): ReactElement {
  const { t } = useTranslation('saved');
  const navigation = useNavigation<StackNavigation>();
  const { updateBookmark, deleteBookmark } = useBookmarkActions();
  const { id, label, order, stopCode, stopName, serviceNo } = bookmark;

  const reorderButtons = (
    <>
      <IconButton
        icon="arrow-up"
        color="accent"
        label={t('moveUp', { name: label })}
        disabled={order === 0}
        onPress={() => updateBookmark({ ...bookmark, order: order - 1 })}
      />
      <IconButton
        icon="arrow-down"
        color="accent"
        label={t('moveDown', { name: label })}
        disabled={isLast}
        onPress={() => updateBookmark({ ...bookmark, order: order + 1 })}
      />
    </>
  );
  const menu = (
    <MenuButton
      label={t('options', { name: label })}
      title={label}
      items={[
        {
          icon: 'create-outline',
          title: t('rename'),
          onPress: () => navigation.navigate('BookmarkEditor', { bookmarkId: id }),
        },
        {
          icon: 'trash-outline',
          iconTone: 'critical',
          title: t('delete'),
          onPress: () => deleteBookmark(bookmark),
        },
      ]}
    />
  );

  return (
    <ListItem
      leading={
        <Column align="center" style={styles.badge}>
          {serviceNo ? <ServiceBadge serviceNo={serviceNo} /> : <IconTile icon="bus-outline" />}
        </Column>
      }
      title={label}
      subtitle={joinDetails(
        label !== getDefaultLabel(bookmark) && stopName,
        stopCode,
        !serviceNo && t('allServices'),
      )}
      actions={isReordering ? reorderButtons : menu}
      onPress={() => navigation.navigate('BusArrivals', { stopCode, serviceNo })}
    />
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 44 },
});
