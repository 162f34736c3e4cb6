import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button, Icon, Pulse, Text } from '../../components/ui';
import type { MapScene } from '../../lib/apiSchema.generated';
import { createStylesHook, spacing } from '../../theme';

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
  const icon = <Icon name="map-outline" size={40} />;

  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, styles.cover]}
      contentContainerStyle={[styles.content, padding]}
    >
      {hasFailed ? (
        <>
          {icon}
          <Text role="alert" centered>
            {t('loadFailed')}
          </Text>
          <Button variant="secondary" label={t('reload')} onPress={onRetry} />
        </>
      ) : (
        <View accessible role="progressbar" aria-label={t('common:loading')}>
          <Pulse>{icon}</Pulse>
        </View>
      )}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  cover: { backgroundColor: colors.canvas },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
  },
}));
