import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EmptyView, Icon, Pulse } from '../../components/ui';
import type { MapScene } from '../../lib/apiSchema.generated';
import { createStylesHook } from '../../theme';

interface MapPlaceholderProps {
  hasFailed: boolean;
  insets: MapScene['insets'];
  onRetry: () => void;
}

/** Covers the map page while it loads, or after it has failed to. */
export function MapPlaceholder({ hasFailed, insets, onRetry }: MapPlaceholderProps): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const styles = useStyles();
  const padding = { paddingTop: insets.top, paddingBottom: insets.bottom };

  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, styles.cover]}
      contentContainerStyle={[styles.content, padding]}
    >
      {hasFailed ? (
        <EmptyView
          icon="map-outline"
          tone="neutral"
          title={t('loadFailedTitle')}
          message={t('loadFailedMessage')}
          action={{ label: t('reload'), onPress: onRetry }}
        />
      ) : (
        <View accessible role="progressbar" aria-label={t('common:loading')} style={styles.loading}>
          <Pulse>
            <Icon name="map-outline" size={48} />
          </Pulse>
        </View>
      )}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  cover: { backgroundColor: colors.canvas },
  content: { flexGrow: 1, justifyContent: 'center' },
  loading: { alignSelf: 'center' },
}));
